from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity
from pjata.core.text import LocalizedText, build_empty_text


class ReportTargetType(StrEnum):
    RESTAURANT = auto()
    OFFER = auto()
    CHAT_MESSAGE = auto()


class ReportReason(StrEnum):
    INACCURATE = auto()
    UNAVAILABLE = auto()
    OFFENSIVE = auto()
    SPAM = auto()
    OTHER = auto()


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_open", "created_at", postgresql_where=text("resolved_at IS NULL")),
        CheckConstraint("(restaurant_id IS NULL) = (target_type = 'chat_message')", name="restaurant_unless_reply"),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    target_type: Mapped[ReportTargetType]
    restaurant_id: Mapped[UUID | None] = mapped_column(ForeignKey("restaurants.id", ondelete="CASCADE"), index=True)
    # The report and its copy of the title remain when the owner edits or deletes the offer.
    offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id", ondelete="SET NULL"), index=True)
    offer_title: Mapped[LocalizedText] = mapped_column(default=build_empty_text)
    # Copies of a reported reply and the message that it answers, because the user may clear the chat before a review.
    question_text: Mapped[str] = mapped_column(default="")
    reply_text: Mapped[str] = mapped_column(default="")
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


IS_OPEN_REPORT = Report.resolved_at.is_(None)
IS_REPLY_REPORT = Report.target_type == ReportTargetType.CHAT_MESSAGE
