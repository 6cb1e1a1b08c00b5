from pydantic import Field

from pjata.core.schemas import ApiModel
from pjata.core.text import LocalizedDescription, LocalizedText

# At the maximum length, this many texts and their translations fit a context of 4,096 tokens.
MAX_TEXT_COUNT = 4


class TranslationCreate(ApiModel):
    texts: list[LocalizedDescription] = Field(min_length=1, max_length=MAX_TEXT_COUNT)


class TranslationRead(ApiModel):
    texts: list[LocalizedText]


class MenuTranslationProgress(ApiModel):
    """Counts of fields: each section name, item name and item description is one."""

    translated_count: int
    remaining_count: int
