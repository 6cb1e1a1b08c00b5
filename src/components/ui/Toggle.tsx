import type { ReactNode } from "react";
import Animated from "react-native-reanimated";

import { radii, shadows, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, isOn, onChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      hitSlop={spacing.sm}
      onPress={() => onChange(!isOn)}
      style={[styles.track, isOn && styles.trackOn]}
    >
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          {
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: "transform",
            transitionDuration: 150,
          },
        ]}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, height: 30, padding: 3, borderRadius: radii.full, backgroundColor: colors.control },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.onDark, boxShadow: shadows.low },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
