"""Writes to a user's thread. Each one locks the user's row, which serializes retries and account deletion."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant.history import read_messages, resolve_origin
from pjata.assistant.model_input import build_assistant_input
from pjata.assistant.models import ChatMessage, ChatRole
from pjata.assistant.proposals import propose_draft
from pjata.assistant.replies import Reply
from pjata.assistant.schemas import ChatExchangeRead, ChatMessageCreate
from pjata.assistant.search import answer_search
from pjata.core.entities import reserve_id
from pjata.core.rate_limits import RateLimit, consume_rate_limit
from pjata.integrations.assistant_model import AnswerIntent, AssistantModel, SearchIntent
from pjata.integrations.language_model import ModelNotConfiguredError
from pjata.restaurants.models import Restaurant
from pjata.restaurants.service import get_owned_restaurant
from pjata.users.models import User
from pjata.users.service import lock_user

CHAT_RATE_LIMIT = RateLimit("chat_messages", requests_per_hour=60)

Exchange = tuple[ChatMessage, ChatMessage]


async def send_message(
    session: AsyncSession, model: AssistantModel | None, user: User, values: ChatMessageCreate, now: datetime
) -> ChatExchangeRead:
    """Store the message only together with its reply, so that a failure leaves nothing to reconcile on retry."""
    exchange = await find_exchange(session, user, values.id)
    if exchange is None:
        reply = await generate_reply(session, model, user, values, now)
        await lock_user(session, user)
        # A concurrent retry may have been stored during the model call.
        concurrent_exchange = await find_exchange(session, user, values.id)
        exchange = concurrent_exchange or await store_exchange(session, user, values, reply, now)
    message_read, reply_read = await read_messages(session, user, exchange, resolve_origin(user, values), now)
    return ChatExchangeRead(message=message_read, reply=reply_read)


async def delete_messages(session: AsyncSession, user: User) -> None:
    await lock_user(session, user)
    await session.execute(delete(ChatMessage).where(ChatMessage.user_id == user.id))


async def generate_reply(
    session: AsyncSession, model: AssistantModel | None, user: User, values: ChatMessageCreate, now: datetime
) -> Reply:
    if model is None:
        raise ModelNotConfiguredError
    if values.restaurant_id:
        await get_owned_restaurant(session, user, values.restaurant_id)
    await consume_rate_limit(session, CHAT_RATE_LIMIT, user.id, now)
    restaurants = list(await session.scalars(select(Restaurant).filter_by(owner_id=user.id).order_by(Restaurant.name)))
    assistant_input = await build_assistant_input(session, user, values, restaurants, now)
    # Returns the connection to the pool for the duration of the model call.
    await session.commit()
    intent = await model.infer_intent(assistant_input)

    if isinstance(intent, AnswerIntent):
        return Reply(intent.text)
    if isinstance(intent, SearchIntent):
        return await answer_search(session, intent, resolve_origin(user, values), user.language, now)
    return await propose_draft(session, user, intent, restaurants, values.restaurant_id, now)


async def find_exchange(session: AsyncSession, user: User, message_id: UUID | None) -> Exchange | None:
    if message_id is None:
        return None
    reply = await session.scalar(select(ChatMessage).filter_by(user_id=user.id, reply_to_id=message_id))
    message = await session.get(ChatMessage, message_id) if reply else None
    return (message, reply) if message and reply else None


async def store_exchange(
    session: AsyncSession, user: User, values: ChatMessageCreate, reply: Reply, now: datetime
) -> Exchange:
    message_id = await reserve_id(session, ChatMessage, values.id)
    message = ChatMessage(id=message_id, user_id=user.id, role=ChatRole.USER, text=values.text, created_at=now)
    reply_message = ChatMessage(
        user_id=user.id,
        role=ChatRole.ASSISTANT,
        text=reply.text,
        reply_to_id=message_id,
        draft_action=reply.draft_action.model_dump(mode="json") if reply.draft_action else None,
        offer_ids=reply.offer_ids,
        menu_item_ids=reply.menu_item_ids,
        created_at=now,
    )
    session.add_all([message, reply_message])
    await session.flush()
    return message, reply_message
