"""Text types for request fields and for content in both languages."""

import unicodedata
from typing import Annotated, Literal

from pydantic import AfterValidator, StringConstraints
from typing_extensions import TypedDict  # Pydantic requires this backport on Python 3.11.

Language = Literal["sq", "en"]
LANGUAGES: tuple[Language, Language] = ("sq", "en")

MAX_NAME_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 1000
# PostgreSQL cannot store a NUL character.
NO_NUL_PATTERN = r"^[^\x00]*$"


def normalize_paragraphs(value: str) -> str:
    return unicodedata.normalize("NFC", value).strip()


def normalize_line(value: str) -> str:
    return " ".join(normalize_paragraphs(value).split())


def limit_text(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, max_length=max_length, pattern=NO_NUL_PATTERN)


Name = Annotated[str, limit_text(MAX_NAME_LENGTH), AfterValidator(normalize_line)]
Description = Annotated[str, limit_text(MAX_DESCRIPTION_LENGTH), AfterValidator(normalize_paragraphs)]


class LocalizedText(TypedDict):
    """Text in both languages. An empty string marks a missing language."""

    sq: str
    en: str


class LocalizedName(TypedDict):
    sq: Name
    en: Name


class LocalizedDescription(TypedDict):
    sq: Description
    en: Description


def build_empty_text() -> LocalizedText:
    return {"sq": "", "en": ""}


def list_missing_languages(text: LocalizedText) -> list[Language]:
    return [language for language in LANGUAGES if not text[language]]
