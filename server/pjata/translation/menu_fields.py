"""Finds the fields of a menu that lack one language, and stores their translations."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pjata.core.text import LocalizedText
from pjata.menus.models import MenuItem, MenuSection
from pjata.translation.texts import DESCRIPTION_ADAPTER, NAME_ADAPTER

# A batch's response is then about 400 tokens, which the model must write within its timeout.
MAX_BATCH_FIELD_COUNT = 15
MAX_BATCH_CHARACTER_COUNT = 700


@dataclass(frozen=True)
class TextColumn:
    entity: type[MenuSection] | type[MenuItem]
    attribute: InstrumentedAttribute[LocalizedText]
    adapter: TypeAdapter[str]


TEXT_COLUMNS = (
    TextColumn(MenuSection, MenuSection.name, NAME_ADAPTER),
    TextColumn(MenuItem, MenuItem.name, NAME_ADAPTER),
    TextColumn(MenuItem, MenuItem.description, DESCRIPTION_ADAPTER),
)


@dataclass(frozen=True)
class MenuField:
    column: TextColumn
    row_id: UUID
    text: LocalizedText


def count_characters(field: MenuField) -> int:
    return len(field.text["sq"]) + len(field.text["en"])


async def list_untranslated_fields(session: AsyncSession, restaurant_id: UUID) -> list[MenuField]:
    fields = []
    for column in TEXT_COLUMNS:
        has_one_language = (column.attribute["sq"].astext == "") != (column.attribute["en"].astext == "")
        rows = await session.execute(
            select(column.entity.id, column.attribute).where(
                column.entity.restaurant_id == restaurant_id, has_one_language
            )
        )
        fields += [MenuField(column, row_id, text) for row_id, text in rows]
    return fields


def select_batch(fields: Sequence[MenuField]) -> list[MenuField]:
    """Take the shortest fields first, so that a long one that keeps failing does not block the others."""
    candidates = sorted(fields, key=count_characters)[:MAX_BATCH_FIELD_COUNT]
    running_totals = accumulate(map(count_characters, candidates))
    field_count = sum(total <= MAX_BATCH_CHARACTER_COUNT for total in running_totals)
    return candidates[: max(field_count, 1)]


async def store_translation(session: AsyncSession, field: MenuField, translated_text: LocalizedText) -> bool:
    """Compare and swap. Return False when the field was edited or deleted after it was read."""
    entity, attribute = field.column.entity, field.column.attribute
    statement = update(entity).where(entity.id == field.row_id, attribute == field.text)
    if entity is MenuItem:
        statement = statement.values({MenuItem.translated_auto: True})
    return await session.scalar(statement.values({attribute: translated_text}).returning(entity.id)) is not None
