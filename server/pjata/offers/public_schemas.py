from datetime import datetime
from uuid import UUID

from pjata.core.schemas import ApiModel
from pjata.core.text import LocalizedText
from pjata.geo.schemas import NearbyParams
from pjata.offers.models import OfferStatus, OfferType
from pjata.restaurants.public_schemas import RestaurantProfile, RestaurantReference


class NearbyOfferParams(NearbyParams):
    is_daily_dish: bool = False


class OfferSummary(ApiModel):
    id: UUID
    restaurant_id: UUID
    menu_item_id: UUID | None
    title: LocalizedText
    type: OfferType
    original_price_lek: int | None
    offer_price_lek: int
    discount_percent: int | None
    starts_at: datetime
    ends_at: datetime
    quantity: int | None
    is_daily_dish: bool
    status: OfferStatus
    image_key: str | None
    distance_km: float | None
    restaurant: RestaurantReference


class OfferDetail(OfferSummary):
    description: LocalizedText
    restaurant: RestaurantProfile
