// SCAFFOLD
import type { CrashReporter } from "./types";

export function createCrashlyticsReporter(): CrashReporter {
  return { recordError: () => undefined };
}
