import { apiMock } from "./apiMock";
import { buildRestaurant, PIZZA } from "./factories";

export function buildPin(overrides = {}) {
  const { id, name, lat, lng } = buildRestaurant();
  return { id, name, lat, lng, categoryId: PIZZA.id, offers: [], ...overrides };
}

export function filterByBounds(pins, { south, west, north, east }) {
  return pins.filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east);
}

/** Answers GET /map-pins with those of `pins` that are within the requested bounds. */
export function mockMapPins(pins) {
  apiMock.onGet("/map-pins").reply(({ params }) => [200, filterByBounds(pins, params)]);
}
