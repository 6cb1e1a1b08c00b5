import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MenuItemSummary } from "@/api/discovery";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";

import { PriceTag } from "./PriceTag";
import { ThumbnailRow } from "./ThumbnailRow";

interface NearbyMenuItemRowProps {
  menuItem: MenuItemSummary;
  imageSize?: number;
}

export function NearbyMenuItemRow({ menuItem, imageSize = 64 }: NearbyMenuItemRowProps): ReactNode {
  const navigation = useNavigation();
  const { localizeText, formatDistance } = useFormatters();
  const { restaurant } = menuItem;
  return (
    <ThumbnailRow
      imageKey={menuItem.photoKey}
      categoryId={restaurant.categoryIds[0]}
      imageSize={imageSize}
      title={localizeText(menuItem.name)}
      trailing={<PriceTag priceLek={menuItem.priceLek} />}
      onPress={() => navigation.navigate("RestaurantDetail", { restaurantId: restaurant.id, menuItemId: menuItem.id })}
    >
      {/* Two texts, so that a long name is truncated and the distance is not. */}
      <View style={styles.subtitle}>
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.restaurantName}>
          {restaurant.name}
        </Text>
        {menuItem.distanceKm !== null && (
          <Text
            variant="caption"
            color="textMuted"
            style={styles.distance}
          >{` · ${formatDistance(menuItem.distanceKm)}`}</Text>
        )}
      </View>
    </ThumbnailRow>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: "row" },
  restaurantName: { flexShrink: 1 },
  distance: { flexShrink: 0 },
});
