import type { OwnedMenuSection } from "@/api/ownedMenu";
import type { MenuOrderChanges } from "@/hooks/ownedMenu";

export function moveRow<Row>(rows: Row[], fromIndex: number, toIndex: number): Row[] {
  const movedRows = [...rows];
  movedRows.splice(toIndex, 0, ...movedRows.splice(fromIndex, 1));
  return movedRows;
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
