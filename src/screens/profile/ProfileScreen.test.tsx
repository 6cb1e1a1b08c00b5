import { screen, waitFor } from "@testing-library/react-native";
import { Appearance, Linking } from "react-native";

import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { deferReply } from "@/testing/deferReply";
import { buildUser, GRILL, PIZZA } from "@/testing/factories";
import { createFakePushService } from "@/testing/fakePushService";
import { mockFollowRoutes } from "@/testing/followRoutesMock";
import { pressControl } from "@/testing/interactions";
import { createMemoryTokenStorage } from "@/testing/memoryTokenStorage";
import { mockUserRoutes, renderApp, setOnline } from "@/testing/renderApp";
import { returnToApp } from "@/testing/returnToApp";
import { completeSignIn, SIGN_IN_TOKENS } from "@/testing/signIn";

function renderProfile({ user = buildUser(), permission = "granted", ...services } = {}) {
  return renderApp({
    user,
    route: ["Profile"],
    services: { pushService: createFakePushService({ permission }), ...services },
  });
}

async function confirmSignOut() {
  await pressControl("Sign out");
  await pressControl("Yes, sign out");
  await screen.findByRole("button", { name: "Sign in" });
}

beforeEach(() => void apiMock.onPost("/auth/sign-out").reply(204));

describe("settings", () => {
  it("counts the follows and the unread notifications", async () => {
    mockFollowRoutes([PIZZA.id, GRILL.id]);
    apiMock.onGet("/notifications/unread-count").reply(200, { unreadCount: 3 });

    await renderProfile();

    expect(await screen.findByRole("button", { name: "2" })).toHaveTextContent(/Following/);
    expect(await screen.findByRole("button", { name: "3 new" })).toHaveTextContent(/Inbox/);
  });

  it("loads the account again on Retry", async () => {
    apiMock.onGet("/me").timeout();
    await renderProfile({ user: null, tokenStorage: createMemoryTokenStorage(SIGN_IN_TOKENS) });
    await screen.findByText("Couldn’t load your account");
    mockUserRoutes(buildUser());

    await pressControl("Retry");

    expect(await screen.findByText("diner@example.com")).toBeOnTheScreen();
  });

  it("changes a guest's language at once", async () => {
    await renderProfile({ user: null });
    await pressControl("Language");

    await pressControl("Shqip", "radio");

    expect(await screen.findByRole("heading", { name: "Profili" })).toBeOnTheScreen();
  });

  it("applies the theme to the system's controls", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    await renderProfile();
    await pressControl("Theme");

    await pressControl("Dark", "radio");

    expect(setColorScheme.mock.calls).toEqual([["unspecified"], ["dark"]]);
  });

  it("saves the notification radius to the account", async () => {
    await renderProfile();
    await pressControl("Alert radius");

    await pressControl("25 km", "radio");

    await waitFor(() => expect(listRequestBodies("patch", "/me")).toContainEqual({ notifyRadiusKm: 25 }));
  });

  it("withdraws the AI consent", async () => {
    await renderProfile();
    await pressControl("AI features");

    await pressControl("Off", "radio");

    await waitFor(() => expect(listRequestBodies("patch", "/me")).toContainEqual({ hasAiConsent: false }));
  });

  it("opens the system settings when notifications are denied", async () => {
    const { pushService } = await renderProfile({ user: null, permission: "denied" });

    await pressControl("Off");

    expect(pushService.openSettings).toHaveBeenCalled();
  });

  it("rechecks the notification permission on return", async () => {
    const { pushService } = await renderProfile({ user: null, permission: "denied" });
    await screen.findByText("Off");
    pushService.permission = "granted";

    await returnToApp();

    expect(await screen.findByText("On")).toBeOnTheScreen();
  });

  it.each([
    ["Privacy", "privacy"],
    ["Terms of use", "terms"],
    ["Contact us", "contact"],
  ])("opens %s in the app's language", async (label, page) => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderProfile();

    await pressControl(label, "link");

    expect(openUrl).toHaveBeenLastCalledWith(`https://api.test/${page}?lang=en`);
  });
});

describe("sign-out", () => {
  it("sends the refresh token and this phone's push token", async () => {
    await renderProfile();

    await confirmSignOut();

    await waitFor(() =>
      expect(listRequestBodies("post", "/auth/sign-out")).toEqual([
        { refreshToken: "refresh-1", pushToken: "push-token-1" },
      ]),
    );
  });

  it("shows the next user none of the previous user's data", async () => {
    mockFollowRoutes([PIZZA.id, GRILL.id]);
    await renderProfile({ user: buildUser({ email: "a@example.com", role: "owner" }) });
    await screen.findByText("2");
    await confirmSignOut();
    deferReply(apiMock.onGet("/follows"));
    await pressControl("Sign in");

    await completeSignIn(buildUser({ id: "user-2", email: "b@example.com" }));

    await screen.findByText("b@example.com");
    expect(screen.queryAllByText(/^(a@example.com|2|My restaurants)$/, { includeHiddenElements: true })).toEqual([]);
  });

  it("moves the push token to the next user", async () => {
    await renderProfile();
    await confirmSignOut();
    await pressControl("Sign in");
    apiMock.resetHistory();

    await completeSignIn(buildUser({ id: "user-2" }));

    await waitFor(() =>
      expect(listRequestBodies("patch", "/me")).toContainEqual({ pushToken: "push-token-1", pushPlatform: "ios" }),
    );
  });
});

describe("becoming an owner", () => {
  it("requires the terms", async () => {
    await renderApp({ user: buildUser(), route: ["BecomeOwner"] });

    await pressControl("Get started");

    expect(screen.getByText("Accept the terms to continue.")).toBeOnTheScreen();
    expect(listRequestBodies("patch", "/me")).toEqual([]);
  });

  it("signs a guest in, then opens the dashboard", async () => {
    await renderProfile({ user: null });
    await pressControl("Run a restaurant?");
    await pressControl("I accept the terms of use", "checkbox");
    await pressControl("Sign in and get started");

    await completeSignIn();

    expect(await screen.findByText("Put your place on the map")).toBeOnTheScreen();
  });
});

describe("account deletion", () => {
  async function requestDeletion(answer) {
    const services = await renderApp({ user: buildUser(), route: ["DeleteAccount"] });
    await pressControl("Delete account");
    await pressControl(answer);
    return services;
  }

  it("warns an owner about their restaurants", async () => {
    await renderProfile({ user: buildUser({ role: "owner" }) });
    await screen.findByText("My restaurants");

    await pressControl("Delete account");

    expect(await screen.findByText("Your restaurants")).toBeOnTheScreen();
  });

  it("deletes the tokens with the account", async () => {
    apiMock.onDelete("/me").reply(204);

    const { tokenStorage } = await requestDeletion("Delete for good");

    await screen.findByText("Your account has been deleted");
    expect(await tokenStorage.loadTokens()).toBeNull();
  });

  it("sends nothing when the user cancels", async () => {
    await requestDeletion("Keep my account");

    expect(apiMock.history.delete).toEqual([]);
  });

  it("stays signed in when the request fails", async () => {
    apiMock.onDelete("/me").timeout();

    await requestDeletion("Delete for good");

    await screen.findByText(/took too long/);
    expect(screen.getByRole("button", { name: "Delete account" })).toBeEnabled();
  });

  it("is disabled offline", async () => {
    await renderApp({ user: buildUser(), route: ["DeleteAccount"] });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Delete account" })).toBeDisabled();
  });
});
