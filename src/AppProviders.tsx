import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { clearPrivateDataOnSignOut, createQueryClient } from "@/api/queryClient";
import { createPersistOptions } from "@/api/queryPersistence";
import { ServicesContext } from "@/contexts/ServicesContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { i18n } from "@/i18n";
import type { Services } from "@/services/types";

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.crashReporter));
  const [persistOptions] = useState(createPersistOptions);
  useEffect(() => clearPrivateDataOnSignOut(queryClient), [queryClient]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <I18nextProvider i18n={i18n}>
                <ThemeProvider>{children}</ThemeProvider>
              </I18nextProvider>
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
