import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";

import { apiMock } from "@/testing/apiMock";
import { buildErrorResponse } from "@/testing/factories";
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
  const error = new Error("Map failed");
  let crashReporter;

  function FailingMapView() {
    throw error;
  }

  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    ({ crashReporter } = await renderApp({ route: ["Map"], services: { MapView: FailingMapView } }));
  });

  afterEach(() => console.error.mockRestore());

  it("is reported", () => {
    expect(crashReporter.recordError).toHaveBeenCalledWith(error);
  });

  it("returns to Home on Retry", async () => {
    await pressControl("Retry");

    expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
  });
});
