from uuid import UUID

from pydantic import MISSING, Field

from pjata.core.errors import FieldError
from pjata.core.schemas import ApiModel, PriceLek
from pjata.core.text import LocalizedDescription, LocalizedName, LocalizedText, build_empty_text
from pjata.media.schemas import MediaKey
from pjata.menus.models import MenuItemSource, MenuItemStatus

MAX_ITEMS_PER_MENU = 1000
MAX_SECTIONS_PER_MENU = 200


class MenuItemCreate(ApiModel):
    id: UUID | None = None
    section_id: UUID
    name: LocalizedName
    description: LocalizedDescription = Field(default_factory=build_empty_text)
    price_lek: PriceLek
    photo_key: MediaKey | None = None
    translated_auto: bool = False


class MenuItemUpdate(ApiModel):
    """A new `sectionId` moves the item to that section's end. Changed text clears `translatedAuto`, if omitted."""

    section_id: UUID | MISSING = MISSING
    name: LocalizedName | MISSING = MISSING
    description: LocalizedDescription | MISSING = MISSING
    price_lek: PriceLek | MISSING = MISSING
    photo_key: MediaKey | MISSING | None = MISSING
    translated_auto: bool | MISSING = MISSING


class MenuItemFields(ApiModel):
    id: UUID
    section_id: UUID
    restaurant_id: UUID
    name: LocalizedText
    description: LocalizedText
    price_lek: int
    photo_key: str | None
    source: MenuItemSource
    status: MenuItemStatus
    translated_auto: bool


class MenuItemRead(MenuItemFields):
    """`publishErrors` lists what the item lacks for publishing, such as `name.en` or `section.name.en`."""

    publish_errors: list[FieldError]


class MenuSectionCreate(ApiModel):
    id: UUID | None = None
    restaurant_id: UUID
    name: LocalizedName


class MenuSectionUpdate(ApiModel):
    name: LocalizedName | MISSING = MISSING


class MenuSectionRead(ApiModel):
    id: UUID
    name: LocalizedText
    position: int
    items: list[MenuItemRead]


class MenuRead(ApiModel):
    """A menu as its owner sees it, in display order and with its drafts."""

    restaurant_id: UUID
    sections: list[MenuSectionRead]


class MenuOrderUpdate(ApiModel):
    """Every section of a menu, or every item of a section, in the new order."""

    ids: list[UUID] = Field(max_length=MAX_ITEMS_PER_MENU)
