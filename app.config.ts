import { existsSync } from "node:fs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

type Environment = Record<string, string | undefined>;

const APP_ID = "al.pjata.app";
const BRAND_COLOR = "#17454A";

const PRODUCTION_VARIABLES = [
  "EXPO_PUBLIC_API_URL",
  "BUILD_NUMBER",
  "GOOGLE_MAPS_API_KEY",
  "GOOGLE_SERVICES_JSON",
  "GOOGLE_SERVICES_PLIST",
];
const FIREBASE_FILE_VARIABLES = ["GOOGLE_SERVICES_JSON", "GOOGLE_SERVICES_PLIST"];

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Pjata uses your location to show offers and restaurants near you, and how far away they are.",
    NSCameraUsageDescription: "Pjata uses the camera to scan your menu and to photograph your dishes and restaurant.",
    NSPhotoLibraryUsageDescription: "Pjata uses the photos you choose for your menu, dishes and restaurant.",
  },
  sq: {
    NSLocationWhenInUseUsageDescription:
      "Pjata e përdor vendndodhjen për të të treguar ofertat dhe restorantet pranë teje, si dhe largësinë e tyre.",
    NSCameraUsageDescription:
      "Pjata e përdor kamerën për të skanuar menunë dhe për të fotografuar gatimet e restorantin tënd.",
    NSPhotoLibraryUsageDescription: "Pjata i përdor fotot që zgjedh për menunë, gatimet dhe restorantin tënd.",
  },
};

function listEnvironmentProblems(env: Environment): string[] {
  const isProduction = env.APP_ENV === "production";
  // Expo sets NODE_ENV for every release bundle, with or without APP_ENV.
  const requiresHttps = isProduction || env.NODE_ENV === "production";
  const problems = [];
  if (env.APP_ENV && !["development", "production"].includes(env.APP_ENV)) {
    problems.push(`APP_ENV=${env.APP_ENV}; expected development or production`);
  }
  for (const name of PRODUCTION_VARIABLES) {
    if (isProduction && !env[name]?.trim()) problems.push(`${name} is required when APP_ENV=production`);
  }
  if (requiresHttps && env.EXPO_PUBLIC_API_URL && !/^https:\/\/\S+$/.test(env.EXPO_PUBLIC_API_URL)) {
    problems.push(`EXPO_PUBLIC_API_URL=${env.EXPO_PUBLIC_API_URL}; expected an https URL`);
  }
  if (env.BUILD_NUMBER && !/^[1-9]\d*$/.test(env.BUILD_NUMBER)) {
    problems.push(`BUILD_NUMBER=${env.BUILD_NUMBER}; expected a positive integer`);
  }
  for (const name of FIREBASE_FILE_VARIABLES) {
    if (env[name] && !existsSync(env[name])) problems.push(`${name}=${env[name]}; expected an existing file`);
  }
  return problems;
}

function listPlugins(env: Environment): ExpoConfig["plugins"] {
  // Prebuild fails when these plugins have no Firebase file.
  const hasFirebase = FIREBASE_FILE_VARIABLES.some((name) => env[name]);
  return [
    ...(hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : []),
    // Firebase comes through Swift Package Manager, which requires dynamic frameworks.
    ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
    ["expo-dev-client", { addGeneratedScheme: env.APP_ENV !== "production" }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      "expo-location",
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND_COLOR,
        defaultChannel: "offers",
        mode: env.APP_ENV || "development",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        backgroundColor: BRAND_COLOR,
        // Android's splash screen takes only a solid background.
        android: { image: "./assets/splash-logo.png", imageWidth: 140 },
        ios: { image: "./assets/splash.png", resizeMode: "cover", enableFullScreenImage_legacy: true },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
  ];
}

export function buildAppConfig(env: Environment): ExpoConfig {
  const problems = listEnvironmentProblems(env);
  if (problems.length > 0) throw new Error(`Invalid build environment:\n${problems.join("\n")}`);
  const buildNumber = env.BUILD_NUMBER || "1";

  return {
    name: "Pjata",
    slug: "pjata",
    scheme: "pjata",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    locales: { en: { ios: PERMISSION_TEXTS.en }, sq: { ios: PERMISSION_TEXTS.sq } },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber,
      googleServicesFile: env.GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsLocalNetworking: env.APP_ENV !== "production" },
      },
    },
    android: {
      package: APP_ID,
      versionCode: Number(buildNumber),
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon-foreground.png",
        backgroundImage: "./assets/adaptive-icon-background.png",
        monochromeImage: "./assets/monochrome-icon.png",
      },
      // WRITE_EXTERNAL_STORAGE stays, because the image picker's camera requires it before Android 10.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: listPlugins(env),
  };
}

export default (): ExpoConfig => buildAppConfig(process.env);
