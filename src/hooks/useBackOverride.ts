import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** For a view that covers its screen: Android's back calls `onBack`, and iOS's back swipe is off, while it is mounted. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      // A push notification can open another screen on top.
      if (!navigation.isFocused()) return false;
      handleBack();
      return true;
    });
    return () => {
      subscription.remove();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation]);
}
