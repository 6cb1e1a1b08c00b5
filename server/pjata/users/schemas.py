from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from pjata.core.schemas import ApiModel, Latitude, Longitude
from pjata.core.text import Language
from pjata.users.models import MAX_NOTIFY_RADIUS_KM, PushPlatform, Theme, UserRole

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

    role: UserRole | MISSING = MISSING
    language: Language | MISSING = MISSING
    theme: Theme | MISSING = MISSING
    notify_radius_km: NotifyRadiusKm | MISSING = MISSING
    last_lat: Latitude | MISSING | None = MISSING
    last_lng: Longitude | MISSING | None = MISSING
    push_token: PushToken | MISSING | None = MISSING
    push_platform: PushPlatform | MISSING | None = MISSING
    has_accepted_terms: bool | MISSING = MISSING
    has_ai_consent: bool | MISSING = MISSING
