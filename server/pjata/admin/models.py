from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Base
from pjata.restaurants.models import RestaurantStatus


class AdminSession(Base):
    __tablename__ = "admin_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str]
    expires_at: Mapped[datetime]


class ModerationActionType(StrEnum):
    SUSPEND = auto()
    REINSTATE = auto()
    DISMISS = auto()


class ModerationAction(Base):
    """One entry of the audit log."""

    __tablename__ = "moderation_actions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    admin_email: Mapped[str]
    type: Mapped[ModerationActionType]
    # Null when the action concerns an assistant reply.
    restaurant_id: Mapped[UUID | None] = mapped_column(ForeignKey("restaurants.id", ondelete="CASCADE"), index=True)
    previous_status: Mapped[RestaurantStatus | None]
    reason: Mapped[str] = mapped_column(default="")
    resolved_report_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
