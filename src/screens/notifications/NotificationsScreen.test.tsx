import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { endSession, startSession } from "@/api/session";
import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { addMinutesToNow, buildOffer, buildPage, buildUser } from "@/testing/factories";
import { createFakePushService } from "@/testing/fakePushService";
import { pressControl } from "@/testing/interactions";
import { renderApp } from "@/testing/renderApp";
import { returnToApp } from "@/testing/returnToApp";

const OFFER = buildOffer({ id: "offer-1" });
const ROW_TITLE = "Pizza Margherita, 30% off";
const READ_URL = "/notifications/notification-1/read";

function buildNotification(overrides = {}) {
  return {
    id: "notification-1",
    offerId: OFFER.id,
    offer: OFFER,
    sentAt: addMinutesToNow(-30),
    readAt: null,
    ...overrides,
  };
}

function mockInbox(notifications) {
  apiMock.onGet("/notifications").reply(200, buildPage(notifications));
}

function renderInbox() {
  return renderApp({ user: buildUser(), route: ["Notifications"] });
}

beforeEach(() => {
  mockInbox([buildNotification()]);
  apiMock.onGet("/offers/offer-1").reply(200, OFFER);
  apiMock.onPost(READ_URL).reply(204);
});

describe("inbox", () => {
  it("offers a guest to sign in", async () => {
    await renderApp({ route: ["Notifications"] });

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("groups notifications by their day in Tirane", async () => {
    const sentTimes = ["2027-03-10T10:00:00Z", "2027-03-09T23:30:00Z", "2027-03-09T22:30:00Z", "2027-03-01T12:00:00Z"];
    mockInbox(sentTimes.map((sentAt) => buildNotification({ id: sentAt, sentAt })));

    await renderInbox();

    const texts = await screen.findAllByText(/^(Today|Yesterday|\d+ Mar|\d\d:\d\d)$/);
    expect(texts.map((text) => text.props.children).join(" ")).toBe("Today 11:00 00:30 Yesterday 23:30 1 Mar 13:00");
  });

  it("loads the next page at the end of the list", async () => {
    const olderNotification = buildNotification({ id: "notification-2", sentAt: "2027-03-09T12:00:00Z" });
    apiMock
      .onGet("/notifications")
      .reply(({ params }) => [
        200,
        params.cursor ? buildPage([olderNotification]) : buildPage([buildNotification()], "cursor-1"),
      ]);

    await renderInbox();

    expect(await screen.findByText("Yesterday")).toBeOnTheScreen();
  });

  it("marks an offer that has ended", async () => {
    mockInbox([buildNotification({ offer: buildOffer({ status: "withdrawn" }) })]);

    await renderInbox();

    expect(await screen.findByText("Ended")).toBeOnTheScreen();
  });

  it("opens the offer and marks its notification as read", async () => {
    await renderInbox();

    await userEvent.press(await screen.findByText(ROW_TITLE));

    expect(await screen.findByRole("heading", { name: "Pizza Margherita" })).toBeOnTheScreen();
    expect(listRequestBodies("post", READ_URL)).toHaveLength(1);
  });

  it("clears the unread marks before the response to marking all as read", async () => {
    apiMock.onPost("/notifications/read").reply(() => new Promise(() => {}));
    await renderInbox();
    await screen.findByLabelText("Unread");

    await pressControl("Mark all as read");

    await waitFor(() => expect(screen.queryByLabelText("Unread")).not.toBeOnTheScreen());
  });

  it("restores the unread marks when marking all as read fails", async () => {
    await renderInbox();
    await screen.findByLabelText("Unread");
    apiMock.onPost("/notifications/read").reply(503);
    apiMock.onGet("/notifications").reply(503);

    await pressControl("Mark all as read");

    await screen.findByText(/Pjata is unavailable/);
    expect(await screen.findByLabelText("Unread")).toBeOnTheScreen();
  });
});

describe("push", () => {
  it("adds a received push to the open inbox", async () => {
    mockInbox([]);
    const { pushService } = await renderInbox();
    await screen.findByText("No notifications yet");
    mockInbox([buildNotification()]);

    await act(async () => pushService.emitPush({ type: "received", offerId: OFFER.id }));

    expect(await screen.findByText(ROW_TITLE)).toBeOnTheScreen();
  });

  it("opens the offer of a tapped push and marks its notification as read", async () => {
    const { pushService } = await renderApp({ user: buildUser() });

    await act(async () => pushService.emitPush({ type: "tapped", offerId: OFFER.id }));

    expect(await screen.findByRole("heading", { name: "Pizza Margherita" })).toBeOnTheScreen();
    await waitFor(() => expect(listRequestBodies("post", READ_URL)).toHaveLength(1));
  });

  it("opens the offer of the push that launched the app", async () => {
    await renderApp({
      user: buildUser(),
      services: { pushService: createFakePushService({ launchOfferId: OFFER.id }) },
    });

    expect(await screen.findByRole("heading", { name: "Pizza Margherita" })).toBeOnTheScreen();
  });
});

describe("push token", () => {
  function listSentTokens() {
    return listRequestBodies("patch", "/me").flatMap((body) => body.pushToken ?? []);
  }

  async function renderRegisteredApp() {
    const pushService = createFakePushService({ permission: "granted" });
    await renderApp({ user: buildUser(), services: { pushService } });
    await waitFor(() => expect(listSentTokens()).toEqual(["push-token-1"]));
    return pushService;
  }

  it("is sent again when it rotates", async () => {
    const pushService = await renderRegisteredApp();

    await act(async () => pushService.rotateToken("push-token-2"));

    await waitFor(() => expect(listSentTokens()).toEqual(["push-token-1", "push-token-2"]));
  });

  it("is unregistered at sign-out", async () => {
    const pushService = await renderRegisteredApp();

    await act(endSession);

    expect(pushService.unregister).toHaveBeenCalledTimes(1);
  });

  it("is registered and sent again when another user signs in on the same phone", async () => {
    const pushService = await renderRegisteredApp();
    await act(endSession);

    await act(() => startSession({ accessToken: "access-2", refreshToken: "refresh-2" }));

    await waitFor(() => expect(listSentTokens()).toEqual(["push-token-1", "push-token-1"]));
    expect(pushService.register).toHaveBeenCalledTimes(2);
  });

  it("is sent only after a denied permission is granted in the system settings", async () => {
    const pushService = createFakePushService({ permission: "denied" });
    await renderApp({ user: buildUser(), route: ["Notifications"], services: { pushService } });
    await screen.findByText(ROW_TITLE);
    expect(listSentTokens()).toEqual([]);
    pushService.permission = "granted";

    await returnToApp();

    await waitFor(() => expect(listSentTokens()).toEqual(["push-token-1"]));
  });
});
