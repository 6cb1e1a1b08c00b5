import { formatDistance, formatPrice, localizeText } from "./format";

it.each([
  [450, "sq", "450\u00A0L"],
  [1200, "sq", "1.200\u00A0L"],
  [1200, "en", "1,200\u00A0L"],
  [1_000_000, "en", "1,000,000\u00A0L"],
])("formats the price %i in %s", (priceLek, language, expected) => {
  expect(formatPrice(priceLek, language)).toBe(expected);
});

it.each([
  [0.3, "sq", "0,3\u00A0km"],
  [3, "en", "3.0\u00A0km"],
])("formats the distance %d in %s", (distanceKm, language, expected) => {
  expect(formatDistance(distanceKm, language)).toBe(expected);
});

it("falls back to the other language for a missing text", () => {
  expect(localizeText({ sq: "Tavë kosi", en: "" }, "en")).toBe("Tavë kosi");
});
