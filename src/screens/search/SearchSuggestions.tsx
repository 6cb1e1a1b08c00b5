import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { TextLink } from "@/components/ui/TextLink";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { clearRecentSearches, useRecentSearchesStore } from "@/stores/recentSearchesStore";
import { setSearchText } from "@/stores/searchStore";

import { CategoryGrid } from "./CategoryGrid";

/** What the dish search shows before there is any text or filter. */
export function SearchSuggestions(): ReactNode {
  const { t } = useTranslation();
  const recentTexts = useRecentSearchesStore((state) => state.texts);

  function repeatSearch(text: string): void {
    Keyboard.dismiss();
    setSearchText(text);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {recentTexts.length > 0 && (
        <View>
          <SectionHeader
            title={t("search.recent.title")}
            action={
              <TextLink
                label={t("search.recent.clear")}
                aria-label={t("search.recent.clearLabel")}
                onPress={clearRecentSearches}
              />
            }
          />
          {recentTexts.map((text) => (
            <ListRow key={text} icon="time-outline" label={text} onPress={() => repeatSearch(text)} />
          ))}
        </View>
      )}
      <SectionHeader title={t("search.filters.categories")} />
      <CategoryGrid />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
});
