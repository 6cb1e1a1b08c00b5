"""The base model and the value types that every request and response shares."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_PRICE_LEK = 1_000_000
MIN_YEAR = 2000
MAX_YEAR = 2099


def normalize_time(time: datetime) -> datetime:
    """Convert `time` to UTC, in which a difference is elapsed time. The year range prevents an overflow."""
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year={time.year}; expected {MIN_YEAR} to {MAX_YEAR}")
    return time.astimezone(UTC)


Instant = Annotated[AwareDatetime, AfterValidator(normalize_time)]
PriceLek = Annotated[int, Field(gt=0, le=MAX_PRICE_LEK, strict=True)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )
