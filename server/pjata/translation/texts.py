"""Fills the missing language of a two-language text."""

from pydantic import TypeAdapter, ValidationError

from pjata.core.text import Description, LocalizedText, Name, list_missing_languages
from pjata.integrations.translator import SourceText

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)
DESCRIPTION_ADAPTER: TypeAdapter[str] = TypeAdapter(Description)


def is_translatable(text: LocalizedText) -> bool:
    return len(list_missing_languages(text)) == 1


def build_source_text(text: LocalizedText) -> SourceText:
    return SourceText(text=text["sq"] or text["en"], target_language=list_missing_languages(text)[0])


def fill_missing_language(text: LocalizedText, translation: str, adapter: TypeAdapter[str]) -> LocalizedText | None:
    """Return None when `translation` is blank, or is a value that an editor could not save."""
    try:
        value = adapter.validate_python(translation)
    except ValidationError:
        return None
    return {"sq": text["sq"] or value, "en": text["en"] or value} if value else None
