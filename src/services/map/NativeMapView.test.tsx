import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Image } from "react-native";
import MapView, { MapMarker } from "react-native-maps";

import { darkColors } from "@/constants/colors";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { usePreferencesStore } from "@/stores/preferencesStore";

import { NativeMapView } from "./NativeMapView";

// The library's components run as they are. Only its native module is absent under Jest.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

const CAMERA = { center: { lat: 60, lng: 20 }, zoom: 10 };
// At zoom 10, the 256 pt of the map's width cover 1/1024 of the world. At 60°, its 512 pt height covers as many degrees.
const SPAN = 360 / 1024;
const PANNED_REGION = { latitude: 41, longitude: 19, latitudeDelta: 0.5, longitudeDelta: SPAN / 4 };

function buildMarker(overrides = {}) {
  return {
    key: "pin",
    coordinates: { lat: 41.32, lng: 19.81 },
    label: "Piceri Vatra",
    width: 50,
    height: 60,
    anchor: "bottom",
    renderContent: (onImageDisplay) => <Image testID="marker-image" onLoad={onImageDisplay} />,
    ...overrides,
  };
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(MapMarker);
const getHostView = (name) => screen.UNSAFE_getByType(name);

function emitMapEvent(name, nativeEvent = {}) {
  act(() => getHostView("RNMapsMapView").props[name]({ nativeEvent }));
}

function renderUnreadyMap(props) {
  render(<NativeMapView initialCamera={CAMERA} {...props} />, { wrapper: ThemeProvider });
  fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: { width: 256, height: 512 } } });
}

function renderMap(props = {}) {
  renderUnreadyMap(props);
  emitMapEvent("onMapReady");
}

describe("camera", () => {
  it("converts the initial camera to a region of the map's size", () => {
    renderMap();

    expect(getMap().props.initialRegion).toEqual({
      latitude: 60,
      longitude: 20,
      latitudeDelta: expect.closeTo(SPAN, 6),
      longitudeDelta: SPAN,
    });
  });

  it("reports the initial viewport when the map is ready", () => {
    const onViewportChange = jest.fn();

    renderMap({ onViewportChange });

    expect(onViewportChange.mock.calls).toEqual([[expect.objectContaining(CAMERA)]]);
  });

  it("ignores a region change before the map is ready", () => {
    const onViewportChange = jest.fn();
    renderUnreadyMap({ onViewportChange });

    emitMapEvent("onRegionChangeComplete", { region: PANNED_REGION });

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it("reports the centre, zoom and bounds of a completed region change", () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    emitMapEvent("onRegionChangeComplete", { region: PANNED_REGION });

    expect(onViewportChange).toHaveBeenLastCalledWith({
      center: { lat: 41, lng: 19 },
      zoom: 12,
      bounds: { south: 40.75, west: 19 - SPAN / 8, north: 41.25, east: 19 + SPAN / 8 },
    });
  });

  it("reports the zoom of a region that crosses the antimeridian", () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });

    emitMapEvent("onRegionChangeComplete", {
      region: { ...PANNED_REGION, longitude: 180, longitudeDelta: SPAN - 360 },
    });

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({ zoom: 10, bounds: { east: 180 } });
  });

  it("animates to the region of moveCamera", () => {
    const ref = createRef();
    renderMap({ ref });
    const animateToRegion = jest.spyOn(getMap().instance, "animateToRegion").mockImplementation();

    act(() => ref.current.moveCamera({ center: { lat: 0, lng: 5 }, zoom: 11 }));

    expect(animateToRegion).toHaveBeenCalledWith(
      { latitude: 0, longitude: 5, latitudeDelta: SPAN, longitudeDelta: SPAN / 2 },
      expect.any(Number),
    );
  });
});

describe("appearance", () => {
  it("turns off the provider's controls and points of interest", () => {
    renderMap();

    expect(getMap().props).toMatchObject({
      toolbarEnabled: false,
      showsMyLocationButton: false,
      showsPointsOfInterests: false,
      customMapStyle: expect.arrayContaining([
        { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
      ]),
    });
  });

  it.each([
    [undefined, false],
    [true, true],
  ])("with showsUserLocation=%s passes %s", (showsUserLocation, expected) => {
    renderMap({ showsUserLocation });

    expect(getMap().props.showsUserLocation).toBe(expected);
  });

  it("uses the dark style in the dark theme", () => {
    usePreferencesStore.setState({ theme: "dark" });

    renderMap();

    expect(getHostView("RNMapsMapView").props).toMatchObject({
      userInterfaceStyle: "dark",
      customMapStyleString: expect.stringContaining(darkColors.mapLand),
    });
  });

  it("creates a new map at the last camera when the theme changes", () => {
    renderMap();
    emitMapEvent("onRegionChangeComplete", { region: PANNED_REGION });
    const lightMap = getMap().instance;

    act(() => void usePreferencesStore.setState({ theme: "dark" }));

    expect(getMap().instance === lightMap).toBe(false);
    expect(getMap().props.initialRegion).toMatchObject({ latitude: 41, longitude: 19, longitudeDelta: SPAN / 4 });
  });

  it("ignores touches when static", () => {
    renderMap({ isStatic: true });

    expect(screen.getByTestId("map")).toHaveStyle({ pointerEvents: "none" });
  });
});

describe("markers", () => {
  it.each([
    ["bottom", { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -30 } }],
    ["center", { anchor: { x: 0.5, y: 0.5 }, centerOffset: { x: 0, y: 0 } }],
  ])("puts the %s of the content on the coordinate", (anchor, expected) => {
    renderMap({ markers: [buildMarker({ anchor })] });

    expect(getMarker().props).toMatchObject({ coordinate: { latitude: 41.32, longitude: 19.81 }, ...expected });
  });

  it.each(["load", "layout"])("redraws a marker on its content's %s event, instead of tracking it", (eventName) => {
    renderMap({ markers: [buildMarker()] });
    const redraw = jest.spyOn(getMarker().instance, "redraw").mockImplementation();

    fireEvent(screen.getByTestId("marker-image"), eventName);

    expect(redraw).toHaveBeenCalledTimes(1);
    expect(getMarker().props.tracksViewChanges).toBe(false);
  });

  it.each([
    ["pin", true],
    ["pin-with-badge", false],
  ])("with the next key=%s, reuses the native marker: %s", (key, expected) => {
    renderMap({ markers: [buildMarker()] });
    const firstMarker = getMarker().instance;

    screen.rerender(<NativeMapView initialCamera={CAMERA} markers={[buildMarker({ key })]} />);

    expect(getMarker().instance === firstMarker).toBe(expected);
  });

  it("calls a pressed marker's handler", () => {
    const marker = buildMarker({ onPress: jest.fn() });
    renderMap({ markers: [marker] });

    fireEvent.press(screen.getByRole("button", { name: "Piceri Vatra" }));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  it.each([
    [undefined, 1],
    ["press", 1],
    ["marker-press", 0],
  ])("for a press with action=%s, calls the map's handler %i times", (action, expectedCount) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    emitMapEvent("onPress", { action });

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });
});
