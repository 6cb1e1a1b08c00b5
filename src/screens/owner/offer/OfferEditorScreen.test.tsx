import { screen, waitFor } from "@testing-library/react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import {
  addMinutesToNow,
  buildErrorResponse,
  buildMenuItem,
  buildOffer,
  buildRestaurant,
  buildUser,
} from "@/testing/factories";
import { pickClockTime } from "@/testing/FakeDateTimePicker";
import { fillInput, pressControl } from "@/testing/interactions";
import { mockOwnerReads } from "@/testing/ownerApiMock";
import { renderApp, setOnline } from "@/testing/renderApp";
import { synchronizeClock } from "@/utils/clock";

const OWNER = buildUser({ role: "owner" });
const TEMPLATE = buildOffer({ status: "expired", quantity: 0, initialQuantity: 6 });
const PUBLISHED_MESSAGE = /^Your offer is live/;

beforeEach(() => {
  apiMock.onPost("/offers").reply(201, buildOffer({ status: "draft" }));
  apiMock.onPost(/^\/offers\/.+\/publish$/).reply(200, buildOffer());
});

async function renderEditor(params = {}, data = {}) {
  mockOwnerReads(data);
  await renderApp({ user: OWNER, route: ["OfferEditor", { restaurantId: "restaurant-1", ...params }] });
  await screen.findByLabelText("Offer price");
}

async function renderSavedOffer(overrides, params = { offerId: "offer-1" }) {
  const offer = buildOffer({ id: "offer-1", ...overrides });
  apiMock.onGet("/me/offers/offer-1").reply(200, offer);
  apiMock.onPatch("/offers/offer-1").reply(200, offer);
  await renderEditor(params);
}

/** Publishes `elapsedMinutes` after noon, and returns the body of the create request. */
async function publishOffer(elapsedMinutes = 0) {
  synchronizeClock(new Date(addMinutesToNow(elapsedMinutes)));
  await pressControl("Publish");
  await screen.findByText(PUBLISHED_MESSAGE);
  return listRequestBodies("post", "/offers").at(-1);
}

describe("publishing", () => {
  it("goes from Home to an active offer for a menu item", async () => {
    const menuItem = buildMenuItem();
    mockOwnerReads({ menuItems: [menuItem] });
    await renderApp({ user: OWNER });
    await pressControl("New offer");
    await pressControl(/^Choose a dish/);
    await pressControl(/Margherita/);
    await fillInput("Offer price", "420");

    const body = await publishOffer();

    expect(body).toMatchObject({
      menuItemId: menuItem.id,
      title: menuItem.name,
      originalPriceLek: 700,
      offerPriceLek: 420,
    });
    expect(await screen.findByRole("radio", { name: /^Active/ })).toBeChecked();
  });

  it("copies a recent offer with its initial quantity", async () => {
    await renderEditor({}, { offers: [TEMPLATE] });
    await pressControl(/Pizza Margherita/, "radio");

    expect(await publishOffer()).toMatchObject({ title: TEMPLATE.title, offerPriceLek: 700, quantity: 6 });
  });

  it("resolves Now and the duration at submission", async () => {
    await renderEditor({ template: TEMPLATE });
    await pressControl("Last-minute", "radio");
    await pressControl("4 hours", "radio");

    expect(await publishOffer(25)).toMatchObject({ startsAt: addMinutesToNow(25), endsAt: addMinutesToNow(265) });
  });

  it("updates the same offer when the response to its creation was lost", async () => {
    apiMock.onPost("/offers").timeout();
    await renderEditor({ template: TEMPLATE });
    await pressControl("Publish");
    await screen.findByText(/^That took too long/);
    const [{ id }] = listRequestBodies("post", "/offers");
    apiMock.onPost("/offers").reply(409, buildErrorResponse("already_exists"));
    apiMock.onPatch(`/offers/${id}`).reply(200, buildOffer({ id, status: "draft" }));
    await fillInput("Offer price", "650");

    await publishOffer();

    expect(listRequestBodies("patch", `/offers/${id}`)).toMatchObject([{ offerPriceLek: 650 }]);
  });

  it("is disabled offline", async () => {
    await renderEditor({ template: TEMPLATE });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled();
  });

  it("saves a draft with one language", async () => {
    await renderEditor();
    await fillInput("Title, Shqip", "Tavë kosi");
    await fillInput("Offer price", "1.200 L");

    await pressControl("Save draft");

    expect(await screen.findByText("Draft saved.")).toBeOnTheScreen();
    expect(listRequestBodies("post", "/offers")).toMatchObject([
      { title: { sq: "Tavë kosi", en: "" }, offerPriceLek: 1200 },
    ]);
  });
});

describe("linking another menu item to a copied offer", () => {
  beforeEach(async () => {
    const menuItems = [buildMenuItem(), buildMenuItem({ name: { sq: "Tavë kosi", en: "Baked lamb" }, priceLek: 900 })];
    const description = { sq: "Me borzilok", en: "With basil" };
    const template = { ...TEMPLATE, menuItemId: menuItems[0].id, photoKey: "pizza-photo", description };
    await renderEditor({}, { menuItems, offers: [template] });
    await pressControl(/Pizza Margherita/, "radio");
  });

  async function linkOtherMenuItem() {
    await pressControl(/^Margherita/);
    await pressControl(/Baked lamb/);
  }

  it("drops the copied photo and description", async () => {
    await linkOtherMenuItem();

    expect(await publishOffer()).toMatchObject({ photoKey: null, description: { sq: "", en: "" } });
  });

  it("keeps a description that the owner typed", async () => {
    await fillInput(/^Description.*, Shqip$/, "Me kos");
    await fillInput(/^Description.*, English$/, "With yoghurt");

    await linkOtherMenuItem();

    expect(await publishOffer()).toMatchObject({ description: { sq: "Me kos", en: "With yoghurt" } });
  });
});

