import { TIRANA } from "@/constants/geography";
import { buildViewport } from "@/services/map/projection";
import { buildOffer } from "@/testing/factories";
import { buildPin, filterByBounds } from "@/testing/mapPins";

import { buildClusterIndex, getExpansionZoom, getRequestBounds, listClusterPins, listVisibleItems } from "./clustering";

const ZOOMS = [4, 10, 12, 13, 14, 14.8, 15, 15.5, 16, 17, 18, 20];

/** Returns 1,500 seeded pins that thin out from the centre over 3 km. Every 50th shares the previous one's coordinate. */
function buildCityPins() {
  let state = 2027;
  const getRandomNumber = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const pins = [];
  for (let index = 0; index < 1500; index++) {
    const [distance, angle] = [0.027 * getRandomNumber(), 2 * Math.PI * getRandomNumber()];
    const lat = TIRANA.coordinates.lat + distance * Math.sin(angle);
    const lng = TIRANA.coordinates.lng + distance * Math.cos(angle) * 1.33;
    pins.push(buildPin({ ...(index % 50 === 49 ? pins.at(-1) : { lat, lng }), id: `restaurant-${index}` }));
  }
  return pins;
}

const CITY_PINS = buildCityPins();

function buildPhoneViewport(center, zoom) {
  return buildViewport({ center, zoom }, { width: 390, height: 760 });
}

function loadVisibleItems(pins, center, zoom) {
  const viewport = buildPhoneViewport(center, zoom);
  const index = buildClusterIndex(filterByBounds(pins, getRequestBounds(viewport)));
  return { index, ...listVisibleItems(index, viewport) };
}

describe.each(ZOOMS)("a dense city at zoom %d", (zoom) => {
  const centers = [TIRANA.coordinates, ...CITY_PINS.slice(0, 5)];

  it("has every pin in view on a marker", () => {
    const missingPins = centers.flatMap((center) => {
      const { index, pins, clusters } = loadVisibleItems(CITY_PINS, center, zoom);
      const shownPins = new Set([...pins, ...clusters.flatMap((cluster) => listClusterPins(index, cluster))]);
      return filterByBounds(CITY_PINS, buildPhoneViewport(center, zoom).bounds).filter((pin) => !shownPins.has(pin));
    });

    expect(missingPins.map((pin) => pin.id)).toEqual([]);
  });

  it("has at most 100 markers", () => {
    const { pins, clusters } = loadVisibleItems(CITY_PINS, TIRANA.coordinates, zoom);

    expect(pins.length + clusters.length).toBeLessThanOrEqual(100);
  });
});

it("forms the same clusters whatever the order of the pins", () => {
  const { clusters } = loadVisibleItems([...CITY_PINS].reverse(), TIRANA.coordinates, 14);

  expect(clusters).toEqual(loadVisibleItems(CITY_PINS, TIRANA.coordinates, 14).clusters);
});

it.each([
  { latitudeOffset: 0.0012, expectedZoom: 16 },
  { latitudeOffset: 0.0003, expectedZoom: 18 },
  { latitudeOffset: 0.0001, expectedZoom: null },
  { latitudeOffset: 0, expectedZoom: null },
])("splits pins $latitudeOffset° apart at zoom $expectedZoom", ({ latitudeOffset, expectedZoom }) => {
  const pin = buildPin();
  const { index, clusters } = loadVisibleItems(
    [pin, buildPin({ id: "other", lat: pin.lat + latitudeOffset })],
    pin,
    12,
  );

  expect(getExpansionZoom(index, clusters[0])).toBe(expectedZoom);
});

it.each([
  { offers: [], expected: false },
  { offers: [buildOffer()], expected: true },
])("sets a cluster's hasOffers to $expected from its pins", ({ offers, expected }) => {
  const { clusters } = loadVisibleItems([buildPin(), buildPin({ id: "restaurant-2", offers })], buildPin(), 15);

  expect(clusters).toMatchObject([{ pinCount: 2, hasOffers: expected }]);
});

it("requests valid coordinates when the whole world is in view", () => {
  const bounds = getRequestBounds(buildPhoneViewport(TIRANA.coordinates, 0));

  expect(bounds).toEqual({ south: -90, west: -180, north: 90, east: 180 });
});
