from uuid import UUID

from fastapi import APIRouter

from pjata.auth.dependencies import CurrentUser
from pjata.core.dependencies import Now, Session
from pjata.core.pagination import Page, PageQuery
from pjata.notifications import service
from pjata.notifications.schemas import NotificationRead, UnreadCountRead

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    params: PageQuery, user: CurrentUser, session: Session, now: Now
) -> Page[NotificationRead]:
    return await service.list_notifications(session, user, params, now)


@router.get("/notifications/unread-count")
async def count_unread_notifications(user: CurrentUser, session: Session) -> UnreadCountRead:
    return UnreadCountRead(unread_count=await service.count_unread_notifications(session, user))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(user: CurrentUser, session: Session, now: Now) -> None:
    await service.mark_all_notifications_read(session, user, now)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(notification_id: UUID, user: CurrentUser, session: Session, now: Now) -> None:
    await service.mark_notification_read(session, user, notification_id, now)
