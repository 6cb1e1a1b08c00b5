import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Illustration } from "@/components/ui/Illustration";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/layout";
import { answerConfirmation, useConfirmationStore } from "@/stores/confirmationStore";

/** Shows the sheet for `requestConfirmation`. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const { confirmation, resolve, requestCount } = useConfirmationStore();
  if (!confirmation) return null;
  const { title, message, illustration, confirmLabel, cancelLabel = t("common.cancel"), isDestructive } = confirmation;

  return (
    // The key lets a second confirmation open while the first one is still closing.
    <Sheet
      key={requestCount}
      isOpen={resolve !== null}
      onClose={() => answerConfirmation(false)}
      title={title}
      isTitleHidden
    >
      <View style={styles.explanation}>
        {illustration && <Illustration name={illustration} size={72} />}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={() => answerConfirmation(true)}
        />
        {cancelLabel !== null && (
          <Button label={cancelLabel} variant="text" onPress={() => answerConfirmation(false)} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: "center", gap: spacing.sm, padding: spacing.sm },
  actions: { gap: spacing.xs },
});
