import { act, fireEvent, screen } from "@testing-library/react-native";

import { useLocationStore } from "@/stores/locationStore";
import { apiMock } from "@/testing/apiMock";
import { locationMock, mockDevicePosition, mockLocationPermission } from "@/testing/locationMock";
import { renderApp } from "@/testing/renderApp";

const DURRES = { kind: "locality", name: "Durrës", label: "Durrës", area: null, lat: 41.3231, lng: 19.4414 };
const VLORE = { kind: "locality", name: "Vlorë", label: "Vlorë", area: null, lat: 40.4667, lng: 19.4897 };

beforeEach(() => {
  apiMock
    .onGet("/geocode")
    .reply(({ params }) => [
      200,
      { "": [DURRES], vlora: [VLORE], Rruga: [{ ...DURRES, kind: "address" }] }[params.q ?? ""] ?? [],
    ]);
});

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  // The next screen loads its modules here, so that the time does not count against a query's timeout.
  await act(async () => fireEvent.press(button));
}

async function openLocationStep() {
  await renderApp({ isOnboarded: false });
  await pressButton("Continue");
  await screen.findByText("See what’s cooking nearby");
}

async function refusePermission() {
  mockLocationPermission(false);
  await openLocationStep();
  await pressButton("Continue");
}

it("leads to Home in the chosen language, at the phone's position", async () => {
  mockDevicePosition({ lat: 41.32, lng: 19.81 });
  await renderApp({ isOnboarded: false });

  fireEvent.press(screen.getByRole("radio", { name: "Shqip" }));
  await pressButton("Vazhdo");
  await screen.findByText("Shiko çfarë gatuhet pranë");
  await pressButton("Vazhdo");

  expect(await screen.findByText("Nuk ka oferta pranë")).toBeOnTheScreen();
  expect(useLocationStore.getState()).toMatchObject({ locationSource: "device", origin: { lat: 41.32, lng: 19.81 } });
});

it("explains the permission before requesting it", async () => {
  await openLocationStep();

  expect(locationMock.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("measures from the centre of a searched city after a refusal", async () => {
  await refusePermission();

  fireEvent.changeText(await screen.findByLabelText("Search for a city or town"), " vlora ");
  await pressButton("Vlorë");

  expect(await screen.findByText("5 km from the centre")).toBeOnTheScreen();
  expect(useLocationStore.getState()).toMatchObject({
    localityName: "Vlorë",
    origin: { lat: VLORE.lat, lng: VLORE.lng },
  });
});

it("lists the main cities when no position arrives", async () => {
  locationMock.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  await openLocationStep();

  await pressButton("Continue");

  expect(await screen.findByText("Durrës")).toBeOnTheScreen();
});

it.each(["Atlantis", "Rruga"])("says that no city matches %s", async (searchText) => {
  await refusePermission();

  fireEvent.changeText(await screen.findByLabelText("Search for a city or town"), searchText);

  expect(await screen.findByText("No such city found")).toBeOnTheScreen();
});

it("finishes in Tirana when the city search fails", async () => {
  apiMock.onGet("/geocode").reply(503);
  await refusePermission();

  await pressButton("Browse Tirana");

  expect(await screen.findByText("Tiranë")).toBeOnTheScreen();
});

it("offers the system settings when the picker is refused the position", async () => {
  await refusePermission();

  await pressButton("Use my location");

  expect(await screen.findByText("Open settings")).toBeOnTheScreen();
});

it("returns to Home after a later change of city", async () => {
  await renderApp({ route: ["LocalityPicker"] });

  await pressButton("Durrës");

  expect(await screen.findByText("5 km from the centre")).toBeOnTheScreen();
});
