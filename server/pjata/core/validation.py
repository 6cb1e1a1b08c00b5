"""Rules for text in both languages. Each returns its errors, so that a response can list all of them."""

from collections.abc import Sequence

from pjata.core.errors import FieldError, FieldErrorCode, InvalidFieldsError
from pjata.core.text import LocalizedText, list_missing_languages


def raise_field_errors(field_errors: Sequence[FieldError]) -> None:
    if field_errors:
        raise InvalidFieldsError(field_errors)


def check_both_languages(field: str, text: LocalizedText) -> list[FieldError]:
    return [
        FieldError(field=f"{field}.{language}", code=FieldErrorCode.REQUIRED)
        for language in list_missing_languages(text)
    ]


def check_any_language(field: str, text: LocalizedText) -> list[FieldError]:
    return [] if any(text.values()) else check_both_languages(field, text)


def check_both_languages_or_neither(field: str, text: LocalizedText) -> list[FieldError]:
    return check_both_languages(field, text) if any(text.values()) else []
