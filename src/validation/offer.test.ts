import { calculateDiscountPercent, listOfferErrors } from "./offer";
import { discounts, offers } from "../../contracts/validation-cases.json";

it.each(offers.cases)("validates: $name", ({ input, action, now, expected }) => {
  expect(listOfferErrors({ ...offers.base, ...input }, action, new Date(now))).toEqual(expected);
});

it.each([
  ["offerPriceLek", null, "required"],
  ["offerPriceLek", NaN, "invalid_price"],
  ["originalPriceLek", NaN, "invalid_price"],
  ["quantity", NaN, "invalid"],
])("reports %s=%s as %s", (field, value, code) => {
  expect(listOfferErrors({ ...offers.base, [field]: value }, "draft", new Date(offers.base.startsAt))).toEqual([
    { field, code },
  ]);
});

it.each([...discounts, { originalPriceLek: 500, offerPriceLek: 700, expected: null }])(
  "calculates a discount of $expected from $originalPriceLek to $offerPriceLek",
  ({ expected, ...prices }) => {
    expect(calculateDiscountPercent(prices)).toBe(expected);
  },
);
