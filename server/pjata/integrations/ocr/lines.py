"""Measures each recognized line and decides which of its prices to trust."""

import re
from dataclasses import dataclass, replace
from statistics import median

from pjata.core.text import normalize_line
from pjata.integrations.ocr.digits import MIN_PRICE_CONFIDENCE
from pjata.integrations.ocr.geometry import Box, Word, merge_boxes
from pjata.integrations.ocr.prices import SIZE_PATTERN, Price, is_plausible_price, split_prices
from pjata.integrations.ocr.words import LETTERS_PATTERN, join_phrases, remove_noise, split_phrases

MIN_TEXT_CONFIDENCE = 50
# A phone number, opening hours or an address.
CONTACT_PATTERN = re.compile(
    r"\+355|\b0[46](?:[ -]?\d){7}|\d:\d\d\b|www\.|@\w|\.(?:al|com)\b|^(?:rruga|rr\.) ", re.IGNORECASE
)
LIST_MARKER_PATTERN = re.compile(r"^(?:\d+[.)]|[*+»«>]) +")


@dataclass(frozen=True)
class Line:
    """`text` excludes the prices."""

    text: str
    prices: list[Price]
    box: Box
    font_size: float
    confidence: float


def parse_lines(word_lines: list[list[Word]]) -> list[Line]:
    lines = [parse_line(words) for words in word_lines if not CONTACT_PATTERN.search(join_phrases([words]))]
    return clear_prices_missing_currency([line for line in lines if is_legible(line)])


def parse_line(line_words: list[Word]) -> Line:
    phrases = remove_noise(split_phrases(line_words))
    words = [word for phrase in phrases for word in phrase]
    text, prices = split_prices(join_phrases(phrases))
    text_words = words[: len(text.split())] or words
    return Line(
        text=LIST_MARKER_PATTERN.sub("", normalize_line(text)),
        prices=[price if is_reliable(price, words) else replace(price, amount_lek=None) for price in prices],
        box=merge_boxes([word.box for word in words]),
        font_size=median(estimate_font_size(word) for word in text_words),
        confidence=median(word.confidence for word in text_words),
    )


def estimate_font_size(word: Word) -> float:
    """Divide the word's height by the fraction of an em that its characters cover."""
    ascent = 0.72 if re.search(r"[^acegmnopqrsuvwxyzç.,:-]", word.text) else 0.52
    accent = 0.18 if "Ë" in word.text else 0
    descent = 0.2 if re.search(r"[gjpqyçÇQ(),]", word.text) else 0
    return word.box.height / (ascent + accent + descent)


def is_reliable(price: Price, words: list[Word]) -> bool:
    last_digits = str(price.amount_lek)[-3:]
    confidences = [word.confidence for word in words if last_digits in word.text]
    return is_plausible_price(price) and all(confidence >= MIN_PRICE_CONFIDENCE for confidence in confidences)


def has_certain_price(line: Line) -> bool:
    """Distinguish a price, even one with an unknown amount, from another number, such as a year."""
    return any(price.amount_lek or price.has_currency for price in line.prices)


def is_legible(line: Line) -> bool:
    has_words = bool(LETTERS_PATTERN.search(line.text) or SIZE_PATTERN.search(line.text))
    return has_certain_price(line) or (has_words and line.confidence >= MIN_TEXT_CONFIDENCE)


def clear_prices_missing_currency(lines: list[Line]) -> list[Line]:
    """Where nearly all prices have a currency, one without it may have its "L" read as a digit: "900" for "90L"."""
    last_prices = [line.prices[-1] for line in lines if line.prices]
    if sum(price.has_currency for price in last_prices) < 0.8 * len(last_prices):
        return lines
    return [clear_last_price(line) if line.prices and not line.prices[-1].has_currency else line for line in lines]


def clear_last_price(line: Line) -> Line:
    return replace(line, prices=[*line.prices[:-1], replace(line.prices[-1], amount_lek=None)])
