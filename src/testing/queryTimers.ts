import { timeoutManager } from "@tanstack/react-query";

const timers = [];

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    // Cache expiry timers would keep the Jest process alive.
    const timer = setTimeout(callback, delay).unref();
    timers.push(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

/** Cancels the throttled write of the previous test's query cache, which the next test would otherwise restore. */
export function clearQueryTimers() {
  for (const timer of timers.splice(0)) clearTimeout(timer);
}
