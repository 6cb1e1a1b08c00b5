"""Finds the scanned items that a menu already has."""

from collections import defaultdict
from uuid import UUID

from pjata.core.search import fold_case_and_accents
from pjata.core.text import LANGUAGES, LocalizedText
from pjata.menus.models import DEFAULT_SECTION_NAME
from pjata.menus.schemas import MenuItemRead, MenuRead, MenuSectionRead
from pjata.scans.schemas import ScanItem


def fold_names(name: LocalizedText) -> set[str]:
    return {fold_case_and_accents(name[language]) for language in LANGUAGES}


def is_same_dish(item: ScanItem, section: MenuSectionRead, menu_item: MenuItemRead) -> bool:
    """Compare two items of one name. With another section and another price, "Suxhuk" is a pizza, not the sausage."""
    # A missing section, like the one that a new menu starts with, can hold any dish.
    if not item.section or section.name == DEFAULT_SECTION_NAME:
        return True
    has_same_section = fold_case_and_accents(item.section) in fold_names(section.name)
    return has_same_section or item.price_lek in {None, menu_item.price_lek}


def find_duplicate_ids(items: list[ScanItem], menu: MenuRead) -> set[UUID]:
    saved_ids = set()
    entries_by_name = defaultdict(list)
    for section in menu.sections:
        for menu_item in section.items:
            saved_ids.add(menu_item.id)
            for name in fold_names(menu_item.name):
                entries_by_name[name].append((section, menu_item))

    def is_duplicate(item: ScanItem) -> bool:
        entries = entries_by_name[fold_case_and_accents(item.name)]
        return item.id in saved_ids or any(is_same_dish(item, *entry) for entry in entries)

    return {item.id for item in items if is_duplicate(item)}
