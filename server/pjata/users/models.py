import secrets
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Double, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity
from pjata.core.text import Language

MAX_NOTIFY_RADIUS_KM = 25


class UserRole(StrEnum):
    DINER = auto()
    OWNER = auto()


class Theme(StrEnum):
    SYSTEM = auto()
    LIGHT = auto()
    DARK = auto()


class PushPlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        # Partial, so that the address can open a new account while the deleted one awaits its purge.
        Index("uq_users_email", "email", unique=True, postgresql_where=text("deletion_requested_at IS NULL")),
        # Partial, because changing a fully unique column waits for the foreign-key locks of a running fan-out.
        Index("uq_users_push_token", "push_token", unique=True, postgresql_where=text("push_token IS NOT NULL")),
        CheckConstraint(
            f"notify_radius_km > 0 AND notify_radius_km <= {MAX_NOTIFY_RADIUS_KM}", name="notify_radius_range"
        ),
    )

    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_urlsafe(24))
    email: Mapped[str]
    role: Mapped[UserRole] = mapped_column(default=UserRole.DINER)
    language: Mapped[Language] = mapped_column(default="sq")
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    notify_radius_km: Mapped[float] = mapped_column(Double, default=5)
    last_lat: Mapped[float | None] = mapped_column(Double)
    last_lng: Mapped[float | None] = mapped_column(Double)
    push_token: Mapped[str | None]
    push_platform: Mapped[PushPlatform | None]
    terms_accepted_at: Mapped[datetime | None]
    ai_consented_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def has_accepted_terms(self) -> bool:
        return self.terms_accepted_at is not None

    @property
    def has_ai_consent(self) -> bool:
        return self.ai_consented_at is not None
