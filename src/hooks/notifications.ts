import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  markOfferNotificationRead,
  type Notification,
  type NotificationPage,
} from "@/api/notifications";
import { cursorPaging, flattenPages, queryScopes } from "@/api/queryClient";
import { useIsSignedIn } from "@/stores/authStore";
import { getCurrentTime } from "@/utils/clock";

export const NOTIFICATIONS_KEY = [...queryScopes.account, "notifications"];
const INBOX_KEY = [...NOTIFICATIONS_KEY, "inbox"];
// The inbox also fills while push is off, when no event announces a new row.
const POLL_INTERVAL_MS = 60_000;

type Inbox = InfiniteData<NotificationPage>;
type ReadTarget = Pick<Notification, "id"> | "all";

/** Has no data for a guest. */
export function useUnreadCountQuery(): UseQueryResult<number> {
  return useQuery({
    queryKey: [...NOTIFICATIONS_KEY, "unreadCount"],
    queryFn: countUnreadNotifications,
    enabled: useIsSignedIn(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useNotificationsQuery(): UseInfiniteQueryResult<Notification[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: INBOX_KEY,
    queryFn: ({ pageParam }) => listNotifications(pageParam),
    select: flattenPages,
    enabled: useIsSignedIn(),
    staleTime: 0,
  });
}

function markInboxRead(inbox: Inbox, target: ReadTarget): Inbox {
  const readAt = getCurrentTime().toISOString();
  const pages = inbox.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (target === "all" || item.id === target.id ? { ...item, readAt } : item)),
  }));
  return { ...inbox, pages };
}

/** Updates the inbox optimistically, and rolls back on failure. */
export function useMarkReadMutation(): UseMutationResult<void, Error, ReadTarget, Inbox | undefined> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target) => (target === "all" ? markAllNotificationsRead() : markNotificationRead(target.id)),
    async onMutate(target) {
      await queryClient.cancelQueries({ queryKey: INBOX_KEY });
      const previousInbox = queryClient.getQueryData<Inbox>(INBOX_KEY);
      if (previousInbox) queryClient.setQueryData(INBOX_KEY, markInboxRead(previousInbox, target));
      return previousInbox;
    },
    onError(_error, _target, previousInbox) {
      // An inbox that sign-out has cleared stays empty.
      queryClient.setQueryData<Inbox>(INBOX_KEY, (inbox) => inbox && previousInbox);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}

export function useMarkOfferReadMutation(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markOfferNotificationRead,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}
