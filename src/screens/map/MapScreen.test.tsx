import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { AppState, BackHandler, Linking } from "react-native";

import { TIRANA } from "@/constants/geography";
import { setLocalityOrigin } from "@/stores/locationStore";
import { apiMock } from "@/testing/apiMock";
import { addMinutesToNow, buildErrorResponse, buildOffer, buildRestaurant } from "@/testing/factories";
import { getMapCamera, moveMap } from "@/testing/FakeMapView";
import { mockDevicePosition, mockLocationPermission } from "@/testing/locationMock";
import { buildPin, mockMapPins } from "@/testing/mapPins";
import { renderApp, setOnline } from "@/testing/renderApp";
import { listRequestParams } from "@/testing/requestParams";
import { synchronizeClock } from "@/utils/clock";

const OFFER = buildOffer({ endsAt: addMinutesToNow(10) });
const PIN = buildPin({ offers: [OFFER] });
const PIN_LABEL = "Piceri Vatra · −30%";
const DURRES = { lat: 41.3231, lng: 19.4414 };

const findButton = (name) => screen.findByRole("button", { name });
const getSheet = () => within(screen.getByTestId("map-sheet"));

async function pressButton(name) {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

async function openMap(pins = [PIN]) {
  mockMapPins(pins);
  await renderApp({ route: ["Map"] });
  await waitFor(() => expect(screen.queryByText("Looking for restaurants…")).not.toBeOnTheScreen());
}

/** Goes offline first, so that only the clock can end an offer. */
async function resumeOfflineAfter(minutes) {
  await setOnline(false);
  synchronizeClock(new Date(addMinutesToNow(minutes)));
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener("active")));
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  apiMock.onGet(`/restaurants/${PIN.id}`).reply(200, buildRestaurant({ offers: [OFFER] }));
  apiMock.onGet(`/restaurants/${PIN.id}/menu`).reply(200, { sections: [] });
});

