import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

import { scrubError } from "./scrubError";
import type { CrashReporter } from "./types";

interface RejectionTrackerOptions {
  allRejections: boolean;
  onUnhandled: (rejectionId: number, reason: unknown) => void;
}

declare const HermesInternal: { enablePromiseRejectionTracker: (options: RejectionTrackerOptions) => void };

/** Also reports uncaught errors and unhandled rejections from now on. */
export function createCrashlyticsReporter(): CrashReporter {
  // getCrashlytics() throws in a build without the Firebase files.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  // A debug build collects nothing, so it keeps the full messages.
  if (!crashlytics?.isCrashlyticsCollectionEnabled) return { recordError: (error) => console.warn(error) };

  const reporter: CrashReporter = { recordError: (error) => recordError(crashlytics, scrubError(error)) };

  // getCrashlytics() installed this handler. It sends the error's message, and then passes the error to React
  // Native, whose native crash carries the message too.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(scrubError(error), isFatal));

  // The library tracks only the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reporter.recordError(reason),
  });

  return reporter;
}
