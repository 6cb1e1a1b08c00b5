import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import type { Coordinates } from "@/constants/geography";
import type { IllustrationName } from "@/constants/illustrations";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook, useTheme } from "@/contexts/ThemeContext";
import type { MapMarker } from "@/services/map/types";

const HEAD_SIZE = 40;
const SELECTED_HEAD_SIZE = 56;
const TIP_HEIGHT = 7;
const BADGE_OVERHANG = { horizontal: 28, top: 12 };
const PIN_SHADOW = "0 2px 5px rgba(0, 0, 0, 0.3)";
const SHADOW_MARGIN = 5;

interface MapPinProps {
  illustration: IllustrationName;
  /** A discount or a price. */
  badge?: string;
  isSelected?: boolean;
  onImageDisplay?: () => void;
}

// The size includes the badge and the shadow, because Android clips a marker to its bounds.
function getPinSize({ badge, isSelected }: MapPinProps): { width: number; height: number } {
  const headSize = isSelected ? SELECTED_HEAD_SIZE : HEAD_SIZE;
  return {
    width: headSize + 2 * (badge ? BADGE_OVERHANG.horizontal : SHADOW_MARGIN),
    height: headSize + TIP_HEIGHT + (badge ? BADGE_OVERHANG.top : SHADOW_MARGIN),
  };
}

/** A category pin whose tip is at the centre of its bottom edge. */
export function MapPin(props: MapPinProps): ReactNode {
  const { illustration, badge, isSelected, onImageDisplay } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const headSize = isSelected ? SELECTED_HEAD_SIZE : HEAD_SIZE;
  const backgroundColor = isSelected ? colors.primary : colors.onDark;
  return (
    <View style={[styles.pin, getPinSize(props)]}>
      <View style={[styles.head, { width: headSize, height: headSize, backgroundColor }]}>
        <View style={[styles.tip, { backgroundColor }]} />
        <Illustration name={illustration} size={headSize * 0.6} onDisplay={onImageDisplay} />
      </View>
      {badge ? (
        <View style={styles.badge}>
          <Text variant="badgeStrong" color="onDark" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {badge}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

interface PinMarkerOptions extends Omit<MapPinProps, "onImageDisplay"> {
  id: string;
  coordinates: Coordinates;
  label: string;
}

export function buildPinMarker({ id, coordinates, label, ...pinProps }: PinMarkerOptions): MapMarker {
  return {
    key: [id, pinProps.illustration, pinProps.badge, pinProps.isSelected].join(":"),
    coordinates,
    label,
    anchor: "bottom",
    ...getPinSize(pinProps),
    renderContent: (onImageDisplay) => <MapPin {...pinProps} onImageDisplay={onImageDisplay} />,
  };
}

const useStyles = createStylesHook((colors) => ({
  pin: { alignItems: "center", justifyContent: "flex-end", paddingBottom: TIP_HEIGHT },
  head: { alignItems: "center", justifyContent: "center", borderRadius: radii.full, boxShadow: PIN_SHADOW },
  tip: { position: "absolute", bottom: -5, width: 14, height: 14, borderRadius: 2, transform: [{ rotate: "45deg" }] },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.discountBadge,
  },
}));
