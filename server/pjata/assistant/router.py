from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pjata.assistant import draft_service, history, service
from pjata.assistant.schemas import ChatExchangeRead, ChatHistoryParams, ChatMessageCreate, ChatMessageRead
from pjata.auth.dependencies import CurrentOwner, CurrentUser, require_ai_consent
from pjata.core.dependencies import Context, Now, Session
from pjata.core.pagination import Page

router = APIRouter(tags=["assistant"])


@router.get("/chat")
async def list_chat_messages(
    params: Annotated[ChatHistoryParams, Query()], user: CurrentUser, session: Session, now: Now
) -> Page[ChatMessageRead]:
    """Return the thread, newest message first."""
    return await history.list_messages(session, user, params, now)


@router.post("/chat", status_code=201, dependencies=[Depends(require_ai_consent)])
async def send_chat_message(
    body: ChatMessageCreate, user: CurrentUser, context: Context, session: Session, now: Now
) -> ChatExchangeRead:
    return await service.send_message(session, context.integrations.assistant_model, user, body, now)


@router.delete("/chat", status_code=204)
async def delete_chat_messages(user: CurrentUser, session: Session) -> None:
    await service.delete_messages(session, user)


@router.post("/chat/{message_id}/confirm")
async def confirm_chat_draft(message_id: UUID, owner: CurrentOwner, session: Session, now: Now) -> ChatMessageRead:
    """Publish the draft. If an editor has already published `payload.id`, only mark the draft confirmed."""
    return await draft_service.confirm_draft(session, owner, message_id, now)


@router.post("/chat/{message_id}/discard")
async def discard_chat_draft(message_id: UUID, user: CurrentUser, session: Session, now: Now) -> ChatMessageRead:
    return await draft_service.discard_draft(session, user, message_id, now)
