from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from pjata.assistant.models import ChatRole
from pjata.core.errors import FieldError
from pjata.core.pagination import PageParams
from pjata.core.schemas import ApiModel
from pjata.core.text import LocalizedText
from pjata.geo.schemas import OriginParams
from pjata.integrations.assistant_model import MessageText
from pjata.menus.public_schemas import MenuItemSummary
from pjata.offers.models import OfferType
from pjata.offers.public_schemas import OfferSummary
from pjata.restaurants.public_schemas import RestaurantReference


class DraftState(StrEnum):
    PROPOSED = auto()
    CONFIRMED = auto()
    DISCARDED = auto()


class DraftPayload(ApiModel):
    id: UUID = Field(description="The id of the future offer or menu item. An editor must create it with this id.")
    restaurant_id: UUID


class OfferDraftPayload(DraftPayload):
    menu_item_id: UUID | None
    title: LocalizedText
    type: OfferType
    original_price_lek: int | None
    offer_price_lek: int
    starts_at: datetime | None = Field(description="Null means the time of confirmation.")
    ends_at: datetime
    duration_minutes: int | None = Field(default=None, description="Set when `endsAt` is relative to a null start.")
    quantity: int | None
    is_daily_dish: bool


class MenuItemDraftPayload(DraftPayload):
    section_id: UUID | None = Field(description="Null when the section named `sectionName` has to be created.")
    section_name: LocalizedText
    name: LocalizedText
    description: LocalizedText
    price_lek: int


class OfferDraft(ApiModel):
    kind: Literal["offer"] = "offer"
    payload: OfferDraftPayload
    state: DraftState = DraftState.PROPOSED


class MenuItemDraft(ApiModel):
    kind: Literal["menu_item"] = "menu_item"
    payload: MenuItemDraftPayload
    state: DraftState = DraftState.PROPOSED


DraftAction = Annotated[OfferDraft | MenuItemDraft, Field(discriminator="kind")]
DRAFT_ACTION_ADAPTER: TypeAdapter[DraftAction] = TypeAdapter(DraftAction)


class DraftCard(ApiModel):
    restaurant: RestaurantReference
    image_key: str | None
    is_saved: bool = Field(description="Whether a row with `payload.id` exists. `payload` then has that row's values.")
    field_errors: list[FieldError] = Field(description="What currently prevents confirmation.")


class OfferDraftRead(OfferDraft, DraftCard):
    discount_percent: int | None


class MenuItemDraftRead(MenuItemDraft, DraftCard):
    pass


DraftActionRead = Annotated[OfferDraftRead | MenuItemDraftRead, Field(discriminator="kind")]


class ChatMessageCreate(OriginParams):
    """Without `lat` and `lng`, a search uses the account's last position."""

    id: UUID | None = Field(default=None, description="A retry with the same id returns the stored exchange.")
    text: MessageText
    restaurant_id: UUID | None = Field(default=None, description="The restaurant of a draft, unless `text` names one.")


class ChatMessageRead(ApiModel):
    id: UUID
    role: ChatRole
    text: str
    draft_action: DraftActionRead | None
    offers: list[OfferSummary]
    menu_items: list[MenuItemSummary]
    created_at: datetime


class ChatExchangeRead(ApiModel):
    message: ChatMessageRead
    reply: ChatMessageRead


class ChatHistoryParams(PageParams, OriginParams):
    pass


class ChatCursor(BaseModel):
    sequence_number: int = Field(ge=0, lt=2**63)
