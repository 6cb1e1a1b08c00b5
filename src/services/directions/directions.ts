import { Linking, Platform } from "react-native";

import type { Coordinates } from "@/constants/geography";

export interface Destination extends Coordinates {
  name: string;
}

/** "system" is the maps app that the user has chosen on Android. */
export type MapsApp = "apple" | "google" | "system";

export function listMapsApps(): [MapsApp, ...MapsApp[]] {
  // Apple Maps may lack routes in Albania, so iOS offers both.
  return Platform.select({ ios: ["apple", "google"], android: ["system"], default: ["google"] });
}

export function buildDirectionsUrl(mapsApp: MapsApp, { name, lat, lng }: Destination): string {
  if (mapsApp === "apple") return `https://maps.apple.com/?daddr=${lat},${lng}`;
  if (mapsApp === "google") return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
  // encodeURIComponent keeps parentheses, which would end the label early.
  const label = encodeURIComponent(name).replace(/\(/g, "%28").replace(/\)/g, "%29");
  return `geo:0,0?q=${lat},${lng}(${label})`;
}

export async function openDirections(mapsApp: MapsApp, destination: Destination): Promise<void> {
  try {
    await Linking.openURL(buildDirectionsUrl(mapsApp, destination));
  } catch (error) {
    if (mapsApp !== "system") throw error;
    // No installed app handles geo: URLs, but a browser opens Google's.
    await openDirections("google", destination);
  }
}
