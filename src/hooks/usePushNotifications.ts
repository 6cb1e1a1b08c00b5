import { useBottomSheetModal } from "@gorhom/bottom-sheet";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { queryScopes } from "@/api/queryClient";
import { updateUser } from "@/api/user";
import { useServices } from "@/contexts/ServicesContext";
import type { PushEvent } from "@/services/push/types";
import { subscribeToSignOut, useIsSignedIn } from "@/stores/authStore";

import { NOTIFICATIONS_KEY, useMarkOfferReadMutation } from "./notifications";
import { useOpenOffer } from "./useOpenOffer";
import { PUSH_REGISTRATION_KEY, usePushPermission } from "./usePushPermission";

function usePushTokenSync(): void {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const { registration } = usePushPermission();

  useEffect(
    () => pushService.onTokenChange((rotated) => queryClient.setQueryData(PUSH_REGISTRATION_KEY, rotated)),
    [pushService, queryClient],
  );

  // As a private query, this idempotent request runs once per sign-in and token, and after a failure it runs again
  // on reconnection or on return to the app.
  useQuery({
    queryKey: [...queryScopes.account, "pushTokenSync", registration],
    queryFn: () => updateUser({ ...registration }),
    enabled: isSignedIn && registration !== undefined,
    staleTime: Infinity,
  });
}

function usePushUnregistration(): void {
  const { pushService, crashReporter } = useServices();
  useEffect(
    () =>
      subscribeToSignOut(() => {
        // The server may learn of an offline sign-out much later, and would push until then.
        pushService.unregister().catch((error) => crashReporter.recordError(error));
      }),
    [pushService, crashReporter],
  );
}

function usePushEvents(): void {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const openOffer = useOpenOffer();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const { mutate: markOfferRead } = useMarkOfferReadMutation();

  const handlePush = useEffectEvent(({ type, offerId }: PushEvent) => {
    if (type === "received") {
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
      return;
    }
    dismissSheets();
    openOffer(offerId);
    if (isSignedIn) markOfferRead(offerId);
  });

  useEffect(() => pushService.onReceive((event) => handlePush(event)), [pushService]);
}

/** Keeps this phone's token on the account, refreshes the inbox when a push arrives, and opens a tapped push. */
export function usePushNotifications(): void {
  usePushTokenSync();
  usePushUnregistration();
  usePushEvents();
}
