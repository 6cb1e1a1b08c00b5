import { screen, waitFor } from "@testing-library/react-native";

import { i18n } from "@/i18n";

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

/** Signs in as `user` on the open sign-in screen. */
export async function completeSignIn(user = buildUser()) {
  mockSignInRoutes(user);
  await requestCode(user.email);
  await fillInput(i18n.t("auth.code.label"), "123456");
  await waitFor(() => expect(screen.queryByLabelText(i18n.t("auth.code.label"))).not.toBeOnTheScreen());
}
