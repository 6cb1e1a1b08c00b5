import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { heights, radii, SCREEN_MARGIN, shadows, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

import { Chip } from "./Chip";
import { HorizontalList } from "./HorizontalList";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Sits within the screen margins. Segments that overflow the track become scrolling chips. */
export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const [segmentWidths, setSegmentWidths] = useState<Record<number, number>>({});
  const contentWidth = Object.values(segmentWidths).reduce((sum, width) => sum + width, TRACK_PADDING);

  if (trackWidth > 0 && contentWidth > trackWidth) {
    return (
      <HorizontalList role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            background="groupedField"
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </HorizontalList>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.track}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      {options.map((option, index) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) => {
            setSegmentWidths((widths) => ({ ...widths, [index]: layout.width }));
          }}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text variant="label" color={option.value === value ? "text" : "textMuted"} numberOfLines={1}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    minHeight: heights.touchTarget,
    flexDirection: "row",
    padding: TRACK_PADDING,
    borderRadius: radii.field,
    backgroundColor: colors.groupedField,
    overflow: "hidden",
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.raisedSurface, boxShadow: shadows.low },
  chips: { marginHorizontal: -SCREEN_MARGIN },
}));
