import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFieldContext } from "@/components/form/formContexts";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { spacing } from "@/constants/layout";
import { useOwnedDailyDishesQuery } from "@/hooks/ownedOffers";
import { useFormatters } from "@/hooks/useFormatters";
import { getDayOffset } from "@/utils/tiraneTime";

interface DailyDishFieldProps {
  restaurantId: string;
  offerId: string | undefined;
  startsAt: string;
}

export function DailyDishField({ restaurantId, offerId, startsAt }: DailyDishFieldProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const field = useFieldContext<boolean>();
  const dailyDishes = useOwnedDailyDishesQuery(restaurantId).data;
  const isOn = field.state.value;
  const replacedDish = dailyDishes?.find(
    (dish) => dish.id !== offerId && getDayOffset(dish.startsAt, new Date(startsAt)) === 0,
  );

  function getCaption(): string {
    if (!replacedDish) return t("offerEditor.dailyDish.hint");
    return t(`offerEditor.dailyDish.${isOn ? "replaces" : "wouldReplace"}`, {
      title: localizeText(replacedDish.title),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="heading">{t("common.dailyDish")}</Text>
        <Text variant="caption" color={replacedDish && isOn ? "warning" : "textMuted"}>
          {getCaption()}
        </Text>
      </View>
      <Toggle label={t("common.dailyDish")} isOn={isOn} onChange={field.handleChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  labels: { flex: 1 },
});
