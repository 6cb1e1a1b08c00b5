"""Converts a scanner's untrusted output to items that fit a menu's limits."""

import re
from uuid import uuid4

from pjata.core.schemas import MAX_PRICE_LEK
from pjata.core.text import MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, Language, normalize_line
from pjata.integrations.scan_results import RecognizedItem
from pjata.scans.schemas import MAX_ITEMS_PER_SCAN, ScanItem

ALBANIAN_PATTERN = re.compile(r"[ëç]|\b(?:me|dhe|te|ne|e|i|mish|pule|sallate|supe)\b", re.IGNORECASE)
ENGLISH_PATTERN = re.compile(
    r"\b(?:with|and|of|the|grilled|fried|baked|salad|soup|chicken|beef|lamb|fish|cheese|water|wine|beer|coffee)\b",
    re.IGNORECASE,
)


def build_scan_items(recognized_items: list[RecognizedItem]) -> list[ScanItem]:
    language = detect_language(recognized_items)
    items = [
        ScanItem(
            id=uuid4(),
            section=sanitize_text(item.section, MAX_NAME_LENGTH),
            name=sanitize_text(item.name, MAX_NAME_LENGTH),
            description=sanitize_text(item.description, MAX_DESCRIPTION_LENGTH),
            price_lek=item.price_lek if 0 < (item.price_lek or 0) <= MAX_PRICE_LEK else None,
            language=language,
        )
        for item in recognized_items[:MAX_ITEMS_PER_SCAN]
    ]
    return [item for item in items if item.name]


def sanitize_text(text: str, max_length: int) -> str:
    return normalize_line(text.replace("\x00", ""))[:max_length].rstrip()


def detect_language(items: list[RecognizedItem]) -> Language:
    """Decide for the whole page, because one name, such as "Tiramisu", often belongs to neither language."""
    texts = [f"{item.name} {item.description}" for item in items]
    english_count = sum(bool(ENGLISH_PATTERN.search(text)) for text in texts)
    albanian_count = sum(bool(ALBANIAN_PATTERN.search(text)) for text in texts)
    return "en" if english_count > 2 * albanian_count else "sq"
