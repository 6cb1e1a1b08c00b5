import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { deferReply } from "@/testing/deferReply";
import { addMinutesToNow, buildErrorResponse, buildOffer, buildRestaurant, buildUser } from "@/testing/factories";
import { FakeWebSocket } from "@/testing/FakeWebSocket";
import { pressControl } from "@/testing/interactions";
import { mockOwnerReads } from "@/testing/ownerApiMock";
import { renderApp, setOnline } from "@/testing/renderApp";
import { synchronizeClock } from "@/utils/clock";

async function renderDashboard(data, params = {}) {
  mockOwnerReads(data);
  await renderApp({ user: buildUser({ role: "owner" }), route: ["OwnerDashboard", params] });
}

describe("restaurant", () => {
  it("prompts an owner who has none to add one", async () => {
    await renderDashboard({ restaurants: [] });

    expect(await screen.findByText("Put your place on the map")).toBeOnTheScreen();
  });

  it("gives the reason for a suspension", async () => {
    await renderDashboard({
      restaurants: [buildRestaurant({ status: "suspended", suspensionReason: "False prices" })],
    });

    expect(await screen.findByText("Reason: False prices")).toBeOnTheScreen();
  });

  it("publishes an unpublished restaurant from its notice", async () => {
    apiMock.onPost("/restaurants/restaurant-1/publish").reply(200, buildRestaurant());
    await renderDashboard({ restaurants: [buildRestaurant({ status: "draft" })] });

    await pressControl("Publish restaurant");

    expect(await screen.findByText("Diners can see your restaurant again.")).toBeOnTheScreen();
  });

  it("shows the offers of the restaurant chosen in the switcher", async () => {
    const restaurants = [buildRestaurant(), buildRestaurant({ id: "restaurant-2", name: "Oda e Re" })];
    await renderDashboard(
      { restaurants, offers: [buildOffer({ restaurantId: "restaurant-2" })] },
      { restaurantId: "restaurant-1" },
    );
    await pressControl(/^Switch restaurant/);

    await pressControl(/Oda e Re/, "radio");

    expect(await screen.findByText("Pizza Margherita")).toBeOnTheScreen();
  });
});

describe("offer states", () => {
  it.each([
    ["scheduled", 20, "active"],
    ["scheduled", 90, "ended"],
    ["active", 90, "ended"],
  ])(
    "moves an offer with status %s after %i minutes to %s while offline",
    async (status, elapsedMinutes, offerState) => {
      const startsAt = addMinutesToNow(status === "active" ? -10 : 10);
      await renderDashboard(
        { offers: [buildOffer({ status, startsAt, endsAt: addMinutesToNow(60) })] },
        { offerState },
      );
      await screen.findByRole("radio", { name: new RegExp(`${status} 1`, "i") });

      synchronizeClock(new Date(addMinutesToNow(elapsedMinutes)));
      await setOnline(false);
      await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));

      expect(await screen.findByText("Pizza Margherita")).toBeOnTheScreen();
    },
  );

  it("withdraws an offer after confirmation", async () => {
    const offer = buildOffer();
    apiMock.onPost(`/offers/${offer.id}/withdraw`).reply(() => [200, Object.assign(offer, { status: "withdrawn" })]);
    await renderDashboard({ offers: [offer] });
    await pressControl(/^More actions/);
    await pressControl("Withdraw");

    await pressControl("Withdraw offer");

    expect(await screen.findByText("Nothing on offer right now")).toBeOnTheScreen();
  });

  it("deletes a draft after confirmation", async () => {
    const offers = [buildOffer({ id: "offer-1", status: "draft" })];
    apiMock.onDelete("/offers/offer-1").reply(() => {
      offers.pop();
      return [204];
    });
    await renderDashboard({ offers }, { offerState: "draft" });
    await pressControl(/^More actions/);
    await pressControl("Delete");

    await pressControl("Delete draft");

    expect(await screen.findByText("No drafts")).toBeOnTheScreen();
  });
});

