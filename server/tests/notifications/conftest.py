import json
from uuid import uuid4

import pytest
from sqlalchemy import select
from werkzeug import Response

from pjata.follows.models import Follow
from pjata.integrations.push_gateway import GorushPushGateway
from pjata.notifications.models import Notification
from pjata.notifications.tasks import notify_followers

THREE_KM_FROM_CENTRE = {"last_lat": 41.3275, "last_lng": 19.8547}


class GorushServer:
    """Records the entries of each accepted request, and fails the tokens in `error_by_token`."""

    def __init__(self):
        self.is_available = True
        self.error_by_token = {}
        self.entries = []

    def handle_request(self, request):
        entries = request.json["notifications"]
        if not self.is_available:
            return Response(status=503)
        if not 1 <= len(entries) <= 100:
            return Response(status=400)
        self.entries += entries
        logs = [
            {"notif_id": entry["notif_id"], "error": self.error_by_token[entry["tokens"][0]]}
            for entry in entries
            if entry["tokens"][0] in self.error_by_token
        ]
        return Response(json.dumps({"logs": logs}))

    def list_tokens(self):
        return [token for entry in self.entries for token in entry["tokens"]]


@pytest.fixture
def gorush(httpserver, integrations):
    server = GorushServer()
    httpserver.expect_request("/api/push", method="POST").respond_with_handler(server.handle_request)
    integrations.push_gateway = GorushPushGateway(httpserver.url_for("/"), "al.pjata.app")
    return server


@pytest.fixture
def create_follower(create_user, insert_row, category_ids):
    """Create a user with a push token, 3 km from the centre, who follows `targets` or else the pizza category."""

    async def create(targets=None, **overrides):
        values = {**THREE_KM_FROM_CENTRE, "push_token": uuid4().hex, "push_platform": "android"}
        user = await create_user(**values | overrides)
        for target_type, target_id in (targets or {"category": category_ids["pizza"]}).items():
            follow = Follow(user_id=user.id, target_type=target_type, target_id=target_id, created_at=user.created_at)
            await insert_row(follow)
        return user

    return create


@pytest.fixture
async def follower(create_follower):
    return await create_follower()


@pytest.fixture
def create_notified_offer(create_restaurant, create_offer, context):
    """Create an offer of `restaurant`, or of a new restaurant, and run the fan-out."""

    async def create(restaurant=None, **overrides):
        offer = await create_offer(restaurant or await create_restaurant(), **overrides)
        await notify_followers(context)
        return offer

    return create


@pytest.fixture
def list_notified_user_ids(context):
    async def list_user_ids():
        async with context.session_factory() as session:
            return list(await session.scalars(select(Notification.user_id)))

    return list_user_ids
