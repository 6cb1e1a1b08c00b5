import { useIsFocused } from "@react-navigation/native";
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import {
  type ChatMessage,
  type ChatPage,
  deleteChatMessages,
  listChatMessages,
  type OutgoingMessage,
  sendChatMessage,
} from "@/api/chat";
import { cursorPaging, flattenPages, queryScopes } from "@/api/queryClient";
import type { Schemas } from "@/api/types";
import { useLocationStore } from "@/stores/locationStore";

export const CHAT_KEY = [...queryScopes.account, "chat"];

type Thread = InfiniteData<ChatPage>;
type Exchange = Schemas["ChatExchangeRead"];

const EMPTY_THREAD: Thread = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Returns the newest message first. Refetches whenever its screen is shown, because the cards in it change. */
export function useChatMessagesQuery(): UseInfiniteQueryResult<ChatMessage[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    // The origin only sets the cards' distances. In the key, it would empty the thread whenever the user moves.
    queryKey: CHAT_KEY,
    queryFn: ({ pageParam }) => listChatMessages({ ...useLocationStore.getState().origin, cursor: pageParam }),
    select: flattenPages,
    subscribed: useIsFocused(),
    staleTime: 0,
    gcTime: Infinity,
  });
}

function updateThread(queryClient: QueryClient, update: (thread: Thread) => Thread): void {
  queryClient.setQueryData<Thread>(CHAT_KEY, (thread) => thread && update(thread));
  // A request in flight may predate the change, and its response would undo it.
  if (queryClient.isFetching({ queryKey: CHAT_KEY })) void queryClient.invalidateQueries({ queryKey: CHAT_KEY });
}

function prependExchange(thread: Thread, { message, reply }: Exchange): Thread {
  if (flattenPages(thread).some(({ id }) => id === reply.id)) return thread;
  const pages = thread.pages.map((page, index) =>
    index === 0 ? { ...page, items: [reply, message, ...page.items] } : page,
  );
  return { ...thread, pages };
}

export function replaceCachedMessage(queryClient: QueryClient, message: ChatMessage): void {
  const replaceMessage = (item: ChatMessage): ChatMessage => (item.id === message.id ? message : item);
  updateThread(queryClient, (thread) => ({
    ...thread,
    pages: thread.pages.map((page) => ({ ...page, items: page.items.map(replaceMessage) })),
  }));
}

export function useSendMessageMutation(): UseMutationResult<Exchange, Error, OutgoingMessage> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChatMessage,
    onSuccess: (exchange) => updateThread(queryClient, (thread) => prependExchange(thread, exchange)),
  });
}

export function useClearChatMutation(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteChatMessages,
    onSuccess: () => updateThread(queryClient, () => EMPTY_THREAD),
  });
}
