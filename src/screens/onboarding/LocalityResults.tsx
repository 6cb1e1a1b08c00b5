import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { GeocodeResult } from "@/api/geocode";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { ListRow } from "@/components/ui/ListRow";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { TIRANA } from "@/constants/geography";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useGeocodeQuery } from "@/hooks/geocode";

interface LocalityResultsProps {
  searchText: string;
  onSelect: (locality: Pick<GeocodeResult, "label" | "lat" | "lng">) => void;
  onClear: () => void;
}

export function LocalityResults({ searchText, onSelect, onClear }: LocalityResultsProps): ReactNode {
  const { t } = useTranslation();
  const query = useGeocodeQuery(searchText);

  if (!query.data || (query.isPlaceholderData && query.isPaused)) {
    return (
      <>
        <QueryFallback query={query} layout="compact" skeleton={<ListSkeleton imageSize={44} />} />
        {/* Lets onboarding finish without the server. */}
        {!query.isFetching && (
          <Button
            label={t("location.browseTirana")}
            variant="text"
            onPress={() => onSelect({ label: TIRANA.name, ...TIRANA.coordinates })}
          />
        )}
      </>
    );
  }

  const localities = query.data.filter((result) => result.kind === "locality");
  if (localities.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t("location.picker.empty.title")}
        message={t("location.picker.empty.message")}
        layout="compact"
      >
        <Button label={t("location.picker.showMainCities")} variant="secondary" isCompact onPress={onClear} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.results}>
      <SectionHeader title={t(searchText.trim() ? "location.picker.results" : "location.picker.mainCities")} />
      <GroupedCard isOutlined>
        {localities.map((result) => (
          <ListRow
            key={`${result.name}:${result.lat}:${result.lng}`}
            icon="location-outline"
            label={result.name}
            description={result.area ?? undefined}
            onPress={() => onSelect(result)}
          />
        ))}
      </GroupedCard>
    </View>
  );
}

const styles = StyleSheet.create({
  results: { paddingHorizontal: SCREEN_MARGIN },
});
