from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity, build_enum_literal
from pjata.core.search import build_localized_search_column, build_search_index
from pjata.core.text import LocalizedText, build_empty_text

DEFAULT_SECTION_NAME: LocalizedText = {"sq": "Gatime", "en": "Dishes"}


class MenuItemSource(StrEnum):
    MANUAL = auto()
    SCAN = auto()
    ASSISTANT = auto()


class MenuItemStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()


class MenuSection(Entity):
    __tablename__ = "menu_sections"
    __table_args__ = (UniqueConstraint("id", "name"),)

    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id", ondelete="CASCADE"), index=True)
    name: Mapped[LocalizedText]
    position: Mapped[int]


class MenuItem(Entity):
    __tablename__ = "menu_items"
    __table_args__ = (
        ForeignKeyConstraint(
            ["section_id", "section_name"],
            ["menu_sections.id", "menu_sections.name"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        build_search_index("menu_items", "status = 'published'"),
        CheckConstraint("price_lek > 0", name="price_positive"),
    )

    section_id: Mapped[UUID] = mapped_column(index=True)
    # A copy for `search_text`, so that "pica" finds a "Margarita". The foreign key keeps it current.
    section_name: Mapped[LocalizedText] = mapped_column(deferred=True)
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id", ondelete="CASCADE"), index=True)
    name: Mapped[LocalizedText]
    description: Mapped[LocalizedText] = mapped_column(default=build_empty_text)
    price_lek: Mapped[int]
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key", ondelete="SET NULL"), index=True)
    source: Mapped[MenuItemSource] = mapped_column(default=MenuItemSource.MANUAL)
    status: Mapped[MenuItemStatus] = mapped_column(default=MenuItemStatus.DRAFT)
    translated_auto: Mapped[bool] = mapped_column(default=False)
    position: Mapped[int]

    search_text: Mapped[str] = build_localized_search_column("name", "section_name")


IS_PUBLISHED_MENU_ITEM = MenuItem.status == build_enum_literal(MenuItemStatus.PUBLISHED)
