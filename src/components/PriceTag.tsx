import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";

interface PriceTagProps {
  priceLek: number;
  originalPriceLek?: number | null;
  variant?: "price" | "title" | "display";
  isOnDark?: boolean;
}

export function PriceTag({ priceLek, originalPriceLek, variant = "price", isOnDark }: PriceTagProps): ReactNode {
  const { formatPrice } = useFormatters();
  return (
    <View style={styles.prices}>
      <Text variant={variant} color={isOnDark ? "priceOnDark" : "primary"}>
        {formatPrice(priceLek)}
      </Text>
      {originalPriceLek ? (
        <Text
          variant={variant === "display" ? "input" : "caption"}
          color={isOnDark ? "onDarkMuted" : "textMuted"}
          style={styles.originalPrice}
        >
          {formatPrice(originalPriceLek)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, alignItems: "center", columnGap: spacing.sm },
  originalPrice: { textDecorationLine: "line-through" },
});
