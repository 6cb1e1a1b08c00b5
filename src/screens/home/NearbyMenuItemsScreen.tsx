import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { useMenuItemsQuery } from "@/hooks/discovery";
import { useNearbyParams } from "@/hooks/useNearbyParams";

import { GroupedMenuItemRow } from "./GroupedMenuItemRow";
import { NearbyListLayout } from "./NearbyListLayout";

export function NearbyMenuItemsScreen({ route }: StaticScreenProps<{ categoryId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const categoryId = route.params?.categoryId;
  const query = useMenuItemsQuery(useNearbyParams(categoryId));

  return (
    <NearbyListLayout
      title={t("home.nearbyMenuItems")}
      emptyTitle={t("home.empty.menuItems")}
      categoryId={categoryId}
      query={query}
      items={query.data}
      renderItem={({ item, index }) => (
        <GroupedMenuItemRow menuItem={item} startsGroup={item.restaurantId !== query.data?.[index - 1]?.restaurantId} />
      )}
      skeleton={<ListSkeleton rowCount={8} />}
    />
  );
}
