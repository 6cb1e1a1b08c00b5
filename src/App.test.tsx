import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";

import { apiMock, resetApiMock } from "@/testing/apiMock";
import { deferReply } from "@/testing/deferReply";
import { buildErrorResponse, PIZZA } from "@/testing/factories";
import { pressControl } from "@/testing/interactions";
import { renderApp } from "@/testing/renderApp";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

it("keeps the splash screen until the session is restored", async () => {
  let hideCountWhileLoading;
  async function loadTokens() {
    await Promise.resolve();
    hideCountWhileLoading = SplashScreen.hide.mock.calls.length;
    return null;
  }
  SplashScreen.hide.mockClear();

  await renderApp({ services: { tokenStorage: { loadTokens } } });

  expect(hideCountWhileLoading).toBe(0);
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it("starts and reports the error when the token storage fails", async () => {
  const error = new Error("Keystore unavailable");

  const { crashReporter } = await renderApp({
    services: { tokenStorage: { loadTokens: () => Promise.reject(error) } },
  });

  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});

it.each([
  [500, "internal_error", true],
  [503, "service_unavailable", false],
])("after a %i with code=%s, reports an error: %s", async (status, code, isReported) => {
  apiMock.onGet("/offers").reply(status, buildErrorResponse(code));

  const { crashReporter } = await renderApp();

  await screen.findByRole("button", { name: "Retry" });
  expect(crashReporter.recordError.mock.calls.length > 0).toBe(isReported);
});

describe("a render error", () => {
  const error = new TypeError("Cannot render diner@example.com");

  function throwError() {
    throw error;
  }

  function renderFailingMap(services = {}) {
    return renderApp({ route: ["Map"], services: { MapView: throwError, ...services } });
  }

  beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it("is reported", async () => {
    const { crashReporter } = await renderFailingMap();

    expect(crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  it("recovers from a malformed response on Retry", async () => {
    const answerCategories = deferReply(apiMock.onGet("/categories"));
    await renderApp();
    await answerCategories(200, [{ ...PIZZA, name: null }]);
    await screen.findByText("Something went wrong");
    resetApiMock();

    await pressControl("Retry");

    expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
  });

  it("loses its message when it escapes the crash screen", async () => {
    await expect(renderFailingMap({ crashReporter: { recordError: throwError } })).rejects.toThrow(/^TypeError$/);
  });
});
