import { listMenuItemErrors, listSectionChoiceErrors } from "./menu";
import { menuItems } from "../../contracts/validation-cases.json";

it.each(menuItems.cases)("agrees with the server on: $name", ({ input, action, expected }) => {
  expect(listMenuItemErrors({ ...menuItems.base, ...input }, action)).toEqual(expected);
});

it.each([
  ["2,4", "invalid_price"],
  ["4.5€", "invalid_price"],
  ["-5", "invalid_price"],
  ["0", "too_small"],
  ["", "required"],
  ["1.000.001", "too_large"],
])("reports the price text %j as %s", (priceLek, code) => {
  expect(listMenuItemErrors({ ...menuItems.base, priceLek }, "draft")).toEqual([{ field: "priceLek", code }]);
});

it("counts an emoji as one character", () => {
  expect(listMenuItemErrors({ ...menuItems.base, name: { sq: "🍕".repeat(120), en: "" } }, "draft")).toEqual([]);
});

it.each([
  [undefined, "draft", ["required"]],
  [{ name: { sq: "Pica", en: "" } }, "draft", []],
  [{ name: { sq: "Pica", en: "" } }, "publish", ["invalid"]],
  [{ name: { sq: "Pica", en: "Pizza" } }, "publish", []],
])("reports section %j for action %s as %j", (section, action, expectedCodes) => {
  expect(listSectionChoiceErrors(section, action).map(({ code }) => code)).toEqual(expectedCodes);
});
