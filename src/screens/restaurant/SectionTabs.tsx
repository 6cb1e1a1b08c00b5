import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { heights, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useFormatters } from "@/hooks/useFormatters";

import type { MenuSection } from "./menuRows";

export const SECTION_TABS_HEIGHT = 48;
// Leaves part of the previous tab in view.
const SCROLL_MARGIN = 64;

interface SectionTabsProps {
  sections: MenuSection[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function SectionTabs({ sections, selectedIndex, onSelect }: SectionTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localizeText } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetByIndex, setOffsetByIndex] = useState<Record<number, number>>({});
  const selectedOffset = offsetByIndex[selectedIndex] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  if (sections.length === 0) return null;
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        aria-label={t("restaurant.menu.sections")}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {sections.map((section, index) => (
          <Touchable
            key={section.id}
            role="tab"
            aria-selected={index === selectedIndex}
            style={styles.tab}
            onPress={() => onSelect(index)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetByIndex((offsets) => ({ ...offsets, [index]: layout.x }))
            }
          >
            <Text variant="bodyStrong" color={index === selectedIndex ? "text" : "textMuted"} numberOfLines={1}>
              {localizeText(section.name)}
            </Text>
            {index === selectedIndex && <View style={styles.indicator} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    height: SECTION_TABS_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: { paddingHorizontal: SCREEN_MARGIN - spacing.md },
  tab: { minWidth: heights.touchTarget, maxWidth: 240, justifyContent: "center", paddingHorizontal: spacing.md },
  indicator: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    borderRadius: spacing.xxs,
    backgroundColor: colors.primary,
  },
}));
