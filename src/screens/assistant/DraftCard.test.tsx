import { screen } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { buildChatMessage, buildMenuItemDraft, buildOfferDraft, mockChatRoutes } from "@/testing/chatRoutesMock";
import { deferReply } from "@/testing/deferReply";
import { addMinutesToNow, buildErrorResponse, buildRestaurant, buildUser } from "@/testing/factories";
import { pressControl } from "@/testing/interactions";
import { mockOwnerReads } from "@/testing/ownerApiMock";
import { renderApp, setOnline } from "@/testing/renderApp";

const CONFIRM_URL = "/chat/message-1/confirm";

function mockDraft(draftAction) {
  mockChatRoutes([buildChatMessage({ id: "message-1", draftAction })]);
}

async function renderDraft(draft = buildOfferDraft(), restaurant = buildRestaurant()) {
  mockOwnerReads({ restaurants: [restaurant] });
  mockDraft(draft);
  await renderApp({ user: buildUser({ role: "owner" }), route: ["Assistant"] });
  await screen.findByText("Draft");
}

it.each([
  ["Now – 15:00", {}],
  ["Now – 15:00 · 4 left", { quantity: 4 }],
  ["Now, for 2 h", { durationMinutes: 120 }],
  ["Today, 13:00 – 15:00", { startsAt: addMinutesToNow(60) }],
  ["Yesterday, until 12:00", { endsAt: addMinutesToNow(-24 * 60) }],
])("describes the schedule as %s", async (expected, payload) => {
  await renderDraft(buildOfferDraft({ payload }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ["Confirm", "Confirmed"],
  ["Discard draft", "Discarded"],
])("removes the actions after %s", async (action, expectedState) => {
  await renderDraft();

  await pressControl(action);

  expect(await screen.findByText(expectedState)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Confirm" })).not.toBeOnTheScreen();
});

it.each([
  ["Offer published", buildOfferDraft()],
  ["Dish published", buildMenuItemDraft()],
])("announces %s", async (expectedToast, draft) => {
  await renderDraft(draft);

  await pressControl("Confirm");

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
});

it("says that diners cannot see the offer of an unpublished restaurant", async () => {
  await renderDraft(buildOfferDraft(), buildRestaurant({ status: "draft" }));

  await pressControl("Confirm");

  expect(await screen.findByText(/while the restaurant is hidden/)).toBeOnTheScreen();
});

it("ignores Confirm while its request is pending", async () => {
  await renderDraft();
  deferReply(apiMock.onPost(CONFIRM_URL));
  await pressControl("Confirm");

  await pressControl("Confirm");

  expect(listRequestBodies("post", CONFIRM_URL)).toHaveLength(1);
});

it("keeps Confirm enabled after a timeout", async () => {
  await renderDraft();
  apiMock.onPost(CONFIRM_URL).timeout();

  await pressControl("Confirm");

  await screen.findByText(/That took too long/);
  expect(screen.getByRole("button", { name: "Confirm" })).toBeEnabled();
});

it("shows the error of a draft that became invalid before Confirm", async () => {
  const fieldErrors = [{ field: "endsAt", code: "in_the_past" }];
  await renderDraft();
  mockDraft(buildOfferDraft({ fieldErrors }));
  apiMock.onPost(CONFIRM_URL).reply(422, buildErrorResponse("validation_failed", fieldErrors));

  await pressControl("Confirm");

  expect(await screen.findByText("Ends: This time has already passed.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

it("opens the editor instead of publishing when the owner rejects a large discount", async () => {
  await renderDraft(buildOfferDraft({ payload: { originalPriceLek: 700, offerPriceLek: 42 } }));
  await pressControl("Confirm");

  await pressControl("Fix the price");

  expect(await screen.findByLabelText("Offer price")).toHaveDisplayValue("42");
  expect(listRequestBodies("post", CONFIRM_URL)).toEqual([]);
});

it("opens a menu item draft in the menu item editor", async () => {
  await renderDraft(buildMenuItemDraft());

  await pressControl("Edit");

  expect(await screen.findByLabelText("Name, English")).toHaveDisplayValue("Margherita");
});

it("disables Confirm offline", async () => {
  await renderDraft();

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});
