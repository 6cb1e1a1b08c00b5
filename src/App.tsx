import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { CrashScreen } from "@/components/layout/CrashScreen";
import { useStartup } from "@/hooks/useStartup";
import { RootNavigation } from "@/navigation/RootNavigation";
import type { Services } from "@/services/types";

import { AppProviders } from "./AppProviders";

export function App({ services }: { services: Services }): ReactNode {
  const isReady = useStartup(services);
  // The splash screen stays until the first view is rendered.
  if (!isReady) return null;

  return (
    <AppProviders services={services}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => services.crashReporter.recordError(error)}>
        <RootNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
