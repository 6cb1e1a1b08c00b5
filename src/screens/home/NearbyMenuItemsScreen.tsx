import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NearbyMenuItemRow } from "@/components/NearbyMenuItemRow";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useMenuItemsQuery } from "@/hooks/discovery";

import { NearbyListLayout } from "./NearbyListLayout";
import { useNearbyParams } from "./useNearbyParams";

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
      renderItem={({ item }) => (
        <View style={styles.row}>
          <NearbyMenuItemRow menuItem={item} />
        </View>
      )}
      skeleton={<ListSkeleton rowCount={8} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN },
});
