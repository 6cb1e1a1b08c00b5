import type { OwnedMenuItem } from "@/api/ownedMenu";

function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Matches every word of `query` against both names, ignoring case and diacritics. */
export function searchMenuItems(menuItems: OwnedMenuItem[], query: string): OwnedMenuItem[] {
  const words = normalizeText(query).split(/\s+/);
  return menuItems.filter(({ name }) => {
    const names = normalizeText(`${name.sq} ${name.en}`);
    return words.every((word) => names.includes(word));
  });
}
