import { buildMenuItem, buildOffer, buildRestaurant } from "@/testing/factories";

import { buildFeedRows, getRowKey } from "./feedRows";

const NO_CONTENT = { offers: [], arrivalTimes: {}, dailyDishes: [] };
const offers = ["a", "b", "c", "d", "e"].map((id) => buildOffer({ id }));
const menuItems = [buildMenuItem()];
const restaurants = [buildRestaurant()];

it.each([
  ["header empty ownerInvitation", {}],
  ["header empty menuItems restaurants ownerInvitation", { menuItems, restaurants }],
  ["header offersTitle a b c d e restaurantsLink", { offers, restaurants }],
  ["header dailyDishes offersTitle a b c menuItems d e restaurantsLink", { offers, dailyDishes: offers, menuItems }],
  ["header offersTitle a b c d menuItems e restaurantsLink", { offers, menuItems, arrivalTimes: { b: 1 } }],
])("orders the rows as %s", (expected, content) => {
  expect(buildFeedRows({ ...NO_CONTENT, ...content }).map(getRowKey)).toEqual(expected.split(" "));
});

it.each([
  ["nothing", {}, false],
  ["menu items", { menuItems }, true],
  ["restaurants", { restaurants }, true],
])("sizes the empty state that is followed by %s", (_description, content, isCompact) => {
  expect(buildFeedRows({ ...NO_CONTENT, ...content })).toContainEqual({ type: "empty", isCompact });
});
