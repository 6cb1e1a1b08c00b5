import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { TIRANA } from "@/constants/geography";
import { setLocalityOrigin, setRadiusKm, useLocationStore } from "@/stores/locationStore";
import { apiMock } from "@/testing/apiMock";
import { addMinutesToNow, buildMenuItem, buildOffer, buildPage, buildUser, GRILL } from "@/testing/factories";
import { FakeWebSocket } from "@/testing/FakeWebSocket";
import { mockDevicePosition, mockLocationPermission } from "@/testing/locationMock";
import { navigateTo, renderApp, setOnline } from "@/testing/renderApp";

const PIZZA_OFFER = buildOffer();
const QOFTE_OFFER = buildOffer({ title: { sq: "Qofte", en: "Qofte" } });
const DURRES = { lat: 41.3231, lng: 19.4414 };

function mockOffers(selectOffers, dailyDishes = []) {
  apiMock
    .onGet("/offers")
    .reply(({ params }) => [200, buildPage(params.isDailyDish ? dailyDishes : selectOffers(params))]);
}

function listFeedRequests() {
  return apiMock.history.get.filter(({ url, params }) => url === "/offers" && !params.isDailyDish);
}

async function renderFeed(selectOffers = () => [PIZZA_OFFER]) {
  mockOffers(selectOffers);
  await renderApp();
  await screen.findByText("Pizza Margherita");
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function emitLiveEvent() {
  await act(async () => FakeWebSocket.getLatest().emitMessage({ type: "offer_activated" }));
}

async function returnToApp() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

afterEach(() => jest.useRealTimers());

describe("the feed", () => {
  it("sends the first requests without waiting for any response", async () => {
    apiMock.reset();
    apiMock.onGet().reply(() => new Promise(() => {}));

    await renderApp();

    const expectedUrls = ["/categories", "/geocode/reverse", "/menu-items", "/offers", "/offers"];
    await waitFor(() => expect(apiMock.history.get.map(({ url }) => url).sort()).toEqual(expectedUrls));
  });

  it("is filtered by a category pill", async () => {
    await renderFeed(({ category }) => [category?.includes(GRILL.id) ? QOFTE_OFFER : PIZZA_OFFER]);

    await pressText("Grill");

    expect(await screen.findByText("Qofte")).toBeOnTheScreen();
  });

  it("reloads for the radius chosen in the location sheet", async () => {
    await renderFeed(({ radius }) => [radius === 25 ? QOFTE_OFFER : PIZZA_OFFER]);

    await pressText("Within 5 km");
    await pressText("25 km");

    expect(await screen.findByText("Qofte")).toBeOnTheScreen();
  });

  it("appends the next page without marking it New", async () => {
    apiMock.onGet("/offers").reply(({ params }) => {
      if (params.isDailyDish) return [200, buildPage()];
      return [200, params.cursor ? buildPage([QOFTE_OFFER]) : buildPage([PIZZA_OFFER], "cursor-1")];
    });

    await renderApp();

    expect(await screen.findByText("Qofte")).toBeOnTheScreen();
    expect(screen.queryByText("New")).not.toBeOnTheScreen();
  });

  it("reloads on a pull", async () => {
    await renderFeed();
    mockOffers(() => [QOFTE_OFFER]);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await screen.findByText("Qofte")).toBeOnTheScreen();
  });

  it("loads on Retry after a server error", async () => {
    apiMock.onGet("/offers").reply(500);
    await renderApp();
    await screen.findByText("That didn’t load");
    mockOffers(() => [QOFTE_OFFER]);

    await pressText("Retry");

    expect(await screen.findByText("Qofte")).toBeOnTheScreen();
  });

  it("keeps its offers and shows a notice when a refetch fails", async () => {
    await renderFeed();
    apiMock.onGet("/offers").reply(500);

    await emitLiveEvent();

    expect(await screen.findByText("Couldn’t refresh")).toBeOnTheScreen();
    expect(screen.getByText("Pizza Margherita")).toBeOnTheScreen();
  });

  it.each([
    ["Daily Dish", "Qofte"],
    ["On menus nearby", "Margherita"],
  ])("opens the full list of %s", async (section, expectedTitle) => {
    mockOffers(() => [PIZZA_OFFER], [QOFTE_OFFER]);
    apiMock.onGet("/menu-items").reply(200, buildPage([buildMenuItem()]));
    await renderApp();

    fireEvent.press(await screen.findByLabelText(`See all: ${section}`));

    await screen.findByLabelText("Back");
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it("announces unread notifications", async () => {
    apiMock.onGet("/notifications/unread-count").reply(200, { unreadCount: 2 });

    await renderApp({ user: buildUser() });

    expect(await screen.findByLabelText("Notifications, 2 unread")).toBeOnTheScreen();
  });
});

describe("the empty state", () => {
  it("widens the radius", async () => {
    mockOffers(({ radius }) => (radius === 10 ? [QOFTE_OFFER] : []));
    await renderApp();

    await pressText("Widen to 10 km");

    expect(await screen.findByText("Qofte")).toBeOnTheScreen();
  });

  it("offers only another city at 25 km", async () => {
    setRadiusKm(25);

    await renderApp();

    expect(await screen.findByText("Choose another city")).toBeOnTheScreen();
    expect(screen.queryByText(/Widen/)).not.toBeOnTheScreen();
  });

  it("offers Tirana outside Albania", async () => {
    apiMock.onGet("/geocode/reverse").reply(200, { label: null, address: null, isOutsideCoverage: true });
    await renderApp();

    await pressText("Browse Tirana");

    expect(await screen.findByText("5 km from the centre")).toBeOnTheScreen();
  });
});

describe("a live event", () => {
  it("marks only the arrived offer New", async () => {
    await renderFeed();
    mockOffers(() => [QOFTE_OFFER, PIZZA_OFFER]);

    await emitLiveEvent();

    expect(await screen.findAllByText("New")).toHaveLength(1);
    expect(within(screen.getByRole("button", { name: /Qofte/ })).getByText("New")).toBeOnTheScreen();
  });

  it("reaches a covered Home only when it is shown again", async () => {
    await renderFeed();
    await navigateTo("LocalityPicker");
    mockOffers(() => [QOFTE_OFFER]);

    await emitLiveEvent();

    expect(listFeedRequests()).toHaveLength(1);
    fireEvent.press(screen.getByLabelText("Back"));
    expect(await screen.findByText("Qofte")).toBeOnTheScreen();
  });
});

describe("a return to the app", () => {
  it.each([
    ["GPS jitter", { lat: 41.3278, lng: 19.819 }, [TIRANA.coordinates]],
    ["a move", DURRES, [TIRANA.coordinates, DURRES]],
  ])("requests each distinct origin once after %s", async (_description, position, expectedOrigins) => {
    await renderFeed();
    mockDevicePosition(position);

    await returnToApp();

    expect(listFeedRequests().map(({ params }) => params)).toMatchObject(expectedOrigins);
  });

  it("keeps the loaded offers after a move when the connection has no internet", async () => {
    await renderFeed();
    apiMock.reset();
    apiMock.onGet().timeout();
    mockDevicePosition(DURRES);

    await returnToApp();

    expect(screen.getByText("Pizza Margherita")).toBeOnTheScreen();
  });

  it("keeps a chosen city", async () => {
    await renderFeed();
    await act(async () => setLocalityOrigin("Durrës", DURRES));

    await returnToApp();

    expect(useLocationStore.getState().origin).toEqual(DURRES);
  });

  it("reports a revoked permission", async () => {
    await renderFeed();
    mockLocationPermission(false);

    await returnToApp();

    expect(await screen.findByText("Location is off")).toBeOnTheScreen();
  });
});

describe("an offline start after a move", () => {
  beforeEach(async () => {
    const offer = buildOffer();
    await renderFeed(({ lng }) => [lng === DURRES.lng ? QOFTE_OFFER : offer]);
    await waitFor(async () => expect(await AsyncStorage.getItem("pjata.queries")).toContain(offer.id));
    await setOnline(false);
    screen.unmount();
    mockDevicePosition(DURRES);
    await renderApp();
  });

  it("shows the cached offers", async () => {
    expect(await screen.findByText("Pizza Margherita")).toBeOnTheScreen();
  });

  it("loads the new origin when the connection returns", async () => {
    await setOnline(true);

    expect(await screen.findByText("Qofte")).toBeOnTheScreen();
  });
});

it.each([true, false])("removes an offer when it ends, with isOnline=%s", async (isOnline) => {
  jest.useFakeTimers();
  await renderFeed(() => [buildOffer({ id: "ending", endsAt: addMinutesToNow(2) }), QOFTE_OFFER]);
  await setOnline(isOnline);

  await act(() => jest.advanceTimersByTimeAsync(125_000));

  expect(screen.queryByText("Pizza Margherita")).not.toBeOnTheScreen();
  expect(screen.getByText("Qofte")).toBeOnTheScreen();
});
