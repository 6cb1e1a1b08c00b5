import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { showToast } from "@/stores/toastStore";
import { pressControl } from "@/testing/interactions";
import { navigateTo, renderApp } from "@/testing/renderApp";

async function openFilterSheet() {
  await pressControl("Filters");
  await screen.findByText("Show results");
}

beforeEach(() => renderApp({ route: ["Search"] }));

it("closes on Android's back, and keeps the press from the navigator", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openFilterSheet();
  const [, handleBack] = addListener.mock.lastCall;

  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(screen.queryByText("Show results")).not.toBeOnTheScreen();
});

it("closes when another screen opens", async () => {
  await openFilterSheet();

  await navigateTo("Following");

  expect(screen.queryByText("Show results", { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it("hides an earlier toast when it opens", async () => {
  act(() => showToast({ tone: "info", message: "Saved" }));

  await openFilterSheet();

  expect(screen.queryByText("Saved", { includeHiddenElements: true })).not.toBeOnTheScreen();
});
