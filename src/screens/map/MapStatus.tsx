import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { heights, radii, SCREEN_MARGIN, shadows, spacing } from "@/constants/layout";
import { createStylesHook, useTheme } from "@/contexts/ThemeContext";
import { useIsOnline } from "@/hooks/useIsOnline";

interface MapStatusProps {
  query: UseQueryResult;
  hasMarkers: boolean;
  onClearFilters?: () => void;
  onZoomOut: () => void;
}

/** Says why pins are missing, without covering the map. */
export function MapStatus({ query, hasMarkers, onClearFilters, onZoomOut }: MapStatusProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (isOnline && query.isError && !query.isFetching) {
    return (
      <StatusCard message={t("map.status.failed")}>
        <TextLink label={t("common.retry")} icon="refresh" onPress={query.refetch} />
      </StatusCard>
    );
  }
  if (hasMarkers) return null;
  if (!query.isSuccess || query.isPlaceholderData) {
    return (
      <StatusCard message={t(isOnline ? "map.status.loading" : "map.status.offline")}>
        {isOnline && <ActivityIndicator aria-hidden color={colors.primary} />}
      </StatusCard>
    );
  }
  return onClearFilters ? (
    <StatusCard message={t("map.status.noMatches")}>
      <TextLink label={t("search.filters.clear")} onPress={onClearFilters} />
    </StatusCard>
  ) : (
    <StatusCard message={t("map.status.empty")}>
      <TextLink label={t("map.status.zoomOut")} onPress={onZoomOut} />
    </StatusCard>
  );
}

function StatusCard({ message, children }: { message: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.card}>
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: heights.touchTarget,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
}));
