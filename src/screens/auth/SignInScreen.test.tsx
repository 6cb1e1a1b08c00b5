import { screen, waitFor } from "@testing-library/react-native";

import { useAuthStore } from "@/stores/authStore";
import { apiMock, listRequestBodies } from "@/testing/apiMock";
import { addMinutesToNow, buildErrorResponse } from "@/testing/factories";
import { fillInput, pressControl } from "@/testing/interactions";
import { navigateTo, renderApp, setOnline } from "@/testing/renderApp";
import { completeSignIn, mockSignInRoutes, requestCode, SIGN_IN_TOKENS, waitForSignIn } from "@/testing/signIn";
import { synchronizeClock } from "@/utils/clock";

const CODE_LABEL = "6-digit code";

let services;

function refuseField(url, field, code) {
  apiMock.onPost(url).reply(422, buildErrorResponse("validation_failed", [{ field, code }]));
}

beforeEach(async () => {
  mockSignInRoutes();
  services = await renderApp({ route: ["SignIn"] });
});

describe("the email step", () => {
  it("requests a code for the normalized email", async () => {
    await requestCode(" Owner@Example.COM ");

    expect(await screen.findByText("owner@example.com")).toBeOnTheScreen();
    expect(listRequestBodies("post", "/auth/codes")).toEqual([{ email: "owner@example.com", language: "en" }]);
  });

  it("shows the server's field error", async () => {
    refuseField("/auth/codes", "email", "invalid_email");

    await requestCode("diner@");

    expect(await screen.findByText("Enter an email like name@example.com.")).toBeOnTheScreen();
  });

  it("accepts an earlier code under a rate limit", async () => {
    apiMock.onPost("/auth/codes").reply(429, buildErrorResponse("rate_limited"));
    await requestCode();
    await screen.findByText(/Too many tries/);

    await pressControl("I already have a code");

    expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });

  it("retries after a timeout", async () => {
    apiMock.onPost("/auth/codes").timeout();
    await requestCode();
    await screen.findByText(/took too long/);
    mockSignInRoutes();

    await pressControl("Retry");

    expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    await setOnline(false);

    expect(screen.getByRole("button", { name: "Send code" })).toBeDisabled();
  });
});

describe("the code step", () => {
  beforeEach(() => requestCode());

  it("submits a pasted code", async () => {
    await fillInput(CODE_LABEL, "123 456");

    await waitForSignIn();
    expect(listRequestBodies("post", "/auth/tokens")).toEqual([{ email: "diner@example.com", code: "123456" }]);
  });

  it("clears an incorrect code and explains it", async () => {
    refuseField("/auth/tokens", "code", "code_incorrect");

    await fillInput(CODE_LABEL, "000000");

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("");
  });

  it("retries the same code after a timeout", async () => {
    apiMock.onPost("/auth/tokens").timeout();
    await fillInput(CODE_LABEL, "123456");
    await screen.findByText(/took too long/);
    mockSignInRoutes();

    await pressControl("Retry");

    await waitForSignIn();
    expect(listRequestBodies("post", "/auth/tokens").map(({ code }) => code)).toEqual(["123456", "123456"]);
  });

  it("resends the code after the countdown, and restarts it", async () => {
    await screen.findByText(/Send again in 0:\d\d/);
    synchronizeClock(new Date(addMinutesToNow(10)));

    await pressControl("Send a new code");

    expect(await screen.findByText(/Send again in 0:\d\d/)).toBeOnTheScreen();
    expect(listRequestBodies("post", "/auth/codes")).toHaveLength(2);
  });

  it("skips the countdown when the code has expired", async () => {
    refuseField("/auth/tokens", "code", "code_expired");

    await fillInput(CODE_LABEL, "123456");

    expect(await screen.findByRole("button", { name: "Send a new code" })).toBeEnabled();
  });

  it("returns to the typed email", async () => {
    await pressControl("Use another email");

    expect(screen.getByLabelText("Email")).toHaveDisplayValue("diner@example.com");
  });
});

it("stores the tokens", async () => {
  await completeSignIn();

  expect(JSON.parse(await services.tokenStorage.loadTokens())).toEqual(SIGN_IN_TOKENS);
});

it("completes the interrupted action once", async () => {
  const pendingAction = jest.fn();
  useAuthStore.setState({ pendingAction });

  await completeSignIn();

  await waitFor(() => expect(pendingAction).toHaveBeenCalledTimes(1));
});

it("drops the interrupted action when the user leaves", async () => {
  const pendingAction = jest.fn();
  useAuthStore.setState({ pendingAction });
  await pressControl("Back");
  await navigateTo("SignIn");

  await completeSignIn();

  expect(pendingAction).not.toHaveBeenCalled();
});
