// Runs the real Firebase library, and records what it passes to its native module.
import { setImmediate as flushPromises } from "node:timers/promises";

import { AxiosError } from "axios";

// User text, chat content, an email, a token, coordinates, a URL, and text shaped like a stack frame.
const PRIVATE_MESSAGE = `Tavë kosi e gjyshes
post a 500 lek lunch offer
diner@example.com
eyJhbGciOiJIUzI1NiJ9.e30.c2lnbmF0dXJl
41.32751,19.81872
https://api.example.com/offers?q=byrek
    at byrek (lunch.js:41:19)`;
const PRIVATE_FRAGMENT = /gjyshes|lunch|diner@|eyJ|41\.327|19\.818|api\.example|byrek/;

function buildErrorWithStack(...frames) {
  return Object.assign(new TypeError(PRIVATE_MESSAGE), {
    stack: [`TypeError: ${PRIVATE_MESSAGE}`, ...frames].join("\n"),
  });
}

const THROWN_VALUES = {
  "an error": new Error(PRIVATE_MESSAGE),
  "an error's name and cause": Object.assign(new Error("", { cause: PRIVATE_MESSAGE }), { name: PRIVATE_MESSAGE }),
  "an axios error": new AxiosError(PRIVATE_MESSAGE, "ERR_NETWORK", { url: PRIVATE_MESSAGE, data: PRIVATE_MESSAGE }),
  "a stack frame's URL": buildErrorWithStack("    at load (https://api.example.com/index.bundle?q=byrek:1:20)"),
  "a string": PRIVATE_MESSAGE,
  "an object": { message: PRIVATE_MESSAGE, stack: PRIVATE_MESSAGE, toString: () => PRIVATE_MESSAGE },
};

/** Loads the library afresh, because it installs its global handlers only once. */
function startReporter({ hasFirebase = true, recordErrorPromise = jest.fn(async () => {}) } = {}) {
  const nativeApps = hasFirebase ? [{ appConfig: { name: "[DEFAULT]" }, options: {} }] : [];
  const nativeCrashlytics = {
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    logPromise: jest.fn(async () => {}),
    setAttribute: jest.fn(async () => {}),
    recordErrorPromise,
  };
  const nativeModules = {
    NativeRNFBTurboApp: { NATIVE_FIREBASE_APPS: nativeApps, addListener: jest.fn(), removeListeners: jest.fn() },
    NativeRNFBTurboCrashlytics: nativeCrashlytics,
  };
  const crashNatively = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();

  jest.resetModules();
  jest.doMock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
    const registry = jest.requireActual("react-native/Libraries/TurboModule/TurboModuleRegistry");
    return { ...registry, get: (name) => nativeModules[name] ?? registry.get(name) };
  });
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  ErrorUtils.setGlobalHandler(crashNatively);
  const reporter = jest.requireActual("./crashlyticsReporter").createCrashlyticsReporter();

  const channels = {
    recorded: reporter.recordError,
    uncaught: (value) => ErrorUtils.getGlobalHandler()(value, true),
    rejected: (value) => enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, value),
  };
  async function reportValue(channel, value) {
    channels[channel](value);
    await flushPromises();
  }
  return { ...nativeCrashlytics, crashNatively, reportValue };
}

describe.each(["recorded", "uncaught", "rejected"])("a value that is %s", (channel) => {
  it.each(Object.entries(THROWN_VALUES))("is reported without the private data in %s", async (_name, value) => {
    const { reportValue, recordErrorPromise, logPromise, setAttribute } = startReporter();

    await reportValue(channel, value);

    const nativeCalls = [recordErrorPromise, logPromise, setAttribute].map((method) => method.mock.calls);
    expect(recordErrorPromise).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(nativeCalls)).not.toMatch(PRIVATE_FRAGMENT);
  });
});

it("passes no private data to the native crash that follows a fatal error", async () => {
  const { reportValue, crashNatively } = startReporter();

  await reportValue("uncaught", new Error(PRIVATE_MESSAGE));

  const [{ message, stack }] = crashNatively.mock.lastCall;
  expect(message + stack).not.toMatch(PRIVATE_FRAGMENT);
});

it.each([
  ["address at index.android.bundle:1:4821", "index.android.bundle:1:4821"],
  ["address at /var/containers/Bundle/Application/1F2E/Pjata.app/main.jsbundle:1:4821", "main.jsbundle:1:4821"],
])("keeps the error's type and the frame at %s", async (location, expectedFile) => {
  const { reportValue, recordErrorPromise } = startReporter();

  await reportValue("recorded", buildErrorWithStack(`    at OfferCard (${location})`));

  expect(recordErrorPromise.mock.lastCall[0]).toMatchObject({
    message: "TypeError",
    frames: [{ fn: "OfferCard", file: expectedFile }],
  });
});

it("does not throw when Crashlytics fails", async () => {
  const { reportValue } = startReporter({ recordErrorPromise: jest.fn().mockRejectedValue(new Error("Unavailable")) });

  await expect(reportValue("recorded", new Error())).resolves.toBeUndefined();
});

it("logs to the console without Firebase", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  const error = new Error("Render failed");
  const { reportValue } = startReporter({ hasFirebase: false });

  await reportValue("recorded", error);

  expect(warn).toHaveBeenCalledWith(error);
});
