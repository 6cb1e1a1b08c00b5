import { onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { checkServerReachable } from "@/api/health";
import { readPosition } from "@/services/location/deviceLocation";
import { setDeviceOrigin, useLocationStore } from "@/stores/locationStore";
import { hasMoved } from "@/utils/movement";

import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

function shouldFollowDevice(): boolean {
  return useLocationStore.getState().locationSource === "device" && onlineManager.isOnline();
}

/** Moves the origin to the phone's position, unless the user chose a locality. */
export async function refreshOrigin(): Promise<void> {
  if (!shouldFollowDevice()) return;
  const result = await readPosition();
  if (result.status !== "found" || !hasMoved(useLocationStore.getState().origin, result.coordinates)) return;
  // The origin is part of the cached lists' query keys, so it moves only when new lists can load.
  if ((await checkServerReachable()) && shouldFollowDevice()) setDeviceOrigin(result.coordinates);
}

/** Refreshes the origin at start, on each return to the app and when the connection returns. */
export function useOriginRefresh(): void {
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground && isOnline) void refreshOrigin();
  }, [isForeground, isOnline]);
}
