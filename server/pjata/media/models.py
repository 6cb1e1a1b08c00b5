from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Base


class MediaFile(Base):
    """An uploaded image. A private one, such as a menu scan, is never served."""

    __tablename__ = "media_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_private: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
