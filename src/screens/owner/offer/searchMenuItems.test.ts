import { buildMenuItem } from "@/testing/factories";

import { searchMenuItems } from "./searchMenuItems";

const MENU_ITEMS = [
  buildMenuItem({ name: { sq: "Tavë kosi", en: "Baked lamb" } }),
  buildMenuItem({ name: { sq: "Çaj mali", en: "Mountain tea" } }),
];

it.each([
  ["", ["Tavë kosi", "Çaj mali"]],
  [" kosi  tave ", ["Tavë kosi"]],
  ["CAJ", ["Çaj mali"]],
  ["lamb", ["Tavë kosi"]],
  ["pica", []],
])("finds the matches of %j", (query, expected) => {
  expect(searchMenuItems(MENU_ITEMS, query).map(({ name }) => name.sq)).toEqual(expected);
});
