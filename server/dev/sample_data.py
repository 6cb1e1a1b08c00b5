"""The shape of `sample_data.toml`."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, Field

from pjata.core.text import LocalizedText, build_empty_text
from pjata.offers.models import OfferType
from pjata.restaurants.hours import Shift


class SampleOffer(BaseModel):
    price_lek: int
    remaining_minutes: int
    type: OfferType = OfferType.DAILY
    quantity: int | None = None
    is_daily_dish: bool = False


class SampleMenuItem(BaseModel):
    section: str
    name: LocalizedText
    description: LocalizedText = Field(default_factory=build_empty_text)
    price_lek: int
    photo: str | None = None
    offer: SampleOffer | None = None


class SampleRestaurant(BaseModel):
    name: str
    owner_email: str = "other-owner@example.com"
    description: LocalizedText
    categories: list[str]
    address: str
    lat: float
    lng: float
    shifts: list[Shift]
    cover: str | None = None
    items: list[SampleMenuItem] = []


class SampleData(BaseModel):
    sections: dict[str, LocalizedText]
    restaurants: list[SampleRestaurant]


def load_sample_data() -> SampleData:
    with Path(__file__).with_suffix(".toml").open("rb") as file:
        return SampleData.model_validate(tomllib.load(file))
