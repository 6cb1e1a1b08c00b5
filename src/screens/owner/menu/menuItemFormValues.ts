import { randomUUID } from "expo-crypto";

import type { OwnedMenu, OwnedMenuItem } from "@/api/ownedMenu";
import type { LocalizedText, Schemas } from "@/api/types";
import type { MenuItemFields, MenuSectionFields } from "@/hooks/ownedMenu";
import { EMPTY_TEXT } from "@/utils/localizedText";
import { parsePrice } from "@/utils/parsePrice";

import { listMenuItems } from "./menuRows";

// A type alias, because React Navigation's params need an implicit index signature.
export type MenuItemEditorParams = {
  restaurantId: string;
  menuItemId?: string;
  /** The section of a new item. Defaults to the last one. */
  sectionId?: string;
  /** The chat message that proposed `draft`. Publishing confirms it. */
  draftMessageId?: string;
  draft?: Schemas["MenuItemDraftPayload"];
};

export interface MenuItemFormValues {
  sectionId: string;
  name: LocalizedText;
  description: LocalizedText;
  priceLek: string;
  photoKey: string | null;
  /** Whether the last change to each text was the model's. */
  isTranslated: { name: boolean; description: boolean };
}

/** What the editor started from. */
export interface MenuItemEditorSource {
  id: string;
  /** Absent for an item that is not saved yet. */
  menuItem: OwnedMenuItem | undefined;
  /** A section that the assistant proposed. It is created together with the item. */
  proposedSection: MenuSectionFields | undefined;
  defaultValues: MenuItemFormValues;
}

export function buildEditorSource(menu: OwnedMenu, params: MenuItemEditorParams): MenuItemEditorSource {
  const id = params.menuItemId ?? params.draft?.id ?? randomUUID();
  const menuItem = listMenuItems(menu.sections).find((candidate) => candidate.id === id);
  const draft = menuItem ? undefined : params.draft;
  const proposedSection = draft?.sectionId === null ? { id: randomUUID(), name: draft.sectionName } : undefined;
  const content = menuItem ?? draft;
  return {
    id,
    menuItem,
    proposedSection,
    defaultValues: {
      sectionId: content?.sectionId ?? proposedSection?.id ?? params.sectionId ?? menu.sections.at(-1)?.id ?? "",
      name: content?.name ?? EMPTY_TEXT,
      description: content?.description ?? EMPTY_TEXT,
      priceLek: String(content?.priceLek ?? ""),
      photoKey: menuItem?.photoKey ?? null,
      isTranslated: { name: draft !== undefined, description: false },
    },
  };
}

export function buildMenuItemFields({ priceLek, isTranslated, ...values }: MenuItemFormValues): MenuItemFields {
  return {
    ...values,
    priceLek: Number(parsePrice(priceLek)),
    // When omitted, the server keeps the flag unless a text changed.
    translatedAuto: isTranslated.name || isTranslated.description || undefined,
  };
}
