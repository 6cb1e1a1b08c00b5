import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Category } from "@/api/categories";
import { CategoryPill } from "@/components/CategoryPill";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useCategoriesQuery } from "@/hooks/categories";
import { useFollowActions } from "@/hooks/useFollowActions";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { resetSearch, updateSearchFilters } from "@/stores/searchStore";

import { FollowRow } from "./FollowRow";

export function FollowedCategories({ categories }: { categories: Category[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localizeText } = useFormatters();
  const { unfollowTarget } = useFollowActions();
  const radius = usePreferencesStore((state) => state.notifyRadiusKm);
  if (categories.length === 0) return null;

  function searchCategory(category: Category): void {
    resetSearch();
    updateSearchFilters({ category: [category.id] });
    navigation.navigate("Tabs", { screen: "Search" }, { pop: true });
  }

  return (
    <View>
      <SectionHeader title={t("following.categories")} style={styles.header} />
      {categories.map((category) => (
        <FollowRow
          key={category.id}
          imageKey={null}
          categoryId={category.id}
          title={localizeText(category.name)}
          subtitle={t("following.notificationRadius", { radius })}
          onPress={() => searchCategory(category)}
          onUnfollow={() => unfollowTarget({ type: "category", entity: category })}
        />
      ))}
    </View>
  );
}

export function SuggestedCategories({ title, followed }: { title: string; followed: Category[] }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { followTarget } = useFollowActions();
  const isOnline = useIsOnline();
  const { data: categories = [] } = useCategoriesQuery();
  const suggestions = categories.filter((category) => !followed.some(({ id }) => id === category.id));
  if (suggestions.length === 0) return null;

  return (
    <View>
      <SectionHeader title={title} style={styles.header} />
      <View style={styles.pills}>
        {suggestions.map((category) => (
          <CategoryPill
            key={category.id}
            category={category}
            aria-label={t("following.followName", { name: localizeText(category.name) })}
            trailingIcon="add"
            disabled={!isOnline}
            onPress={() => followTarget({ type: "category", entity: category })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.xs },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
