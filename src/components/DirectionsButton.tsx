import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { type Destination, listMapsApps, type MapsApp, openDirections } from "@/services/directions/directions";
import { showToast } from "@/stores/toastStore";

const MAPS_APP_ICONS = { apple: "logo-apple", google: "logo-google", system: "map-outline" } as const;

interface DirectionsButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "variant" | "isCompact" | "isExpanded" | "style"
> {
  restaurant: Destination;
}

/** Hands the restaurant's coordinates to a maps app, and asks which one where there are several. */
export function DirectionsButton({ restaurant, ...buttonProps }: DirectionsButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mapsApps = listMapsApps();

  function openMapsApp(mapsApp: MapsApp): void {
    openDirections(mapsApp, restaurant).catch(() =>
      showToast({ tone: "error", message: t("restaurant.directions.failed") }),
    );
  }

  return (
    <>
      <Button
        label={t("common.navigate")}
        icon="navigate"
        onPress={() => (mapsApps.length > 1 ? setIsSheetOpen(true) : openMapsApp(mapsApps[0]))}
        {...buttonProps}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("restaurant.directions.title")}
        actions={mapsApps.map((mapsApp) => ({
          label: t(`restaurant.directions.apps.${mapsApp}`),
          icon: MAPS_APP_ICONS[mapsApp],
          onPress: () => openMapsApp(mapsApp),
        }))}
      />
    </>
  );
}
