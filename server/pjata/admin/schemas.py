from typing import Annotated

from fastapi import Query
from pydantic import BaseModel, Field

from pjata.core.text import Description, Name
from pjata.restaurants.models import RestaurantStatus

MAX_PAGE_NUMBER = 100_000

PageNumber = Annotated[int, Query(ge=1, le=MAX_PAGE_NUMBER)]


class RestaurantSearchParams(BaseModel):
    q: Name = ""
    status: RestaurantStatus | None = None
    page: int = Field(default=1, ge=1, le=MAX_PAGE_NUMBER)


class SuspensionForm(BaseModel):
    reason: Description = Field(min_length=1)
