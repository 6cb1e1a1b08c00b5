import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { DirectionsButton } from "@/components/DirectionsButton";
import { pressControl } from "@/testing/interactions";
import { renderWithProviders } from "@/testing/renderWithProviders";

import { openDirections } from "./directions";

const RESTAURANT = { name: "Çaj & Byrek (Blloku)", lat: 41.3205, lng: 19.816 };
const APPLE_URL = "https://maps.apple.com/?daddr=41.3205,19.816";
const GOOGLE_URL = "https://www.google.com/maps/dir/?api=1&destination=41.3205%2C19.816";
const GEO_URL = "geo:0,0?q=41.3205,19.816(%C3%87aj%20%26%20Byrek%20%28Blloku%29)";

const CASES = Platform.select({
  ios: [
    { buttonNames: ["Navigate", "Apple Maps"], expectedUrl: APPLE_URL },
    { buttonNames: ["Navigate", "Google Maps"], expectedUrl: GOOGLE_URL },
  ],
  android: [{ buttonNames: ["Navigate"], expectedUrl: GEO_URL }],
});

async function pressButtons(buttonNames) {
  for (const name of buttonNames) await pressControl(name);
}

beforeEach(() => {
  jest.spyOn(Linking, "openURL").mockReset().mockResolvedValue(true);
});

it.each(CASES)("opens $expectedUrl after $buttonNames", async ({ buttonNames, expectedUrl }) => {
  await renderWithProviders(<DirectionsButton restaurant={RESTAURANT} />);

  await pressButtons(buttonNames);

  expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
});

it("opens Google's page when no app handles a geo URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));

  await openDirections("system", RESTAURANT);

  expect(Linking.openURL).toHaveBeenLastCalledWith(GOOGLE_URL);
});

it("shows an error when no URL can be opened", async () => {
  Linking.openURL.mockRejectedValue(new Error("Unable to open URL"));
  await renderWithProviders(<DirectionsButton restaurant={RESTAURANT} />);

  await pressButtons(CASES[0].buttonNames);

  expect(await screen.findByText("We couldn’t open a maps app on this phone.")).toBeOnTheScreen();
});
