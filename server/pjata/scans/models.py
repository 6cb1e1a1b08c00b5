from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity, JsonObject
from pjata.integrations.scan_results import ScanErrorCode


class ScanState(StrEnum):
    # The state while the app sends the image. A stored job starts as `processing`.
    UPLOADING = auto()
    PROCESSING = auto()
    READY = auto()
    FAILED = auto()


class ScanJob(Entity):
    __tablename__ = "scan_jobs"
    __table_args__ = (CheckConstraint("(state = 'failed') = (error IS NOT NULL)", name="error_when_failed"),)

    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id", ondelete="CASCADE"), index=True)
    image_key: Mapped[str] = mapped_column(ForeignKey("media_files.key", ondelete="CASCADE"), index=True)
    state: Mapped[ScanState] = mapped_column(default=ScanState.PROCESSING)
    items: Mapped[list[JsonObject]] = mapped_column(JSONB, default=list)
    error: Mapped[ScanErrorCode | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    enqueued_at: Mapped[datetime]
    # Until this time the job belongs to the worker that claimed it.
    lease_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
