import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import { i18n } from "@/i18n";

import type { PushEvent, PushPermission, PushRegistration, PushService } from "./types";

// The server addresses Android pushes to this channel.
const ANDROID_CHANNEL_ID = "offers";

/** Does nothing on iOS. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t("notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({ status, granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === "granted") return "granted";
  // Android 13 reports status="denied" before the first prompt, and granted=true when only the app's switch is off.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

function toRegistration({ type, data }: Notifications.DevicePushToken): PushRegistration {
  return { pushToken: data, pushPlatform: type === "ios" ? "ios" : "android" };
}

function subscribeToPushes(listener: (event: PushEvent) => void): () => void {
  function emitEvent(type: PushEvent["type"], notification: Notifications.Notification): void {
    const offerId = notification.request.content.data?.offerId;
    if (typeof offerId === "string") listener({ type, offerId });
  }

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscription would emit this tap again.
    Notifications.clearLastNotificationResponse();
    emitEvent("tapped", notification);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => emitEvent("received", notification)),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createDevicePushService(): PushService {
  // Without a handler, the system shows no push while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      // Before Android 13 the permission is never requested.
      await createAndroidChannel();
      return toRegistration(await Notifications.getDevicePushTokenAsync());
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((token) => listener(toRegistration(token)));
      return () => subscription.remove();
    },

    onReceive: subscribeToPushes,
    openSettings: () => Linking.openSettings(),
  };
}
