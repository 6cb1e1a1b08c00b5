import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MenuItemSummary } from "@/api/discovery";
import { PriceTag } from "@/components/PriceTag";
import { Thumbnail } from "@/components/Thumbnail";
import { DashedDivider } from "@/components/ui/DashedDivider";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";

import { FeedSectionHeader } from "./FeedSectionHeader";

const CARD_WIDTH = 140;

interface MenuItemStripProps {
  menuItems: MenuItemSummary[];
  categoryId: string | undefined;
}

export function MenuItemStrip({ menuItems, categoryId }: MenuItemStripProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <FeedSectionHeader
        title={t("home.nearbyMenuItems")}
        onSeeAll={() => navigation.navigate("NearbyMenuItems", { categoryId })}
      />
      <HorizontalList contentContainerStyle={styles.cards}>
        {menuItems.map((menuItem) => (
          <MenuItemCard key={menuItem.id} menuItem={menuItem} />
        ))}
      </HorizontalList>
    </>
  );
}

function MenuItemCard({ menuItem }: { menuItem: MenuItemSummary }): ReactNode {
  const navigation = useNavigation();
  const { localizeText, formatDistance } = useFormatters();
  const { restaurant } = menuItem;
  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate("RestaurantDetail", { restaurantId: restaurant.id, menuItemId: menuItem.id })}
    >
      <Thumbnail imageKey={menuItem.photoKey} categoryId={restaurant.categoryIds[0]} width={CARD_WIDTH} height={92} />
      <View style={styles.priceRow}>
        <PriceTag priceLek={menuItem.priceLek} />
        <Text variant="caption" color="textMuted">
          {formatDistance(menuItem.distanceKm)}
        </Text>
      </View>
      <DashedDivider style={styles.divider} />
      <Text variant="captionStrong" numberOfLines={1}>
        {localizeText(menuItem.name)}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {restaurant.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingBottom: spacing.md },
  card: { width: CARD_WIDTH },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: spacing.sm,
  },
  divider: { marginVertical: spacing.xs },
});
