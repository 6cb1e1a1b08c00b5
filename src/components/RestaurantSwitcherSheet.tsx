import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/ui/OptionSheet";
import type { SheetProps } from "@/components/ui/Sheet";
import { useOwnedRestaurantsQuery } from "@/hooks/ownedRestaurants";
import { selectRestaurant } from "@/stores/ownerStore";
import { joinDetails } from "@/utils/format";

interface RestaurantSwitcherSheetProps extends Pick<SheetProps, "isOpen" | "onClose" | "title"> {
  selectedId: string;
  /** Shown under the restaurants. */
  children?: ReactNode;
}

/** Selects the restaurant that the dashboard and the assistant work on. */
export function RestaurantSwitcherSheet({ selectedId, ...sheetProps }: RestaurantSwitcherSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: restaurants = [] } = useOwnedRestaurantsQuery();
  const options = restaurants.map(({ id, name, status, address }) => ({
    value: id,
    label: name,
    description: joinDetails(t(`dashboard.restaurant.status.${status}`), address),
  }));
  return <OptionSheet options={options} value={selectedId} onChange={selectRestaurant} {...sheetProps} />;
}
