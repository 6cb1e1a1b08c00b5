import { useNavigation } from "@react-navigation/native";

import { useAuthStore } from "@/stores/authStore";

/** Returns a function that runs `action` now or, for a guest, after a successful sign-in. */
export function useRequireSignIn(): (action?: () => void) => void {
  const navigation = useNavigation();
  return (action) => {
    if (useAuthStore.getState().isSignedIn) {
      action?.();
    } else {
      useAuthStore.setState({ pendingAction: action ?? null });
      navigation.navigate("SignIn");
    }
  };
}
