import { screen, waitFor } from "@testing-library/react-native";

import { i18n } from "@/i18n";
import { usePreferencesStore } from "@/stores/preferencesStore";

import { apiMock } from "./apiMock";
import { buildUser } from "./factories";
import { fillInput, pressControl } from "./interactions";
import { mockUserRoutes } from "./renderApp";

export const SIGN_IN_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

export function mockSignInRoutes(user = buildUser()) {
  apiMock.onPost("/auth/codes").reply(204);
  apiMock.onPost("/auth/tokens").reply(201, SIGN_IN_TOKENS);
  mockUserRoutes(user);
}

export async function requestCode(email = "diner@example.com") {
  await fillInput(i18n.t("auth.email.label"), email);
  await pressControl(i18n.t("auth.email.submit"));
}

/** Waits until the sign-in screen has closed and the account has the phone's language. */
export function waitForSignIn() {
  return waitFor(() => {
    expect(screen.queryAllByLabelText(i18n.t("auth.code.label")).length).toBe(0);
    expect(usePreferencesStore.getState().unsyncedChanges).toBeNull();
  });
}

/** Signs in as `user` on the open sign-in screen. */
export async function completeSignIn(user = buildUser()) {
  mockSignInRoutes(user);
  await requestCode(user.email);
  await fillInput(i18n.t("auth.code.label"), "123456");
  await waitForSignIn();
}
