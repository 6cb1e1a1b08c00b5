import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { createDevicePushService } from "./devicePushService";

jest.mock("expo-notifications");
// The preset passes for Expo Go, where importing the library logs a warning.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

function buildNotification(data) {
  return { request: { content: { data } } };
}

function emitNativeEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

const NOTIFICATION = buildNotification({ offerId: "offer-1" });

// What each platform's native module returns, and the expected permission.
const PERMISSION_CASES = Platform.select({
  ios: [
    [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  ],
  android: [
    [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
    [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
  ],
});

const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted", granted: true, canAskAgain: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "device-token-1" });
});

it.each(PERMISSION_CASES)("maps the native permission %j to %s", async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDevicePushService().getPermission()).toBe(expected);
});

it.each([
  ["requestPermission", Notifications.requestPermissionsAsync],
  ["register", Notifications.getDevicePushTokenAsync],
])("%s creates the offers channel first", async (method, nativeFunction) => {
  await createDevicePushService()[method]();

  const { lastCall, invocationCallOrder } = Notifications.setNotificationChannelAsync.mock;
  expect(lastCall[0]).toBe("offers");
  expect(invocationCallOrder[0]).toBeLessThan(nativeFunction.mock.invocationCallOrder[0]);
});

it("registers with the device's own token and platform", async () => {
  const registration = await createDevicePushService().register();

  expect(registration).toEqual({ pushToken: "device-token-1", pushPlatform: Platform.OS });
});

it("removes the delivered pushes and the token on unregister", async () => {
  await createDevicePushService().unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it("emits a rotated token", () => {
  createDevicePushService().onTokenChange(listener);

  emitNativeEvent(Notifications.addPushTokenListener, { type: Platform.OS, data: "device-token-2" });

  expect(listener).toHaveBeenCalledWith({ pushToken: "device-token-2", pushPlatform: Platform.OS });
});

it("shows a push that arrives in the foreground", async () => {
  createDevicePushService();

  const behavior = await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(NOTIFICATION);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true });
});

it.each([
  ["received", Notifications.addNotificationReceivedListener, NOTIFICATION],
  ["tapped", Notifications.addNotificationResponseReceivedListener, { notification: NOTIFICATION }],
])("emits a %s push", (type, addListener, nativeEvent) => {
  createDevicePushService().onReceive(listener);

  emitNativeEvent(addListener, nativeEvent);

  expect(listener.mock.calls).toEqual([[{ type, offerId: "offer-1" }]]);
});

it("emits the tap that launched the app to the first subscription only", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  const service = createDevicePushService();

  service.onReceive(listener);
  service.onReceive(listener);

  expect(listener.mock.calls).toEqual([[{ type: "tapped", offerId: "offer-1" }]]);
});

it.each([null, {}, { offerId: 7 }])("ignores a push with data=%j", (data) => {
  createDevicePushService().onReceive(listener);

  emitNativeEvent(Notifications.addNotificationResponseReceivedListener, { notification: buildNotification(data) });

  expect(listener).not.toHaveBeenCalled();
});

it("removes both native listeners on unsubscribe", () => {
  const subscription = { remove: jest.fn() };
  Notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  const unsubscribe = createDevicePushService().onReceive(listener);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(2);
});

it("opens the app's page in the system settings", async () => {
  await createDevicePushService().openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
