import type { OwnedMenuItem, OwnedMenuSection } from "@/api/ownedMenu";
import type { LocalizedText } from "@/api/types";
import { joinDetails } from "@/utils/format";
import { findMissingLanguage } from "@/utils/localizedText";

export type MenuRow =
  | { kind: "section"; key: string; section: OwnedMenuSection }
  | { kind: "menuItem"; key: string; section: OwnedMenuSection; menuItem: OwnedMenuItem; index: number };

/** Flattens `sections` for a recycling list. */
export function buildMenuRows(sections: OwnedMenuSection[]): MenuRow[] {
  return sections.flatMap((section): MenuRow[] => [
    { kind: "section", key: section.id, section },
    ...section.items.map((menuItem, index): MenuRow => ({
      kind: "menuItem",
      key: menuItem.id,
      section,
      menuItem,
      index,
    })),
  ]);
}

export function listMenuItems(sections: OwnedMenuSection[]): OwnedMenuItem[] {
  return sections.flatMap((section) => section.items);
}

export function countCompleteDrafts(sections: OwnedMenuSection[]): number {
  return listMenuItems(sections).filter(({ status, publishErrors }) => status === "draft" && publishErrors.length === 0)
    .length;
}

/** Counts the sections and items that have a text in one language only. */
export function countUntranslatedRows(sections: OwnedMenuSection[]): number {
  const textsByRow = [
    ...sections.map(({ name }) => [name]),
    ...listMenuItems(sections).map(({ name, description }) => [name, description]),
  ];
  return textsByRow.filter((texts) => texts.some(findMissingLanguage)).length;
}

/** Returns "Pica · Pizza", or one name when both are equal or one is missing. */
export function formatSectionName({ sq, en }: LocalizedText): string {
  return joinDetails(sq, en !== sq && en);
}
