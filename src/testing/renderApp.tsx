import { onlineManager } from "@tanstack/react-query";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Animated, VirtualizedList } from "react-native";

import { App } from "@/App";
import { TIRANA } from "@/constants/geography";
import { TabBar } from "@/navigation/TabBar";
import { setDeviceOrigin } from "@/stores/locationStore";

import { apiMock } from "./apiMock";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { FakeMapView } from "./FakeMapView";
import { createFakePushService } from "./fakePushService";
import { createMemoryTokenStorage } from "./memoryTokenStorage";

export function mockUserRoutes(user) {
  const storedUser = { ...user };
  apiMock.onGet("/me").reply(() => [200, storedUser]);
  apiMock.onPatch("/me").reply((request) => [200, Object.assign(storedUser, JSON.parse(request.data))]);
}

/** Removes two library timers that would set state outside `act`. */
function mockDelayedUpdates() {
  // The tab navigator starts its timer when the transition ends.
  jest.spyOn(Animated, "parallel").mockReturnValue({ start: jest.fn() });
  jest.spyOn(VirtualizedList.prototype, "_scheduleCellsToRenderUpdate").mockImplementation(function () {
    this._updateCellsToRender();
  });
}

/**
 * Renders the whole app with its real navigator and returns its services. `user` signs in, and `route` is the
 * `[name, params]` of a screen to open over Home.
 */
export async function renderApp({ user = null, route = null, isOnboarded = true, services: overrides = {} } = {}) {
  const services = {
    apiUrl: "https://api.test",
    tokenStorage: createMemoryTokenStorage(user && { accessToken: "access-1", refreshToken: "refresh-1" }),
    pushService: createFakePushService(),
    crashReporter: { recordError: jest.fn() },
    openUploadFile: jest.fn(async (uri) => ({ formPart: new Blob([uri]), sizeBytes: 1000 })),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
  if (user) mockUserRoutes(user);
  if (isOnboarded) setDeviceOrigin(TIRANA.coordinates);
  mockDelayedUpdates();

  render(<App services={services} />);
  // Startup and the first screen load their modules synchronously, which must not count against a query's timeout.
  await act(async () => {});
  await waitFor(() => expect(screen.queryAllByRole(/button|tab/)).not.toHaveLength(0));
  if (route) await navigateTo(...route);
  return services;
}

export async function navigateTo(name, params) {
  await act(async () => screen.UNSAFE_getByType(TabBar).props.navigation.navigate(name, params));
}

export async function setOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
}
