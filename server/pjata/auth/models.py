from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity
from pjata.core.text import Language


class CodePurpose(StrEnum):
    """A code is valid only for the purpose that it was sent for."""

    SIGN_IN = auto()
    ADMIN_SIGN_IN = auto()
    ACCOUNT_DELETION = auto()


class OneTimeCode(Entity):
    __tablename__ = "one_time_codes"
    __table_args__ = (UniqueConstraint("email", "purpose"),)

    email: Mapped[str]
    purpose: Mapped[CodePurpose]
    language: Mapped[Language]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class RefreshToken(Entity):
    """One signed-in phone. The row's id is the token's `jti` claim, and deleting the row revokes the token."""

    __tablename__ = "refresh_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
