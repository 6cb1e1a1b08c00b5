import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import type { OutgoingMessage } from "@/api/chat";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useChatMessagesQuery } from "@/hooks/chat";
import { useUserQuery } from "@/hooks/user";

import { AssistantHeader } from "./AssistantHeader";
import { ClearChatButton } from "./ClearChatButton";
import { Composer, type ComposerHandle } from "./Composer";
import { EmptyThread } from "./EmptyThread";
import { MessageList } from "./MessageList";
import { SuggestionChips } from "./SuggestionChips";
import { ThreadSkeleton } from "./ThreadSkeleton";
import { useOutbox } from "./useOutbox";

/** Its parent must start at the top of the window: the keyboard's overlap is computed from the offset in the parent. */
export function Conversation(): ReactNode {
  const { t } = useTranslation();
  const role = useUserQuery().data?.role ?? "diner";
  const query = useChatMessagesQuery();
  const outbox = useOutbox(query.data);
  const composerRef = useRef<ComposerHandle>(null);
  const hasMessages = Boolean(query.data?.length || outbox.failures.length || outbox.pendingMessage);
  const suggestionsProps = { role, disabled: !outbox.canSend, onSelect: outbox.sendText };

  function editMessage({ id, text }: OutgoingMessage): void {
    outbox.removeFailure(id);
    composerRef.current?.appendText(text);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.conversation}>
      <AssistantHeader
        action={hasMessages && <ClearChatButton disabled={!outbox.canSend} onCleared={outbox.clearFailures} />}
      />
      {!query.data && (
        <View style={styles.fallback}>
          <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
        </View>
      )}
      {query.data && !hasMessages && <EmptyThread {...suggestionsProps} />}
      {hasMessages && (
        <MessageList query={query} greeting={t(`assistant.greeting.${role}`)} outbox={outbox} onEdit={editMessage} />
      )}
      <Composer
        ref={composerRef}
        placeholder={t(`assistant.composer.placeholder.${role}`)}
        suggestions={hasMessages && <SuggestionChips {...suggestionsProps} />}
        canSend={outbox.canSend}
        onSend={outbox.sendText}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  fallback: { flex: 1, padding: SCREEN_MARGIN, overflow: "hidden" },
});
