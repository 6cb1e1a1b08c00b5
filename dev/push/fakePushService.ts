// Emits the pushes that the development server records, without APNs or FCM.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { exhaustMap, interval, retry, Subject } from "rxjs";
import { create } from "zustand";

import type { PushEvent, PushPermission, PushService } from "@/services/push/types";
import { showToast } from "@/stores/toastStore";

const POLL_INTERVAL_MS = 2000;
// A browser test stores "denied" or "granted" under this key.
const PERMISSION_KEY = "pjata.pushPermission";

interface RecordedPush {
  id: string;
  title: string;
  message: string;
  offerId: string;
}

const pushEvents = new Subject<PushEvent>();

export const useBannerStore = create<{ push: RecordedPush | null }>(() => ({ push: null }));

export function hideBanner(): void {
  useBannerStore.setState({ push: null });
}

export function tapBanner(offerId: string): void {
  hideBanner();
  pushEvents.next({ type: "tapped", offerId });
}

async function getPermission(): Promise<PushPermission> {
  const storedPermission = await AsyncStorage.getItem(PERMISSION_KEY);
  return storedPermission === "granted" || storedPermission === "denied" ? storedPermission : "undetermined";
}

export function createFakePushService(apiUrl: string): PushService {
  // A new token at each launch, so that earlier pushes are not emitted again.
  const pushToken = `fake-${randomUUID()}`;
  let isRegistered = false;
  let emittedCount = 0;

  async function emitNewPushes(): Promise<void> {
    if (!isRegistered) return;
    const response = await fetch(`${apiUrl}/dev/pushes?token=${pushToken}`);
    const pushes: RecordedPush[] = await response.json();
    for (const push of pushes.slice(emittedCount)) {
      useBannerStore.setState({ push });
      pushEvents.next({ type: "received", offerId: push.offerId });
    }
    emittedCount = pushes.length;
  }

  return {
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === "undetermined") await AsyncStorage.setItem(PERMISSION_KEY, "granted");
      return getPermission();
    },

    async register() {
      isRegistered = true;
      return { pushToken, pushPlatform: Platform.OS === "ios" ? "ios" : "android" };
    },

    async unregister() {
      isRegistered = false;
      hideBanner();
    },

    onTokenChange: () => () => {},

    onReceive(listener) {
      const subscription = pushEvents.subscribe(listener);
      subscription.add(interval(POLL_INTERVAL_MS).pipe(exhaustMap(emitNewPushes), retry()).subscribe());
      return () => subscription.unsubscribe();
    },

    async openSettings() {
      await AsyncStorage.setItem(PERMISSION_KEY, "granted");
      showToast({ tone: "info", message: "Push stand-in: permission granted. Leave the app and return." });
    },
  };
}
