import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeOutDown, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { SheetBackground, SheetHandle } from "@/components/ui/SheetParts";
import { heights, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useAndroidBack } from "@/hooks/useAndroidBack";

const MAX_HEIGHT = 360;
// A drag counts as vertical or horizontal after this distance, which leaves horizontal ones to the coupons.
const DRAG_THRESHOLDS: [number, number] = [-8, 8];
const EXIT_ANIMATION = FadeOutDown.duration(150);

interface MapSheetProps {
  /** Floats above the sheet's right corner and moves with it. */
  accessory: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet without a backdrop, so that the map stays usable. It is open while it is mounted. */
export function MapSheet({ accessory, onClose, children }: MapSheetProps): ReactNode {
  const sheetTop = useSharedValue(0);
  const accessoryPosition = useAnimatedStyle(() => ({ transform: [{ translateY: sheetTop.get() }] }));
  useAndroidBack(useIsFocused(), onClose);

  return (
    <Animated.View pointerEvents="box-none" exiting={EXIT_ANIMATION} style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.accessory, accessoryPosition]}>{accessory}</Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLDS}
        failOffsetX={DRAG_THRESHOLDS}
        maxDynamicContentSize={MAX_HEIGHT}
        animatedPosition={sheetTop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View testID="map-sheet" aria-live="polite" onAccessibilityEscape={onClose} style={styles.content}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  accessory: { position: "absolute", top: -heights.touchTarget - SCREEN_MARGIN, right: SCREEN_MARGIN },
  content: { paddingBottom: spacing.md },
});
