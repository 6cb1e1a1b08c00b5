import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { RestaurantSummary } from "@/api/discovery";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useCategory } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import { joinDetails } from "@/utils/format";

import { ThumbnailRow } from "./ThumbnailRow";

interface RestaurantRowProps {
  restaurant: Pick<RestaurantSummary, "id" | "name" | "categoryIds"> & Partial<RestaurantSummary>;
  /** Says what the distance is measured from. */
  distanceSuffix?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Replaces opening the restaurant. */
  onPress?: () => void;
}

export function RestaurantRow({ restaurant, distanceSuffix, trailing, onPress }: RestaurantRowProps): ReactNode {
  const { id, name, categoryIds, coverKey = null, distanceKm = null, openStatus = null } = restaurant;
  const navigation = useNavigation();
  const { localizeText, formatDistance, formatOpenStatus } = useFormatters();
  const category = useCategory(categoryIds[0]);
  const distance = distanceKm !== null && [formatDistance(distanceKm), distanceSuffix].join(" ").trim();
  const openText = formatOpenStatus(openStatus);

  return (
    <ThumbnailRow
      imageKey={coverKey}
      categoryId={categoryIds[0]}
      title={name}
      subtitle={joinDetails(category && localizeText(category.name), distance)}
      trailing={trailing || <Icon name="chevron-forward" size={18} color="textMuted" />}
      onPress={onPress ?? (() => navigation.navigate("RestaurantDetail", { restaurantId: id }))}
    >
      {openText ? (
        <Text variant="captionStrong" color={openStatus?.isOpen ? "success" : "textMuted"}>
          {openText}
        </Text>
      ) : null}
    </ThumbnailRow>
  );
}
