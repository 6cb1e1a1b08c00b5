import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OutgoingMessage } from "@/api/chat";
import { hasErrorCode } from "@/api/errors";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { getErrorMessage } from "@/i18n/errorMessages";

import { MessageBubble, TypingIndicator } from "./MessageBubble";
import type { Outbox } from "./useOutbox";

export interface OutboxMessagesProps {
  outbox: Outbox;
  onEdit: (message: OutgoingMessage) => void;
}

export function OutboxMessages({ outbox, onEdit }: OutboxMessagesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { failures, pendingMessage, canSend, sendMessage } = outbox;
  return (
    <View>
      {failures.map(({ message, error }) => (
        <View key={message.id} style={styles.exchange}>
          <MessageBubble role="user" text={message.text} />
          <View style={styles.failure}>
            <Text role="alert" aria-live="polite">
              {hasErrorCode(error, "model_not_configured") ? t("assistant.notConfigured") : getErrorMessage(error)}
            </Text>
            <View style={styles.actions}>
              <TextLink
                label={t("common.retry")}
                icon="refresh"
                disabled={!canSend}
                onPress={() => void sendMessage(message)}
              />
              <TextLink label={t("assistant.editMessage")} icon="create-outline" onPress={() => onEdit(message)} />
            </View>
          </View>
        </View>
      ))}
      {pendingMessage && (
        <View style={styles.exchange}>
          <MessageBubble role="user" text={pendingMessage.text} />
          <TypingIndicator />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  exchange: { gap: spacing.md, paddingTop: spacing.md },
  failure: {
    maxWidth: 330,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.dangerTint,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
}));
