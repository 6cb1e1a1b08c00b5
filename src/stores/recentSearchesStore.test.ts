import { useAuthStore } from "./authStore";
import { addRecentSearch, useRecentSearchesStore } from "./recentSearchesStore";
import { setSearchText, useSearchStore } from "./searchStore";

it.each([
  { texts: ["pica", "byrek"], expected: ["byrek", "pica"] },
  { texts: ["pica", "byrek", "PICA"], expected: ["PICA", "byrek"] },
  { texts: ["tavë kosi", " tave\u0308  kosi "], expected: ["tavë kosi"] },
  { texts: ["  "], expected: [] },
  { texts: ["a", "b", "c", "d", "e", "f"], expected: ["f", "e", "d", "c", "b"] },
])("stores $texts as $expected", ({ texts, expected }) => {
  texts.forEach(addRecentSearch);

  expect(useRecentSearchesStore.getState().texts).toEqual(expected);
});

it("clears the recent searches and the current one at sign-out", () => {
  useAuthStore.setState({ isSignedIn: true });
  addRecentSearch("pica");
  setSearchText("byrek");

  useAuthStore.setState({ isSignedIn: false });

  expect(useRecentSearchesStore.getState().texts).toEqual([]);
  expect(useSearchStore.getState().text).toBe("");
});

it("keeps a guest's recent searches at sign-in", () => {
  addRecentSearch("pica");

  useAuthStore.setState({ isSignedIn: true });

  expect(useRecentSearchesStore.getState().texts).toEqual(["pica"]);
});
