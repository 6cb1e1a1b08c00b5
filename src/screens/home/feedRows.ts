import type { MenuItemSummary, OfferSummary, RestaurantSummary } from "@/api/discovery";

import type { ArrivalTimes } from "./offerArrivals";

const OFFERS_BEFORE_MENU_STRIP = 3;
const OFFERS_BEFORE_RESTAURANTS_LINK = 8;

export type FeedRow =
  | { type: "header" | "fallback" | "offersTitle" | "restaurantsLink" | "ownerInvitation" }
  | { type: "empty"; isCompact: boolean }
  | { type: "dailyDishes"; offers: OfferSummary[] }
  | { type: "offer"; offer: OfferSummary; arrivedAt: number | undefined }
  | { type: "menuItems"; menuItems: MenuItemSummary[] }
  | { type: "restaurants"; restaurants: RestaurantSummary[] };

interface FeedContent {
  offers: OfferSummary[];
  arrivalTimes: ArrivalTimes;
  dailyDishes: OfferSummary[];
  menuItems?: MenuItemSummary[];
  restaurants?: RestaurantSummary[];
}

// FlashList keeps its first visible row in place. With the header as a row, a list at its top stays at its top.
export const FALLBACK_ROWS: FeedRow[] = [{ type: "header" }, { type: "fallback" }];

export function getRowKey(row: FeedRow): string {
  return row.type === "offer" ? row.offer.id : row.type;
}

function buildEmptyRows({ menuItems = [], restaurants = [] }: FeedContent): (FeedRow | false)[] {
  return [
    { type: "empty", isCompact: menuItems.length + restaurants.length > 0 },
    menuItems.length > 0 && { type: "menuItems", menuItems },
    restaurants.length > 0 && { type: "restaurants", restaurants },
    { type: "ownerInvitation" },
  ];
}

function buildOfferRows({ offers, arrivalTimes, dailyDishes, menuItems = [] }: FeedContent): (FeedRow | false)[] {
  const rows = offers.map((offer): FeedRow => ({ type: "offer", offer, arrivedAt: arrivalTimes[offer.id] }));
  // Live arrivals are not counted, so that they push no card across the rows in between.
  const initialIndexes = offers.flatMap((offer, index) => (offer.id in arrivalTimes ? [] : index));
  const stripIndex = initialIndexes[OFFERS_BEFORE_MENU_STRIP] ?? rows.length;
  const linkIndex = initialIndexes[OFFERS_BEFORE_RESTAURANTS_LINK] ?? rows.length;
  return [
    dailyDishes.length > 0 && { type: "dailyDishes", offers: dailyDishes },
    { type: "offersTitle" },
    ...rows.slice(0, stripIndex),
    menuItems.length > 0 && { type: "menuItems", menuItems },
    ...rows.slice(stripIndex, linkIndex),
    { type: "restaurantsLink" },
    ...rows.slice(linkIndex),
  ];
}

export function buildFeedRows(content: FeedContent): FeedRow[] {
  const rows = content.offers.length > 0 ? buildOfferRows(content) : buildEmptyRows(content);
  return [{ type: "header" }, ...rows.filter((row) => row !== false)];
}
