import { applyOrder, moveRow } from "./menuOrder";

function buildRows(ids) {
  return ids.map((id) => ({ id }));
}

it.each([
  ["unchanged", ["a", "b", "c"], ["c", "a", "b"]],
  ["extended", ["a", "b", "c", "d"], ["c", "a", "b", "d"]],
  ["shortened", ["b", "c"], ["c", "b"]],
])("keeps a move when the refetched section is %s", (_change, refetchedIds, expectedIds) => {
  const order = moveRow(buildRows(["a", "b", "c"]), 2, 0);

  const [section] = applyOrder([{ id: "section-1", items: buildRows(refetchedIds) }], order);

  expect(section.items).toEqual(buildRows(expectedIds));
});
