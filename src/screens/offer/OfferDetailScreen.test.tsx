import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking, Share, StatusBar } from "react-native";

import { apiMock } from "@/testing/apiMock";
import {
  addMinutesToNow,
  buildErrorResponse,
  buildOffer,
  buildPage,
  buildRestaurant,
  buildUser,
} from "@/testing/factories";
import { FakeWebSocket } from "@/testing/FakeWebSocket";
import { pressControl } from "@/testing/interactions";
import { navigateTo, renderApp, setOnline } from "@/testing/renderApp";
import { returnToApp } from "@/testing/returnToApp";
import { synchronizeClock } from "@/utils/clock";

const COUNTDOWN_PATTERN = /^00:4\d:\d\d$/;
const ROUTE = ["OfferDetail", { offerId: "offer-1" }];

async function renderOffer(overrides = {}, user = null) {
  apiMock.onGet("/offers/offer-1").reply(200, buildOffer({ id: "offer-1", ...overrides }));
  await renderApp({ user, route: ROUTE });
  await screen.findByText("Pizza Margherita");
}

async function waitForTick() {
  const previousText = screen.getByText(COUNTDOWN_PATTERN).props.children;
  await waitFor(() => expect(screen.queryByText(previousText)).not.toBeOnTheScreen());
}

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
}

it("shows the description, prices, quantity and time window", async () => {
  await renderOffer({ description: { sq: "Me borzilok", en: "With basil" }, quantity: 4 });

  for (const text of ["With basil", "700 L", "1,000 L", "−30%", "4 left", "Today 11:30 – 15:00"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it.each([
  [{ status: "withdrawn" }, "This offer has ended"],
  [{ status: "expired", quantity: 0 }, "Sold out"],
  [{ status: "scheduled", startsAt: addMinutesToNow(60) }, "Not started yet"],
])("replaces the countdown of %j with %j", async (overrides, expected) => {
  await renderOffer({ type: "last_minute", ...overrides });

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
});

it("lists other nearby offers under an ended offer", async () => {
  apiMock.onGet("/offers").reply(200, buildPage([buildOffer({ title: { sq: "Kalcone", en: "Calzone" } })]));

  await renderOffer({ status: "withdrawn" });

  expect(await screen.findByText("Still on offer nearby")).toBeOnTheScreen();
  expect(screen.getByText("Calzone")).toBeOnTheScreen();
});

it("re-renders only the countdown on a tick", async () => {
  await renderOffer({ type: "last_minute", endsAt: addMinutesToNow(49) });
  await waitForTick();
  // React gives an element a new props object whenever its parent renders.
  const previousProps = screen.getAllByText(/./).map((text) => text.props);

  await waitForTick();

  const rerenderedTexts = screen.getAllByText(/./).filter((text) => !previousProps.includes(text.props));
  expect(rerenderedTexts.map((text) => text.props.children)).toEqual([
    "Ends in",
    "Today 11:30 – 12:49",
    expect.stringMatching(COUNTDOWN_PATTERN),
  ]);
});

it("shows that the offer has ended when its time passes offline", async () => {
  await renderOffer({ endsAt: addMinutesToNow(30) });
  await setOnline(false);
  synchronizeClock(new Date(addMinutesToNow(30)));

  await returnToApp();

  expect(screen.getByText("This offer has ended")).toBeOnTheScreen();
});

it("reloads a scheduled offer at its start time", async () => {
  await renderOffer({ status: "scheduled", startsAt: addMinutesToNow(30) });
  apiMock.onGet("/offers/offer-1").reply(200, buildOffer({ id: "offer-1", status: "withdrawn" }));
  synchronizeClock(new Date(addMinutesToNow(30)));

  await returnToApp();

  expect(await screen.findByText("This offer has ended")).toBeOnTheScreen();
});

it("replaces a cached offer that the server no longer has", async () => {
  await renderOffer();
  apiMock.onGet("/offers/offer-1").reply(404, buildErrorResponse("not_found"));

  act(() => FakeWebSocket.getLatest().emitMessage({ type: "restaurant_changed", restaurantId: "restaurant-1" }));

  expect(await screen.findByText("This offer is no longer available")).toBeOnTheScreen();
});

it("loads the offer on Retry", async () => {
  apiMock.onGet("/offers/offer-1").replyOnce(503);
  apiMock.onGet("/offers/offer-1").reply(200, buildOffer());
  await renderApp({ route: ROUTE });

  await pressControl("Retry");

  expect(await screen.findByText("Pizza Margherita")).toBeOnTheScreen();
});

it.each([
  ["photo-1", "light-content"],
  [null, "dark-content"],
])("sets the status bar for imageKey=%s to %s", async (imageKey, expected) => {
  await renderOffer({ imageKey });

  expect(getStatusBarStyle()).toBe(expected);
});

it("restores the status bar when another screen covers the photo", async () => {
  await renderOffer({ imageKey: "photo-1" });

  await navigateTo("Following");

  expect(getStatusBarStyle()).toBe("dark-content");
});

it("calls the restaurant", async () => {
  jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderOffer();

  await pressControl("Call");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+355692000000");
});

it("hides Call when the restaurant has no phone", async () => {
  await renderOffer({ restaurant: buildRestaurant({ phone: "" }) });

  expect(screen.queryByRole("button", { name: "Call" })).not.toBeOnTheScreen();
});

it("shares the offer with a maps link", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderOffer();

  await pressControl("Share");

  expect(Share.share.mock.lastCall[0].message.split("\n")).toEqual([
    "Pizza Margherita · 700\u00A0L",
    "Piceri Vatra, Rruga Pjetër Bogdani 12, Tiranë",
    "https://www.google.com/maps/dir/?api=1&destination=41.3205%2C19.816",
  ]);
});

it("opens the report sheet", async () => {
  await renderOffer({}, buildUser());
  await pressControl("More actions");

  await pressControl("Report this offer");

  expect(await screen.findByRole("button", { name: "Send report" })).toBeOnTheScreen();
});
