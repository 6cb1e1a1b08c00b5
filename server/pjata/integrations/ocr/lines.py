"""Measures one recognized line and reads its prices."""

import re
from dataclasses import dataclass, replace
from statistics import median

from pjata.integrations.ocr.geometry import Box, Word, merge_boxes
from pjata.integrations.ocr.prices import Price, is_plausible_price, split_prices

MIN_PRICE_CONFIDENCE = 60


@dataclass(frozen=True)
class Line:
    """`text` excludes the prices."""

    text: str
    prices: list[Price]
    box: Box
    font_size: float
    confidence: float


def parse_line(words: list[Word]) -> Line:
    text, prices = split_prices(" ".join(word.text for word in words))
    text_words = words[: len(text.split())] or words
    return Line(
        text=text,
        prices=[price if is_reliable(price, words) else replace(price, amount_lek=None) for price in prices],
        box=merge_boxes([word.box for word in words]),
        font_size=median(estimate_font_size(word) for word in text_words),
        confidence=median(word.confidence for word in text_words),
    )


def is_reliable(price: Price, words: list[Word]) -> bool:
    if price.amount_lek is None or not is_plausible_price(price.amount_lek):
        return False
    last_digits = str(price.amount_lek)[-3:]
    return all(word.confidence >= MIN_PRICE_CONFIDENCE for word in words if last_digits in word.text)


def estimate_font_size(word: Word) -> float:
    """Divide the word's height by the fraction of an em that its characters cover."""
    ascent = 0.72 if re.search(r"[^acegmnopqrsuvwxyzç.,:-]", word.text) else 0.52
    accent = 0.18 if "Ë" in word.text else 0
    descent = 0.2 if re.search(r"[gjpqyçÇ()]", word.text) else 0
    return word.box.height / (ascent + accent + descent)
