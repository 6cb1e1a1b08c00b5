import { hashKey } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { OFFER_IMAGE_HEIGHT } from "@/components/OfferCard";
import { Button } from "@/components/ui/Button";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { radii, shadows, spacing } from "@/constants/layout";
import { RestaurantMap } from "@/screens/map/RestaurantMap";
import type { SearchTarget } from "@/stores/searchStore";

import { NoResults } from "./NoResults";
import { ResultList } from "./ResultList";
import { fitCameraToResults } from "./resultsCamera";
import { type SearchParams, useSearchResults } from "./useSearchResults";

export function SearchResults({ target, params }: { target: SearchTarget; params: SearchParams }): ReactNode {
  const { t } = useTranslation();
  const results = useSearchResults(target, params);
  const { rows, isStale, query, refetch } = results;
  const [isMapShown, setIsMapShown] = useState(false);

  // A new search resets the list's offset and the map's camera, but only once its rows have arrived.
  const searchKey = hashKey([target, params]);
  const [loadedSearchKey, setLoadedSearchKey] = useState(searchKey);
  if (!isStale && loadedSearchKey !== searchKey) setLoadedSearchKey(searchKey);

  function toggleView(): void {
    Keyboard.dismiss();
    setIsMapShown(!isMapShown);
  }

  if (!rows || (isStale && rows.length === 0)) {
    const skeleton = <ListSkeleton imageSize={target === "dish" ? OFFER_IMAGE_HEIGHT : undefined} />;
    return <QueryFallback query={{ error: query.error, isFetching: query.isFetching, refetch }} skeleton={skeleton} />;
  }
  if (rows.length === 0 && !query.hasNextPage) return <NoResults target={target} params={params} />;

  const viewButton = (
    <Button
      label={t(isMapShown ? "search.views.list" : "search.views.map")}
      icon={isMapShown ? "list" : "map"}
      isCompact
      style={styles.viewButton}
      onPress={toggleView}
    />
  );
  return isMapShown ? (
    <RestaurantMap
      key={loadedSearchKey}
      initialCamera={fitCameraToResults(
        params,
        rows.map(({ item }) => item.distanceKm ?? 0),
      )}
      filters={{ ...params, target }}
    >
      {viewButton}
    </RestaurantMap>
  ) : (
    <View aria-busy={isStale} style={styles.results}>
      <ResultList key={loadedSearchKey} results={results} />
      {viewButton}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  viewButton: {
    position: "absolute",
    bottom: spacing.lg,
    alignSelf: "center",
    paddingHorizontal: 18,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
});
