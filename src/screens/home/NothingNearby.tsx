import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState, type EmptyStateProps } from "@/components/ui/EmptyState";
import { OfflineState } from "@/components/ui/OfflineState";
import { getNextRadiusKm, TIRANA } from "@/constants/geography";
import { useIsOnline } from "@/hooks/useIsOnline";
import { setLocalityOrigin, setRadiusKm, useLocationStore } from "@/stores/locationStore";

import { useOriginDescription } from "./useOriginDescription";

interface NothingNearbyProps extends Pick<EmptyStateProps, "title" | "layout"> {
  /** Set while a category filters the list. */
  onClearCategory?: () => void;
}

/** The empty state of a nearby list, with the next step that fits the origin and the radius. */
export function NothingNearby({ title, layout, onClearCategory }: NothingNearbyProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isOutsideCoverage } = useOriginDescription();
  const radius = useLocationStore((state) => state.radiusKm);
  const nextRadius = getNextRadiusKm(radius);
  const isCompact = layout === "compact";
  const localityButtonProps = {
    label: t("location.chooseAnotherCity"),
    isCompact,
    onPress: () => navigation.navigate("LocalityPicker"),
  };

  // An empty cached list says nothing about what is there now.
  if (!isOnline) return <OfflineState layout={layout} />;

  if (isOutsideCoverage) {
    return (
      <EmptyState
        illustration="globe"
        title={t("home.outsideCoverage.title")}
        message={t("home.outsideCoverage.message")}
        layout={layout}
      >
        <Button label={t("location.browseTirana")} onPress={() => setLocalityOrigin(TIRANA.name, TIRANA.coordinates)} />
        <Button {...localityButtonProps} variant="text" />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration="plate"
      title={title}
      message={t(nextRadius ? "home.empty.message" : "home.empty.maxRadiusMessage", { radius })}
      layout={layout}
    >
      {nextRadius ? (
        <Button
          label={t("common.widenRadius", { radius: nextRadius })}
          isCompact={isCompact}
          onPress={() => setRadiusKm(nextRadius)}
        />
      ) : (
        <Button {...localityButtonProps} />
      )}
      {onClearCategory && (
        <Button label={t("home.empty.clearCategory")} variant="text" isCompact={isCompact} onPress={onClearCategory} />
      )}
      {!onClearCategory && !isCompact && nextRadius !== undefined && <Button {...localityButtonProps} variant="text" />}
    </EmptyState>
  );
}
