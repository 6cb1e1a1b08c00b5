from dataclasses import asdict, dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant.models import ChatMessage, ChatRole
from pjata.core.entities import reserve_id
from pjata.core.errors import NotFoundError
from pjata.core.rate_limits import RateLimit, consume_rate_limit
from pjata.core.text import LocalizedText, build_empty_text
from pjata.offers.models import Offer, OfferStatus
from pjata.reports.models import Report, ReportTargetType
from pjata.reports.schemas import ReportCreate, ReportRead
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant
from pjata.users.models import User

REPORT_LIMIT = RateLimit("reports", 20)


@dataclass(frozen=True)
class TargetColumns:
    restaurant_id: UUID | None = None
    offer_id: UUID | None = None
    offer_title: LocalizedText = field(default_factory=build_empty_text)
    question_text: str = ""
    reply_text: str = ""


async def find_visible_target(
    session: AsyncSession, user: User, target_type: ReportTargetType, target_id: UUID
) -> TargetColumns | None:
    match target_type:
        case ReportTargetType.RESTAURANT:
            restaurant_id = await session.scalar(
                select(Restaurant.id).where(Restaurant.id == target_id, IS_LIVE_RESTAURANT)
            )
            return TargetColumns(restaurant_id) if restaurant_id else None
        case ReportTargetType.OFFER:
            offer = await session.scalar(
                select(Offer)
                .join(Restaurant)
                .where(Offer.id == target_id, Offer.status != OfferStatus.DRAFT, IS_LIVE_RESTAURANT)
            )
            return TargetColumns(offer.restaurant_id, offer.id, offer.title) if offer else None
        case ReportTargetType.CHAT_MESSAGE:
            reply = await session.scalar(
                select(ChatMessage).filter_by(id=target_id, user_id=user.id, role=ChatRole.ASSISTANT)
            )
            if reply is None:
                return None
            question_text = await session.scalar(select(ChatMessage.text).filter_by(id=reply.reply_to_id))
            return TargetColumns(question_text=question_text or "", reply_text=reply.text)


async def create_report(session: AsyncSession, user: User, body: ReportCreate, now: datetime) -> ReportRead:
    await consume_rate_limit(session, REPORT_LIMIT, user.id, now)
    target = await find_visible_target(session, user, body.target_type, body.target_id)
    if target is None:
        raise NotFoundError(f"No {body.target_type} with id={body.target_id}")
    await reserve_id(session, Report, body.id)
    report = Report(**body.model_dump(exclude={"target_id"}), **asdict(target), reporter_id=user.id, created_at=now)
    session.add(report)
    return ReportRead.model_validate(report)
