import { findArrivedOffers } from "./offerArrivals";

function buildOffers(ids) {
  return ids?.map((id) => ({ id }));
}

it.each([
  { change: "the first load", previousIds: undefined, hasNextPage: false, ids: ["a"], expected: [] },
  { change: "the first offer of an empty list", previousIds: [], hasNextPage: false, ids: ["a"], expected: ["a"] },
  { change: "a nearer offer", previousIds: ["b"], hasNextPage: true, ids: ["a", "b"], expected: ["a"] },
  { change: "a new farthest offer", previousIds: ["a"], hasNextPage: false, ids: ["a", "b"], expected: ["b"] },
  { change: "the next page", previousIds: ["a"], hasNextPage: true, ids: ["a", "b"], expected: [] },
  { change: "a refilled page", previousIds: ["a", "b"], hasNextPage: true, ids: ["b", "c"], expected: [] },
])("finds $expected after $change", ({ previousIds, hasNextPage, ids, expected }) => {
  const arrivedOffers = findArrivedOffers({ offers: buildOffers(previousIds), hasNextPage }, buildOffers(ids));

  expect(arrivedOffers).toEqual(buildOffers(expected));
});
