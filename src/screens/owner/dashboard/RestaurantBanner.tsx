import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { RestaurantSwitcherSheet } from "@/components/RestaurantSwitcherSheet";
import { Thumbnail } from "@/components/Thumbnail";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/layout";
import { joinDetails } from "@/utils/format";

/** Shows the selected restaurant, and opens the switcher and the restaurant editor. */
export function RestaurantBanner({ restaurant }: { restaurant: OwnedRestaurant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const statistics = joinDetails(
    t(`dashboard.restaurant.status.${restaurant.status}`),
    t("dashboard.restaurant.followerCount", { count: restaurant.followerCount }),
    t("dashboard.restaurant.menuItemCount", { count: restaurant.menuItemCount }),
  );

  function addRestaurant(): void {
    setIsSwitcherOpen(false);
    navigation.navigate("RestaurantEditor");
  }

  return (
    <BrandGradient style={styles.banner}>
      <Touchable
        aria-label={joinDetails(t("dashboard.restaurant.switch", { name: restaurant.name }), statistics)}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.summary}
      >
        <Thumbnail imageKey={restaurant.coverKey} categoryId={restaurant.categoryIds[0]} width={52} />
        <View style={styles.labels}>
          <View style={styles.nameRow}>
            <Text variant="heading" color="onDark" numberOfLines={2} style={styles.name}>
              {restaurant.name}
            </Text>
            <Icon name="chevron-down" size={16} color="onDark" />
          </View>
          <Text variant="caption" color="onDarkMuted">
            {statistics}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="create-outline"
        label={t("dashboard.restaurant.edit")}
        variant="plain"
        color="onDark"
        onPress={() => navigation.navigate("RestaurantEditor", { restaurantId: restaurant.id })}
      />
      <RestaurantSwitcherSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
        title={t("dashboard.title")}
        selectedId={restaurant.id}
      >
        <Button label={t("dashboard.restaurant.add")} icon="add" variant="secondary" onPress={addRestaurant} />
      </RestaurantSwitcherSheet>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs, borderRadius: radii.card },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 14, paddingRight: 0 },
  labels: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flexShrink: 1 },
});
