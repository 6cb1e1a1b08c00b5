import { randomUUID } from "node:crypto";

/** Wednesday noon in Tirane. Every test starts with the app's clock at this time. */
export const NOW = new Date("2027-03-10T11:00:00Z");

export function addMinutesToNow(minutes) {
  return new Date(NOW.getTime() + minutes * 60_000).toISOString();
}

export const PIZZA = { id: "category-pizza", slug: "pizza", name: { sq: "Pica", en: "Pizza" } };
export const GRILL = { id: "category-grill", slug: "grill", name: { sq: "Zgarë", en: "Grill" } };

const RESTAURANT_REFERENCE = { id: "restaurant-1", name: "Piceri Vatra", categoryIds: [PIZZA.id] };

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function buildErrorResponse(code, fieldErrors = []) {
  return { code, message: code, fieldErrors };
}

export function buildUser(overrides = {}) {
  return {
    id: "user-1",
    authId: "auth-1",
    email: "diner@example.com",
    role: "diner",
    language: "en",
    theme: "system",
    notifyRadiusKm: 5,
    lastLat: 41.328,
    lastLng: 19.819,
    pushToken: null,
    pushPlatform: null,
    hasAcceptedTerms: false,
    hasAiConsent: true,
    deletionRequestedAt: null,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

/** Has the fields of every restaurant response, public and owned. */
export function buildRestaurant(overrides = {}) {
  return {
    ...RESTAURANT_REFERENCE,
    description: { sq: "", en: "" },
    address: "Rruga Pjetër Bogdani 12, Tiranë",
    lat: 41.3205,
    lng: 19.816,
    phone: "+355692000000",
    hours: {},
    coverKey: null,
    openStatus: null,
    activeOfferCount: 0,
    distanceKm: 0.3,
    offers: [],
    status: "live",
    suspensionReason: null,
    followerCount: 0,
    menuItemCount: 0,
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}

/** Has the fields of every offer response, public and owned. */
export function buildOffer(overrides = {}) {
  return {
    id: randomUUID(),
    restaurantId: RESTAURANT_REFERENCE.id,
    restaurant: buildRestaurant(),
    menuItemId: null,
    title: { sq: "Pica Margarita", en: "Pizza Margherita" },
    description: { sq: "", en: "" },
    type: "daily",
    originalPriceLek: 1000,
    offerPriceLek: 700,
    discountPercent: 30,
    startsAt: addMinutesToNow(-30),
    endsAt: addMinutesToNow(180),
    quantity: null,
    initialQuantity: null,
    isDailyDish: false,
    status: "active",
    photoKey: null,
    imageKey: null,
    distanceKm: 0.3,
    createdVia: "editor",
    createdAt: addMinutesToNow(-30),
    ...overrides,
  };
}

/** Has the fields of every menu item response, public and owned. */
export function buildMenuItem(overrides = {}) {
  return {
    id: randomUUID(),
    sectionId: "section-1",
    restaurantId: RESTAURANT_REFERENCE.id,
    restaurant: RESTAURANT_REFERENCE,
    name: { sq: "Margarita", en: "Margherita" },
    description: { sq: "", en: "" },
    priceLek: 700,
    photoKey: null,
    distanceKm: 0.3,
    source: "manual",
    status: "published",
    translatedAuto: false,
    publishErrors: [],
    ...overrides,
  };
}
