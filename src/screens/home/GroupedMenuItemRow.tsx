import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { MenuItemSummary } from "@/api/discovery";
import { PriceTag } from "@/components/PriceTag";
import { RestaurantRow } from "@/components/RestaurantRow";
import { Thumbnail } from "@/components/Thumbnail";
import { DashedDivider } from "@/components/ui/DashedDivider";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useFormatters } from "@/hooks/useFormatters";

interface GroupedMenuItemRowProps {
  menuItem: MenuItemSummary;
  /** Puts the restaurant above the row. */
  startsGroup: boolean;
}

export function GroupedMenuItemRow({ menuItem, startsGroup }: GroupedMenuItemRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { localizeText } = useFormatters();
  const { restaurant, restaurantId, photoKey, distanceKm } = menuItem;

  return (
    <View style={styles.container}>
      {startsGroup ? (
        <View style={styles.restaurant}>
          <RestaurantRow restaurant={{ ...restaurant, distanceKm }} />
        </View>
      ) : (
        <DashedDivider style={styles.divider} />
      )}
      <Touchable
        onPress={() => navigation.navigate("RestaurantDetail", { restaurantId, menuItemId: menuItem.id })}
        style={styles.menuItem}
      >
        <View style={[styles.details, !photoKey && styles.textOnly]}>
          <Text variant="bodyStrong" numberOfLines={2} style={!photoKey && styles.details}>
            {localizeText(menuItem.name)}
          </Text>
          <PriceTag priceLek={menuItem.priceLek} />
        </View>
        {photoKey && <Thumbnail imageKey={photoKey} categoryId={restaurant.categoryIds[0]} width={76} height={56} />}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingHorizontal: SCREEN_MARGIN },
  restaurant: {
    marginTop: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  divider: { marginHorizontal: 10 },
  menuItem: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1 },
  textOnly: { flexDirection: "row", alignItems: "center", gap: spacing.md },
}));
