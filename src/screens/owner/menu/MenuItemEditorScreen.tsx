import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditorFallback } from "@/components/form/EditorFallback";
import { useOwnedMenuQuery } from "@/hooks/ownedMenu";

import { MenuItemForm } from "./MenuItemForm";
import type { MenuItemEditorParams } from "./menuItemFormValues";

export function MenuItemEditorScreen({ route: { params } }: StaticScreenProps<MenuItemEditorParams>): ReactNode {
  const { t } = useTranslation();
  const menuQuery = useOwnedMenuQuery(params.restaurantId);
  if (menuQuery.data) return <MenuItemForm menu={menuQuery.data} params={params} />;
  const title = t(params.menuItemId ? "menuEditor.item.editTitle" : "menuEditor.item.newTitle");
  return <EditorFallback title={title} query={menuQuery} />;
}
