from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from pjata.core.schemas import ApiModel, Latitude, Longitude
from pjata.core.text import Language
from pjata.users.models import MAX_NOTIFY_RADIUS_KM, PushPlatform, Theme, UserRole

OMITTED: Any = None

# Printable ASCII covers APNs and FCM tokens, and keeps the value within the size of an index entry.
PushToken = Annotated[str, Field(max_length=1000, pattern=r"^[!-~]+$")]
NotifyRadiusKm = Annotated[float, Field(gt=0, le=MAX_NOTIFY_RADIUS_KM)]


class UserRead(ApiModel):
    id: UUID
    auth_id: str
    email: str
    role: UserRole
    language: Language
    theme: Theme
    notify_radius_km: float
    last_lat: float | None
    last_lng: float | None
    push_token: str | None
    push_platform: PushPlatform | None
    has_accepted_terms: bool
    has_ai_consent: bool
    deletion_requested_at: datetime | None
    created_at: datetime


class UserUpdate(ApiModel):
    """`lastLat` and `lastLng` are sent together. A `pushToken` needs `pushPlatform`; null detaches the token."""

    role: UserRole = OMITTED
    language: Language = OMITTED
    theme: Theme = OMITTED
    notify_radius_km: NotifyRadiusKm = OMITTED
    last_lat: Latitude | None = None
    last_lng: Longitude | None = None
    push_token: PushToken | None = None
    push_platform: PushPlatform | None = None
    has_accepted_terms: bool = OMITTED
    has_ai_consent: bool = OMITTED
