import { useQuery } from "@tanstack/react-query";
import * as Leaflet from "leaflet";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { useTranslation } from "react-i18next";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";
import { readPosition } from "@/services/location/deviceLocation";
import type { MapMarker } from "@/services/map/types";

const USER_LOCATION_SIZE = 48;

/** Has Leaflet position an element, and renders the app's own marker content into it. */
export function PreviewMarker({ map, marker }: { map: Leaflet.Map; marker: Omit<MapMarker, "key"> }): ReactNode {
  const { coordinates, label, width, height, anchor, zIndex = 0, onPress } = marker;
  const { lat, lng } = coordinates;
  const [element] = useState(() => document.createElement("div"));
  const handleClick = useEffectEvent(() => onPress?.());
  const isInteractive = Boolean(onPress);

  useEffect(() => {
    const icon = Leaflet.divIcon({
      html: element,
      className: "",
      iconSize: [width, height],
      iconAnchor: [width / 2, anchor === "bottom" ? height : height / 2],
    });
    const options = { icon, interactive: isInteractive, keyboard: false, zIndexOffset: zIndex * 1000 };
    const layer = Leaflet.marker([lat, lng], options).on("click", () => handleClick());
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, element, lat, lng, width, height, anchor, zIndex, isInteractive]);

  return createPortal(
    <div role={isInteractive ? "button" : "img"} aria-label={label}>
      {marker.renderContent()}
    </div>,
    element,
  );
}

/** Stands in for the dot that the phone's map draws by itself. */
export function PreviewUserLocation({ map }: { map: Leaflet.Map }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: position } = useQuery({ queryKey: ["preview", "position"], queryFn: readPosition });
  if (position?.status !== "found") return null;

  const dot = (
    <Svg width={USER_LOCATION_SIZE} height={USER_LOCATION_SIZE}>
      <Circle cx="50%" cy="50%" r="50%" fill={colors.userLocationHalo} />
      <Circle cx="50%" cy="50%" r={8} fill={colors.userLocation} stroke={colors.onDark} strokeWidth={3} />
    </Svg>
  );
  return (
    <PreviewMarker
      map={map}
      marker={{
        coordinates: position.coordinates,
        label: t("map.myLocation"),
        width: USER_LOCATION_SIZE,
        height: USER_LOCATION_SIZE,
        anchor: "center",
        renderContent: () => dot,
      }}
    />
  );
}
