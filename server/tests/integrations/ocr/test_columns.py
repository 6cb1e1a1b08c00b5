import pytest

from pjata.integrations.ocr.columns import find_gutters, list_regions
from pjata.integrations.ocr.geometry import Box, Word


def build_rows(text_by_left, top=0):
    """Build three equal rows of words that are 120 pixels wide and 30 high."""
    return [
        Word(text, Box(left, row_top, left + 120, row_top + 30), 95)
        for row_top in range(top, top + 150, 50)
        for left, text in text_by_left.items()
    ]


@pytest.mark.parametrize(
    ("text_by_left", "expected_gutters"),
    [
        ({0: "Byrek", 800: "100"}, []),
        ({0: "Pica", 400: "500", 550: "Lekë", 800: "800", 950: "Lekë"}, []),
        ({0: "Byrek", 300: "100", 500: "Lakror", 800: "300"}, [470]),
        ({0: "Byrek", 300: "100", 500: "Lakror", 800: "300", 1000: "Fli", 1300: "400"}, [470, 970]),
    ],
)
def test_gutter_has_names_and_prices_on_both_sides(text_by_left, expected_gutters):
    assert find_gutters(build_rows(text_by_left)) == expected_gutters


def test_title_across_gutter_does_not_move_it_into_longest_row():
    title = Word("Bujtina", Box(400, 0, 700, 30), 95)
    longest_row = [Word("Tavë", Box(0, 250, 330, 280), 95), Word("650", Box(350, 250, 420, 280), 95)]
    rows = build_rows({0: "Byrek", 150: "100", 600: "Lakror", 750: "300"}, top=100)

    assert find_gutters([title, *rows, *longest_row]) == [570]


def test_heading_across_columns_is_read_between_its_neighbors():
    row = {0: "Byrek", 300: "100", 500: "Lakror", 800: "300"}
    words = [*build_rows(row), Word("Sallata", Box(400, 200, 550, 230), 95), *build_rows(row, top=300)]

    regions = list_regions(words, Box(0, 0, 1000, 500))

    assert [(region.left, region.top) for region in regions] == [(0, 0), (470, 0), (0, 190), (0, 240), (470, 240)]


def test_title_above_second_column_is_read_first():
    rows = build_rows({0: "Byrek", 300: "100", 500: "Lakror", 800: "300"}, top=100)

    regions = list_regions([Word("Oda", Box(600, 10, 700, 40), 95), *rows], Box(0, 0, 1000, 500))

    assert [(region.left, region.top) for region in regions] == [(0, 0), (0, 50), (470, 50)]
