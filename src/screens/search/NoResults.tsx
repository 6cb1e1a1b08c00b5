import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { getNextRadiusKm } from "@/constants/geography";
import {
  clearSearchFilters,
  hasActiveFilters,
  type SearchTarget,
  setSearchRadiusKm,
  setSearchTarget,
  useSearchStore,
} from "@/stores/searchStore";

import type { SearchParams } from "./useSearchResults";

// With less room above the keyboard, the large illustration would push the main button out of view.
const MIN_FULL_LAYOUT_HEIGHT = 720;

export function NoResults({ target, params }: { target: SearchTarget; params: SearchParams }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFilters = useSearchStore((state) => hasActiveFilters(state.filters));
  const keyboardHeight = useKeyboardState((state) => state.height);
  const availableHeight = useWindowDimensions().height - keyboardHeight;
  const nextRadiusKm = getNextRadiusKm(params.radius);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <EmptyState
        illustration="search"
        layout={availableHeight < MIN_FULL_LAYOUT_HEIGHT ? "compact" : "inline"}
        title={t("search.empty.title", { radius: params.radius })}
        message={t(nextRadiusKm ? "search.empty.widen" : "search.empty.widest")}
      >
        {nextRadiusKm ? (
          <Button
            label={t("common.widenRadius", { radius: nextRadiusKm })}
            onPress={() => setSearchRadiusKm(nextRadiusKm)}
          />
        ) : (
          <Button label={t("location.chooseAnotherCity")} onPress={() => navigation.navigate("LocalityPicker")} />
        )}
        {hasFilters && (
          <Button label={t("search.filters.clear")} variant="text" isCompact onPress={clearSearchFilters} />
        )}
        {params.q ? (
          <Button
            label={t(`search.empty.searchOtherTarget.${target}`)}
            variant="text"
            isCompact
            onPress={() => setSearchTarget(target === "dish" ? "restaurant" : "dish")}
          />
        ) : null}
      </EmptyState>
    </ScrollView>
  );
}
