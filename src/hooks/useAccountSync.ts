import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { sendPendingSignOut } from "@/api/auth";
import { useAuthStore } from "@/stores/authStore";
import { useOrigin } from "@/stores/locationStore";
import { applyAccountPreferences, markPreferencesSynced, usePreferencesStore } from "@/stores/preferencesStore";

import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";
import { useUpdateUserMutation, useUserQuery } from "./user";

/** Three decimals are about 100 m: enough for the notification radius, too coarse for an address. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

function usePreferencesSync(canSync: boolean): void {
  const user = useUserQuery().data;
  const changes = usePreferencesStore((state) => state.unsyncedChanges);
  const { mutate: updateUser } = useUpdateUserMutation();
  const hasUser = user !== undefined;

  useEffect(() => {
    if (user) applyAccountPreferences(user);
  }, [user]);

  useEffect(() => {
    if (canSync && hasUser && changes) updateUser(changes, { onSuccess: () => markPreferencesSynced(changes) });
  }, [canSync, hasUser, changes, updateUser]);
}

function useOriginSync(canSync: boolean): void {
  const user = useUserQuery().data;
  const origin = useOrigin();
  const { mutate: updateUser } = useUpdateUserMutation();
  const lastLat = roundCoordinate(origin.lat);
  const lastLng = roundCoordinate(origin.lng);
  const isOutdated = user !== undefined && (user.lastLat !== lastLat || user.lastLng !== lastLng);

  useEffect(() => {
    if (canSync && isOutdated) updateUser({ lastLat, lastLng });
  }, [canSync, isOutdated, lastLat, lastLng, updateUser]);
}

function useSignOutSync(canSync: boolean): void {
  const pendingSignOut = useAuthStore((state) => state.pendingSignOut);
  // Retried with backoff, because the phone gets the account's pushes until this succeeds.
  const { mutate: sendSignOut } = useMutation({ mutationFn: sendPendingSignOut, retry: 5 });

  useEffect(() => {
    if (canSync && pendingSignOut) sendSignOut();
  }, [canSync, pendingSignOut, sendSignOut]);
}

/** Keeps the phone and the account in step. What is unsent goes out on reconnection and on each return to the app. */
export function useAccountSync(): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canSync = isOnline && isForeground;
  usePreferencesSync(canSync);
  useOriginSync(canSync);
  useSignOutSync(canSync);
}
