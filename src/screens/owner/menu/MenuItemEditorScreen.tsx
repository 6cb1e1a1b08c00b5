// SCAFFOLD
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Schemas } from "@/api/types";

type MenuItemEditorScreenProps = StaticScreenProps<{
  restaurantId: string;
  menuItemId?: string;
  sectionId?: string;
  draftMessageId?: string;
  draft?: Schemas["MenuItemDraftPayload"];
}>;

export function MenuItemEditorScreen(_props: MenuItemEditorScreenProps): ReactNode {
  return null;
}
