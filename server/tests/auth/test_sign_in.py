import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from pjata.auth.codes import send_code
from pjata.auth.models import CodePurpose, OneTimeCode
from pjata.auth.tasks import purge_expired_credentials


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def get_code_error(response):
    [field_error] = response.json()["fieldErrors"]
    assert (response.status_code, field_error["field"]) == (422, "code")
    return field_error["code"]


@pytest.mark.parametrize("language", ["sq", "en"])
async def test_first_sign_in_creates_diner_in_requested_language(create_tokens, request_account, language):
    tokens = await create_tokens("ana@example.com", language)

    account = (await request_account(tokens["accessToken"])).json()
    assert (account["email"], account["role"], account["language"]) == ("ana@example.com", "diner", language)


@pytest.mark.parametrize("email", ["owner@example.com", " Owner@Example.COM ", "owner@example.com\u00a0\n"])
async def test_sign_in_finds_existing_account(create_user, create_tokens, request_account, email):
    user = await create_user(email="owner@example.com")

    tokens = await create_tokens(email)

    assert (await request_account(tokens["accessToken"])).json()["id"] == str(user.id)


async def test_sign_in_after_deletion_creates_new_account(diner, diner_client, create_tokens, request_account):
    await diner_client.delete("/me")

    tokens = await create_tokens(diner.email)

    assert (await request_account(tokens["accessToken"])).json()["id"] != str(diner.id)


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}\n", "{}\u00a0{}", "\u200e{}{}"])
async def test_pasted_code_is_accepted(request_code, submit_code, template):
    code = await request_code()

    response = await submit_code(template.format(code[:3], code[3:]))

    assert response.status_code == 201


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef", "١٢٣٤٥٦"])
async def test_malformed_code_is_field_error(submit_code, code):
    assert get_code_error(await submit_code(code)) == "code_incorrect"


async def test_wrong_code_is_field_error(request_code, submit_code):
    code = await request_code()

    assert get_code_error(await submit_code(build_wrong_code(code))) == "code_incorrect"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 201), (5, 422)])
async def test_code_allows_five_attempts(request_code, submit_code, wrong_attempt_count, expected_status):
    code = await request_code()
    for _ in range(wrong_attempt_count):
        await submit_code(build_wrong_code(code))

    response = await submit_code(code)

    assert response.status_code == expected_status


async def test_concurrent_guesses_do_not_exceed_attempts(request_code, submit_code):
    wrong_code = build_wrong_code(await request_code())

    responses = await asyncio.gather(*(submit_code(wrong_code) for _ in range(20)))

    assert Counter(map(get_code_error, responses)) == {"code_incorrect": 5, "code_expired": 15}


async def test_new_code_resets_attempts(request_code, submit_code):
    wrong_code = build_wrong_code(await request_code())
    for _ in range(5):
        await submit_code(wrong_code)

    response = await submit_code(await request_code())

    assert response.status_code == 201


async def test_code_is_single_use_under_concurrency(request_code, submit_code):
    code = await request_code()

    responses = await asyncio.gather(*(submit_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 201), (600, 422)])
async def test_code_expires_after_ten_minutes(request_code, submit_code, clock, elapsed_seconds, expected_status):
    code = await request_code()
    clock.advance_time(seconds=elapsed_seconds)

    response = await submit_code(code)

    assert response.status_code == expected_status


async def test_new_code_replaces_previous_code(request_code, submit_code):
    previous_code = await request_code()
    await request_code()

    assert get_code_error(await submit_code(previous_code)) == "code_incorrect"


async def test_code_of_another_email_is_refused(request_code, submit_code):
    code = await request_code("ana@example.com")

    assert get_code_error(await submit_code(code, "besa@example.com")) == "code_expired"


async def test_code_of_another_purpose_is_refused(context, session, integrations, submit_code):
    await send_code(context, session, "ana@example.com", "en", CodePurpose.ACCOUNT_DELETION, "127.0.0.1")
    code = integrations.mailer.list_emails()[0].subject[-6:]

    assert get_code_error(await submit_code(code)) == "code_expired"


async def test_code_is_stored_hashed(request_code, session):
    await request_code()

    assert (await session.scalar(select(OneTimeCode.code_hash))).startswith("$argon2id$")


async def test_purge_deletes_only_expired_codes(request_code, context, session, clock):
    await request_code("ana@example.com")
    clock.advance_time(minutes=10)
    await request_code("besa@example.com")

    await purge_expired_credentials(context)

    assert list(await session.scalars(select(OneTimeCode.email))) == ["besa@example.com"]
