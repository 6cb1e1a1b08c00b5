import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { formatDiscount } from "@/utils/format";

interface DiscountBadgeProps {
  discountPercent: number | null;
  style?: StyleProp<ViewStyle>;
}

export function DiscountBadge({ discountPercent, style }: DiscountBadgeProps): ReactNode {
  return discountPercent ? <Badge tone="discount" label={formatDiscount(discountPercent)} style={style} /> : null;
}
