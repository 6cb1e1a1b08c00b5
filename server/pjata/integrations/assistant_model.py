"""Turns a chat message into a typed intent. The model has no tools: the server decides what an intent may do."""

from typing import Annotated, Literal, Protocol
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from pjata.core.settings import Settings
from pjata.core.text import Language, LocalizedDescription, LocalizedName, Name, limit_text, normalize_paragraphs
from pjata.integrations.language_model import LanguageModel, build_messages, build_text_model, load_prompt

MAX_MESSAGE_LENGTH = 2000
MAX_DURATION_MINUTES = 366 * 24 * 60

MessageText = Annotated[str, limit_text(MAX_MESSAGE_LENGTH), Field(min_length=1), AfterValidator(normalize_paragraphs)]
ClockTime = Annotated[
    str, Field(pattern=r"^(([01]?[0-9]|2[0-3]):[0-5][0-9]|24:00)$"), AfterValidator(lambda value: value.zfill(5))
]


class RestaurantOption(BaseModel):
    id: UUID
    name: str


class HistoryEntry(BaseModel):
    role: str
    text: str


class AssistantInput(BaseModel):
    language: Language
    local_time: str
    is_owner: bool
    restaurants: list[RestaurantOption]
    section_names: list[str]
    categories: list[str]
    history: list[HistoryEntry]
    message: str


class AnswerIntent(BaseModel):
    kind: Literal["answer"]
    text: MessageText


class SearchIntent(BaseModel):
    kind: Literal["search"]
    query: Name | None = None
    category: str | None = None
    max_price: int | None = None
    is_old_lek: bool = False
    radius_km: float | None = Field(default=None, allow_inf_nan=False)
    is_last_minute: bool = False
    is_daily_dish: bool = False


class OfferIntent(BaseModel):
    kind: Literal["offer"]
    restaurant_id: str | None = None
    title: LocalizedName | None = None
    price: int | None = None
    original_price: int | None = None
    discount_percent: int | None = None
    is_old_lek: bool = False
    is_last_minute: bool = False
    is_daily_dish: bool = False
    day_offset: int = Field(default=0, ge=0, le=366)
    start_time: ClockTime | None = None
    end_time: ClockTime | None = None
    duration_minutes: int | None = Field(default=None, ge=0, le=MAX_DURATION_MINUTES)
    quantity: int | None = None


class MenuItemIntent(BaseModel):
    kind: Literal["menu_item"]
    restaurant_id: str | None = None
    name: LocalizedName | None = None
    description: LocalizedDescription | None = None
    section_name: LocalizedName | None = None
    price: int | None = None
    is_old_lek: bool = False


Intent = AnswerIntent | SearchIntent | OfferIntent | MenuItemIntent


class AssistantOutput(BaseModel):
    intent: Intent


class AssistantModel(Protocol):
    async def infer_intent(self, assistant_input: AssistantInput) -> Intent:
        """Return what `assistant_input.message` asks for, or raise `ModelError`."""


class LanguageModelAssistant:
    def __init__(self, model: LanguageModel) -> None:
        self.model = model

    async def infer_intent(self, assistant_input: AssistantInput) -> Intent:
        messages = build_messages(load_prompt("assistant"), assistant_input)
        return (await self.model.complete_json(messages, AssistantOutput)).intent


def build_assistant_model(settings: Settings) -> AssistantModel | None:
    model = build_text_model(settings)
    return LanguageModelAssistant(model) if model else None
