import { act, fireEvent, screen } from "@testing-library/react-native";
import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { Pressable, View } from "react-native";

import { buildViewport } from "@/services/map/projection";

const MAP_SIZE = { width: 390, height: 760 };

/** Renders each marker as a button, and reports the viewport of a phone-sized map. */
export function FakeMapView({ ref, initialCamera, markers = [], onViewportChange, ...props }) {
  const [camera, setCamera] = useState(initialCamera);
  const reportViewport = useEffectEvent(() => onViewportChange?.(buildViewport(camera, MAP_SIZE)));
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }));
  useEffect(() => {
    reportViewport();
  }, [camera]);

  return (
    <View testID="map" camera={camera} onCameraChange={setCamera} {...props}>
      {markers.map((marker) => (
        <Pressable key={marker.key} role="button" aria-label={marker.label} onPress={marker.onPress}>
          {marker.renderContent()}
        </Pressable>
      ))}
    </View>
  );
}

export function getMapCamera() {
  return screen.getByTestId("map").props.camera;
}

/** Moves the map as a gesture does. `changes` holds `center`, `zoom` or both. */
export async function moveMap(changes) {
  await act(async () => fireEvent(screen.getByTestId("map"), "cameraChange", { ...getMapCamera(), ...changes }));
}
