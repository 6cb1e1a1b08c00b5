import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import type { Coordinates } from "@/constants/geography";
import { useLocateDevice } from "@/hooks/useLocationPermission";

export function MyLocationButton({ onFound }: { onFound: (position: Coordinates) => void }): ReactNode {
  const { t } = useTranslation();
  const { locateDevice, isLocating } = useLocateDevice(onFound);
  return (
    <IconButton
      icon="locate"
      variant="floating"
      color="primary"
      label={t("map.myLocation")}
      disabled={isLocating}
      onPress={locateDevice}
    />
  );
}
