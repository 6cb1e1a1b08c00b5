import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { TextLink } from "@/components/ui/TextLink";
import { useOwnedMenuQuery } from "@/hooks/ownedMenu";

import { MenuOverview } from "./MenuOverview";
import { MenuReorderView } from "./MenuReorderView";

export function MenuEditorScreen({ route }: StaticScreenProps<{ restaurantId: string }>): ReactNode {
  const { t } = useTranslation();
  const menuQuery = useOwnedMenuQuery(route.params.restaurantId);
  const [isReordering, setIsReordering] = useState(false);
  const menu = menuQuery.data;
  const canReorder = menu && (menu.sections.length > 1 || menu.sections.some(({ items }) => items.length > 1));

  if (menu && isReordering) return <MenuReorderView menu={menu} onClose={() => setIsReordering(false)} />;
  return (
    <Screen isGrouped>
      <ScreenHeader
        title={t("menuEditor.title")}
        action={canReorder && <TextLink label={t("menuEditor.reorder.title")} onPress={() => setIsReordering(true)} />}
        isGrouped
      />
      {menu ? (
        <MenuOverview menu={menu} onRefresh={menuQuery.refetch} />
      ) : (
        <QueryFallback query={menuQuery} skeleton={<ListSkeleton imageSize={52} rowCount={9} />} />
      )}
    </Screen>
  );
}
