import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { useServices } from "@/contexts/ServicesContext";

import { CrashScreen } from "./CrashScreen";

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();

  function handleError(error: unknown): void {
    crashReporter.recordError(error);
    // A cached response that caused the error would cause it again after Retry, and after a restart.
    queryClient.clear();
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
