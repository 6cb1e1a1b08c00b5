import type { MapStyleElement } from "react-native-maps";

import type { Colors } from "@/constants/colors";

/** Gives Android's map the theme's colours, and hides the businesses and stops that would compete with the pins. */
export function buildGoogleMapStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.mapLand }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.textMuted }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.mapLand }] },
    { featureType: "administrative", elementType: "geometry.stroke", stylers: [{ color: colors.control }] },
    { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: colors.mapPark }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.mapRoad }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.mapWater }] },
  ];
}
