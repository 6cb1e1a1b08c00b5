import { type ReactNode, useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { Pin, PinFilters } from "@/api/mapPins";
import type { Coordinates } from "@/constants/geography";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useServices } from "@/contexts/ServicesContext";
import { useMapPinsQuery } from "@/hooks/mapPins";
import { useLocationPermission } from "@/hooks/useLocationPermission";
import { getDegreesPerPoint } from "@/services/map/projection";
import type { MapCamera, MapViewHandle, MapViewport } from "@/services/map/types";

import { buildClusterIndex, type Cluster, getExpansionZoom, getRequestBounds, listClusterPins } from "./clustering";
import { MapSheet } from "./MapSheet";
import { MapStatus } from "./MapStatus";
import { MyLocationButton } from "./MyLocationButton";
import { PinDetails } from "./PinDetails";
import { PinList } from "./PinList";
import { useActivePins } from "./useActivePins";
import { useMapMarkers } from "./useMapMarkers";

export const NEIGHBOURHOOD_ZOOM = 15;

const MIN_ZOOM = 4;
const ZOOM_OUT_STEP = 2;
// How many points above the map's centre a selected pin sits, so that the sheet does not cover it.
const SELECTION_OFFSET = 72;

interface RestaurantMapProps {
  initialCamera: MapCamera;
  filters: PinFilters;
  /** Offered instead of zooming out when nothing in view matches. */
  onClearFilters?: () => void;
  /** Drawn over the map, and under its sheet. */
  children?: ReactNode;
}

/** The restaurants in view as pins and clusters, with a sheet for the selected one. */
export function RestaurantMap({ initialCamera, filters, onClearFilters, children }: RestaurantMapProps): ReactNode {
  const { MapView } = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  const hasLocationPermission = useLocationPermission();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [selection, setSelection] = useState<Pin[]>([]);
  const pinsQuery = useMapPinsQuery(viewport && getRequestBounds(viewport), filters);
  const pins = useActivePins(pinsQuery.data, filters);
  const index = useMemo(() => buildClusterIndex(pins), [pins]);

  const camera = viewport ?? initialCamera;
  // A selection stays open after its pin has left the loaded area or the filter.
  const selectedPins = selection.map((pin) => pins.find(({ id }) => id === pin.id) ?? { ...pin, offers: [] });
  const selectedPin = selectedPins.length === 1 ? selectedPins[0] : undefined;
  const markers = useMapMarkers({
    index,
    viewport,
    selectedPin,
    onPinPress: (pin) => selectPins([pin], pin),
    onClusterPress: openCluster,
  });

  function moveCamera(center: Coordinates, zoom: number): void {
    mapRef.current?.moveCamera({ center, zoom });
  }

  function selectPins(nextSelection: Pin[], { lat, lng }: Coordinates): void {
    Keyboard.dismiss();
    setSelection(nextSelection);
    moveCamera({ lat: lat - SELECTION_OFFSET * getDegreesPerPoint(camera).lat, lng }, camera.zoom);
  }

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelection([]);
  }

  function openCluster(cluster: Cluster): void {
    const zoom = getExpansionZoom(index, cluster);
    if (zoom === null) selectPins(listClusterPins(index, cluster), cluster.coordinates);
    else moveCamera(cluster.coordinates, zoom);
  }

  const myLocationButton = hasLocationPermission && (
    <MyLocationButton onFound={(position) => moveCamera(position, Math.max(camera.zoom, NEIGHBOURHOOD_ZOOM))} />
  );

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        markers={markers}
        showsUserLocation={hasLocationPermission}
        onViewportChange={setViewport}
        onPress={clearSelection}
      />
      {children}
      <MapStatus
        query={pinsQuery}
        hasMarkers={markers.length > 0}
        onClearFilters={onClearFilters}
        onZoomOut={() => moveCamera(camera.center, Math.max(camera.zoom - ZOOM_OUT_STEP, MIN_ZOOM))}
      />
      {selection.length === 0 ? (
        <View style={styles.myLocation}>{myLocationButton}</View>
      ) : (
        <MapSheet accessory={myLocationButton} onClose={clearSelection}>
          {selectedPin ? (
            <PinDetails key={selectedPin.id} pin={selectedPin} />
          ) : (
            <PinList pins={selectedPins} onSelect={(pin) => selectPins([pin], pin)} />
          )}
        </MapSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  myLocation: { position: "absolute", right: SCREEN_MARGIN, bottom: SCREEN_MARGIN * 2 },
});
