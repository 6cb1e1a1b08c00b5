"""Decides which numbers to trust, by comparing independent readings of them."""

import re
from collections import Counter
from dataclasses import replace

from pjata.integrations.ocr.geometry import Word

MIN_PRICE_CONFIDENCE = 65
# Marks a number on which the two models differ. The first pass cannot confirm it, because it uses one of them.
DISPUTED_CONFIDENCE = -1
# A round amount, in which Tesseract may have read digits as letters: "SOOL" can be 500L or 300L.
AMOUNT_PATTERN = re.compile(r"(?=\d|.{3,}L)[\dOoSsIlABJTZ]{1,4}[0Oo](?=L?$)")
DIGITS_PATTERN = re.compile(r"[1-9]\d*0(?!\d)")


def confirm_numbers(word_lines: list[list[Word]], first_pass_words: list[Word]) -> list[list[Word]]:
    """Give full confidence to each number that the first pass read at least as often.

    Tesseract's own confidence also counts the spaces, so it is often low for a correctly read "450 L".
    """
    counts = Counter(number for words in word_lines for word in words for number in list_numbers(word))
    first_pass_counts = Counter(number for word in first_pass_words for number in list_numbers(word))

    def is_confirmed(word: Word) -> bool:
        numbers = [] if word.confidence == DISPUTED_CONFIDENCE else list_numbers(word)
        return bool(numbers) and all(first_pass_counts[number] >= counts[number] for number in numbers)

    return [[replace(word, confidence=100) if is_confirmed(word) else word for word in words] for words in word_lines]


def list_numbers(word: Word) -> list[str]:
    return re.findall(r"\d+", word.text)


def is_doubtful_amount(word: Word) -> bool:
    match = AMOUNT_PATTERN.match(word.text)
    return match is not None and (not match[0].isdigit() or word.confidence < MIN_PRICE_CONFIDENCE)


def resolve_amount(word: Word, digit_readings: list[list[Word]]) -> Word:
    """Take the amount that all `digit_readings` have at the position of `word`."""
    amount, *other_amounts = {find_amount(word, reading) for reading in digit_readings}
    if other_amounts or not amount:
        return word
    return replace(word, text=AMOUNT_PATTERN.sub(amount, word.text), confidence=100)


def find_amount(word: Word, reading: list[Word]) -> str:
    match = DIGITS_PATTERN.match("".join(other.text for other in reading if other.box.overlaps(word.box)))
    return match[0] if match else ""
