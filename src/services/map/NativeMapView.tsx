import { type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { type MapMarker as MarkerHandle, Marker, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/contexts/ThemeContext";

import { buildGoogleMapStyle } from "./googleMapStyle";
import { buildBounds, buildViewport, calculateZoom, getDegreesPerPoint, type MapSize } from "./projection";
import type { MapCamera, MapMarker, MapViewport, MapViewProps } from "./types";

const CAMERA_ANIMATION_MS = 350;

// Apple Maps ignores a camera's zoom, so both platforms get a region.
function convertToRegion(camera: MapCamera, { width, height }: MapSize): Region {
  const degreesPerPoint = getDegreesPerPoint(camera);
  return {
    latitude: camera.center.lat,
    longitude: camera.center.lng,
    latitudeDelta: degreesPerPoint.lat * height,
    longitudeDelta: degreesPerPoint.lng * width,
  };
}

function convertToViewport(region: Region, { width }: MapSize): MapViewport {
  const center = { lat: region.latitude, lng: region.longitude };
  // Android reports a negative span across the antimeridian.
  const longitudeSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    center,
    zoom: calculateZoom(longitudeSpan, width),
    bounds: buildBounds(center, { lat: region.latitudeDelta, lng: longitudeSpan }),
  };
}

/** Apple Maps on iOS, and Google Maps on Android. */
export function NativeMapView({
  ref,
  initialCamera,
  markers = [],
  showsUserLocation = false,
  isStatic = false,
  onViewportChange,
  onPress,
}: MapViewProps): ReactNode {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [size, setSize] = useState<MapSize | null>(null);
  const [camera, setCamera] = useState(initialCamera);
  const readyMapRef = useRef<MapView>(null);

  useImperativeHandle(ref, () => ({
    moveCamera(nextCamera) {
      setCamera(nextCamera);
      if (!size) return;
      mapRef.current?.animateToRegion(convertToRegion(nextCamera, size), isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
    },
  }));

  function reportViewport(viewport: MapViewport): void {
    setCamera(viewport);
    onViewportChange?.(viewport);
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand, pointerEvents: isStatic ? "none" : "auto" }]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && (
        <MapView
          // Android reads `userInterfaceStyle` only at creation. The new map starts at the last camera.
          key={scheme}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          initialRegion={convertToRegion(camera, size)}
          userInterfaceStyle={scheme}
          customMapStyle={buildGoogleMapStyle(colors)}
          showsUserLocation={showsUserLocation}
          userLocationAnnotationTitle=""
          scrollEnabled={!isStatic}
          zoomEnabled={!isStatic}
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          toolbarEnabled={false}
          zoomControlEnabled={false}
          showsMyLocationButton={false}
          showsPointsOfInterests={false}
          showsIndoors={false}
          onMapReady={() => {
            readyMapRef.current = mapRef.current;
            reportViewport(buildViewport(camera, size));
          }}
          onRegionChangeComplete={(region) => {
            // Until it is ready, a map may still be at its default region instead of `initialRegion`.
            if (readyMapRef.current === mapRef.current) reportViewport(convertToViewport(region, size));
          }}
          onPress={({ nativeEvent }) => {
            // A marker's press event bubbles to the map.
            if (nativeEvent.action !== "marker-press") onPress?.();
          }}
        >
          {markers.map((marker) => (
            <NativeMarker key={marker.key} marker={marker} />
          ))}
        </MapView>
      )}
    </View>
  );
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { coordinates, label, width, height, anchor, zIndex, renderContent, onPress } = marker;
  const markerRef = useRef<MarkerHandle>(null);
  const isBottomAnchored = anchor === "bottom";

  // Android draws its bitmap in the middle of the mount, which can be before the content is complete.
  function redrawMarker(): void {
    markerRef.current?.redraw();
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lng }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -height / 2 : 0 }}
      zIndex={zIndex}
      tracksViewChanges={false}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      {/* Both platforms measure the first native child, so this view must not be flattened. */}
      <View
        collapsable={false}
        accessible
        role={onPress ? "button" : "img"}
        aria-label={label}
        style={{ width, height }}
        onLayout={redrawMarker}
      >
        <MarkerContent renderContent={renderContent} onImageDisplay={redrawMarker} />
      </View>
    </Marker>
  );
}

function MarkerContent(props: Pick<MapMarker, "renderContent"> & { onImageDisplay: () => void }): ReactNode {
  return props.renderContent(props.onImageDisplay);
}
