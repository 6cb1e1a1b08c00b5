import { act, screen, userEvent } from "@testing-library/react-native";

import { requestConfirmation } from "@/stores/confirmationStore";
import { renderApp } from "@/testing/renderApp";

it.each([
  ["Withdraw", true],
  ["Cancel", false],
])("resolves the confirmation after a press on %s", async (label, expected) => {
  await renderApp();
  let answer;
  act(() => {
    answer = requestConfirmation({ title: "Withdraw?", message: "It ends now.", confirmLabel: "Withdraw" });
  });

  await userEvent.press(await screen.findByRole("button", { name: label }));

  expect(await answer).toBe(expected);
});
