import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { SignInScreen } from "@/screens/auth/SignInScreen";
import { FollowingScreen } from "@/screens/following/FollowingScreen";
import { DailyDishesScreen } from "@/screens/home/DailyDishesScreen";
import { NearbyMenuItemsScreen } from "@/screens/home/NearbyMenuItemsScreen";
import { NotificationsScreen } from "@/screens/notifications/NotificationsScreen";
import { OfferDetailScreen } from "@/screens/offer/OfferDetailScreen";
import { LanguageScreen } from "@/screens/onboarding/LanguageScreen";
import { LocalityPickerScreen } from "@/screens/onboarding/LocalityPickerScreen";
import { LocationPermissionScreen } from "@/screens/onboarding/LocationPermissionScreen";
import { OwnerDashboardScreen } from "@/screens/owner/dashboard/OwnerDashboardScreen";
import { MenuEditorScreen } from "@/screens/owner/menu/MenuEditorScreen";
import { MenuItemEditorScreen } from "@/screens/owner/menu/MenuItemEditorScreen";
import { OfferEditorScreen } from "@/screens/owner/offer/OfferEditorScreen";
import { RestaurantEditorScreen } from "@/screens/owner/restaurant/RestaurantEditorScreen";
import { MenuScanScreen } from "@/screens/owner/scan/MenuScanScreen";
import { BecomeOwnerScreen } from "@/screens/profile/BecomeOwnerScreen";
import { DeleteAccountScreen } from "@/screens/profile/DeleteAccountScreen";
import { RestaurantDetailScreen } from "@/screens/restaurant/RestaurantDetailScreen";
import { useIsSignedIn } from "@/stores/authStore";
import { useIsOnboarded } from "@/stores/locationStore";

import { RootLayout } from "./RootLayout";
import { Tabs } from "./Tabs";

function useIsOnboarding(): boolean {
  return !useIsOnboarded();
}

// No screen is a native modal, because iOS would draw it over the sheets and toasts.
export const RootStack = createNativeStackNavigator({
  // Opens a deep link that arrived during onboarding once onboarding is complete.
  UNSTABLE_routeNamesChangeBehavior: "lastUnhandled",
  screenOptions: { headerShown: false },
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  groups: {
    Onboarding: {
      if: useIsOnboarding,
      screens: {
        OnboardingLanguage: LanguageScreen,
        OnboardingLocation: LocationPermissionScreen,
        OnboardingLocality: LocalityPickerScreen,
      },
    },
    Public: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        LocalityPicker: LocalityPickerScreen,
        DailyDishes: DailyDishesScreen,
        NearbyMenuItems: NearbyMenuItemsScreen,
        OfferDetail: { screen: OfferDetailScreen, linking: "offers/:offerId" },
        RestaurantDetail: { screen: RestaurantDetailScreen, linking: "restaurants/:restaurantId" },
        Following: FollowingScreen,
        Notifications: NotificationsScreen,
        SignIn: SignInScreen,
        BecomeOwner: BecomeOwnerScreen,
      },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        DeleteAccount: DeleteAccountScreen,
        OwnerDashboard: OwnerDashboardScreen,
        RestaurantEditor: RestaurantEditorScreen,
        MenuEditor: MenuEditorScreen,
        MenuItemEditor: MenuItemEditorScreen,
        MenuScan: MenuScanScreen,
        OfferEditor: { screen: OfferEditorScreen, options: { animation: "slide_from_bottom" } },
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
  interface RootNavigator extends RootStackType {}
}
