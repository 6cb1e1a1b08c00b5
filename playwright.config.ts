import { defineConfig } from "@playwright/test";

import { ORIGIN } from "./e2e/support/geography";
import { findChromium } from "./scripts/findChromium";

const PREVIEW_PORT = 8091;

const GALLERY_VARIANTS = {
  "en-light": { language: "en", colorScheme: "light" },
  "sq-dark": { language: "sq", colorScheme: "dark" },
  "sq-320": { language: "sq", colorScheme: "light", viewport: { width: 320, height: 640 } },
  "sq-large-text": { language: "sq", colorScheme: "light", textScale: 1.3 },
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "50%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    geolocation: { latitude: ORIGIN.lat, longitude: ORIGIN.lng },
    permissions: ["geolocation"],
    // The app must show Tirane time in any zone.
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    ...Object.entries(GALLERY_VARIANTS).map(([variant, use]) => ({
      name: `gallery-${variant}`,
      testDir: "e2e/gallery",
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
  // PREVIEW_URL names a preview that is already running, such as the one of `npm run dev`.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `expo export dev --platform web && serve dev/dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
        env: { EXPO_OFFLINE: "1", NO_UPDATE_CHECK: "1" },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
