import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { MenuItemSummary } from "@/api/discovery";
import { useFormatters } from "@/hooks/useFormatters";
import { joinDetails } from "@/utils/format";

import { PriceTag } from "./PriceTag";
import { ThumbnailRow } from "./ThumbnailRow";

export function NearbyMenuItemRow({ menuItem }: { menuItem: MenuItemSummary }): ReactNode {
  const navigation = useNavigation();
  const { localizeText, formatDistance } = useFormatters();
  const { restaurant } = menuItem;
  return (
    <ThumbnailRow
      imageKey={menuItem.photoKey}
      categoryId={restaurant.categoryIds[0]}
      imageSize={64}
      title={localizeText(menuItem.name)}
      subtitle={joinDetails(restaurant.name, formatDistance(menuItem.distanceKm))}
      trailing={<PriceTag priceLek={menuItem.priceLek} />}
      onPress={() => navigation.navigate("RestaurantDetail", { restaurantId: restaurant.id, menuItemId: menuItem.id })}
    />
  );
}
