import { act, screen, waitFor } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { deferReply } from "@/testing/deferReply";
import {
  addMinutesToNow,
  buildErrorResponse,
  buildMenuItem,
  buildOffer,
  buildRestaurant,
  buildUser,
  PIZZA,
} from "@/testing/factories";
import { createFakePushService } from "@/testing/fakePushService";
import { FakeWebSocket } from "@/testing/FakeWebSocket";
import { mockFollowRoutes } from "@/testing/followRoutesMock";
import { pressControl } from "@/testing/interactions";
import { renderApp, setOnline } from "@/testing/renderApp";
import { completeSignIn } from "@/testing/signIn";

const MENU_ITEM = buildMenuItem();
const SECTION = { id: "section-1", name: { sq: "Gatime", en: "Mains" }, items: [MENU_ITEM] };

async function renderRestaurant({ restaurant = {}, sections = [], followedIds = [], ...options } = {}) {
  mockFollowRoutes(followedIds);
  apiMock.onGet("/restaurants/restaurant-1").reply(200, buildRestaurant(restaurant));
  apiMock.onGet("/restaurants/restaurant-1/menu").reply(200, { sections });
  await renderApp({ route: ["RestaurantDetail", { restaurantId: "restaurant-1" }], ...options });
  await screen.findByText("Piceri Vatra");
}

it("says when no menu is published", async () => {
  await renderRestaurant();

  expect(await screen.findByText("Menu not yet published")).toBeOnTheScreen();
});

it("shows the offer price on a linked menu item", async () => {
  const offer = buildOffer({
    menuItemId: MENU_ITEM.id,
    offerPriceLek: 420,
    originalPriceLek: 700,
    discountPercent: 40,
  });

  await renderRestaurant({ restaurant: { offers: [offer] }, sections: [SECTION] });

  expect(await screen.findByRole("button", { name: /^Margherita/ })).toHaveTextContent(/420 L700 L−40%/);
});

it.each([
  [{ isOpen: true, changesAt: addMinutesToNow(660) }, "Open", "until 23:00"],
  [{ isOpen: true, changesAt: null }, "Open", "24 hours"],
  [{ isOpen: false, changesAt: addMinutesToNow(360) }, "Closed", "until 18:00"],
  [{ isOpen: false, changesAt: addMinutesToNow(3000) }, "Closed", "see hours"],
  [{ isOpen: true, changesAt: addMinutesToNow(-1) }, "Hours", "this week"],
  [null, "Hours", "not listed"],
])("shows openStatus=%j as %s, %s", async (openStatus, expectedValue, expectedCaption) => {
  await renderRestaurant({ restaurant: { openStatus } });

  expect(screen.getByText(expectedValue)).toBeOnTheScreen();
  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

it("lists split, overnight, all-day and closed days in the week's hours", async () => {
  const hours = {
    0: [
      ["12:00", "16:00"],
      ["18:00", "22:30"],
    ],
    1: [["10:00", "00:00"]],
    2: [["00:00", "24:00"]],
    3: [["08:00", "24:00"]],
    4: [["18:00", "02:00"]],
    5: [],
  };
  await renderRestaurant({ restaurant: { hours, openStatus: { isOpen: true, changesAt: addMinutesToNow(720) } } });

  await pressControl(/until 00:00/);

  expect(screen.getAllByText(/ – |24 hours|^Closed$/).map((text) => text.props.children)).toEqual([
    "12:00 – 16:00\n18:00 – 22:30",
    "10:00 – 00:00",
    "Open 24 hours",
    "08:00 – 24:00",
    "18:00 – 02:00",
    "Closed",
    "Closed",
  ]);
});

it("removes a restaurant that is suspended while it is open", async () => {
  await renderRestaurant();
  apiMock.onGet("/restaurants/restaurant-1").reply(404, buildErrorResponse("not_found"));

  act(() => FakeWebSocket.getLatest().emitMessage({ type: "restaurant_changed", restaurantId: "restaurant-1" }));

  expect(await screen.findByText("This restaurant isn’t available")).toBeOnTheScreen();
  expect(screen.queryByText("Piceri Vatra")).not.toBeOnTheScreen();
});

describe("Follow", () => {
  it("is disabled offline", async () => {
    await renderRestaurant({ user: buildUser() });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Follow" })).toBeDisabled();
  });

  it("applies before the response", async () => {
    await renderRestaurant({ user: buildUser() });
    deferReply(apiMock.onPost("/follows"));

    await pressControl("Follow");

    expect(await screen.findByRole("button", { name: "Following" })).toBeOnTheScreen();
  });

  it("rolls back when the request fails", async () => {
    await renderRestaurant({ user: buildUser() });
    const sendResponse = deferReply(apiMock.onPost("/follows"));
    apiMock.onGet("/follows").reply(503);
    await pressControl("Follow");
    await screen.findByRole("button", { name: "Following" });

    await sendResponse(503);

    expect(await screen.findByText(/Pjata is unavailable/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Follow" })).toBeOnTheScreen();
  });

  it("explains notifications on the first follow, then registers for push", async () => {
    await renderRestaurant({ user: buildUser() });
    await pressControl("Follow");

    await pressControl("Continue");

    await waitFor(() =>
      expect(listRequestBodies("patch", "/me")).toContainEqual({ pushToken: "push-token-1", pushPlatform: "ios" }),
    );
  });

  it.each([
    ["granted", []],
    ["denied", []],
    ["undetermined", [PIZZA.id]],
  ])("skips the explanation with permission=%s and followedIds=%j", async (permission, followedIds) => {
    const pushService = createFakePushService({ permission });
    await renderRestaurant({ user: buildUser(), followedIds, services: { pushService } });
    await screen.findByText("Menu not yet published");

    await pressControl("Follow");

    await screen.findByText("You’re following Piceri Vatra");
    expect(screen.queryByText("Be the first to know")).not.toBeOnTheScreen();
  });

  it("completes after a guest signs in", async () => {
    await renderRestaurant({ services: { pushService: createFakePushService({ permission: "granted" }) } });
    await pressControl("Follow");

    await completeSignIn();

    expect(await screen.findByRole("button", { name: "Following" })).toBeOnTheScreen();
  });
});
