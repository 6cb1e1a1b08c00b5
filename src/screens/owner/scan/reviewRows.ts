import type { ReviewedScanItem } from "@/api/scans";
import type { Schemas } from "@/api/types";
import { hasText } from "@/utils/localizedText";
import { parsePrice } from "@/utils/parsePrice";
import type { FieldError } from "@/validation/listFieldErrors";
import { listScanItemErrors } from "@/validation/scan";

export interface ReviewRow {
  /** As scanned. */
  item: Schemas["ScanItemRead"];
  name: string;
  priceLek: string;
  isSelected: boolean;
}

export type ReviewRowChanges = Partial<Omit<ReviewRow, "item">>;

export function buildReviewRow(item: Schemas["ScanItemRead"]): ReviewRow {
  const { name, priceLek, isDuplicate } = item;
  return { item, name, priceLek: String(priceLek ?? ""), isSelected: priceLek !== null && !isDuplicate };
}

/** Entering the price that the scanner missed also selects the row, unless it is a duplicate. */
export function applyRowChanges(row: ReviewRow, changes: ReviewRowChanges): ReviewRow {
  const isPriceAdded = row.item.priceLek === null && !hasText(row.priceLek) && hasText(changes.priceLek ?? "");
  return { ...row, isSelected: row.isSelected || (isPriceAdded && !row.item.isDuplicate), ...changes };
}

/** Validates the selected rows. Each error's field is `<item id>.<field name>`. */
export function listReviewErrors(rows: ReviewRow[]): FieldError[] {
  return rows
    .filter((row) => row.isSelected)
    .flatMap(({ item, name, priceLek }) =>
      listScanItemErrors({ name, priceLek }).map(({ field, code }) => ({ field: `${item.id}.${field}`, code })),
    );
}

/** Requires `rows` to be valid. */
export function listReviewedItems(rows: ReviewRow[]): ReviewedScanItem[] {
  return rows
    .filter((row) => row.isSelected)
    .map(({ item, name, priceLek }) => ({ id: item.id, name: name.trim(), priceLek: Number(parsePrice(priceLek)) }));
}
