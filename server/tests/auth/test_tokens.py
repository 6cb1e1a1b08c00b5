import asyncio

import pytest

from pjata.auth.tasks import purge_expired_credentials


@pytest.fixture
async def user(create_user):
    return await create_user(push_token="phone-1", push_platform="ios")


@pytest.fixture
async def tokens(create_tokens, user):
    return await create_tokens(user.email)


@pytest.fixture
def refresh_tokens(guest_client):
    async def refresh(refresh_token):
        return await guest_client.post("/auth/refresh", json={"refreshToken": refresh_token})

    return refresh


@pytest.fixture
def revoke_tokens(guest_client):
    async def revoke(tokens, push_token=None):
        body = {"refreshToken": tokens["refreshToken"], "pushToken": push_token}
        (await guest_client.post("/auth/sign-out", json=body)).raise_for_status()

    return revoke


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_expires(tokens, request_account, clock, elapsed_minutes, expected_status):
    clock.advance_time(minutes=elapsed_minutes)

    assert (await request_account(tokens["accessToken"])).status_code == expected_status


async def test_refresh_token_is_refused_as_access_token(tokens, request_account):
    assert (await request_account(tokens["refreshToken"])).status_code == 401


async def test_access_token_is_refused_as_refresh_token(tokens, refresh_tokens):
    assert (await refresh_tokens(tokens["accessToken"])).status_code == 401


@pytest.mark.parametrize("refresh_token", ["", "abc", "a.b.c", "ë\x00"])
async def test_malformed_refresh_token_is_refused(refresh_tokens, refresh_token):
    assert (await refresh_tokens(refresh_token)).status_code == 401


async def test_refresh_returns_valid_access_token(tokens, refresh_tokens, request_account, clock):
    clock.advance_time(hours=1)

    response = await refresh_tokens(tokens["refreshToken"])

    assert (await request_account(response.json()["accessToken"])).status_code == 200


async def test_refresh_retry_after_lost_response_succeeds(tokens, refresh_tokens, clock):
    await refresh_tokens(tokens["refreshToken"])
    clock.advance_time(days=1)

    assert (await refresh_tokens(tokens["refreshToken"])).status_code == 200


async def test_concurrent_refreshes_succeed(tokens, refresh_tokens):
    responses = await asyncio.gather(*(refresh_tokens(tokens["refreshToken"]) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3


async def test_unused_refresh_token_expires(tokens, refresh_tokens, clock):
    clock.advance_time(days=90)

    assert (await refresh_tokens(tokens["refreshToken"])).status_code == 401


async def test_refresh_extends_lifetime(tokens, refresh_tokens, context, clock):
    clock.advance_time(days=60)
    renewed_tokens = (await refresh_tokens(tokens["refreshToken"])).json()
    clock.advance_time(days=60)
    await purge_expired_credentials(context)

    assert (await refresh_tokens(renewed_tokens["refreshToken"])).status_code == 200


@pytest.mark.parametrize(("elapsed_days", "expected"), [(89, "phone-1"), (90, None)])
async def test_expiry_of_last_sign_in_detaches_push_token(
    user, tokens, context, clock, reload_row, elapsed_days, expected
):
    clock.advance_time(days=elapsed_days)

    await purge_expired_credentials(context)

    assert (await reload_row(user)).push_token == expected


async def test_sign_out_revokes_renewed_refresh_token(tokens, refresh_tokens, revoke_tokens, clock):
    clock.advance_time(hours=1)
    renewed_tokens = (await refresh_tokens(tokens["refreshToken"])).json()

    await revoke_tokens(tokens)

    assert (await refresh_tokens(renewed_tokens["refreshToken"])).status_code == 401


async def test_sign_out_keeps_other_phone_signed_in(user, tokens, create_tokens, refresh_tokens, revoke_tokens):
    other_tokens = await create_tokens(user.email)

    await revoke_tokens(tokens)

    assert (await refresh_tokens(other_tokens["refreshToken"])).status_code == 200


@pytest.mark.parametrize(("push_token", "expected"), [("phone-1", None), (None, None), ("phone-2", "phone-1")])
async def test_sign_out_detaches_push_token_of_this_phone(
    user, tokens, revoke_tokens, reload_row, push_token, expected
):
    await revoke_tokens(tokens, push_token)

    assert (await reload_row(user)).push_token == expected


async def test_repeated_sign_out_keeps_push_token_registered_since(
    user, tokens, revoke_tokens, build_client, reload_row
):
    await revoke_tokens(tokens)
    await build_client(user).patch("/me", json={"pushToken": "phone-1", "pushPlatform": "ios"})

    await revoke_tokens(tokens)

    assert (await reload_row(user)).push_token == "phone-1"


async def test_account_deletion_revokes_both_tokens(user, tokens, build_client, request_account, refresh_tokens):
    await build_client(user).delete("/me")

    assert (await request_account(tokens["accessToken"])).status_code == 401
    assert (await refresh_tokens(tokens["refreshToken"])).status_code == 401
