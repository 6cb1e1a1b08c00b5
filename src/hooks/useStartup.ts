import Ionicons from "@expo/vector-icons/Ionicons";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { setApiUrl } from "@/api/client";
import { restoreSession } from "@/api/session";
import { fontAssets } from "@/constants/typography";
import type { Services } from "@/services/types";
import { useLocationStore } from "@/stores/locationStore";
import { usePreferencesStore } from "@/stores/preferencesStore";

// At module scope, because an effect can run after the automatic hide.
void SplashScreen.preventAutoHideAsync();

function observeDeviceState(): void {
  // The default reachability probe calls a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS sends no connectivity events to an app in the background.
      if (state === "active") void NetInfo.refresh();
      setFocused(state !== "background");
    });
    return () => subscription.remove();
  });
}

async function initializeApp(services: Services): Promise<void> {
  setApiUrl(services.apiUrl);
  observeDeviceState();
  const steps = [
    loadAsync({ ...fontAssets, ...Ionicons.font }),
    restoreSession(services.tokenStorage),
    usePreferencesStore.persist.rehydrate(),
    useLocationStore.persist.rehydrate(),
  ];
  // The app is usable without any one of these steps, so a failure must not hold the splash screen.
  for (const result of await Promise.allSettled(steps)) {
    if (result.status === "rejected") services.crashReporter.recordError(result.reason);
  }
}

/** Loads the fonts, the session and the stored preferences. Returns true when the first screen can render. */
export function useStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void initializeApp(services).then(() => setIsReady(true));
  }, [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
