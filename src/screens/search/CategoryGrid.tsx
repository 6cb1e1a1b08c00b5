import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { Category } from "@/api/categories";
import { Illustration } from "@/components/ui/Illustration";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getCategoryStyle } from "@/constants/categories";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useCategoriesQuery } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import { toggleSearchCategory } from "@/stores/searchStore";

const TILE_HEIGHT = 104;
const SKELETON_TILE_COUNT = 9;

export function CategoryGrid(): ReactNode {
  const query = useCategoriesQuery();
  if (!query.data) return <QueryFallback query={query} layout="compact" skeleton={<CategoryGridSkeleton />} />;
  return (
    <View style={styles.grid}>
      {query.data.map((category) => (
        <CategoryTile key={category.id} category={category} />
      ))}
    </View>
  );
}

function CategoryTile({ category }: { category: Category }): ReactNode {
  const { colors } = useTheme();
  const { localizeText } = useFormatters();
  const { illustration, tint } = getCategoryStyle(category.slug);

  function selectCategory(): void {
    Keyboard.dismiss();
    toggleSearchCategory(category.id);
  }

  return (
    <Touchable style={[styles.cell, styles.tile, { backgroundColor: colors[tint] }]} onPress={selectCategory}>
      <Illustration name={illustration} size={48} />
      <Text variant="captionStrong" align="center" numberOfLines={2} adjustsFontSizeToFit maxFontSizeMultiplier={1.1}>
        {localizeText(category.name)}
      </Text>
    </Touchable>
  );
}

function CategoryGridSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={TILE_HEIGHT} radius={radii.card} style={styles.cell} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexBasis: "30%", flexGrow: 1 },
  tile: {
    minHeight: TILE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
});
