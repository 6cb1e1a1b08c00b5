import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RestaurantSwitcherSheet } from "@/components/RestaurantSwitcherSheet";
import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { heights, radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useOwnedRestaurantsQuery } from "@/hooks/ownedRestaurants";
import { useSelectedRestaurant } from "@/hooks/useSelectedRestaurant";

export function AssistantHeader({ action }: { action?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const restaurants = useOwnedRestaurantsQuery().data ?? [];
  const restaurant = useSelectedRestaurant();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const canSwitchRestaurant = restaurants.length > 1;

  const labels = (
    <>
      <Text role="heading" variant="heading">
        {t("common.tabs.Assistant")}
      </Text>
      <View style={styles.subtitleRow}>
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.subtitle}>
          {restaurant ? t("assistant.postingFor", { name: restaurant.name }) : t("assistant.subtitle")}
        </Text>
        {canSwitchRestaurant && <Icon name="chevron-down" size={14} color="textMuted" />}
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      <View style={styles.avatar}>
        <Illustration name="sparkles" size={28} />
      </View>
      {canSwitchRestaurant ? (
        <Touchable style={styles.labels} onPress={() => setIsSwitcherOpen(true)}>
          {labels}
        </Touchable>
      ) : (
        <View style={styles.labels}>{labels}</View>
      )}
      {action}
      {restaurant && (
        <RestaurantSwitcherSheet
          isOpen={isSwitcherOpen}
          onClose={() => setIsSwitcherOpen(false)}
          title={t("assistant.chooseRestaurant")}
          selectedId={restaurant.id}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  avatar: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.primaryTint },
  labels: { flex: 1, minHeight: heights.touchTarget, justifyContent: "center" },
  subtitleRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  subtitle: { flexShrink: 1 },
}));
