import type { OwnedMenuSection } from "@/api/ownedMenu";
import type { MenuOrderChanges } from "@/hooks/ownedMenu";

/** The unsaved index of each reordered section and item, by id. */
export type MenuOrder = Record<string, number>;

/** Returns the order of `rows` after the one at `fromIndex` has moved to `toIndex`. */
export function moveRow(rows: { id: string }[], fromIndex: number, toIndex: number): MenuOrder {
  const movedRows = [...rows];
  movedRows.splice(toIndex, 0, ...movedRows.splice(fromIndex, 1));
  return Object.fromEntries(movedRows.map(({ id }, index) => [id, index]));
}

function sortRows<Row extends { id: string }>(rows: Row[], order: MenuOrder): Row[] {
  const getIndex = ({ id }: Row): number => order[id] ?? Number.MAX_SAFE_INTEGER;
  return [...rows].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Rows that `order` does not list, such as one that was added on another phone, come last. */
export function applyOrder(sections: OwnedMenuSection[], order: MenuOrder): OwnedMenuSection[] {
  return sortRows(sections, order).map((section) => ({ ...section, items: sortRows(section.items, order) }));
}

function listIdsIfReordered(initialRows: { id: string }[], rows: { id: string }[]): string[] | null {
  return rows.some(({ id }, index) => id !== initialRows[index]?.id) ? rows.map(({ id }) => id) : null;
}

/** Returns null when `sections` and their items have the order of `initialSections`. */
export function findOrderChanges(
  initialSections: OwnedMenuSection[],
  sections: OwnedMenuSection[],
): MenuOrderChanges | null {
  const sectionIds = listIdsIfReordered(initialSections, sections);
  const itemOrders = sections.flatMap((section) => {
    const ids = listIdsIfReordered(initialSections.find(({ id }) => id === section.id)?.items ?? [], section.items);
    return ids ? [{ sectionId: section.id, ids }] : [];
  });
  return sectionIds || itemOrders.length > 0 ? { sectionIds, itemOrders } : null;
}
