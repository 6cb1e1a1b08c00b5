import type { CrashReporter } from "@/services/crashReporter/types";

export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.info("Crash report:", error),
};
