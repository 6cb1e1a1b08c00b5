import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { SUGGESTIONS_BY_ROLE, type SuggestionsProps } from "./suggestions";

export function EmptyThread({ role, disabled, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        <Illustration name="wave" size={64} />
        <Text role="heading" variant="title" align="center">
          {t(`assistant.welcome.${role}`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`assistant.greeting.${role}`)}
        </Text>
      </View>
      <View style={styles.tiles}>
        {SUGGESTIONS_BY_ROLE[role].map(({ key, illustration, tint }) => (
          <Touchable
            key={key}
            disabled={disabled}
            style={[styles.tile, { backgroundColor: colors[tint] }]}
            onPress={() => onSelect(t(`assistant.suggestions.${key}`))}
          >
            <Illustration name={illustration} size={36} />
            <Text variant="label">{t(`assistant.suggestions.${key}`)}</Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: SCREEN_MARGIN },
  greeting: { maxWidth: 320, alignSelf: "center", alignItems: "center", gap: spacing.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexBasis: "40%", flexGrow: 1, gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
});