describe("pins", () => {
  it.each([
    { offers: [], expectedLabel: "Piceri Vatra" },
    { offers: [OFFER], expectedLabel: PIN_LABEL },
    { offers: [buildOffer({ discountPercent: null })], expectedLabel: "Piceri Vatra · 700 L" },
  ])("labels a pin $expectedLabel", async ({ offers, expectedLabel }) => {
    await openMap([buildPin({ offers })]);

    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    { offers: [OFFER], expectedLabel: "Piceri Vatra" },
    { offers: [OFFER, buildOffer({ discountPercent: 10 })], expectedLabel: "Piceri Vatra · −10%" },
  ])("labels a pin $expectedLabel once its best offer has ended", async ({ offers, expectedLabel }) => {
    await openMap([buildPin({ offers })]);

    await resumeOfflineAfter(11);

    expect(await findButton(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText("−30%")).not.toBeOnTheScreen();
  });

  it("loads the pins of a new area with one request", async () => {
    await openMap([PIN, buildPin({ id: "restaurant-2", name: "Bregu", ...DURRES })]);
    apiMock.resetHistory();

    await moveMap({ center: DURRES });

    expect(await findButton("Bregu")).toBeOnTheScreen();
    expect(listRequestParams("/map-pins")).toHaveLength(1);
  });

  it("keeps the loaded pins when the map moves offline", async () => {
    await openMap();
    await setOnline(false);

    await moveMap({ zoom: 13 });

    expect(await findButton(PIN_LABEL)).toBeOnTheScreen();
  });

  it("zooms in until a pressed cluster splits", async () => {
    await openMap([PIN, buildPin({ id: "restaurant-2", name: "Oda", lat: PIN.lat + 0.0006 })]);

    await pressButton("2 restaurants · With offers");

    expect(await findButton("Oda")).toBeOnTheScreen();
    expect(getMapCamera().zoom).toBe(17);
  });

  it("reaches each restaurant at one coordinate through a list", async () => {
    apiMock.onGet("/restaurants/restaurant-2").reply(200, buildRestaurant({ name: "Oda", distanceKm: 0.8 }));
    await openMap([PIN, buildPin({ id: "restaurant-2", name: "Oda" })]);

    await pressButton("2 restaurants · With offers");
    await pressButton("Oda");

    expect(await getSheet().findByText("Pizza · 0.8 km")).toBeOnTheScreen();
  });
});

describe("quick filters", () => {
  it.each([
    ["With offers", { hasOffers: true }],
    ["Last-minute", { type: "last_minute" }],
    ["Open now", { openNow: true }],
  ])("sends %s to the server", async (name, expectedParams) => {
    await openMap();

    fireEvent.press(screen.getByRole("checkbox", { name }));

    await findButton(PIN_LABEL);
    expect(listRequestParams("/map-pins").at(-1)).toMatchObject(expectedParams);
  });

  it("removes a pin from With offers when its last offer ends", async () => {
    await openMap();
    fireEvent.press(screen.getByRole("checkbox", { name: "With offers" }));
    await findButton(PIN_LABEL);

    await resumeOfflineAfter(11);

    expect(screen.getByText("Nothing here matches")).toBeOnTheScreen();
  });

  it("clears the filters from the empty state", async () => {
    await openMap([]);
    fireEvent.press(screen.getByRole("checkbox", { name: "Open now" }));

    await pressButton("Clear filters");

    expect(screen.getByRole("checkbox", { name: "Open now" })).not.toBeChecked();
  });
});

describe("sheet", () => {
  it("shows the pressed restaurant's offers as coupons", async () => {
    await openMap();

    await pressButton(PIN_LABEL);

    expect(await getSheet().findByRole("button", { name: "Pizza Margherita" })).toHaveTextContent(/−30%.*700 L/);
  });

  it("opens the restaurant from View menu", async () => {
    await openMap();
    await pressButton(PIN_LABEL);

    await pressButton("View menu");

    expect(await screen.findByText("Menu not yet published")).toBeOnTheScreen();
  });

  it.each([true, false])("hands the coordinates to the maps app when isOnline=%s", async (isOnline) => {
    const openUrl = jest.spyOn(Linking, "openURL").mockClear().mockResolvedValue(true);
    await openMap();
    await setOnline(isOnline);
    await pressButton(PIN_LABEL);

    await pressButton("Navigate");
    await pressButton("Apple Maps");

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith("https://maps.apple.com/?daddr=41.3205,19.816"));
  });

  it("closes when the map is pressed", async () => {
    await openMap();
    await pressButton(PIN_LABEL);

    fireEvent.press(screen.getByTestId("map"));

    expect(screen.queryByTestId("map-sheet")).not.toBeOnTheScreen();
  });

  it("closes on Android's back button, and consumes the press", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await openMap();
    await pressButton(PIN_LABEL);
    const handleBackPress = jest.fn(addListener.mock.lastCall[1]);

    await act(async () => handleBackPress());

    expect(screen.queryByTestId("map-sheet")).not.toBeOnTheScreen();
    expect(handleBackPress).toHaveReturnedWith(true);
  });

  it("says that a restaurant is gone when it was unpublished after its pin loaded", async () => {
    apiMock.onGet(`/restaurants/${PIN.id}`).reply(404, buildErrorResponse("not_found"));
    await openMap();

    await pressButton(PIN_LABEL);

    expect(await screen.findByText("This restaurant is no longer on Pjata.")).toBeOnTheScreen();
  });
});

describe("camera", () => {
  it("returns to the phone's position from My location", async () => {
    await openMap();
    await moveMap({ center: DURRES, zoom: 9 });
    mockDevicePosition({ lat: 41.33, lng: 19.82 });

    await pressButton("My location");

    await waitFor(() => expect(getMapCamera()).toEqual({ center: { lat: 41.33, lng: 19.82 }, zoom: 15 }));
  });

  it("hides My location and the position without the permission", async () => {
    mockLocationPermission(false);

    await openMap();

    expect(screen.queryByRole("button", { name: "My location" })).not.toBeOnTheScreen();
    expect(screen.getByTestId("map")).toHaveProp("showsUserLocation", false);
  });

  it("moves to a newly chosen city", async () => {
    await openMap();

    await act(async () => setLocalityOrigin("Durrës", DURRES));

    expect(getMapCamera().center).toEqual(DURRES);
  });

  it("zooms out from the empty state", async () => {
    await openMap([]);

    await pressButton("Zoom out");

    expect(getMapCamera()).toEqual({ center: TIRANA.coordinates, zoom: 13 });
  });
});

it("loads the pins on Retry after a failure", async () => {
  apiMock.onGet("/map-pins").reply(503, buildErrorResponse("service_unavailable"));
  await renderApp({ route: ["Map"] });
  await screen.findByText("Restaurants didn’t load");
  mockMapPins([PIN]);

  await pressButton("Retry");

  expect(await findButton(PIN_LABEL)).toBeOnTheScreen();
});
