import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "@/api/errors";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Skeleton } from "@/components/ui/Skeleton";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";

import { DetailHero } from "./DetailHero";

interface DetailLoaderProps<Data> {
  resource: "offer" | "restaurant";
  query: UseQueryResult<Data>;
  heroHeight: number;
  /** The skeleton blocks under the hero. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` while the resource is available, and its other states otherwise. Key it by the resource's id. */
export function DetailLoader<Data>({
  resource,
  query,
  heroHeight,
  skeleton,
  children,
}: DetailLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnavailable = useIsUnavailable(query);
  if (query.data && !isUnavailable) return children(query.data);

  return (
    <Screen>
      <View style={styles.header}>
        <ScreenHeader isGrouped={query.isLoading} />
      </View>
      {isUnavailable ? (
        <EmptyState
          illustration="plate"
          title={t(`${resource}.unavailable.title`)}
          message={t(`${resource}.unavailable.message`)}
        >
          <Button
            label={t("offer.seeNearby")}
            onPress={() => navigation.navigate("Tabs", { screen: "Home" }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton style={StyleSheet.absoluteFill}>
              <DetailHero imageKey={null} tint="groupedField" height={heroHeight} />
              <View style={styles.skeletonContent}>{skeleton}</View>
            </Skeleton>
          }
        />
      )}
    </Screen>
  );
}

/** True from a refusal until the next success, so that a later refetch or failure cannot bring cached data back. */
function useIsUnavailable({ error, isSuccess, isPlaceholderData }: UseQueryResult): boolean {
  const [wasUnavailable, setWasUnavailable] = useState(false);
  // A deep link with a malformed id fails validation.
  const isRefused = hasErrorCode(error, "not_found") || hasErrorCode(error, "validation_failed");
  const isUnavailable = isRefused || (wasUnavailable && (!isSuccess || isPlaceholderData));
  if (isUnavailable !== wasUnavailable) setWasUnavailable(isUnavailable);
  return isUnavailable;
}

const styles = StyleSheet.create({
  // Stays above the skeleton's hero.
  header: { zIndex: 1 },
  skeletonContent: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN },
});
