import asyncio

import pytest
from sqlalchemy import update

from pjata.notifications.tasks import send_due_pushes
from pjata.offers.models import Offer
from pjata.restaurants.models import Restaurant
from pjata.users.models import User


@pytest.mark.parametrize(
    ("language", "original_price_lek", "expected"),
    [
        ("en", 2000, ("Pizza Margherita, 40% off", "Piceri Vatra · 1,200 L")),
        ("sq", 2000, ("Pica Margarita, 40% ulje", "Piceri Vatra · 1.200 L")),
        ("en", None, ("Pizza Margherita", "Piceri Vatra · 1,200 L")),
        ("en", 1201, ("Pizza Margherita", "Piceri Vatra · 1,200 L")),
    ],
)
async def test_push_text_uses_language_of_user(
    create_follower, create_notified_offer, context, gorush, language, original_price_lek, expected
):
    await create_follower(language=language)
    await create_notified_offer(original_price_lek=original_price_lek, offer_price_lek=1200)

    await send_due_pushes(context)

    assert [(entry["title"], entry["message"]) for entry in gorush.entries] == [expected]


async def test_push_keeps_title_as_typed(follower, create_notified_offer, context, gorush):
    await create_notified_offer(title={"sq": "Pica", "en": "<script> {{count}} {percent}"})

    await send_due_pushes(context)

    assert gorush.entries[0]["title"] == "<script> {{count}} {percent}, 30% off"


async def test_push_carries_offer_id_and_expires_with_offer(follower, create_notified_offer, context, gorush):
    offer = await create_notified_offer()

    await send_due_pushes(context)

    [entry] = gorush.entries
    assert (entry["data"]["body"]["offerId"], entry["android"]["ttl"]) == (str(offer.id), "7200s")


@pytest.mark.parametrize(
    "statement",
    [
        update(Offer).values(status="withdrawn"),
        update(Offer).values(status="expired"),
        update(Restaurant).values(status="draft"),
        update(Restaurant).values(status="suspended"),
        update(User).values(push_token=None),
    ],
    ids=["withdrawn", "expired", "unpublished", "suspended", "no push token"],
)
async def test_change_after_fan_out_cancels_push(follower, create_notified_offer, session, context, gorush, statement):
    await create_notified_offer()
    await session.execute(statement)
    await session.commit()

    await send_due_pushes(context)

    assert gorush.entries == []


async def test_push_is_not_sent_after_end_time(follower, create_notified_offer, clock, context, gorush):
    offer = await create_notified_offer()
    clock.set_time(offer.ends_at)

    await send_due_pushes(context)

    assert gorush.entries == []


async def test_only_invalid_token_is_removed(create_follower, create_notified_offer, context, gorush, reload_row):
    users = [await create_follower(push_token=token) for token in ("valid", "invalid", "throttled")]
    gorush.error_by_token = {"invalid": "Unregistered", "throttled": "TooManyRequests"}
    await create_notified_offer()

    await send_due_pushes(context)

    assert [(await reload_row(user)).push_token for user in users] == ["valid", None, "throttled"]


async def test_only_transient_failure_is_retried(create_follower, create_notified_offer, context, gorush, clock):
    for token in ("valid", "invalid", "throttled"):
        await create_follower(push_token=token)
    gorush.error_by_token = {"invalid": "Unregistered", "throttled": "TooManyRequests"}
    await create_notified_offer()
    await send_due_pushes(context)
    clock.advance_time(seconds=30)

    await send_due_pushes(context)

    assert gorush.list_tokens()[3:] == ["throttled"]


async def test_retry_delay_doubles_up_to_four_minutes(follower, create_notified_offer, context, gorush, clock):
    gorush.error_by_token = {follower.push_token: "InternalServerError"}
    await create_notified_offer()

    attempt_seconds = []
    for elapsed_seconds in range(0, 720, 30):
        await send_due_pushes(context)
        if len(gorush.entries) > len(attempt_seconds):
            attempt_seconds.append(elapsed_seconds)
        clock.advance_time(seconds=30)

    assert attempt_seconds == [0, 30, 90, 210, 450, 690]


@pytest.mark.parametrize("worker_count", [1, 3])
async def test_backlog_over_batch_size_is_sent_once(
    create_follower, create_notified_offer, context, gorush, worker_count
):
    users = [await create_follower() for _ in range(101)]
    await create_notified_offer()

    await asyncio.gather(*(send_due_pushes(context) for _ in range(worker_count)))

    assert sorted(gorush.list_tokens()) == sorted(user.push_token for user in users)


async def test_shared_phone_gets_only_pushes_of_current_account(
    create_follower, create_notified_offer, build_client, context, gorush
):
    await create_follower(push_token="shared-phone")
    current_client = build_client(await create_follower(push_token=None))
    await create_notified_offer()
    await current_client.patch("/me", json={"pushToken": "shared-phone", "pushPlatform": "ios"})

    await send_due_pushes(context)

    [notification] = (await current_client.get("/notifications")).json()["items"]
    assert [entry["notif_id"] for entry in gorush.entries] == [notification["id"]]
