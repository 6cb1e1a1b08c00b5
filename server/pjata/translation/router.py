from uuid import UUID

from fastapi import APIRouter, Depends

from pjata.auth.dependencies import CurrentOwner, require_ai_consent
from pjata.core.dependencies import Context, Now, Session
from pjata.translation import service
from pjata.translation.schemas import MenuTranslationProgress, TranslationCreate, TranslationRead

router = APIRouter(tags=["translation"], dependencies=[Depends(require_ai_consent)])


@router.post("/translate")
async def translate_texts(
    body: TranslationCreate, owner: CurrentOwner, context: Context, session: Session, now: Now
) -> TranslationRead:
    """Return `texts` in order, filling each one that lacks exactly one language. Nothing is stored."""
    return await service.translate_texts(session, context.integrations.translator, owner, body.texts, now)


@router.post("/restaurants/{restaurant_id}/menu/translate")
async def translate_menu_batch(
    restaurant_id: UUID, owner: CurrentOwner, context: Context, session: Session, now: Now
) -> MenuTranslationProgress:
    """Translate and store the next batch. Repeat until `remainingCount` is 0; a batch with no usable result is 503."""
    return await service.translate_menu_batch(session, context.integrations.translator, owner, restaurant_id, now)
