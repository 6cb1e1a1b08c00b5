"""Translates phrase by phrase from a small food glossary, and keeps every other word."""

import re
from collections.abc import Sequence
from pathlib import Path

from pjata.core.text import Language
from pjata.integrations.translator import SourceText

GLOSSARY_LINES = (Path(__file__).parent / "glossary.txt").read_text(encoding="utf-8").splitlines()
GLOSSARY = [line.split(" = ") for line in GLOSSARY_LINES]
ACCENT_TABLE = str.maketrans("ëËçÇ", "eEcC")


def strip_accents(text: str) -> str:
    """Keep the length of `text`, so that an index in the result also applies to `text`."""
    return text.translate(ACCENT_TABLE)


# Reversed, so that the first of two lines with the same phrase wins.
TRANSLATIONS_BY_TARGET: dict[Language, dict[str, str]] = {
    "en": {strip_accents(sq).lower(): en for sq, en in reversed(GLOSSARY)},
    "sq": {strip_accents(en).lower(): sq for sq, en in reversed(GLOSSARY)},
}


def capitalize_first_letter(text: str) -> str:
    return text[:1].upper() + text[1:]


def translate_with_glossary(text: str, target_language: Language) -> str:
    translations = TRANSLATIONS_BY_TARGET[target_language]
    phrases = "|".join(map(re.escape, sorted(translations, key=len, reverse=True)))
    accent_insensitive_phrases = phrases.replace("e", "[eë]").replace("c", "[cç]")

    def translate_match(match: re.Match[str]) -> str:
        translation = translations.get(strip_accents(match[0]).lower(), match[0])
        return capitalize_first_letter(translation) if match[0][0].isupper() else translation

    return re.sub(rf"(?<!\w)(?:{accent_insensitive_phrases})(?!\w)", translate_match, text, flags=re.IGNORECASE)


class GlossaryTranslator:
    async def translate_texts(self, sources: Sequence[SourceText]) -> list[str]:
        return [translate_with_glossary(source.text, source.target_language) for source in sources]
