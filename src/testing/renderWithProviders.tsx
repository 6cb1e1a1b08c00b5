import { NavigationContainer } from "@react-navigation/native";
import { act, render } from "@testing-library/react-native";

import { AppProviders } from "@/AppProviders";
import { RootLayout } from "@/navigation/RootLayout";

/** Renders one component without the app's screens. */
export async function renderWithProviders(element, services = {}) {
  function Providers({ children }) {
    return (
      <AppProviders services={{ crashReporter: { recordError: jest.fn() }, ...services }}>
        <NavigationContainer>
          <RootLayout>{children}</RootLayout>
        </NavigationContainer>
      </AppProviders>
    );
  }
  render(element, { wrapper: Providers });
  // Lets the query cache finish restoring.
  await act(async () => {});
}
