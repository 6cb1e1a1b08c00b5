import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAndroidBack } from "./useAndroidBack";

/** For a view that covers its screen: Android's back calls `onBack`, and iOS's back swipe is off, while it is mounted. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  // A push notification can open another screen on top.
  useAndroidBack(useIsFocused(), onBack);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
