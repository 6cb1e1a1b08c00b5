import { ORIGIN } from "./geography";

// Playwright's own clock also replaces the timers, which slows animations.
function shiftClock(offsetMs) {
  const getSystemTime = Date.now;
  Date.now = () => getSystemTime() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) => Reflect.construct(target, args.length ? args : [Date.now()], newTarget),
  });
}

/** Points `page` at `server`, and gives it the server's clock and a phone's safe areas. */
export async function preparePhone(page, server) {
  await page.addInitScript((apiUrl) => localStorage.setItem("pjata.apiUrl", apiUrl), server.url);
  await page.addInitScript(shiftClock, server.getTime().getTime() - Date.now());
  // Keeps a running Metro server from reloading the page when a source file changes.
  if (process.env.PREVIEW_URL) await page.routeWebSocket(/\/(hot|message)$/, () => {});
  const insets = page.viewportSize().width > 320 ? { top: 47, bottom: 26 } : { top: 20, bottom: 0 };
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/** Opens the app past onboarding, signed in as `account` if given. A reload keeps what the app has stored since. */
export async function openOnboardedApp(page, { account = null, path = "/", language = "en", location = {} } = {}) {
  await account?.send("PATCH", "/me", { language });
  const storedValues = {
    "pjata.preferences": { version: 1, state: { language } },
    "pjata.location": { version: 1, state: { locationSource: "device", origin: ORIGIN, ...location } },
    ...(account && { "pjata.tokens": account.tokens }),
  };
  await page.addInitScript((values) => {
    if (localStorage.getItem("pjata.location")) return;
    for (const [key, value] of Object.entries(values)) localStorage.setItem(key, JSON.stringify(value));
  }, storedValues);
  await page.goto(path);
}
