import "leaflet/dist/leaflet.css";

import * as Leaflet from "leaflet";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";

import { useTheme } from "@/contexts/ThemeContext";
import { buildViewport } from "@/services/map/projection";
import type { MapViewProps } from "@/services/map/types";

import { PreviewBasemap } from "./PreviewBasemap";
import { PreviewMarker, PreviewUserLocation } from "./PreviewMarker";

const MAP_OPTIONS: Leaflet.MapOptions = {
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
  preferCanvas: true,
  trackResize: false,
  fadeAnimation: false,
  // Leaflet throws when a map is removed during this animation.
  zoomAnimation: false,
  minZoom: 3,
  maxZoom: 19,
};

export function PreviewMapView({
  ref,
  initialCamera,
  markers = [],
  showsUserLocation,
  isStatic,
  onViewportChange,
  onPress,
}: MapViewProps): ReactNode {
  const { colors } = useTheme();
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [{ center, zoom }] = useState(initialCamera);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const newMap = Leaflet.map(container, { ...MAP_OPTIONS, center, zoom });
      // A screen that is not shown has no size, and its map must keep its viewport.
      const observer = new ResizeObserver(() => container.clientWidth > 0 && newMap.invalidateSize());
      observer.observe(container);
      setMap(newMap);
      return () => {
        observer.disconnect();
        newMap.remove();
      };
    },
    [center, zoom],
  );

  const handleClick = useEffectEvent(() => onPress?.());
  const reportViewport = useEffectEvent((source: Leaflet.Map) => {
    const { lat, lng } = source.getCenter().wrap();
    const { x: width, y: height } = source.getSize();
    onViewportChange?.(buildViewport({ center: { lat, lng }, zoom: source.getZoom() }, { width, height }));
  });

  useEffect(() => {
    if (!map) return;
    const handlers = { click: () => handleClick(), moveend: () => reportViewport(map) };
    map.on(handlers);
    reportViewport(map);
    return () => void map.off(handlers);
  }, [map]);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => map?.setView(camera.center, camera.zoom) }));

  return (
    <div data-testid="map" inert={isStatic} style={{ position: "absolute", inset: 0, zIndex: 0 }}>
      <div ref={attachMap} style={{ height: "100%", background: colors.mapLand }} />
      {map && <PreviewBasemap map={map} />}
      {map && showsUserLocation && <PreviewUserLocation map={map} />}
      {map && markers.map((marker) => <PreviewMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
