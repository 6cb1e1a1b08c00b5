from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity
from pjata.core.search import build_localized_search_column, build_search_index
from pjata.core.text import LocalizedText, build_empty_text

IS_PUBLISHED_SQL = "status IN ('scheduled', 'active')"


class OfferType(StrEnum):
    DAILY = auto()
    LAST_MINUTE = auto()


class OfferStatus(StrEnum):
    DRAFT = auto()
    SCHEDULED = auto()
    ACTIVE = auto()
    EXPIRED = auto()
    WITHDRAWN = auto()


class OfferSource(StrEnum):
    EDITOR = auto()
    ASSISTANT = auto()


class Offer(Entity):
    __tablename__ = "offers"
    __table_args__ = (
        Index(None, "restaurant_id", "ends_at"),
        Index("ix_offers_published", "restaurant_id", postgresql_where=text(IS_PUBLISHED_SQL)),
        Index("ix_offers_due_to_start", "starts_at", postgresql_where=text("status = 'scheduled'")),
        Index("ix_offers_due_to_end", "ends_at", postgresql_where=text("status = 'active'")),
        Index("ix_offers_unnotified", "starts_at", postgresql_where=text("status = 'active' AND notified_at IS NULL")),
        Index(
            "uq_offers_daily_dish",
            "restaurant_id",
            "local_date",
            unique=True,
            postgresql_where=text("is_daily_dish AND " + IS_PUBLISHED_SQL),
        ),
        build_search_index("offers", IS_PUBLISHED_SQL),
        CheckConstraint("offer_price_lek > 0", name="offer_price_positive"),
        CheckConstraint("original_price_lek > offer_price_lek", name="original_price_above_offer_price"),
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        CheckConstraint("quantity >= 0", name="quantity_not_negative"),
    )

    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id", ondelete="CASCADE"))
    menu_item_id: Mapped[UUID | None] = mapped_column(ForeignKey("menu_items.id", ondelete="SET NULL"), index=True)
    # The section of the menu item when it was linked, for `search_text`.
    section_name: Mapped[LocalizedText] = mapped_column(default=build_empty_text, deferred=True)
    title: Mapped[LocalizedText]
    description: Mapped[LocalizedText] = mapped_column(default=build_empty_text)
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key", ondelete="SET NULL"), index=True)
    type: Mapped[OfferType]
    original_price_lek: Mapped[int | None]
    offer_price_lek: Mapped[int]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    quantity: Mapped[int | None]
    initial_quantity: Mapped[int | None]
    is_daily_dish: Mapped[bool] = mapped_column(default=False)
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.DRAFT)
    created_via: Mapped[OfferSource] = mapped_column(default=OfferSource.EDITOR)
    # Null until the worker has notified the followers.
    notified_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    local_date: Mapped[date] = mapped_column(
        Computed("(starts_at AT TIME ZONE 'Europe/Tirane')::date", persisted=True), deferred=True
    )
    search_text: Mapped[str] = build_localized_search_column("title", "section_name")


class OfferSale(Entity):
    """One recorded sale. Its client-generated id makes a retry harmless."""

    __tablename__ = "offer_sales"

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
