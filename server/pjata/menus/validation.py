"""Menu item rules. The app has the same rules, and `contracts/validation-cases.json` tests both."""

from typing import Protocol

from pjata.core.errors import FieldError
from pjata.core.text import LocalizedText
from pjata.core.validation import (
    check_any_language,
    check_both_languages,
    check_both_languages_or_neither,
)


class MenuItemText(Protocol):
    @property
    def name(self) -> LocalizedText: ...

    @property
    def description(self) -> LocalizedText: ...


def list_item_draft_errors(item: MenuItemText) -> list[FieldError]:
    return check_any_language("name", item.name)


def list_item_publish_errors(item: MenuItemText, section_name: LocalizedText) -> list[FieldError]:
    return [
        *check_both_languages("name", item.name),
        *check_both_languages_or_neither("description", item.description),
        *check_both_languages("section.name", section_name),
    ]
