import type { ReactNode } from "react";
import { View } from "react-native";

import { DiscountBadge } from "@/components/DiscountBadge";
import { PriceTag } from "@/components/PriceTag";
import { Thumbnail } from "@/components/Thumbnail";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useSectionCategoryId } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import { useOpenOffer } from "@/hooks/useOpenOffer";

import type { MenuRow } from "./menuRows";

interface MenuItemRowProps {
  row: MenuRow;
  restaurantCategoryId: string | undefined;
  isHighlighted: boolean;
}

/** A menu item that is on offer shows the offer's price and opens it. */
export function MenuItemRow({ row, restaurantCategoryId, isHighlighted }: MenuItemRowProps): ReactNode {
  const { menuItem, offer, hasThumbnail } = row;
  const styles = useStyles();
  const { localizeText } = useFormatters();
  const openOffer = useOpenOffer();
  const categoryId = useSectionCategoryId(row.section.name) ?? restaurantCategoryId;
  const description = localizeText(menuItem.description);
  const isPriceTrailing = !hasThumbnail && !offer;

  const content = (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <View accessible={!offer} style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.title}>
            {localizeText(menuItem.name)}
          </Text>
          {isPriceTrailing && <PriceTag priceLek={menuItem.priceLek} />}
        </View>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
        {!isPriceTrailing && (
          <View style={styles.prices}>
            <PriceTag priceLek={offer?.offerPriceLek ?? menuItem.priceLek} originalPriceLek={offer?.originalPriceLek} />
            {offer && <DiscountBadge discountPercent={offer.discountPercent} />}
          </View>
        )}
      </View>
      {hasThumbnail && <Thumbnail imageKey={menuItem.photoKey} categoryId={categoryId} width={92} height={72} />}
    </View>
  );

  return offer ? <Touchable onPress={() => openOffer(offer.id)}>{content}</Touchable> : content;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
  highlighted: { backgroundColor: colors.primaryTint },
  details: { flex: 1, justifyContent: "center", gap: spacing.xxs },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  title: { flex: 1 },
  prices: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
}));
