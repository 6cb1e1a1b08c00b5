import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { PinFilters } from "@/api/mapPins";
import { OfflineBanner } from "@/components/layout/OfflineBanner";
import { SearchEntry } from "@/components/SearchEntry";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useOrigin } from "@/stores/locationStore";
import { hasActiveFilters } from "@/stores/searchStore";

import { QuickFilters } from "./QuickFilters";
import { NEIGHBOURHOOD_ZOOM, RestaurantMap } from "./RestaurantMap";

export function MapScreen(): ReactNode {
  const { colors } = useTheme();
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
      {/* Keeps the status bar legible when pins pass under it. */}
      <LinearGradient
        colors={[colors.mapLand, `${colors.mapLand}00`]}
        locations={[0.4, 1]}
        style={[styles.statusBarFade, { height: insets.top + spacing.xl }]}
      />
      <View style={[styles.offlineBanner, { marginTop: insets.top }]}>
        <OfflineBanner />
      </View>
      <SearchEntry isFloating style={styles.searchEntry} />
      <QuickFilters filters={filters} onChange={setFilters} />
    </RestaurantMap>
  );
}

const styles = StyleSheet.create({
  statusBarFade: { position: "absolute", width: "100%", pointerEvents: "none" },
  offlineBanner: { marginHorizontal: SCREEN_MARGIN, borderRadius: radii.field, overflow: "hidden" },
  searchEntry: { marginTop: spacing.sm, marginHorizontal: SCREEN_MARGIN },
});
