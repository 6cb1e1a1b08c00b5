import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { FlatList, type LayoutChangeEvent, type ListRenderItemInfo, StyleSheet, View } from "react-native";

import type { ChatMessage } from "@/api/chat";
import { ReportSheet } from "@/components/ReportSheet";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";

import { MessageBubble } from "./MessageBubble";
import { MessageRow } from "./MessageRow";
import { OutboxMessages, type OutboxMessagesProps } from "./OutboxMessages";
import { ThreadSkeleton } from "./ThreadSkeleton";

interface MessageListProps extends OutboxMessagesProps {
  query: UseInfiniteQueryResult<ChatMessage[]>;
  greeting: string;
}

/** An inverted list keeps the newest message in view when the keyboard opens. FlashList cannot be inverted. */
export function MessageList({ query, greeting, outbox, onEdit }: MessageListProps): ReactNode {
  const { formatDay } = useFormatters();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeightRef = useRef(Infinity);
  // The target outlives `isOpen`, so that the sheet has content while it closes.
  const [report, setReport] = useState({ isOpen: false, targetId: "" });
  const openReport = useCallback((targetId: string) => setReport({ isOpen: true, targetId }), []);
  const pendingMessageId = outbox.pendingMessage?.id;

  useEffect(() => {
    if (pendingMessageId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingMessageId]);

  // A reply that is taller than the list would otherwise show its last card, not its text.
  function scrollToReplyStart({ nativeEvent }: LayoutChangeEvent): void {
    const offset = nativeEvent.layout.height + spacing.sm - listHeightRef.current;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderMessage({ item, index }: ListRenderItemInfo<ChatMessage>): ReactElement {
    const olderMessage = query.data?.[index + 1];
    const day = formatDay(item.createdAt);
    return (
      <View style={styles.message} onLayout={index === 0 ? scrollToReplyStart : undefined}>
        {(!olderMessage || formatDay(olderMessage.createdAt) !== day) && (
          <Text variant="badge" color="textMuted" align="center">
            {day}
          </Text>
        )}
        <MessageRow message={item} onReport={openReport} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={query.data}
        renderItem={renderMessage}
        // Android's default clipping disables text selection.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => (listHeightRef.current = nativeEvent.layout.height)}
        onEndReached={query.isError ? undefined : loadOlderMessages}
        onEndReachedThreshold={0.5}
        ListHeaderComponent={<OutboxMessages outbox={outbox} onEdit={onEdit} />}
        ListFooterComponent={
          query.hasNextPage ? (
            <QueryFallback
              query={{ error: query.error, isFetching: query.isFetching, refetch: loadOlderMessages }}
              skeleton={<ThreadSkeleton />}
              layout="compact"
            />
          ) : (
            <MessageBubble role="assistant" text={greeting} />
          )
        }
      />
      <ReportSheet {...report} targetType="chat_message" onClose={() => setReport({ ...report, isOpen: false })} />
    </>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its end and its bottom padding are at the top of the screen.
  content: { flexGrow: 1, justifyContent: "flex-end", padding: SCREEN_MARGIN, paddingTop: spacing.sm },
  message: { gap: spacing.md, paddingTop: spacing.md },
});
