import asyncio

import pytest

from pjata.integrations.push_gateway import GorushPushGateway
from pjata.notifications.delivery import claim_due_notifications
from pjata.notifications.fan_out import fan_out_next_offer
from pjata.notifications.tasks import notify_followers, send_due_pushes


@pytest.fixture
def start_fan_out(create_offer, restaurant, session, clock):
    """Run a new offer's fan-out in `session` up to, but without, its commit."""

    async def start(**overrides):
        offer = await create_offer(restaurant, **overrides)
        assert await fan_out_next_offer(session, clock.get_time())
        return offer

    return start


async def test_fan_out_of_dead_worker_is_repeated_once(
    follower, start_fan_out, session, context, gorush, list_notified_user_ids
):
    await start_fan_out()
    await session.flush()
    await session.invalidate()

    # PostgreSQL releases the closed connection's locks asynchronously.
    async with asyncio.timeout(10):
        while not await list_notified_user_ids():
            await notify_followers(context)
    await send_due_pushes(context)

    assert (await list_notified_user_ids(), gorush.list_tokens()) == ([follower.id], [follower.push_token])


async def test_overlapping_fan_outs_keep_daily_limit(
    follower, create_notified_offer, start_fan_out, session, context, clock, list_notified_user_ids
):
    earlier_time = clock.get_time()
    for _ in range(4):
        await create_notified_offer()
    clock.advance_time(minutes=1)
    await start_fan_out()

    await create_notified_offer(starts_at=earlier_time)
    await session.commit()
    await notify_followers(context)

    assert len(await list_notified_user_ids()) == 5


async def test_running_fan_out_does_not_block_sale(follower, start_fan_out, owner_client):
    offer = await start_fan_out(quantity=3)

    response = await owner_client.post(f"/offers/{offer.id}/sales", json={})

    assert response.json()["quantity"] == 2


async def test_running_fan_out_does_not_block_push_registration(follower, start_fan_out, build_client):
    await start_fan_out()

    response = await build_client(follower).patch("/me", json={"pushToken": "phone-2", "pushPlatform": "ios"})

    assert response.status_code == 200


async def test_push_claimed_by_dead_worker_is_sent_later(
    follower, create_notified_offer, session, context, clock, gorush
):
    await create_notified_offer()
    await claim_due_notifications(session, clock.get_time())
    await session.commit()
    clock.advance_time(seconds=30)

    await send_due_pushes(context)

    assert gorush.list_tokens() == [follower.push_token]


async def test_gateway_outage_keeps_inbox_row_and_delays_push(
    follower, create_notified_offer, context, clock, gorush, list_notified_user_ids
):
    gorush.is_available = False
    await create_notified_offer()
    for _ in range(10):
        await send_due_pushes(context)
        clock.advance_time(minutes=5)
    gorush.is_available = True

    await send_due_pushes(context)

    assert (await list_notified_user_ids(), gorush.list_tokens()) == ([follower.id], [follower.push_token])


async def test_unavailable_gateway_delays_push(
    follower, create_notified_offer, context, integrations, clock, gorush, unavailable_address
):
    await create_notified_offer()
    working_gateway = integrations.push_gateway
    integrations.push_gateway = GorushPushGateway(f"http://{unavailable_address}", "al.pjata.app", timeout_seconds=0.2)
    await send_due_pushes(context)
    integrations.push_gateway = working_gateway
    clock.advance_time(seconds=30)

    await send_due_pushes(context)

    assert gorush.list_tokens() == [follower.push_token]


@pytest.mark.usefixtures("unavailable_broker")
async def test_offer_published_during_broker_outage_notifies_later(
    follower, restaurant, create_offer, owner_client, context, list_notified_user_ids
):
    offer = await create_offer(restaurant, status="draft")
    await asyncio.wait_for(owner_client.post(f"/offers/{offer.id}/publish"), timeout=60)

    await notify_followers(context)

    assert await list_notified_user_ids() == [follower.id]
