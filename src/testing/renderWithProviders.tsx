import Ionicons from "@expo/vector-icons/Ionicons";
import { NavigationContainer } from "@react-navigation/native";
import { act, render } from "@testing-library/react-native";
import { loadAsync } from "expo-font";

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
  await loadAsync(Ionicons.font);
  render(element, { wrapper: Providers });
  // Lets the query cache finish restoring.
  await act(async () => {});
}
