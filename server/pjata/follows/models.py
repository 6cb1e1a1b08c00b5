from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity


class FollowTargetType(StrEnum):
    RESTAURANT = auto()
    CATEGORY = auto()


class Follow(Entity):
    __tablename__ = "follows"
    __table_args__ = (UniqueConstraint("user_id", "target_type", "target_id"), Index(None, "target_id", "user_id"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    target_type: Mapped[FollowTargetType]
    target_id: Mapped[UUID]
    created_at: Mapped[datetime]
