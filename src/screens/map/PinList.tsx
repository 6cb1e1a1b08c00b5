import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Pin } from "@/api/mapPins";
import { RestaurantRow } from "@/components/RestaurantRow";
import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";

import { formatPinBadge } from "./pinBadge";

/** Lists the restaurants that no zoom can separate. */
export function PinList({ pins, onSelect }: { pins: Pin[]; onSelect: (pin: Pin) => void }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  return (
    <View style={styles.list}>
      <Text role="heading" variant="section">
        {t("map.restaurantsHere", { count: pins.length })}
      </Text>
      {pins.map((pin) => {
        const badge = formatPinBadge(pin, language);
        return (
          <RestaurantRow
            key={pin.id}
            restaurant={{ ...pin, categoryIds: [pin.categoryId] }}
            trailing={badge && <Badge tone="discount" label={badge} />}
            onPress={() => onSelect(pin)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
});
