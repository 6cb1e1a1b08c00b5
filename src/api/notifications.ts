import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

export type Notification = Schemas["NotificationRead"];
export type NotificationPage = Schemas["Page_NotificationRead_"];

export function listNotifications(cursor: string | null): Promise<NotificationPage> {
  return callPrivateApi("get", "/notifications", { query: { cursor } });
}

export async function countUnreadNotifications(): Promise<number> {
  const { unreadCount } = await callPrivateApi("get", "/notifications/unread-count", {});
  return unreadCount;
}

export function markNotificationRead(notificationId: string): Promise<void> {
  return callPrivateApi("post", "/notifications/{notification_id}/read", { path: { notification_id: notificationId } });
}

export function markAllNotificationsRead(): Promise<void> {
  return callPrivateApi("post", "/notifications/read", {});
}

/** A push names only its offer, so its notification is looked up among the latest ones. */
export async function markOfferNotificationRead(offerId: string): Promise<void> {
  const { items } = await listNotifications(null);
  const notification = items.find((item) => item.offerId === offerId);
  if (notification) await markNotificationRead(notification.id);
}
