from uuid import UUID

from pydantic import Field

from pjata.core.schemas import ApiModel
from pjata.core.text import LocalizedText
from pjata.geo.schemas import NearbyParams
from pjata.restaurants.public_schemas import RestaurantReference


class NearbyMenuItemParams(NearbyParams):
    one_per_restaurant: bool = Field(
        default=False,
        description="Return one item per restaurant, preferring a match with `category`, then food, then a photo.",
    )


class MenuItemSummary(ApiModel):
    id: UUID
    restaurant_id: UUID
    name: LocalizedText
    price_lek: int
    photo_key: str | None
    distance_km: float | None
    restaurant: RestaurantReference


class PublicMenuItem(ApiModel):
    id: UUID
    name: LocalizedText
    description: LocalizedText
    price_lek: int
    photo_key: str | None


class PublicMenuSection(ApiModel):
    id: UUID
    name: LocalizedText
    items: list[PublicMenuItem]


class PublicMenu(ApiModel):
    sections: list[PublicMenuSection] = Field(description="The sections that have a published item.")
