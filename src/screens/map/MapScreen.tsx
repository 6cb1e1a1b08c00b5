import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { PinFilters } from "@/api/mapPins";
import { OfflineBanner } from "@/components/layout/OfflineBanner";
import { SearchEntry } from "@/components/SearchEntry";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useOrigin } from "@/stores/locationStore";
import { hasActiveFilters } from "@/stores/searchStore";

import { QuickFilters } from "./QuickFilters";
import { NEIGHBOURHOOD_ZOOM, RestaurantMap } from "./RestaurantMap";

export function MapScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const origin = useOrigin();
  const [filters, setFilters] = useState<PinFilters>({});

  return (
    <RestaurantMap
      key={`${origin.lat},${origin.lng}`}
      initialCamera={{ center: origin, zoom: NEIGHBOURHOOD_ZOOM }}
      filters={filters}
      onClearFilters={hasActiveFilters(filters) ? () => setFilters({}) : undefined}
    >
      <View style={{ marginTop: insets.top }}>
        <OfflineBanner />
      </View>
      <SearchEntry isFloating style={styles.searchEntry} />
      <QuickFilters filters={filters} onChange={setFilters} />
    </RestaurantMap>
  );
}

const styles = StyleSheet.create({
  searchEntry: { marginTop: spacing.sm, marginHorizontal: SCREEN_MARGIN },
});
