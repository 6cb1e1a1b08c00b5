from uuid import UUID

from pjata.core.schemas import ApiModel
from pjata.core.text import LocalizedText
from pjata.geo.schemas import NearbyParams
from pjata.restaurants.hours import Hours, OpenStatus


class NearbyRestaurantParams(NearbyParams):
    has_offers: bool = False


class RestaurantReference(ApiModel):
    id: UUID
    name: str
    category_ids: list[UUID]


class RestaurantSummary(RestaurantReference):
    address: str
    lat: float
    lng: float
    cover_key: str | None
    open_status: OpenStatus | None
    active_offer_count: int
    distance_km: float | None


class RestaurantProfile(RestaurantSummary):
    description: LocalizedText
    phone: str
    hours: Hours
