import type { ReactNode } from "react";
import { View } from "react-native";

import type { Category } from "@/api/categories";
import { DetailHero } from "@/components/detail/DetailHero";
import { Plate } from "@/components/Plate";
import { Illustration } from "@/components/ui/Illustration";
import { getCategoryStyle } from "@/constants/categories";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook, useTheme } from "@/contexts/ThemeContext";

export const HERO_HEIGHT = 100;
export const EMBLEM_SIZE = 80;

const PATTERN = [
  { left: "5%", top: 82, size: 56, rotate: "-16deg" },
  { left: "23%", top: 26, size: 44, rotate: "14deg" },
  { left: "27%", top: 104, size: 30, rotate: "-8deg" },
  { left: "45%", top: 32, size: 60, rotate: "-6deg" },
  { left: "65%", top: 96, size: 36, rotate: "20deg" },
  { left: "81%", top: 76, size: 54, rotate: "10deg" },
] as const;

/** The cover photo, or a pattern of the categories' illustrations, with the round emblem on its lower edge. */
export function RestaurantHero({
  coverKey,
  categories,
}: {
  coverKey: string | null;
  categories: Category[];
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { illustration, tint } = getCategoryStyle(categories[0]?.slug);

  return (
    <View>
      <DetailHero imageKey={coverKey} tint={tint} height={HERO_HEIGHT}>
        {PATTERN.map(({ left, top, size, rotate }, index) => (
          <View key={left} style={[styles.patternItem, { left, top, transform: [{ rotate }] }]}>
            <Illustration
              name={getCategoryStyle(categories[index % categories.length]?.slug).illustration}
              size={size}
            />
          </View>
        ))}
      </DetailHero>
      <View style={[styles.emblem, { backgroundColor: colors[tint] }]}>
        <Plate illustration={illustration} size={EMBLEM_SIZE - spacing.lg} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  patternItem: { position: "absolute" },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginTop: -(radii.sheet + EMBLEM_SIZE / 2),
    borderWidth: spacing.xs,
    borderColor: colors.background,
    borderRadius: radii.full,
  },
}));
