from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from fastapi import Query
from pydantic import Field, model_validator

from pjata.core.pagination import PageParams
from pjata.core.schemas import MAX_PRICE_LEK, ApiModel, Latitude, Longitude
from pjata.core.text import Name, limit_text
from pjata.geo.distance import Coordinates
from pjata.offers.models import OfferType

DEFAULT_RADIUS_KM = 5
MAX_RADIUS_KM = 25
MAX_ADDRESS_QUERY_LENGTH = 200

RadiusKm = Annotated[float, Field(gt=0, le=MAX_RADIUS_KM)]


class OriginParams(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_origin(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("Expected both lat and lng, or neither")
        return self

    def get_origin(self) -> Coordinates | None:
        return None if self.lat is None or self.lng is None else Coordinates(lat=self.lat, lng=self.lng)


OriginQuery = Annotated[OriginParams, Query()]


class FilterParams(ApiModel):
    """The filters of every public list. A filter that has its default value is off."""

    q: Name = ""
    category: list[UUID] = Field(default=[], max_length=50)
    type: OfferType | None = None
    max_price_lek: int | None = Field(default=None, gt=0, le=MAX_PRICE_LEK)
    open_now: bool = False


class NearbyParams(PageParams, FilterParams, Coordinates):
    radius: RadiusKm = DEFAULT_RADIUS_KM


class SearchTarget(StrEnum):
    RESTAURANT = auto()
    DISH = auto()


class MapPinParams(FilterParams, OriginParams):
    south: Latitude
    west: Longitude = Field(description="Greater than `east` when the bounds cross the antimeridian.")
    north: Latitude
    east: Longitude
    radius: RadiusKm | None = None
    has_offers: bool = False
    target: SearchTarget | None = Field(default=None, description="What `q` is matched against. Both when omitted.")

    @model_validator(mode="after")
    def check_area(self) -> Self:
        if self.south > self.north:
            raise ValueError(f"south={self.south} exceeds north={self.north}")
        if self.radius is not None and self.lat is None:
            raise ValueError("radius requires lat and lng")
        return self


class MapPinOffer(ApiModel):
    discount_percent: int | None
    offer_price_lek: int
    ends_at: datetime


class MapPin(ApiModel):
    id: UUID
    name: str
    lat: float
    lng: float
    category_id: UUID
    offers: list[MapPinOffer] = Field(description="Best first. The badge shows the first one that has not ended.")


class GeocodeParams(OriginParams):
    q: Annotated[str, limit_text(MAX_ADDRESS_QUERY_LENGTH)] = ""


class GeocodeKind(StrEnum):
    LOCALITY = auto()
    ADDRESS = auto()


class GeocodeResult(ApiModel):
    kind: GeocodeKind = Field(description="A locality's coordinates are its centre, too coarse for a restaurant.")
    name: str
    area: str | None = Field(description="The district and town, or the county, that contains the result.")
    label: str = Field(description="The text for an address field or a location header.")
    lat: float
    lng: float


class ReverseGeocodeResult(ApiModel):
    label: str | None = Field(description="District and town, or the town alone. Null outside the coverage.")
    address: str | None = Field(description="Street, house number and town. Null when the street is unknown.")
    is_outside_coverage: bool = Field(description="Whether the point is far from every Albanian locality.")
