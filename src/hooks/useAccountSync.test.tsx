import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { signIn, signOut } from "@/api/auth";
import { restoreSession } from "@/api/session";
import { useAuthStore } from "@/stores/authStore";
import { setDeviceOrigin } from "@/stores/locationStore";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";
import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { deferReply } from "@/testing/deferReply";
import { buildErrorResponse, buildUser } from "@/testing/factories";
import { createMemoryTokenStorage } from "@/testing/memoryTokenStorage";
import { renderWithProviders } from "@/testing/renderWithProviders";

import { useAccountSync } from "./useAccountSync";

const SIGN_IN_BODY = { email: "b@example.com", code: "123456" };
const SIGN_OUT_BODY = { refreshToken: "refresh-1", pushToken: "push-token-1" };

let account;
let tokenStorage;

function AccountSync() {
  useAccountSync();
  return null;
}

async function renderSyncedAccount() {
  await renderWithProviders(<AccountSync />);
  await waitFor(() =>
    expect(usePreferencesStore.getState()).toMatchObject({ notifyRadiusKm: 10, unsyncedChanges: null }),
  );
}

function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

function changePreferences(changes) {
  return act(async () => updatePreferences(changes));
}

function acceptUpdates() {
  apiMock.onPatch("/me").reply((request) => [200, Object.assign(account, JSON.parse(request.data))]);
}

beforeEach(async () => {
  account = buildUser({ theme: "dark", notifyRadiusKm: 10 });
  tokenStorage = createMemoryTokenStorage({ accessToken: "access-1", refreshToken: "refresh-1" });
  apiMock.onGet("/me").reply(() => [200, account]);
  acceptUpdates();
  apiMock.onPost("/auth/sign-out").reply(204);
  apiMock.onPost("/auth/tokens").reply(201, { accessToken: "access-2", refreshToken: "refresh-2" });
  await restoreSession(tokenStorage);
});

describe("preferences", () => {
  it("gives a new phone the account's theme and radius", async () => {
    await renderSyncedAccount();

    expect(usePreferencesStore.getState().theme).toBe("dark");
    expect(listRequestBodies("patch", "/me")).toEqual([]);
  });

  it("sends only what the user chose before the account loaded", async () => {
    updatePreferences({ theme: "light" });

    await renderSyncedAccount();

    expect(listRequestBodies("patch", "/me")).toEqual([{ theme: "light" }]);
  });

  it("sends the changes made offline on reconnection", async () => {
    await renderSyncedAccount();
    await setOnline(false);
    await changePreferences({ theme: "light" });
    await changePreferences({ notifyRadiusKm: 3 });

    await setOnline(true);

    await waitFor(() => expect(listRequestBodies("patch", "/me")).toEqual([{ theme: "light", notifyRadiusKm: 3 }]));
  });

  it("resends a failed change on return to the app", async () => {
    await renderSyncedAccount();
    apiMock.onPatch("/me").timeout();
    await changePreferences({ theme: "light" });
    await act(async () => focusManager.setFocused(false));
    acceptUpdates();

    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(account.theme).toBe("light"));
  });

  it("keeps a change made while an earlier one is in flight", async () => {
    await renderSyncedAccount();
    const answerFirstUpdate = deferReply(apiMock.onPatch("/me"));
    await changePreferences({ theme: "light" });
    await changePreferences({ theme: "system" });
    deferReply(apiMock.onPatch("/me"));

    await answerFirstUpdate(200, { ...account, theme: "light", notifyRadiusKm: 1 });

    await waitFor(() => expect(usePreferencesStore.getState()).toMatchObject({ theme: "system", notifyRadiusKm: 1 }));
  });

  it("keeps one user's unsent change out of the next user's account", async () => {
    updatePreferences({ notifyRadiusKm: 1 });
    await signOut("push-token-1");
    await signIn(SIGN_IN_BODY);

    await renderSyncedAccount();

    expect(listRequestBodies("patch", "/me")).toEqual([]);
  });
});

describe("the origin", () => {
  it("is sent to an account without a position", async () => {
    Object.assign(account, { lastLat: null, lastLng: null });
    setDeviceOrigin({ lat: 41.32312, lng: 19.44149 });

    await renderSyncedAccount();

    await waitFor(() => expect(listRequestBodies("patch", "/me")).toEqual([{ lastLat: 41.323, lastLng: 19.441 }]));
  });

  it("is sent only when it changes at three decimals", async () => {
    await renderSyncedAccount();
    await act(async () => setDeviceOrigin({ lat: 41.3281, lng: 19.8191 }));

    await act(async () => setDeviceOrigin({ lat: 41.3296, lng: 19.8191 }));

    await waitFor(() => expect(listRequestBodies("patch", "/me")).toEqual([{ lastLat: 41.33, lastLng: 19.819 }]));
  });
});

describe("a sign-out made offline", () => {
  beforeEach(async () => {
    onlineManager.setOnline(false);
    await signOut("push-token-1");
    useAuthStore.setState(useAuthStore.getInitialState());
    await restoreSession(tokenStorage);
  });

  it("holds after a restart", () => {
    expect(useAuthStore.getState()).toMatchObject({ isSignedIn: false, pendingSignOut: SIGN_OUT_BODY });
  });

  it.each([
    ["accepts", 204, undefined],
    ["refuses", 401, buildErrorResponse("unauthenticated")],
  ])("is sent on reconnection, and deleted once the server %s it", async (_outcome, status, body) => {
    apiMock.onPost("/auth/sign-out").reply(status, body);
    await renderWithProviders(<AccountSync />);

    await setOnline(true);

    await waitFor(async () => expect(await tokenStorage.loadTokens()).toBeNull());
    expect(listRequestBodies("post", "/auth/sign-out")).toEqual([SIGN_OUT_BODY]);
  });

  it("is sent before the next sign-in", async () => {
    await signIn(SIGN_IN_BODY);

    expect(apiMock.history.post.map(({ url }) => url)).toEqual(["/auth/sign-out", "/auth/tokens"]);
  });
});
