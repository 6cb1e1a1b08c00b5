import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { CrashBoundary } from "@/components/layout/CrashBoundary";
import { useNativeAppearance } from "@/hooks/useNativeAppearance";
import { useStartup } from "@/hooks/useStartup";
import { RootNavigation } from "@/navigation/RootNavigation";
import { scrubError } from "@/services/crashReporter/scrubError";
import type { Services } from "@/services/types";

import { AppProviders } from "./AppProviders";

// An uncaught render error bypasses the global error handler, and its message goes into the native crash report.
function rethrowScrubbedError({ error }: FallbackProps): never {
  throw scrubError(error);
}

export function App({ services }: { services: Services }): ReactNode {
  const isReady = useStartup(services);
  useNativeAppearance();
  if (!isReady) return null;

  return (
    <ErrorBoundary fallbackRender={rethrowScrubbedError}>
      <AppProviders services={services}>
        <CrashBoundary>
          <RootNavigation />
        </CrashBoundary>
      </AppProviders>
    </ErrorBoundary>
  );
}
