import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { heights, radii, shadows, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

interface SearchEntryProps {
  /** Adds a shadow, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a search field, and opens the Search tab with its keyboard or its filters. */
export function SearchEntry({ isFloating, style }: SearchEntryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function openSearch(action: "focus" | "filters"): void {
    navigation.navigate("Tabs", { screen: "Search", params: { action } });
  }

  return (
    <View style={[styles.entry, isFloating && styles.floating, style]}>
      <Touchable style={styles.field} onPress={() => openSearch("focus")}>
        <Icon name="search-outline" color="textMuted" />
        <Text color="textMuted" numberOfLines={1} style={styles.placeholder}>
          {t("common.searchPlaceholder")}
        </Text>
      </Touchable>
      <IconButton
        icon="options-outline"
        variant="plain"
        color="primary"
        label={t("search.filters.title")}
        onPress={() => openSearch("filters")}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  entry: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: shadows.floating },
  field: { flex: 1, minHeight: heights.control, flexDirection: "row", alignItems: "center", gap: 10, paddingLeft: 14 },
  placeholder: { flex: 1 },
}));
