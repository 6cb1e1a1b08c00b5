import { applyRowChanges, buildReviewRow, listReviewedItems, listReviewErrors } from "./reviewRows";

const ITEM = { id: "item-1", section: "", name: "Revani", description: "", priceLek: 160, isDuplicate: false };
const ROW = buildReviewRow(ITEM);

it.each([
  [{}, true],
  [{ priceLek: null }, false],
  [{ isDuplicate: true }, false],
])("sets the initial selection of an item with %j to %s", (overrides, expected) => {
  expect(buildReviewRow({ ...ITEM, ...overrides }).isSelected).toBe(expected);
});

it.each([
  [{ priceLek: null }, true],
  [{ priceLek: null, isDuplicate: true }, false],
  [{ priceLek: 160 }, false],
])("sets the selection of an unselected item with %j to %s when a price is typed", (overrides, expected) => {
  const row = { ...buildReviewRow({ ...ITEM, ...overrides }), isSelected: false };

  expect(applyRowChanges(row, { priceLek: "4" }).isSelected).toBe(expected);
});

it.each([
  ["name", " ", "required"],
  ["name", "ë".repeat(121), "too_long"],
  ["priceLek", "", "required"],
  ["priceLek", "2,4", "invalid_price"],
  ["priceLek", "4.5€", "invalid_price"],
  ["priceLek", "0", "too_small"],
  ["priceLek", "1000001", "too_large"],
])("rejects %s=%j as %s", (field, value, code) => {
  expect(listReviewErrors([{ ...ROW, [field]: value }])).toEqual([{ field: `item-1.${field}`, code }]);
});

it("does not validate an unselected row", () => {
  expect(listReviewErrors([{ ...ROW, priceLek: "", isSelected: false }])).toEqual([]);
});

it.each(["1200", "1.200", "1 200 L"])("converts the price %s to 1200", (priceLek) => {
  expect(listReviewedItems([{ ...ROW, priceLek }])).toEqual([{ id: "item-1", name: "Revani", priceLek: 1200 }]);
});
