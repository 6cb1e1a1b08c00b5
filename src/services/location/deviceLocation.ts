import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { firstValueFrom, from, timeout } from "rxjs";

import type { Coordinates } from "@/constants/geography";

// expo-location has no timeout, and indoors a position may never arrive.
const POSITION_TIMEOUT_MS = 10_000;
const MAX_LAST_POSITION_AGE_MS = 10 * 60_000;

export type PositionResult = { status: "found"; coordinates: Coordinates } | { status: "denied" | "unavailable" };

async function getPosition(options: { mayShowUserSettingsDialog: boolean }): Promise<PositionResult> {
  try {
    const position = await firstValueFrom(
      from(getCurrentPositionAsync({ accuracy: Accuracy.Balanced, ...options })).pipe(
        timeout({
          first: POSITION_TIMEOUT_MS,
          with: () => getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS }),
        }),
      ),
    );
    if (!position) return { status: "unavailable" };
    return { status: "found", coordinates: { lat: position.coords.latitude, lng: position.coords.longitude } };
  } catch {
    // Both platforms reject when location services are off or have no fix, each with its own error codes.
    return { status: "unavailable" };
  }
}

export async function hasLocationPermission(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted;
}

/** Gets the position for a user's action: it may show the permission prompt and Android's settings dialog. */
export async function requestPosition(): Promise<PositionResult> {
  const { granted } = await requestForegroundPermissionsAsync();
  return granted ? getPosition({ mayShowUserSettingsDialog: true }) : { status: "denied" };
}

/** Gets the position without showing any dialog. */
export async function readPosition(): Promise<PositionResult> {
  return (await hasLocationPermission()) ? getPosition({ mayShowUserSettingsDialog: false }) : { status: "denied" };
}
