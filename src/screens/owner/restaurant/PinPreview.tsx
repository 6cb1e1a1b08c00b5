import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFieldErrorMessage } from "@/components/form/formContexts";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { radii, spacing } from "@/constants/layout";
import { useServices } from "@/contexts/ServicesContext";
import { createStylesHook } from "@/contexts/ThemeContext";

import { CenterPin } from "./CenterPin";
import type { AddressEditor } from "./useAddressEditor";

const PREVIEW_ZOOM = 16;

export function PinPreview({ editor, categoryId }: { editor: AddressEditor; categoryId?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const error = useFieldErrorMessage("coordinates");
  const { coordinates, previousPin } = editor;
  const pin = coordinates ?? previousPin;
  const center = pin ?? editor.estimatedCenter;

  return (
    <Field error={error && t("restaurantEditor.pin.required")}>
      <View style={styles.frame}>
        <MapView key={`${center.lat},${center.lng}`} initialCamera={{ center, zoom: PREVIEW_ZOOM }} isStatic />
        {pin && <CenterPin categoryId={categoryId} isConfirmed={coordinates !== null} />}
        <View style={[styles.actions, !pin && styles.centeredActions]}>
          {previousPin && (
            <Button
              label={t("restaurantEditor.pin.keep")}
              isCompact
              style={styles.button}
              onPress={() => editor.confirmPin(previousPin)}
            />
          )}
          <Button
            label={t(pin ? "restaurantEditor.pin.move" : "restaurantEditor.pin.set")}
            icon={pin ? undefined : "pin-outline"}
            variant="floating"
            isCompact
            style={styles.button}
            onPress={editor.openPicker}
          />
        </View>
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { height: 148, borderRadius: radii.card, backgroundColor: colors.mapLand, overflow: "hidden" },
  actions: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: 10,
  },
  centeredActions: { alignItems: "center", justifyContent: "center" },
  button: { flexShrink: 1, borderRadius: radii.full },
}));
