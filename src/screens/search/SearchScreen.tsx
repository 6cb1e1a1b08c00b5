import { type NavigationProp, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { useDebounce } from "use-debounce";

import { Screen } from "@/components/layout/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useOrigin } from "@/stores/locationStore";
import { addRecentSearch } from "@/stores/recentSearchesStore";
import {
  hasActiveFilters,
  resetSearch,
  type SearchTarget,
  setSearchTarget,
  setSearchText,
  useSearchRadiusKm,
  useSearchStore,
} from "@/stores/searchStore";

import { FilterChips } from "./FilterChips";
import { FilterSheet } from "./FilterSheet";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";
import { SearchSuggestions } from "./SearchSuggestions";

const DEBOUNCE_MS = 250;
const TARGETS: SearchTarget[] = ["dish", "restaurant"];

/** `target` starts a new search. The screen removes each param once it has acted on it. */
type SearchRouteParams = { target?: SearchTarget; action?: "focus" | "filters" } | undefined;

function saveRecentSearch(): void {
  const { text, target } = useSearchStore.getState();
  if (target === "dish") addRecentSearch(text);
}

export function SearchScreen({ route }: StaticScreenProps<SearchRouteParams>): ReactNode {
  const { target: requestedTarget, action } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ Search: SearchRouteParams }>>();
  const inputRef = useRef<TextInput>(null);
  const origin = useOrigin();
  const radius = useSearchRadiusKm();
  const { text, target, filters } = useSearchStore();
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  // "Show results" lists dishes in the radius, even with no text and no other filter.
  const [hasRequestedResults, setHasRequestedResults] = useState(false);

  const q = text && debouncedText ? debouncedText : undefined;
  const showsSuggestions = target === "dish" && !q && !hasActiveFilters(filters) && !hasRequestedResults;

  // Opening a result leaves the screen, and counts as a search just as the keyboard's key does.
  useEffect(() => navigation.addListener("blur", saveRecentSearch), [navigation]);

  useEffect(() => {
    if (!requestedTarget) return;
    resetSearch(requestedTarget);
    navigation.setParams({ target: undefined });
  }, [navigation, requestedTarget]);

  useEffect(() => {
    if (action !== "focus") return;
    // The tab's native view attaches after this commit, and a detached input cannot take the focus.
    const frame = requestAnimationFrame(() => {
      inputRef.current?.focus();
      navigation.setParams({ action: undefined });
    });
    return () => cancelAnimationFrame(frame);
  }, [navigation, action]);

  function changeText(nextText: string): void {
    setSearchText(nextText);
    setHasRequestedResults(false);
  }

  function openFilters(): void {
    navigation.setParams({ action: "filters" });
  }

  function closeFilters(): void {
    navigation.setParams({ action: undefined });
  }

  function showResults(): void {
    setHasRequestedResults(true);
    closeFilters();
  }

  return (
    <Screen>
      <View style={styles.header}>
        <SearchField
          inputRef={inputRef}
          onChangeText={changeText}
          onSubmit={saveRecentSearch}
          onOpenFilters={openFilters}
        />
        <SegmentedControl
          label={t("search.targetLabel")}
          options={TARGETS.map((value) => ({ value, label: t(`search.targets.${value}`) }))}
          value={target}
          onChange={setSearchTarget}
        />
      </View>
      <FilterChips onOpenFilters={openFilters} />
      {showsSuggestions ? (
        <SearchSuggestions />
      ) : (
        <SearchResults target={target} params={{ ...origin, ...filters, radius, q }} />
      )}
      <FilterSheet isOpen={action === "filters"} onClose={closeFilters} onShowResults={showResults} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
