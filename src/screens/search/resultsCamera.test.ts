import { TIRANA } from "@/constants/geography";

import { fitCameraToResults } from "./resultsCamera";

it.each([
  { name: "a result at the origin", distancesKm: [0], expectedZoom: 15.6 },
  { name: "the further of two results", distancesKm: [2, 0.5], expectedZoom: 12.9 },
  { name: "the nearest ten results", distancesKm: [20, ...Array(10).fill(1)], expectedZoom: 13.9 },
])("fits $name", ({ distancesKm, expectedZoom }) => {
  expect(fitCameraToResults(TIRANA.coordinates, distancesKm).zoom).toBeCloseTo(expectedZoom, 1);
});
