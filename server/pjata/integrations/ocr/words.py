"""Cleans and joins the words of one recognized line."""

import re
from itertools import pairwise
from statistics import mean, median_low

from pjata.integrations.ocr.geometry import Word
from pjata.integrations.ocr.prices import LEK, WIDE_GAP

MIN_PHRASE_CONFIDENCE = 70
LETTERS_PATTERN = re.compile(rf"(?<![^\W\d])(?!{LEK})[^\W\d]{{3,}}", re.IGNORECASE)
NAME_END = r"(?= [ \d–—-])"
# Characters that look alike, in contexts that leave only one reading.
CORRECTIONS = {
    # Amounts and units.
    r"(?<=[1-9])O(?=L?\b)": "0",
    r"(?<=\d)( ?)m[iI1!]l?(?!\w)": r"\1ml",
    r"(?<=\d)( ?k?)q(?=r?\b)": r"\1g",
    r"(?<=\d[.,]\d )[1I|](?= )": "l",
    r"(?<=\d0)( ?L ?/ ?)\w[\d.,]*[E€]$": r"\1",
    # The article I and Roman numerals.
    r"(?<=[A-ZËÇ] )\|(?= [A-ZËÇ])": "I",
    r"(?<=[^\W\d] )\|(?= [ –—-])": "I",
    rf"(?<=\w )[Il|]{{2}}{NAME_END}": "II",
    rf"(?<=\w )[Il|]{{3}}{NAME_END}": "III",
    # The separator after a price.
    r"(?<=\d0)( ?L ?| )(?:[Il)] (?=\d\d)|[17] (?=\d{4}))": r"\1 / ",
    r"(?<=\d0)( ?L)[17] (?=\d\d)": r"\1 / ",
    r"(?<=\d0)( ?L)[iIl](?=cop|kg|porcion)": r"\1/",
    r"(?<=\) )[1IlJ)] (?=\d+0 ?L \()": "/ ",
}


def split_phrases(words: list[Word]) -> list[list[Word]]:
    """Split at each gap that is too wide for a space."""
    max_space_width = 1.3 * median_low(word.box.height for word in words)
    phrases = [words[:1]]
    for previous, word in pairwise(words):
        if word.box.left - previous.box.right > max_space_width:
            phrases.append([])
        phrases[-1].append(word)
    return phrases


def remove_noise(phrases: list[list[Word]]) -> list[list[Word]]:
    """Drop what Tesseract reads into a picture beside the text. Numbers after the main phrase can be prices."""
    main_index = phrases.index(max(phrases, key=score_phrase))
    return [
        phrase
        for index, phrase in enumerate(phrases)
        if index == main_index or is_confident_text(phrase) or (index > main_index and has_number(phrase))
    ]


def score_phrase(phrase: list[Word]) -> float:
    return sum(len(letters) * word.confidence for word in phrase for letters in LETTERS_PATTERN.findall(word.text))


def is_confident_text(phrase: list[Word]) -> bool:
    return score_phrase(phrase) > 0 and mean(word.confidence for word in phrase) >= MIN_PHRASE_CONFIDENCE


def has_number(phrase: list[Word]) -> bool:
    return bool(re.search(r"\d[.,]?[\dO]|\d ?(?:[lL]|kg|EUR)\b|€", join_phrases([phrase])))


def join_phrases(phrases: list[list[Word]]) -> str:
    text = WIDE_GAP.join(" ".join(word.text for word in phrase) for phrase in phrases)
    for pattern, replacement in CORRECTIONS.items():
        text = re.sub(pattern, replacement, text)
    return text
