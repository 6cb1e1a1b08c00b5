import asyncio

import pytest

PUSH_REGISTRATION = {"pushToken": "phone-1", "pushPlatform": "android"}


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_account_requires_sign_in(guest_client, method):
    assert (await guest_client.request(method, "/me", json={})).status_code == 401


async def test_get_user_returns_defaults(create_user, build_client):
    user = await create_user(email="ana@example.com", ai_consented_at=None)

    response = await build_client(user).get("/me")

    assert response.json() == {
        "id": str(user.id),
        "authId": user.auth_id,
        "email": "ana@example.com",
        "role": "diner",
        "language": "en",
        "theme": "system",
        "notifyRadiusKm": 5,
        "lastLat": None,
        "lastLng": None,
        "pushToken": None,
        "pushPlatform": None,
        "hasAcceptedTerms": False,
        "hasAiConsent": False,
        "deletionRequestedAt": None,
        "createdAt": "2027-03-10T11:00:00Z",
    }


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"language": "sq"},
        {"theme": "dark"},
        {"notifyRadiusKm": 25},
        {"lastLat": 41.328, "lastLng": 19.819},
        {"lastLat": 0, "lastLng": 0},
        {"lastLat": None, "lastLng": None},
        PUSH_REGISTRATION,
        {"pushToken": None, "pushPlatform": None},
        {"hasAcceptedTerms": True},
        {"hasAiConsent": False},
    ],
)
async def test_update_user_changes_only_given_fields(create_user, build_client, changes):
    client = build_client(await create_user(last_lat=40, last_lng=20, push_token="phone-0", push_platform="ios"))
    expected = (await client.get("/me")).json() | changes

    response = await client.patch("/me", json=changes)

    assert response.json() == (await client.get("/me")).json() == expected


@pytest.mark.parametrize(
    ("changes", "field", "code"),
    [
        ({"role": "admin"}, "role", "invalid"),
        ({"role": None}, "role", "invalid"),
        ({"language": "de"}, "language", "invalid"),
        ({"theme": None}, "theme", "invalid"),
        ({"hasAiConsent": None}, "hasAiConsent", "invalid"),
        ({"notifyRadiusKm": 0}, "notifyRadiusKm", "too_small"),
        ({"notifyRadiusKm": 25.1}, "notifyRadiusKm", "too_large"),
        ({"lastLat": 91, "lastLng": 19}, "lastLat", "too_large"),
        ({"lastLat": 41}, "lastLng", "required"),
        ({"lastLat": None, "lastLng": 19}, "lastLat", "required"),
        ({"pushToken": "phone-1"}, "pushPlatform", "required"),
        ({"pushPlatform": "ios"}, "pushToken", "required"),
        (PUSH_REGISTRATION | {"pushToken": "a\x00"}, "pushToken", "invalid"),
        (PUSH_REGISTRATION | {"pushToken": "a" * 1001}, "pushToken", "too_long"),
    ],
)
async def test_update_user_rejects_invalid_field(diner_client, changes, field, code):
    response = await diner_client.patch("/me", json=changes)

    assert response.json()["fieldErrors"] == [{"field": field, "code": code}]


async def test_update_user_does_not_change_email(diner, diner_client):
    response = await diner_client.patch("/me", json={"email": "other@example.com"})

    assert response.json()["email"] == diner.email


async def test_becoming_owner_accepts_terms(diner_client):
    account = (await diner_client.patch("/me", json={"role": "owner"})).json()

    assert (account["role"], account["hasAcceptedTerms"]) == ("owner", True)


@pytest.mark.parametrize(
    ("field", "column"), [("hasAcceptedTerms", "terms_accepted_at"), ("hasAiConsent", "ai_consented_at")]
)
async def test_repeated_consent_keeps_first_time(create_user, build_client, reload_row, clock, field, column):
    user = await create_user(ai_consented_at=None)
    first_time = clock.get_time()
    await build_client(user).patch("/me", json={field: True})
    clock.advance_time(days=1)

    await build_client(user).patch("/me", json={field: True})

    assert getattr(await reload_row(user), column) == first_time


@pytest.mark.parametrize("changes", [{"role": "diner"}, {"hasAcceptedTerms": False}])
async def test_restaurant_owner_keeps_role_and_terms(owner_client, restaurant, changes):
    assert (await owner_client.patch("/me", json=changes)).status_code == 409


async def test_owner_without_restaurant_can_become_diner(owner_client):
    assert (await owner_client.patch("/me", json={"role": "diner"})).json()["role"] == "diner"


async def test_push_token_moves_to_latest_account(diner, diner_client, owner, owner_client, reload_row):
    await diner_client.patch("/me", json=PUSH_REGISTRATION)

    await owner_client.patch("/me", json=PUSH_REGISTRATION)

    assert [(await reload_row(user)).push_token for user in (diner, owner)] == [None, "phone-1"]


async def test_concurrent_registrations_of_one_push_token_succeed(create_user, build_client):
    clients = [build_client(await create_user()) for _ in range(6)]

    responses = await asyncio.gather(*(client.patch("/me", json=PUSH_REGISTRATION) for client in clients))

    assert [response.status_code for response in responses] == [200] * 6
