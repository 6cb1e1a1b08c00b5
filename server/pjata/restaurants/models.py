from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, Double, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, Range
from sqlalchemy.orm import Mapped, mapped_column, validates

from pjata.core.database import Entity, build_enum_literal
from pjata.core.search import build_search_column, build_search_index
from pjata.core.text import LocalizedText, build_empty_text
from pjata.geo.cube import Cube
from pjata.restaurants.hours import Hours, list_shift_intervals


class RestaurantStatus(StrEnum):
    DRAFT = auto()
    LIVE = auto()
    SUSPENDED = auto()


class Restaurant(Entity):
    __tablename__ = "restaurants"
    __table_args__ = (
        Index(None, "unit_vector", postgresql_using="gist", postgresql_where=text("status = 'live'")),
        build_search_index("restaurants", "status = 'live'"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinate_range"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    description: Mapped[LocalizedText] = mapped_column(default=build_empty_text)
    # The first category supplies the restaurant's illustration.
    category_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    address: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    phone: Mapped[str] = mapped_column(default="")
    hours: Mapped[Hours] = mapped_column(JSONB, default=dict)
    cover_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key", ondelete="SET NULL"), index=True)
    status: Mapped[RestaurantStatus]
    suspension_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    # `hours` as minutes of the week, for the "open now" filter.
    open_minutes: Mapped[list[Range[int]]] = mapped_column(INT4MULTIRANGE, server_default="{}", deferred=True)
    unit_vector: Mapped[str] = mapped_column(
        Cube, Computed("build_unit_vector(lat, lng)", persisted=True), deferred=True
    )
    search_text: Mapped[str] = build_search_column("name")

    @validates("hours")
    def derive_open_minutes(self, _key: str, hours: Hours) -> Hours:
        self.open_minutes = [Range(start, end) for start, end in list_shift_intervals(hours)]
        return hours


IS_LIVE_RESTAURANT = Restaurant.status == build_enum_literal(RestaurantStatus.LIVE)
