"""Merges the Albanian and the English model's readings of one image. Each alphabet lacks characters that menus use."""

import re
from dataclasses import replace
from difflib import SequenceMatcher
from itertools import product

from pjata.integrations.ocr.digits import DISPUTED_CONFIDENCE
from pjata.integrations.ocr.geometry import Word, merge_boxes

ENGLISH_ONLY_PATTERN = re.compile(r"[/|&%+*€wW]")
# What the English model reads for each Albanian letter. It has a q, but tends to read it as g.
ENGLISH_SUBSTITUTES = {"ë": "eé", "Ë": "EÉ", "ç": "cg¢", "Ç": "CG€", "q": "g", "Q": "G"}
FOREIGN_CHARACTER_PATTERN = re.compile(r"[^ -~ëËçÇ]")
# A round number or one digit, at the start of a word. Other digits are often misread letters: "4501" for "450L".
NUMBER_PATTERN = re.compile(r"(?<![^ (])(?:[1-9]\d*0|[02-8])(?![\dOo])")
MAX_WORD_OFFSET = 3


def merge_readings(albanian_lines: list[list[Word]], english_lines: list[list[Word]]) -> list[list[Word]]:
    """A line that only the English model reads is dropped, because it is usually a picture."""
    return [merge_line(line, find_same_line(line, english_lines)) for line in albanian_lines]


def find_same_line(line: list[Word], candidates: list[list[Word]]) -> list[Word]:
    """Return the candidate at the height of `line`, or else `line` itself."""
    box = merge_boxes([word.box for word in line])
    for candidate in candidates:
        candidate_box = merge_boxes([word.box for word in candidate])
        if abs(candidate_box.top - box.top) + abs(candidate_box.bottom - box.bottom) < box.height:
            return candidate
    return line


def merge_line(albanian: list[Word], english: list[Word]) -> list[Word]:
    """Split the line wherever both readings start a word, and select one reading of each part.

    A part is never combined from both, which could turn "700 L" and "7OOL" into "70OL".
    """
    words = []
    albanian_start = english_start = 0
    for albanian_index, english_index in product(range(len(albanian)), range(len(english))):
        is_aligned = abs(albanian[albanian_index].box.left - english[english_index].box.left) <= MAX_WORD_OFFSET
        if is_aligned and albanian_index > albanian_start and english_index > english_start:
            words += select_part(albanian[albanian_start:albanian_index], english[english_start:english_index])
            albanian_start, english_start = albanian_index, english_index
    return words + select_part(albanian[albanian_start:], english[english_start:])


def select_part(albanian: list[Word], english: list[Word]) -> list[Word]:
    """Prefer the characters that only the English model has, then a number, then the more confident model."""
    albanian_text = join_text(albanian)
    english = restore_albanian_letters(english, albanian_text)
    english_text = join_text(english)
    if english_text in ("|", "1") and albanian_text in ("i", "I", "l"):
        return albanian
    if ENGLISH_ONLY_PATTERN.search(english_text):
        return english
    albanian_numbers, english_numbers = list_numbers(albanian_text), list_numbers(english_text)
    if is_disputed(albanian_numbers, english_numbers):
        return [replace(word, confidence=DISPUTED_CONFIDENCE) for word in english]
    if albanian_numbers != english_numbers:
        return english if english_numbers else albanian
    is_english_better = get_confidence(english) > get_confidence(albanian)
    return english if is_english_better and not FOREIGN_CHARACTER_PATTERN.search(english_text) else albanian


def list_numbers(text: str) -> list[str]:
    return NUMBER_PATTERN.findall(re.sub("[.,]", "", text))


def is_disputed(albanian_numbers: list[str], english_numbers: list[str]) -> bool:
    """The Albanian model often reads a leading 3 as 8, so that difference is no reason for doubt."""
    pairs = zip(albanian_numbers, english_numbers, strict=False)
    return any(english not in (albanian, re.sub("^8", "3", albanian)) for albanian, english in pairs)


def restore_albanian_letters(english: list[Word], albanian_text: str) -> list[Word]:
    characters = list(join_text(english))
    matcher = SequenceMatcher(a=join_text(english), b=albanian_text, autojunk=False)
    for _, start, end, albanian_start, albanian_end in matcher.get_opcodes():
        for index, letter in zip(range(start, end), albanian_text[albanian_start:albanian_end], strict=False):
            if characters[index] in ENGLISH_SUBSTITUTES.get(letter, ""):
                characters[index] = letter
    return [replace(word, text=text) for word, text in zip(english, "".join(characters).split(), strict=True)]


def get_confidence(words: list[Word]) -> float:
    return min(word.confidence for word in words)


def join_text(words: list[Word]) -> str:
    return " ".join(word.text for word in words)