describe("recording a sale", () => {
  const SALES_URL = "/offers/offer-1/sales";

  it("counts each of several presses before the server responds", async () => {
    apiMock.onPost(SALES_URL).reply(() => new Promise(() => {}));
    await renderDashboard({ offers: [buildOffer({ id: "offer-1", quantity: 4 })] });

    await pressControl(/^Sold one/);
    await pressControl(/^Sold one/);

    expect(await screen.findByText("2 left")).toBeOnTheScreen();
    expect(new Set(listRequestBodies("post", SALES_URL).map(({ id }) => id)).size).toBe(2);
  });

  it("keeps a pending sale in the quantity when a live event arrives", async () => {
    deferReply(apiMock.onPost(SALES_URL));
    await renderDashboard({ offers: [buildOffer({ id: "offer-1", quantity: 2 })] });
    await pressControl(/^Sold one/);
    await screen.findByText("1 left");
    apiMock.onGet("/me/restaurants").reply(200, [buildRestaurant({ name: "Oda e Re" })]);

    act(() => FakeWebSocket.getLatest().emitMessage({ type: "restaurant_changed" }));

    await screen.findByText("Oda e Re");
    expect(screen.getByText("1 left")).toBeOnTheScreen();
  });

  it("retries with the same id after a timeout", async () => {
    apiMock.onPost(SALES_URL).timeout();
    await renderDashboard({ offers: [buildOffer({ id: "offer-1", quantity: 4 })] });
    await pressControl(/^Sold one/);

    await pressControl("Retry");

    const [firstBody] = listRequestBodies("post", SALES_URL);
    await waitFor(() => expect(listRequestBodies("post", SALES_URL)).toEqual([firstBody, firstBody]));
  });

  it("offers no retry for an offer that has ended", async () => {
    apiMock.onPost(SALES_URL).reply(409, buildErrorResponse("invalid_state"));
    await renderDashboard({ offers: [buildOffer({ id: "offer-1", quantity: 4 })] });

    await pressControl(/^Sold one/);

    await screen.findByText(/^This has changed in the meantime/);
    expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
  });

  it("records nothing when the owner cancels the sale of the last unit", async () => {
    await renderDashboard({ offers: [buildOffer({ id: "offer-1", quantity: 1 })] });
    await pressControl(/^Sold one/);

    await pressControl("Cancel");

    expect(listRequestBodies("post", SALES_URL)).toEqual([]);
  });

  it("is disabled offline", async () => {
    await renderDashboard({ offers: [buildOffer({ quantity: 4 })] });
    await screen.findByText("4 left");

    await setOnline(false);

    expect(screen.getByRole("button", { name: /^Sold one/ })).toBeDisabled();
  });
});

describe("duplicating an offer", () => {
  const DUPLICATE_URL = "/offers/offer-1/duplicate";
  const offers = [buildOffer({ id: "offer-1", status: "expired" })];

  it.each([
    [{ status: "active" }, "Your offer is live until 15:00."],
    [{ status: "scheduled", startsAt: addMinutesToNow(21 * 60) }, "Scheduled: Tomorrow, 09:00."],
  ])("reports a copy with %j", async (copy, expected) => {
    apiMock.onPost(DUPLICATE_URL).reply(201, buildOffer(copy));
    await renderDashboard({ offers }, { offerState: "ended" });

    await pressControl(/^Post again/);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ["active", 1],
    ["withdrawn", 2],
  ])("when pressed again while the first copy is %s, results in %i copies", async (status, expectedCount) => {
    const statuses = ["scheduled", status, "active"];
    apiMock.onPost(DUPLICATE_URL).reply(() => [201, buildOffer({ status: statuses.shift() })]);
    await renderDashboard({ offers }, { offerState: "ended" });
    await pressControl(/^Post again/);
    await screen.findByText(/^Scheduled: /);

    await userEvent.press(await screen.findByRole("button", { name: /^Post again/, busy: false }));

    await screen.findByText(/^Your offer is live/);
    expect(new Set(listRequestBodies("post", DUPLICATE_URL).map(({ id }) => id)).size).toBe(expectedCount);
  });

  it("keeps the id of the copy when pressed again after a timeout", async () => {
    apiMock.onPost(DUPLICATE_URL).timeout();
    await renderDashboard({ offers }, { offerState: "ended" });
    await pressControl(/^Post again/);
    await screen.findByRole("button", { name: "Retry" });

    await userEvent.press(await screen.findByRole("button", { name: /^Post again/, busy: false }));

    const [firstBody] = listRequestBodies("post", DUPLICATE_URL);
    await waitFor(() => expect(listRequestBodies("post", DUPLICATE_URL)).toEqual([firstBody, firstBody]));
  });
});
