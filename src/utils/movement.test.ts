import { hasMoved } from "./movement";

it.each([
  ["89 m north", { lat: 41.3283, lng: 19.8187 }, false],
  ["111 m north", { lat: 41.3285, lng: 19.8187 }, true],
  ["92 m east", { lat: 41.3275, lng: 19.8198 }, false],
  ["109 m east", { lat: 41.3275, lng: 19.82 }, true],
])("classifies a position %s", (_description, position, expected) => {
  expect(hasMoved({ lat: 41.3275, lng: 19.8187 }, position)).toBe(expected);
});
