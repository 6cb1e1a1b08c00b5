import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Sends the app to the background and back, through the subscriptions on the preset's AppState mock. */
export async function returnToApp() {
  const { calls, results } = AppState.addEventListener.mock;
  for (const state of ["background", "active"]) {
    const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
    await act(async () => activeCalls.forEach(([type, listener]) => type === "change" && listener(state)));
  }
}
