import pytest

from pjata.integrations.ocr.digits import DISPUTED_CONFIDENCE
from pjata.integrations.ocr.geometry import Box, Word
from pjata.integrations.ocr.merging import merge_line


def build_words(text, confidence=90):
    """Each word starts 200 pixels after the previous one."""
    return [
        Word(word, Box(200 * index, 0, 200 * index + 150, 30), confidence) for index, word in enumerate(text.split())
    ]


@pytest.mark.parametrize("english_confidence", [80, 99])
@pytest.mark.parametrize(
    ("albanian", "english", "expected"),
    [
        ("Fli 700 L", "Fli 7OOL", "Fli 700 L"),
        ("Fli 45O0L", "Fli 450L", "Fli 450L"),
        ("Fli 4501", "Fli 450L", "Fli 450L"),
        ("Fli 850 L", "Fli 350 L", "Fli 350 L"),
        ("Fli 1.350", "Fli 1,350 / 13€", "Fli 1,350 / 13€"),
        ("A djathëra", "4 djathéra", "4 djathëra"),
        ("Djathë i pjekur", "Djathé | pjekur", "Djathë i pjekur"),
        ("Tavë 5501 7150", "Tavé 550 /750", "Tavë 550 /750"),
    ],
)
def test_rule_selects_reading_at_any_confidence(albanian, english, english_confidence, expected):
    words = merge_line(build_words(albanian), build_words(english, english_confidence))

    assert [word.text for word in words if word.confidence != DISPUTED_CONFIDENCE] == expected.split()


@pytest.mark.parametrize(
    ("english", "english_confidence", "expected"),
    [("salcé", 80, "sakcë"), ("salcé", 99, "salcë"), ("sal¢é", 99, "sakcë")],
)
def test_more_confident_reading_is_selected_unless_it_has_a_foreign_character(english, english_confidence, expected):
    words = merge_line(build_words("sakcë"), build_words(english, english_confidence))

    assert [word.text for word in words] == [expected]


def test_different_round_numbers_are_disputed():
    words = merge_line(build_words("Fli 250"), build_words("Fli 950"))

    assert [word.confidence for word in words] == [90, DISPUTED_CONFIDENCE]


def test_thousands_separator_causes_no_dispute():
    assert merge_line(build_words("Fli 1.350"), build_words("Fli 1,350")) == build_words("Fli 1.350")
