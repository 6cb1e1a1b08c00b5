from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.rate_limits import RateLimit, consume_rate_limit
from pjata.core.text import LocalizedText
from pjata.integrations.language_model import ModelNotConfiguredError, ModelResponseError
from pjata.integrations.translator import Translator
from pjata.restaurants.service import get_owned_restaurant
from pjata.translation.menu_fields import list_untranslated_fields, select_batch, store_translation
from pjata.translation.schemas import MenuTranslationProgress, TranslationRead
from pjata.translation.texts import DESCRIPTION_ADAPTER, build_source_text, fill_missing_language, is_translatable
from pjata.users.models import User

TRANSLATION_RATE_LIMIT = RateLimit("translations", requests_per_hour=200)


async def request_translations(
    session: AsyncSession, translator: Translator | None, owner: User, texts: Sequence[LocalizedText], now: datetime
) -> list[str]:
    if not texts:
        return []
    if translator is None:
        raise ModelNotConfiguredError
    await consume_rate_limit(session, TRANSLATION_RATE_LIMIT, owner.id, now)
    # Returns the connection to the pool for the duration of the model call.
    await session.commit()
    return await translator.translate_texts([build_source_text(text) for text in texts])


async def translate_texts(
    session: AsyncSession, translator: Translator | None, owner: User, texts: Sequence[LocalizedText], now: datetime
) -> TranslationRead:
    indexes = [index for index, text in enumerate(texts) if is_translatable(text)]
    translations = await request_translations(session, translator, owner, [texts[index] for index in indexes], now)

    results = list(texts)
    for index, translation in zip(indexes, translations, strict=True):
        translated_text = fill_missing_language(texts[index], translation, DESCRIPTION_ADAPTER)
        if translated_text is None:
            raise ModelResponseError(f"The translation of texts[{index}] is blank or invalid")
        results[index] = translated_text
    return TranslationRead(texts=results)


async def translate_menu_batch(
    session: AsyncSession, translator: Translator | None, owner: User, restaurant_id: UUID, now: datetime
) -> MenuTranslationProgress:
    await get_owned_restaurant(session, owner, restaurant_id)
    batch = select_batch(await list_untranslated_fields(session, restaurant_id))
    translations = await request_translations(session, translator, owner, [field.text for field in batch], now)

    results = [
        (field, translated_text)
        for field, translation in zip(batch, translations, strict=True)
        if (translated_text := fill_missing_language(field.text, translation, field.column.adapter))
    ]
    # A success without progress would make the caller request the same batch forever.
    if batch and not results:
        raise ModelResponseError(f"All {len(batch)} translations of the batch are blank or invalid")

    # Serializes writers of several menu rows, which could otherwise deadlock.
    await get_owned_restaurant(session, owner, restaurant_id, for_update=True)
    translated_count = sum([await store_translation(session, field, text) for field, text in results])
    remaining_fields = await list_untranslated_fields(session, restaurant_id)
    return MenuTranslationProgress(translated_count=translated_count, remaining_count=len(remaining_fields))
