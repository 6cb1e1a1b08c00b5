from datetime import datetime
from uuid import UUID

from pjata.categories.schemas import CategoryRead
from pjata.core.schemas import ApiModel
from pjata.follows.models import FollowTargetType
from pjata.restaurants.public_schemas import RestaurantSummary


class FollowTarget(ApiModel):
    target_type: FollowTargetType
    target_id: UUID


class FollowRead(FollowTarget):
    id: UUID
    user_id: UUID
    created_at: datetime


class FollowingRead(ApiModel):
    """What the user follows, oldest follow first. A restaurant is left out while it is not live."""

    restaurants: list[RestaurantSummary]
    categories: list[CategoryRead]
