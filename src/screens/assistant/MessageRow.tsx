import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChatMessage } from "@/api/chat";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { heights, spacing } from "@/constants/layout";

import { DraftCard } from "./DraftCard";
import { MessageBubble } from "./MessageBubble";
import { ResultCards } from "./ResultCards";

interface MessageRowProps {
  message: ChatMessage;
  onReport: (messageId: string) => void;
}

export const MessageRow = memo(function MessageRow({ message, onReport }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, role, text, offers, menuItems, draftAction } = message;
  if (role === "user") return <MessageBubble role={role} text={text} />;

  return (
    <View style={styles.reply}>
      <View style={styles.bubbleRow}>
        <MessageBubble role={role} text={text} />
        <Touchable
          aria-label={t("report.titles.chat_message")}
          style={styles.reportButton}
          onPress={() => onReport(id)}
        >
          <Icon name="flag-outline" size={15} color="textMuted" />
        </Touchable>
      </View>
      <ResultCards offers={offers} menuItems={menuItems} />
      {draftAction && <DraftCard messageId={id} draft={draftAction} />}
    </View>
  );
});

const styles = StyleSheet.create({
  reply: { gap: spacing.sm },
  bubbleRow: { flexDirection: "row", alignItems: "flex-end" },
  reportButton: { width: heights.touchTarget, height: heights.touchTarget, justifyContent: "center", paddingLeft: 10 },
});
