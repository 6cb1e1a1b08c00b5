import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SearchEntry } from "@/components/SearchEntry";
import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useCurrentTime } from "@/hooks/useCurrentTime";

import { getMealtime } from "./mealtime";

const TICK_INTERVAL_MS = 60_000;

export function GreetingPanel(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useCurrentTime(TICK_INTERVAL_MS);
  return (
    <View style={styles.panel}>
      <View style={styles.greeting}>
        <Text variant="heading" style={styles.text}>
          {t(`home.greetings.${getMealtime(now)}`)}
        </Text>
        <Illustration name="wave" size={24} />
      </View>
      <SearchEntry />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.primaryTint },
  greeting: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flexShrink: 1 },
}));
