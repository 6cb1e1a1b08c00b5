import asyncio
from uuid import uuid4

import pytest

from pjata.assistant.models import ChatMessage
from pjata.assistant.service import CHAT_RATE_LIMIT
from pjata.core.rate_limits import WINDOW, RateLimitCounter
from pjata.integrations.assistant_model import AnswerIntent
from tests.support.factories import TIRANA_CENTRE

ANSWER = AnswerIntent(kind="answer", text="Answer")


async def test_history_is_paged_newest_first(diner_client, send_message, model_mock):
    model_mock.return_value = ANSWER
    await send_message(diner_client, "First")
    await send_message(diner_client, "Second")

    first_page = (await diner_client.get("/chat", params={"limit": 3})).json()
    last_page = (await diner_client.get("/chat", params={"cursor": first_page["nextCursor"]})).json()

    texts = [message["text"] for message in first_page["items"] + last_page["items"]]
    assert (texts, last_page["nextCursor"]) == (["Answer", "Second", "Answer", "First"], None)


async def test_history_omits_other_users_messages(diner_client, owner_client, send_message):
    await send_message(owner_client)

    response = await diner_client.get("/chat")

    assert response.json()["items"] == []


async def test_delete_removes_only_own_messages(diner_client, owner_client, owner, send_message, list_rows):
    await send_message(diner_client)
    await send_message(owner_client)

    await diner_client.delete("/chat")

    assert {message.user_id for message in await list_rows(ChatMessage)} == {owner.id}


async def test_text_is_returned_as_typed(diner_client):
    text = "<script>alert(1)</script> {{count}} 100% _ \\ '"

    response = await diner_client.post("/chat", json={"text": text, **TIRANA_CENTRE})

    assert response.json()["message"]["text"] == text


@pytest.mark.parametrize("body", [{"text": " "}, {"text": "a" * 2001}, {"text": "a\0"}, {"text": "Hello", "lat": 41}])
async def test_invalid_body_returns_422(diner_client, body):
    response = await diner_client.post("/chat", json=body)

    assert response.status_code == 422


@pytest.mark.parametrize("method", ["GET", "POST", "DELETE"])
async def test_guest_gets_401(guest_client, method):
    response = await guest_client.request(method, "/chat", json={"text": "Hello"})

    assert response.status_code == 401


async def test_message_requires_consent(build_client, create_user):
    client = build_client(await create_user(ai_consented_at=None))

    response = await client.post("/chat", json={"text": "Hello"})

    assert (response.status_code, response.json()["code"]) == (403, "consent_required")


async def test_missing_endpoint_returns_503(diner_client, integrations):
    integrations.assistant_model = None

    response = await diner_client.post("/chat", json={"text": "Hello"})

    assert (response.status_code, response.json()["code"]) == (503, "model_not_configured")


@pytest.mark.parametrize(("request_count", "expected_status"), [(59, 201), (60, 429)])
async def test_allows_60_messages_an_hour(diner_client, diner, insert_row, clock, request_count, expected_status):
    key = CHAT_RATE_LIMIT.build_key(diner.id)
    await insert_row(RateLimitCounter(key=key, request_count=request_count, expires_at=clock.get_time() + WINDOW))

    response = await diner_client.post("/chat", json={"text": "Hello"})

    assert response.status_code == expected_status


async def test_retry_returns_stored_reply_without_model_call(diner_client, send_message, model_mock):
    message_id = str(uuid4())
    first_reply = await send_message(diner_client, id=message_id)

    second_reply = await send_message(diner_client, id=message_id)

    assert (second_reply, model_mock.call_count) == (first_reply, 1)


async def test_concurrent_retry_stores_one_exchange(diner_client, send_message, model_mock):
    barrier = asyncio.Barrier(2)

    async def infer_intent(_assistant_input):
        await barrier.wait()
        return ANSWER

    model_mock.side_effect = infer_intent
    message_id = str(uuid4())

    first_reply, second_reply = await asyncio.gather(*(send_message(diner_client, id=message_id) for _ in range(2)))

    assert first_reply == second_reply


async def test_another_users_message_id_returns_409(diner_client, owner_client, send_message):
    message_id = str(uuid4())
    await send_message(owner_client, id=message_id)

    response = await diner_client.post("/chat", json={"id": message_id, "text": "Hello"})

    assert response.status_code == 409


async def test_account_deletion_during_model_call_stores_nothing(diner_client, model_mock, list_rows):
    async def infer_intent(_assistant_input):
        await diner_client.delete("/me")
        return ANSWER

    model_mock.side_effect = infer_intent

    response = await diner_client.post("/chat", json={"text": "Hello"})

    assert (response.status_code, await list_rows(ChatMessage)) == (401, [])


async def test_slow_model_does_not_block_the_feed(diner_client, guest_client, send_message, model_mock, engine):
    call_count = engine.pool.size()
    all_calls_started = asyncio.Barrier(call_count + 1)
    model_released = asyncio.Event()

    async def infer_intent(_assistant_input):
        await all_calls_started.wait()
        await model_released.wait()
        return ANSWER

    model_mock.side_effect = infer_intent

    async with asyncio.TaskGroup() as task_group:
        for _ in range(call_count):
            task_group.create_task(send_message(diner_client))
        await all_calls_started.wait()
        response = await guest_client.get("/offers", params=TIRANA_CENTRE)
        model_released.set()

    assert response.status_code == 200
