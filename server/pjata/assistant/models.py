from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity, JsonObject


class ChatRole(StrEnum):
    USER = auto()
    ASSISTANT = auto()


class ChatMessage(Entity):
    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Orders a thread: a message and its reply share `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[ChatRole]
    text: Mapped[str]
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("chat_messages.id", ondelete="CASCADE"), unique=True)
    draft_action: Mapped[JsonObject | None]
    # Search results are stored as ids, so that their cards always show current prices and status.
    offer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    menu_item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime]
