import { create } from "zustand";
import { persist } from "zustand/middleware";

import { type Coordinates, DEFAULT_RADIUS_KM, TIRANA } from "@/constants/geography";

import { buildPersistOptions } from "./persistence";

interface LocationState {
  /** Null until onboarding, whose last step sets the origin, is complete. */
  locationSource: "device" | "locality" | null;
  origin: Coordinates;
  /** Set when `locationSource` is "locality". */
  localityName: string | null;
  radiusKm: number;
}

export const useLocationStore = create<LocationState>()(
  persist(
    (): LocationState => ({
      locationSource: null,
      origin: TIRANA.coordinates,
      localityName: null,
      radiusKm: DEFAULT_RADIUS_KM,
    }),
    buildPersistOptions("location"),
  ),
);

export function useOrigin(): Coordinates {
  return useLocationStore((state) => state.origin);
}

export function useIsOnboarded(): boolean {
  return useLocationStore((state) => state.locationSource !== null);
}

/** Returns whether distances are measured from a locality's centre instead of the phone. */
export function useIsLocalityOrigin(): boolean {
  return useLocationStore((state) => state.locationSource === "locality");
}

export function setDeviceOrigin(origin: Coordinates): void {
  useLocationStore.setState({ locationSource: "device", origin, localityName: null });
}

export function setLocalityOrigin(localityName: string, origin: Coordinates): void {
  useLocationStore.setState({ locationSource: "locality", origin, localityName });
}

export function setRadiusKm(radiusKm: number): void {
  useLocationStore.setState({ radiusKm });
}
