import { useNavigation } from "@react-navigation/native";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Notification } from "@/api/notifications";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { PushDisabledNotice } from "@/components/PushDisabledNotice";
import { SignInPrompt } from "@/components/SignInPrompt";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { PagedList } from "@/components/ui/PagedList";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useMarkReadMutation, useNotificationsQuery, useUnreadCountQuery } from "@/hooks/notifications";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenOffer } from "@/hooks/useOpenOffer";
import { useIsSignedIn } from "@/stores/authStore";
import { showErrorToast } from "@/stores/toastStore";
import { getDayOffset } from "@/utils/tiraneTime";

import { NotificationRow } from "./NotificationRow";

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useNotificationsQuery();
  const { data: unreadCount = 0 } = useUnreadCountQuery();
  const hasUnread = unreadCount > 0 || query.data?.some(({ readAt }) => !readAt);

  return (
    <Screen>
      <ScreenHeader title={t("notifications.title")} action={hasUnread && <MarkAllReadButton />} />
      <PushDisabledNotice />
      {isSignedIn ? (
        <Inbox query={query} />
      ) : (
        <SignInPrompt
          illustration="bell"
          title={t("notifications.guest.title")}
          message={t("notifications.guest.message")}
        />
      )}
    </Screen>
  );
}

function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutateAsync: markRead } = useMarkReadMutation();
  return (
    <IconButton
      icon="checkmark-done"
      label={t("notifications.markAllRead")}
      variant="plain"
      color="primary"
      disabled={!isOnline}
      onPress={() => markRead("all").catch(showErrorToast)}
    />
  );
}

function Inbox({ query }: { query: UseInfiniteQueryResult<Notification[]> }): ReactNode {
  const insets = useSafeAreaInsets();
  const { formatDay } = useFormatters();
  const openOffer = useOpenOffer();
  const { mutate: markRead } = useMarkReadMutation();
  const notifications = query.data;

  if (!notifications) return <QueryFallback query={query} skeleton={<ListSkeleton />} />;
  if (notifications.length === 0) return <EmptyInbox />;

  function openNotification(notification: Notification): void {
    if (!notification.readAt) markRead(notification);
    openOffer(notification.offerId);
  }

  return (
    <PagedList
      query={query}
      data={notifications}
      keyExtractor={(notification) => notification.id}
      // Otherwise a new first row would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      renderItem={({ item: notification, index }) => {
        const previous = notifications[index - 1];
        const startsDay = !previous || getDayOffset(notification.sentAt, new Date(previous.sentAt)) !== 0;
        return (
          <>
            {startsDay && <SectionHeader title={formatDay(notification.sentAt)} style={styles.dayHeader} />}
            <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
          </>
        );
      }}
    />
  );
}

function EmptyInbox(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState illustration="bell" title={t("notifications.empty.title")} message={t("notifications.empty.message")}>
      <Button label={t("notifications.chooseFollows")} onPress={() => navigation.navigate("Following")} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  dayHeader: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.xs },
});
