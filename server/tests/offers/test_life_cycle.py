import pytest
from sqlalchemy import select

from pjata.offers import tasks
from pjata.offers.models import Offer
from tests.support.validation import ALBANIAN_ONLY, get_error, get_field_errors


@pytest.mark.parametrize(
    ("phase", "action", "expected"),
    [
        ("draft", "publish", "active"),
        ("future_draft", "publish", "scheduled"),
        ("scheduled", "publish", "scheduled"),
        ("active", "publish", "active"),
        ("scheduled", "withdraw", "withdrawn"),
        ("active", "withdraw", "withdrawn"),
        ("withdrawn", "withdraw", "withdrawn"),
    ],
)
async def test_offer_action_sets_status(owner_client, create_offer_in_phase, reload_row, phase, action, expected):
    offer = await create_offer_in_phase(phase)

    response = await owner_client.post(f"/offers/{offer.id}/{action}")

    assert response.json()["status"] == (await reload_row(offer)).status == expected


@pytest.mark.parametrize(
    ("method", "suffix", "phase"),
    [
        *(("POST", "/publish", phase) for phase in ["due_to_end", "expired", "withdrawn"]),
        *(("POST", "/withdraw", phase) for phase in ["draft", "due_to_end", "expired"]),
        *(("POST", "/sales", phase) for phase in ["draft", "scheduled", "due_to_end", "withdrawn"]),
        *(("POST", "/duplicate", phase) for phase in ["draft", "scheduled", "active"]),
        *(("PATCH", "", phase) for phase in ["due_to_end", "expired", "withdrawn"]),
        *(("DELETE", "", phase) for phase in ["scheduled", "active", "expired"]),
    ],
)
async def test_offer_action_in_wrong_state_conflicts(owner_client, create_offer_in_phase, method, suffix, phase):
    offer = await create_offer_in_phase(phase, quantity=3)

    response = await owner_client.request(method, f"/offers/{offer.id}{suffix}", json={})

    assert get_error(response) == (409, "invalid_state")


@pytest.mark.parametrize(("status", "action"), [("draft", "publish"), ("expired", "duplicate")])
async def test_suspended_restaurant_cannot_publish_offers(
    owner_client, session, create_restaurant, create_offer, status, action
):
    offer = await create_offer(await create_restaurant(status="suspended"), status=status)

    response = await owner_client.post(f"/offers/{offer.id}/{action}")

    assert get_error(response) == (409, "restaurant_suspended")
    assert list(await session.scalars(select(Offer.status))) == [status]


async def test_delete_offer_removes_draft(owner_client, create_offer_in_phase, reload_row):
    offer = await create_offer_in_phase("draft")

    response = await owner_client.delete(f"/offers/{offer.id}")

    assert (response.status_code, await reload_row(offer)) == (204, None)


@pytest.mark.parametrize(
    ("phase", "changes", "expected"),
    [
        ("active", {"offerPriceLek": 500}, {"discountPercent": 50, "status": "active"}),
        ("active", {"originalPriceLek": None}, {"discountPercent": None, "offerPriceLek": 700}),
        ("active", {"startsAt": "2027-03-10T12:30+01:00"}, {"status": "scheduled"}),
        ("scheduled", {"startsAt": "2027-03-10T12:00+01:00"}, {"status": "active"}),
        ("draft", {"title": ALBANIAN_ONLY}, {"title": ALBANIAN_ONLY, "status": "draft"}),
    ],
)
async def test_update_offer_stores_changes(owner_client, create_offer_in_phase, phase, changes, expected):
    offer = await create_offer_in_phase(phase)

    await owner_client.patch(f"/offers/{offer.id}", json=changes)

    stored = (await owner_client.get(f"/me/offers/{offer.id}")).json()
    assert {field: stored[field] for field in expected} == expected


@pytest.mark.parametrize(
    ("phase", "changes", "expected"),
    [
        ("active", {"endsAt": "2027-03-10T16:00+01:00"}, {"endsAt": "duration_too_long"}),
        ("active", {"endsAt": "2027-03-10T11:30+01:00"}, {"endsAt": "in_the_past"}),
        ("active", {"offerPriceLek": 1000}, {"originalPriceLek": "not_above_offer_price"}),
        ("active", {"quantity": 0}, {"quantity": "too_small"}),
        ("scheduled", {"title": ALBANIAN_ONLY}, {"title.en": "required"}),
        ("draft", {"startsAt": "2027-03-10T14:00+01:00"}, {"endsAt": "not_after_start"}),
        ("draft", {"startsAt": "0001-01-01T00:00Z"}, {"startsAt": "invalid"}),
        ("draft", {"title": None}, {"title": "invalid"}),
    ],
)
async def test_update_offer_rejects_invalid_merged_values(
    owner_client, create_offer_in_phase, phase, changes, expected
):
    offer = await create_offer_in_phase(phase, type="last_minute")
    previous = (await owner_client.get(f"/me/offers/{offer.id}")).json()

    response = await owner_client.patch(f"/offers/{offer.id}", json=changes)

    assert get_field_errors(response) == expected
    assert (await owner_client.get(f"/me/offers/{offer.id}")).json() == previous


@pytest.mark.parametrize(
    ("phase", "expected"),
    [
        ("due_to_start", "active"),
        ("due_to_end", "expired"),
        *((phase, phase) for phase in ["draft", "scheduled", "active", "withdrawn"]),
    ],
)
async def test_worker_transitions_only_due_offers(context, create_offer_in_phase, reload_row, phase, expected):
    offer = await create_offer_in_phase(phase)

    await tasks.transition_due_offers(context)

    assert (await reload_row(offer)).status == expected


async def test_worker_expires_scheduled_offer_that_ended_during_outage(
    context, create_offer_in_phase, reload_row, clock
):
    offer = await create_offer_in_phase("scheduled")
    clock.advance_time(days=1)

    await tasks.transition_due_offers(context)

    assert (await reload_row(offer)).status == "expired"


async def test_worker_skips_locked_offer(context, session, create_offer_in_phase, reload_row):
    offers = [await create_offer_in_phase("due_to_start") for _ in range(2)]
    await session.get(Offer, offers[0].id, with_for_update=True)

    await tasks.transition_due_offers(context)

    assert [(await reload_row(offer)).status for offer in offers] == ["scheduled", "active"]


async def test_worker_processes_every_batch(context, create_offer_in_phase, reload_row, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    offers = [await create_offer_in_phase("due_to_end") for _ in range(5)]

    await tasks.transition_due_offers(context)

    assert [(await reload_row(offer)).status for offer in offers] == ["expired"] * 5
