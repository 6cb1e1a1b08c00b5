import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { heights, radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useOwnedRestaurantsQuery } from "@/hooks/ownedRestaurants";
import { useSelectedRestaurant } from "@/hooks/useSelectedRestaurant";

import { Thumbnail } from "./Thumbnail";

/** An owner's shortcut to the dashboard and to a new offer. Renders nothing for other users. */
export function OwnerHomeCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const restaurants = useOwnedRestaurantsQuery().data;
  const restaurant = useSelectedRestaurant();
  if (!restaurants) return null;

  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(restaurant ? "OwnerDashboard" : "RestaurantEditor")}
        style={styles.summary}
      >
        {restaurant ? (
          <Thumbnail
            imageKey={restaurant.coverKey}
            categoryId={restaurant.categoryIds[0]}
            width={heights.touchTarget}
          />
        ) : (
          <Illustration name="cook" size={heights.touchTarget} />
        )}
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {restaurant?.name ?? t("dashboard.noRestaurant.action")}
          </Text>
          <View style={styles.subtitle}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.subtitleText}>
              {t(`dashboard.homeCard.${restaurant?.status ?? "missing"}`)}
            </Text>
            <Icon name="chevron-forward" size={13} color="textMuted" />
          </View>
        </View>
      </Touchable>
      {restaurant && restaurant.status !== "suspended" && (
        <Button
          label={t("dashboard.newOffer")}
          isCompact
          onPress={() => navigation.navigate("OfferEditor", { restaurantId: restaurant.id })}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  labels: { flex: 1 },
  subtitle: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  subtitleText: { flexShrink: 1 },
}));
