import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";

import { CategoryPill } from "@/components/CategoryPill";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { heights, radii } from "@/constants/layout";
import { useCategoriesQuery } from "@/hooks/categories";

const SKELETON_WIDTHS = [88, 122, 80, 108];
const SELECTED_PILL_INSET = 96;

export interface CategoryFilterProps {
  categoryId: string | undefined;
  onCategoryChange: (categoryId: string | undefined) => void;
}

export function CategoryFilter({ categoryId, onCategoryChange }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const { data: categories, isLoading } = useCategoriesQuery();
  const listRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = categoryId === undefined ? undefined : offsets[categoryId];

  // The full and the compact header each have a filter, and both must show the pill that either one selected.
  useEffect(() => {
    if (selectedOffset === undefined) return;
    listRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_PILL_INSET) });
  }, [selectedOffset]);

  return (
    <HorizontalList ref={listRef} role="group" aria-label={t("home.categories")}>
      {isLoading &&
        SKELETON_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={heights.chip} radius={radii.full} />
        ))}
      {categories?.map((category) => (
        <View
          key={category.id}
          onLayout={({ nativeEvent: { layout } }) => setOffsets((current) => ({ ...current, [category.id]: layout.x }))}
        >
          <CategoryPill
            role="checkbox"
            category={category}
            isSelected={category.id === categoryId}
            onPress={() => onCategoryChange(category.id === categoryId ? undefined : category.id)}
          />
        </View>
      ))}
    </HorizontalList>
  );
}
