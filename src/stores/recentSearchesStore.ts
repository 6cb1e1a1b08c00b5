import { create } from "zustand";
import { persist } from "zustand/middleware";

import { subscribeToSignOut } from "./authStore";
import { buildPersistOptions } from "./persistence";
import { resetSearch } from "./searchStore";

const MAX_RECENT_SEARCH_COUNT = 5;

interface RecentSearchesState {
  /** Newest first. */
  texts: string[];
}

export const useRecentSearchesStore = create<RecentSearchesState>()(
  persist((): RecentSearchesState => ({ texts: [] }), buildPersistOptions("recentSearches")),
);

export function addRecentSearch(text: string): void {
  const normalizedText = text.normalize().trim().replace(/\s+/g, " ");
  if (!normalizedText) return;
  const { texts } = useRecentSearchesStore.getState();
  const otherTexts = texts.filter((recentText) => recentText.toLowerCase() !== normalizedText.toLowerCase());
  useRecentSearchesStore.setState({ texts: [normalizedText, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT) });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ texts: [] });
}

// The next user of a shared phone must not see what the previous one searched for.
subscribeToSignOut(() => {
  clearRecentSearches();
  resetSearch();
});
