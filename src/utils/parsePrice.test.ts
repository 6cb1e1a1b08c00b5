import { parsePrice } from "./parsePrice";

it.each([
  "1200",
  "1.200",
  "1,200",
  "1 200 L",
  "1\u00A0200\u00A0L",
  "1200L",
  "1200 Lekë",
  "1200 leke\u0308",
  "1200 lek",
  "ALL 1200",
  " 1200 ",
])("reads %j as 1200", (text) => {
  expect(parsePrice(text)).toBe(1200);
});

it.each(["2,4", "4.5€", "5€", "-5", "12.00", "0.500", "1.200,000", "450 / 600", "1e3", "L"])(
  "returns NaN for %j",
  (text) => {
    expect(parsePrice(text)).toBeNaN();
  },
);

it.each(["", "  "])("returns null for %j", (text) => {
  expect(parsePrice(text)).toBeNull();
});
