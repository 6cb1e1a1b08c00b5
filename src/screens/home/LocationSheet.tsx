import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { RADIUS_OPTIONS_KM } from "@/constants/geography";
import { useLocateDevice } from "@/hooks/useLocationPermission";
import { setDeviceOrigin, setRadiusKm, useLocationStore } from "@/stores/locationStore";

import { useOriginDescription } from "./useOriginDescription";

export function LocationSheet({ isOpen, onClose }: Pick<SheetProps, "isOpen" | "onClose">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const radiusKm = useLocationStore((state) => state.radiusKm);
  const { label, isLocality } = useOriginDescription();
  const { locateDevice, isLocating } = useLocateDevice((coordinates) => {
    setDeviceOrigin(coordinates);
    onClose();
  });

  function openLocalityPicker(): void {
    onClose();
    navigation.navigate("LocalityPicker");
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("location.sheet.title")}>
      <GroupedCard isOutlined>
        <ListRow
          icon={isLocality ? "business-outline" : "navigate-outline"}
          label={label}
          description={t(isLocality ? "location.sheet.fromCentre" : "location.sheet.fromDevice")}
          value={t("location.sheet.changeCity")}
          onPress={openLocalityPicker}
        />
      </GroupedCard>
      {isLocality && (
        <Button
          label={t("location.useMyLocation")}
          icon="navigate"
          variant="secondary"
          isCompact
          isLoading={isLocating}
          onPress={locateDevice}
        />
      )}
      <View>
        <SectionHeader title={t("location.sheet.radius")} />
        <SegmentedControl
          label={t("location.sheet.radius")}
          options={RADIUS_OPTIONS_KM.map((radius) => ({ value: radius, label: t("common.kilometres", { radius }) }))}
          value={radiusKm}
          onChange={setRadiusKm}
        />
      </View>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
