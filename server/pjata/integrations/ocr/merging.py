"""Merges the Albanian and the English model's readings of one image. Each alphabet lacks characters that menus use."""

import re
from dataclasses import replace
from difflib import SequenceMatcher
from itertools import groupby

from pjata.integrations.ocr.geometry import Word, merge_boxes

ENGLISH_ONLY_PATTERN = re.compile(r"[/&%+€wW]")
# The English model has a q, but tends to read it as g.
ALBANIAN_ONLY_PATTERN = re.compile(r"[ëËçÇq]")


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


def merge_line(albanian_words: list[Word], english_words: list[Word]) -> list[Word]:
    albanian, english = split_characters(albanian_words), split_characters(english_words)
    matcher = SequenceMatcher(a=join_text(albanian), b=join_text(english), autojunk=False)
    characters = []
    for tag, start, end, english_start, english_end in matcher.get_opcodes():
        albanian_part, english_part = albanian[start:end], english[english_start:english_end]
        if tag == "equal":
            pairs = zip(albanian_part, english_part, strict=True)
            characters += [max(pair, key=lambda character: character.confidence) for pair in pairs]
        else:
            is_english_better = get_confidence(english, english_start) > get_confidence(albanian, start)
            characters += select_part(albanian_part, english_part, is_english_better)
    groups = groupby(characters, lambda character: character.text == " ")
    return [join_characters(list(group)) for is_space, group in groups if not is_space]


def select_part(albanian: list[Word], english: list[Word], is_english_better: bool) -> list[Word]:
    """Take the characters that only one model can read, or else those of the more confident model."""
    if ENGLISH_ONLY_PATTERN.search(join_text(english)):
        return english
    if ALBANIAN_ONLY_PATTERN.search(join_text(albanian)) or not join_text(english).isascii():
        return albanian
    return english if is_english_better else albanian


def split_characters(words: list[Word]) -> list[Word]:
    """Each character keeps the box and the confidence of its word."""
    return [replace(word, text=character) for word in words for character in f"{word.text} "]


def get_confidence(characters: list[Word], index: int) -> float:
    return characters[min(index, len(characters) - 1)].confidence


def join_text(characters: list[Word]) -> str:
    return "".join(character.text for character in characters)


def join_characters(characters: list[Word]) -> Word:
    box = merge_boxes([character.box for character in characters])
    return Word(join_text(characters), box, min(character.confidence for character in characters))