describe("discount", () => {
  it("is shown while typing", async () => {
    await renderEditor({ template: TEMPLATE });

    await fillInput("Offer price", "600");

    expect(screen.getByText("−40%")).toBeOnTheScreen();
  });

  it.each(["42", "210"])("is not published for %s of 700 when the owner chooses to fix the price", async (price) => {
    await renderEditor({ template: { ...TEMPLATE, originalPriceLek: 700 } });
    await fillInput("Offer price", price);
    await pressControl("Publish");

    await pressControl("Fix the price");

    expect(listRequestBodies("post", "/offers")).toEqual([]);
  });

  it("is published once the owner confirms it", async () => {
    await renderEditor({ template: { ...TEMPLATE, offerPriceLek: 42 } });
    await pressControl("Publish");

    await pressControl(/^Yes, sell at 42/);

    expect(await screen.findByText(PUBLISHED_MESSAGE)).toBeOnTheScreen();
  });
});

describe("editing an active offer", () => {
  it("sends only the changed field, so that sales are kept", async () => {
    await renderSavedOffer({ quantity: 6, startsAt: "2027-03-10T10:30:12.345678Z" });
    await fillInput("Title, English", "Margherita");

    await pressControl("Save changes");

    await screen.findByText("Changes saved.");
    expect(listRequestBodies("patch", "/offers/offer-1")).toEqual([
      { title: { sq: "Pica Margarita", en: "Margherita" } },
    ]);
  });

  it("publishes the edits as a new offer when the offer ended meanwhile", async () => {
    await renderSavedOffer({});
    await fillInput("Offer price", "600");
    apiMock.onGet("/me/offers/offer-1").reply(200, buildOffer({ id: "offer-1", status: "expired" }));
    apiMock.onPatch("/offers/offer-1").reply(409, buildErrorResponse("invalid_state"));
    await pressControl("Save changes");
    await screen.findByText(/^This offer has ended/);

    const body = await publishOffer();

    expect(body).toMatchObject({ id: expect.not.stringContaining("offer-1"), offerPriceLek: 600 });
  });

  it("rejects an extension of a last-minute offer to 5 hours", async () => {
    await renderSavedOffer({ type: "last_minute" });
    await pressControl(/^Ends/);
    await pickClockTime("16:30");

    await pressControl("Save changes");

    expect(screen.getByText("Last-minute offers last 4 hours at most.")).toBeOnTheScreen();
    expect(listRequestBodies("patch", "/offers/offer-1")).toEqual([]);
  });

  it("shows the server's error on the end time", async () => {
    await renderSavedOffer({});
    const fieldErrors = [{ field: "endsAt", code: "in_the_past" }];
    apiMock.onPatch("/offers/offer-1").reply(422, buildErrorResponse("validation_failed", fieldErrors));

    await pressControl("Save changes");

    expect(await screen.findByText("This time has already passed.")).toBeOnTheScreen();
  });
});

describe("an assistant's draft", () => {
  const payload = { ...TEMPLATE, id: "offer-1", startsAt: null, durationMinutes: 90, quantity: null };

  beforeEach(() => apiMock.onPost("/chat/message-1/confirm").reply(200, {}));

  it("is created under its own id, from now, and then confirmed", async () => {
    await renderEditor({ draftMessageId: "message-1", draft: { payload, isSaved: false } });

    const body = await publishOffer(5);

    expect(body).toMatchObject({ id: "offer-1", startsAt: addMinutesToNow(5), endsAt: addMinutesToNow(95) });
    await waitFor(() => expect(listRequestBodies("post", "/chat/message-1/confirm")).toHaveLength(1));
  });

  it("is not created again once it is saved", async () => {
    await renderSavedOffer({ status: "draft" }, { draftMessageId: "message-1", draft: { payload, isSaved: true } });

    await publishOffer();

    expect(listRequestBodies("post", "/offers")).toEqual([]);
  });
});

describe("warnings", () => {
  it("names the Daily Dish that the offer replaces", async () => {
    await renderEditor({ isDailyDish: true }, { offers: [buildOffer({ isDailyDish: true })] });

    expect(await screen.findByText("Replaces Pizza Margherita as the Daily Dish")).toBeOnTheScreen();
  });

  it("says when the offer ends after closing", async () => {
    await renderEditor({}, { restaurants: [buildRestaurant({ hours: { 2: [["11:00", "22:00"]] } })] });
    await pressControl("Ends: Today, 22:00");

    await pickClockTime("23:00");

    expect(screen.getByText("You close at 22:00, before this offer ends.")).toBeOnTheScreen();
  });

  it.each([
    ["Close", "button", "Discard your changes?"],
    [/Pizza Margherita/, "radio", "Replace what you entered?"],
  ])("asks before %s discards typed text", async (name, role, expected) => {
    await renderEditor({}, { offers: [TEMPLATE] });
    await fillInput("Title, Shqip", "Tavë kosi");

    await pressControl(name, role);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
