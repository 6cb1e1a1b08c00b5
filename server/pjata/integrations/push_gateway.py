"""Push delivery through Gorush, which forwards each push to APNs or FCM."""

import asyncio
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

import httpx
from pydantic import BaseModel, ValidationError

from pjata.core.settings import Settings
from pjata.users.models import PushPlatform

MAX_BATCH_SIZE = 100
TIMEOUT_SECONDS = 10
# The app creates a notification channel with this id.
ANDROID_CHANNEL_ID = "offers"
GORUSH_PLATFORMS = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
INVALID_TOKEN_ERRORS = (
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)


@dataclass(frozen=True)
class Push:
    id: UUID
    token: str
    platform: PushPlatform
    title: str
    message: str
    offer_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class PushFailure:
    push_id: UUID
    error: str
    is_token_invalid: bool


class PushGatewayError(Exception):
    """The gateway returned no result for the batch."""


class PushGateway(Protocol):
    async def send_pushes(self, pushes: Sequence[Push], now: datetime) -> list[PushFailure]:
        """Send at most `MAX_BATCH_SIZE` pushes and return those that failed, or raise `PushGatewayError`."""


class GorushLogEntry(BaseModel):
    notif_id: UUID
    error: str


class GorushResponse(BaseModel):
    """Gorush answers 200 also when delivery fails. It fills `logs` only when configured with `core.sync: true`."""

    logs: list[GorushLogEntry] | None


class GorushPushGateway:
    def __init__(self, base_url: str, ios_bundle_id: str, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self.base_url = base_url
        self.ios_bundle_id = ios_bundle_id
        self.timeout_seconds = timeout_seconds
        # An HTTP client cannot outlive a task's event loop, so only its slowest part is shared.
        self.ssl_context = httpx.create_ssl_context()

    def build_entry(self, push: Push, now: datetime) -> dict[str, object]:
        entry: dict[str, object] = {
            "notif_id": str(push.id),
            "tokens": [push.token],
            "platform": GORUSH_PLATFORMS[push.platform],
            "title": push.title,
            "message": push.message,
            # expo-notifications exposes only the `body` key of the payload to the app.
            "data": {"body": {"offerId": str(push.offer_id)}},
        }
        # With `collapse_id` and `tag`, a push that is sent again after a lost response replaces the first.
        if push.platform == PushPlatform.IOS:
            return entry | {
                "topic": self.ios_bundle_id,
                "push_type": "alert",
                "sound": "default",
                "expiration": int(push.expires_at.timestamp()),
                "collapse_id": str(push.id),
            }
        ttl_seconds = math.ceil((push.expires_at - now).total_seconds())
        notification = {"channel_id": ANDROID_CHANNEL_ID, "tag": str(push.id)}
        return entry | {"android": {"priority": "high", "ttl": f"{ttl_seconds}s", "notification": notification}}

    async def send_pushes(self, pushes: Sequence[Push], now: datetime) -> list[PushFailure]:
        body = {"notifications": [self.build_entry(push, now) for push in pushes]}
        client = httpx.AsyncClient(base_url=self.base_url, verify=self.ssl_context, timeout=None)
        try:
            async with asyncio.timeout(self.timeout_seconds), client:
                response = await client.post("/api/push", json=body)
            logs = GorushResponse.model_validate_json(response.raise_for_status().content).logs
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            raise PushGatewayError(f"POST /api/push failed: {error!r}") from error
        return [
            PushFailure(entry.notif_id, entry.error, any(text in entry.error for text in INVALID_TOKEN_ERRORS))
            for entry in logs or []
        ]


def build_push_gateway(settings: Settings) -> PushGateway:
    return GorushPushGateway(settings.push_gateway_url, settings.ios_bundle_id)
