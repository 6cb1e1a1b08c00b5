import { create } from "zustand";
import { persist } from "zustand/middleware";

import { type Coordinates, DEFAULT_RADIUS_KM, TIRANA } from "@/constants/geography";

import { buildPersistOptions } from "./persistence";

interface LocationState {
  /** Null until onboarding, whose last step sets the origin, is complete. */
  locationSource: "device" | "city" | null;
  origin: Coordinates;
  /** Set when `locationSource` is "city". */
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

export function setDeviceOrigin(origin: Coordinates): void {
  useLocationStore.setState({ locationSource: "device", origin, localityName: null });
}

export function setLocalityOrigin(localityName: string, origin: Coordinates): void {
  useLocationStore.setState({ locationSource: "city", origin, localityName });
}

export function setRadiusKm(radiusKm: number): void {
  useLocationStore.setState({ radiusKm });
}
