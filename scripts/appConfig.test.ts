import { existsSync } from "node:fs";

import { buildAppConfig } from "../app.config";

const PRODUCTION_VALUES = {
  EXPO_PUBLIC_API_URL: "https://api.example.com",
  BUILD_NUMBER: "7",
  GOOGLE_MAPS_API_KEY: "maps-key",
  GOOGLE_SERVICES_JSON: "package.json",
  GOOGLE_SERVICES_PLIST: "package.json",
};
const FIREBASE_PLUGIN = "@react-native-firebase/crashlytics";

function buildProductionConfig(overrides = {}) {
  return buildAppConfig({ APP_ENV: "production", ...PRODUCTION_VALUES, ...overrides });
}

it.each(Object.keys(PRODUCTION_VALUES))("names a missing %s in a production build", (name) => {
  expect(() => buildProductionConfig({ [name]: undefined })).toThrow(`${name} is required`);
});

it.each([
  ["EXPO_PUBLIC_API_URL", "http://api.example.com"],
  ["EXPO_PUBLIC_API_URL", "api.example.com"],
  ["BUILD_NUMBER", "1.0"],
  ["GOOGLE_SERVICES_JSON", "missing.json"],
  ["APP_ENV", "prod"],
])("refuses %s=%s in a production build", (name, value) => {
  expect(() => buildProductionConfig({ [name]: value })).toThrow(`${name}=${value}; expected`);
});

it("refuses an http API URL in a release bundle without APP_ENV", () => {
  expect(() => buildAppConfig({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: "http://api.example.com" })).toThrow(
    "expected an https URL",
  );
});

it("configures a development build without Firebase", () => {
  const { plugins } = buildAppConfig({ EXPO_PUBLIC_API_URL: "http://api.example.com" });

  expect(plugins).not.toContain(FIREBASE_PLUGIN);
});

it("passes the environment's values to a production build", () => {
  expect(buildProductionConfig()).toMatchObject({
    ios: { buildNumber: "7", googleServicesFile: "package.json" },
    android: { versionCode: 7, googleServicesFile: "package.json" },
    plugins: expect.arrayContaining([FIREBASE_PLUGIN, ["react-native-maps", { androidGoogleMapsApiKey: "maps-key" }]]),
  });
});

it("refers only to assets that exist", () => {
  const assetPaths = JSON.stringify(buildProductionConfig()).match(/\.\/assets\/[\w.-]+/g);

  expect(assetPaths.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});
