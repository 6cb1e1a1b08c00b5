import { useQuery } from "@tanstack/react-query";
import type { FeatureCollection } from "geojson";
import type * as Leaflet from "leaflet";
import { useEffect, useState } from "react";

import { useTheme } from "@/contexts/ThemeContext";

import { apiUrl } from "../apiUrl";
import { createGeoJsonLayer, SchematicLayer } from "./basemapLayers";

async function fetchBasemap(): Promise<FeatureCollection> {
  const response = await fetch(`${apiUrl}/dev/basemap`);
  if (!response.ok) throw new Error(`GET /dev/basemap returned status=${response.status}`);
  return response.json();
}

/** Draws the file that PREVIEW_BASEMAP_FILE names, or else a schematic city. */
export function PreviewBasemap({ map }: { map: Leaflet.Map }): null {
  const { colors } = useTheme();
  const { data } = useQuery({ queryKey: ["preview", "basemap"], queryFn: fetchBasemap, staleTime: Infinity });
  const basemap = data?.features.length ? data : null;
  const [zoom, setZoom] = useState(map.getZoom());

  useEffect(() => {
    const updateZoom = (): void => setZoom(map.getZoom());
    map.on("zoomend", updateZoom);
    return () => void map.off("zoomend", updateZoom);
  }, [map]);

  useEffect(() => {
    if (basemap) return;
    const layer = new SchematicLayer(colors).addTo(map);
    return () => void layer.remove();
  }, [map, basemap, colors]);

  useEffect(() => {
    if (!basemap) return;
    const layer = createGeoJsonLayer(basemap, colors, zoom).addTo(map);
    return () => void layer.remove();
  }, [map, basemap, colors, zoom]);

  return null;
}
