import { buildMenuItem, buildOffer } from "@/testing/factories";

import { buildMenuRows } from "./menuRows";

const PHOTO_SECTION = { items: [buildMenuItem({ photoKey: "photo-1" }), buildMenuItem()] };
const TEXT_SECTION = { items: [buildMenuItem(), buildMenuItem()] };

it("marks the first row of each section", () => {
  const rows = buildMenuRows([PHOTO_SECTION, TEXT_SECTION], []);

  expect(rows.map((row) => row.isSectionStart)).toEqual([true, false, true, false]);
});

it("gives thumbnails only to the rows of a section that has a photo", () => {
  const rows = buildMenuRows([PHOTO_SECTION, TEXT_SECTION], []);

  expect(rows.map((row) => row.hasThumbnail)).toEqual([true, true, false, false]);
});

it("attaches the cheapest linked offer to a menu item", () => {
  const menuItemId = TEXT_SECTION.items[0].id;
  const offers = [
    buildOffer({ menuItemId, offerPriceLek: 600 }),
    buildOffer({ menuItemId, offerPriceLek: 400 }),
    buildOffer({ menuItemId: null, offerPriceLek: 100 }),
  ];

  const rows = buildMenuRows([TEXT_SECTION], offers);

  expect(rows.map((row) => row.offer?.offerPriceLek)).toEqual([400, undefined]);
});
