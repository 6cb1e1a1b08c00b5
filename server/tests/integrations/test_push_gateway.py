from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from pjata.integrations.push_gateway import GorushPushGateway, Push, PushFailure, PushGatewayError
from pjata.users.models import PushPlatform

NOW = datetime.fromtimestamp(1_800_000_000, UTC)
PUSH = Push(
    id=uuid4(),
    token="phone-1",
    platform=PushPlatform.IOS,
    title="Trileçe, 50% ulje",
    message="Ëmbëltore Lule · 125 L",
    offer_id=uuid4(),
    expires_at=NOW + timedelta(hours=1),
)
COMMON_FIELDS = {
    "notif_id": str(PUSH.id),
    "tokens": ["phone-1"],
    "title": PUSH.title,
    "message": PUSH.message,
    "data": {"body": {"offerId": str(PUSH.offer_id)}},
}
IOS_FIELDS = {
    "platform": 1,
    "topic": "al.pjata.app",
    "push_type": "alert",
    "sound": "default",
    "expiration": 1_800_003_600,
    "collapse_id": str(PUSH.id),
}
ANDROID_FIELDS = {
    "platform": 2,
    "android": {"priority": "high", "ttl": "3600s", "notification": {"channel_id": "offers", "tag": str(PUSH.id)}},
}


@pytest.fixture
def gateway(httpserver):
    return GorushPushGateway(httpserver.url_for("/"), "al.pjata.app")


@pytest.fixture
def push_endpoint(httpserver):
    return httpserver.expect_request("/api/push", method="POST")


@pytest.mark.parametrize(
    ("platform", "platform_fields"), [(PushPlatform.IOS, IOS_FIELDS), (PushPlatform.ANDROID, ANDROID_FIELDS)]
)
async def test_send_pushes_posts_platform_payload(gateway, push_endpoint, httpserver, platform, platform_fields):
    push_endpoint.respond_with_json({"counts": 1, "logs": [], "success": "ok"})

    await gateway.send_pushes([replace(PUSH, platform=platform)], NOW)

    [(request, _)] = httpserver.log
    assert request.json == {"notifications": [COMMON_FIELDS | platform_fields]}


@pytest.mark.parametrize("logs", [[], None])
async def test_empty_logs_mean_no_failure(gateway, push_endpoint, logs):
    push_endpoint.respond_with_json({"counts": 1, "logs": logs, "success": "ok"})

    assert await gateway.send_pushes([PUSH], NOW) == []


@pytest.mark.parametrize(
    ("error", "is_token_invalid"),
    [
        ("Unregistered", True),
        ("NotRegistered", True),
        ("Requested entity was not found.", True),
        ("The registration token is not a valid FCM registration token", True),
        ("TooManyRequests", False),
        ("ExpiredProviderToken", False),
    ],
)
async def test_log_entry_becomes_failure(gateway, push_endpoint, error, is_token_invalid):
    entry = {"notif_id": str(PUSH.id), "type": "failed-push", "token": "**one**", "error": error}
    push_endpoint.respond_with_json({"counts": 1, "logs": [entry], "success": "ok"})

    assert await gateway.send_pushes([PUSH], NOW) == [PushFailure(PUSH.id, error, is_token_invalid)]


@pytest.mark.parametrize(("status", "body"), [(400, '{"code": 400}'), (502, ""), (200, "<html>"), (200, "{}")])
async def test_unexpected_response_raises_error(gateway, push_endpoint, status, body):
    push_endpoint.respond_with_data(body, status=status)

    with pytest.raises(PushGatewayError):
        await gateway.send_pushes([PUSH], NOW)


async def test_unreachable_gateway_raises_error(refusing_address):
    with pytest.raises(PushGatewayError, match="ConnectError"):
        await GorushPushGateway(f"http://{refusing_address}", "al.pjata.app").send_pushes([PUSH], NOW)


async def test_hanging_gateway_times_out(hanging_address):
    gateway = GorushPushGateway(f"http://{hanging_address}", "al.pjata.app", timeout_seconds=0.2)

    with pytest.raises(PushGatewayError, match="TimeoutError"):
        await gateway.send_pushes([PUSH], NOW)
