import pytest

from pjata.integrations.ocr.digits import DISPUTED_CONFIDENCE, confirm_numbers, is_doubtful_amount, resolve_amount
from pjata.integrations.ocr.geometry import Box, Word


def build_word(text, confidence=90, top=0):
    return Word(text, Box(0, top, 100, top + 30), confidence)


def test_first_pass_does_not_confirm_disputed_number():
    word = build_word("950", DISPUTED_CONFIDENCE)

    assert confirm_numbers([[word]], [build_word("950")]) == [[word]]


@pytest.mark.parametrize(
    ("text", "confidence", "expected"),
    [
        ("SOOL", 90, True),
        ("7O0", 90, True),
        ("500L", 20, True),
        ("500L", 90, False),
        ("SOL", 20, False),
        ("A10", 20, False),
    ],
)
def test_amount_is_doubtful_with_letters_or_low_confidence(text, confidence, expected):
    assert is_doubtful_amount(build_word(text, confidence)) is expected


def test_amount_is_taken_from_equal_readings_at_its_position():
    reading = [build_word("300L", top=50), build_word("500L")]

    assert resolve_amount(build_word("SOOL", 20), [reading, reading]) == build_word("500L", 100)


@pytest.mark.parametrize("texts", [("500L", "50L"), ("500L", "L"), ("00L", "00L"), ("5001", "5001")])
def test_amount_is_unchanged_without_equal_round_readings(texts):
    word = build_word("SOOL", 20)

    assert resolve_amount(word, [[build_word(text)] for text in texts]) == word
