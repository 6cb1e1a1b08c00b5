import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { Coordinates } from "@/constants/geography";
import { radii, SCREEN_MARGIN, shadows, spacing } from "@/constants/layout";
import { useServices } from "@/contexts/ServicesContext";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useReverseGeocodeQuery } from "@/hooks/geocode";
import { useBackOverride } from "@/hooks/useBackOverride";
import { useLocateDevice } from "@/hooks/useLocationPermission";
import type { MapViewHandle } from "@/services/map/types";

import { CenterPin } from "./CenterPin";
import type { AddressEditor } from "./useAddressEditor";

const STREET_ZOOM = 17;
// The map reports its initial centre too, rounded to a pixel.
const MOVE_TOLERANCE_DEGREES = 3e-5;

export function PinPicker({ editor, categoryId }: { editor: AddressEditor; categoryId?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCenter] = useState(editor.estimatedCenter);
  // An estimate, such as a city's centre, cannot be confirmed until the owner has moved it.
  const [pin, setPin] = useState(editor.coordinates);
  const nearestAddress = useReverseGeocodeQuery(pin).data?.address;
  const { locateDevice, isLocating } = useLocateDevice((position) => {
    setPin(position);
    mapRef.current?.moveCamera({ center: position, zoom: STREET_ZOOM });
  });
  useBackOverride(editor.closePicker);

  function movePin(center: Coordinates): void {
    const { lat, lng } = pin ?? initialCenter;
    if (Math.hypot(center.lat - lat, center.lng - lng) > MOVE_TOLERANCE_DEGREES) setPin(center);
  }

  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={editor.closePicker}>
      <Screen>
        <ScreenHeader title={t("restaurantEditor.pin.title")} dismissal="close" onDismiss={editor.closePicker} />
        <View style={styles.map}>
          <MapView
            ref={mapRef}
            initialCamera={{ center: initialCenter, zoom: STREET_ZOOM }}
            onViewportChange={({ center }) => movePin(center)}
          />
          <CenterPin categoryId={categoryId} isConfirmed />
          <View style={styles.instruction}>
            <Text variant="label" align="center">
              {t("restaurantEditor.pin.instruction")}
            </Text>
            {nearestAddress ? (
              <Text variant="caption" color="textMuted" align="center">
                {nearestAddress}
              </Text>
            ) : null}
          </View>
          <Button
            label={t("restaurantEditor.pin.useDevicePosition")}
            icon="locate"
            variant="floating"
            isCompact
            isLoading={isLocating}
            style={styles.locateButton}
            onPress={locateDevice}
          />
        </View>
        <ScreenFooter>
          <Button
            label={t("restaurantEditor.pin.confirm")}
            isExpanded
            disabled={!pin}
            onPress={() => pin && editor.confirmPin(pin, nearestAddress)}
          />
        </ScreenFooter>
      </Screen>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { flex: 1, backgroundColor: colors.mapLand },
  instruction: {
    gap: spacing.xxs,
    margin: SCREEN_MARGIN,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  locateButton: { position: "absolute", right: SCREEN_MARGIN, bottom: spacing.xxl },
}));
