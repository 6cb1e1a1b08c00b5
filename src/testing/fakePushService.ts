/** `promptAnswer` is the user's answer to the system prompt, and `launchOfferId` the push that launched the app. */
export function createFakePushService({
  permission = "undetermined",
  promptAnswer = "granted",
  launchOfferId = null,
} = {}) {
  const pushListeners = new Set();
  const tokenListeners = new Set();

  const service = {
    /** Assign it to simulate a change in the system settings. */
    permission,
    getPermission: async () => service.permission,
    requestPermission: jest.fn(async () => {
      service.permission = promptAnswer;
      return promptAnswer;
    }),
    register: jest.fn(async () => ({ pushToken: "push-token-1", pushPlatform: "ios" })),
    unregister: jest.fn(async () => {}),
    onTokenChange(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    onReceive(listener) {
      pushListeners.add(listener);
      if (launchOfferId) listener({ type: "tapped", offerId: launchOfferId });
      return () => pushListeners.delete(listener);
    },
    openSettings: jest.fn(async () => {}),
    emitPush: (event) => pushListeners.forEach((listener) => listener(event)),
    rotateToken: (pushToken) => tokenListeners.forEach((listener) => listener({ pushToken, pushPlatform: "ios" })),
  };
  return service;
}
