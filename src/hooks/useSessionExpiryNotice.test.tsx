import { act, screen } from "@testing-library/react-native";

import { signOut } from "@/api/auth";
import { apiMock } from "@/testing/apiMock";
import { buildErrorResponse, buildUser } from "@/testing/factories";
import { pressControl } from "@/testing/interactions";
import { renderApp } from "@/testing/renderApp";

it("leads to sign-in when the server refuses the refresh token", async () => {
  apiMock.onGet("/notifications/unread-count").reply(401, buildErrorResponse("unauthenticated"));
  apiMock.onPost("/auth/refresh").reply(401, buildErrorResponse("unauthenticated"));
  await renderApp({ user: buildUser() });

  await pressControl("Sign in again");

  expect(await screen.findByText("Sign in to Pjata")).toBeOnTheScreen();
});

it("shows no notice after the user's own sign-out", async () => {
  apiMock.onPost("/auth/sign-out").reply(204);
  await renderApp({ user: buildUser() });

  await act(() => signOut());

  expect(screen.queryByText("You’ve been signed out")).not.toBeOnTheScreen();
});
