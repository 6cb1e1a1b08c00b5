import re

import pytest

from pjata.integrations.ocr.digits import confirm_numbers
from pjata.integrations.ocr.geometry import Box, Word
from pjata.integrations.ocr.layout import parse_menu
from pjata.integrations.ocr.merging import merge_readings

HEADING = 44
BODY = 30
SMALL = 22


def build_words(text, font_size=BODY, baseline=0, confidence=95):
    """Lay `text` out in a monospaced font. Three or more spaces make a wide gap."""
    words = []
    for match in re.finditer(r"\S+", text):
        ascent = 0.52 if re.fullmatch(r"[acegmnopqrsuvwxyz,]+", match[0]) else 0.72
        descent = 0.2 if re.search(r"[gjpqyç,]", match[0]) else 0
        left, right = (index * font_size * 0.6 for index in match.span())
        box = Box(left, baseline - ascent * font_size, right, baseline + descent * font_size)
        words.append(Word(match[0], box, confidence))
    return words


def parse_rows(*rows):
    """Each row is a text, a text with its font size, or "" for a blank line."""
    rows = [(row, BODY) if isinstance(row, str) else row for row in rows]
    return parse_menu([build_words(*row, 50 * index) for index, row in enumerate(rows) if row[0]])


def list_names_and_prices(items):
    return [(item.name, item.price_lek) for item in items]


@pytest.mark.parametrize("separator", [" ", "      ", " ....... ", "....", " – "])
@pytest.mark.parametrize(
    ("name", "price_text", "expected_price"),
    [
        ("Verë e hapur 1L", "800 L", 800),
        ("Pizza 4 Formaggi", "700", 700),
        ("Ujë 0,5L", "100", 100),
        ("Ujë 1.5", "100", 100),
        ("Sallatë", "450L / 4.5€", 450),
        ("Sallatë", "€4,50 / 450 lekë", 450),
        ("Merlot 2019", "2500", 2500),
        ("Kafe e madhe", "120", 120),
        ("Koce", "1.200", 1200),
        ("Koce", "1,200", 1200),
        ("Koce", "1 200 L", 1200),
        ("Koce", "1200 Lekë", 1200),
        ("Koce", "ALL 1200", 1200),
        ("Çaj mali", "9OL", 90),
        ("Salep", "150. L", 150),
        ("Sallatë", "450 L (4.5€)", 450),
        ("Sallatë", "600L / GE", 600),
        ("7up", "150 Lekë", 150),
    ],
)
def test_line_gives_whole_name_and_price(name, separator, price_text, expected_price):
    assert list_names_and_prices(parse_rows(name + separator + price_text)) == [(name, expected_price)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Levrek 700 L / 100g", ("Levrek / 100g", 700)),
        ("Mish qengji 2200L/kg", ("Mish qengji / kg", 2200)),
        ("Qebap 120 Licopë", ("Qebap / copë", 120)),
    ],
)
def test_price_unit_is_kept_in_name(text, expected):
    assert list_names_and_prices(parse_rows(text)) == [expected]


@pytest.mark.parametrize(
    ("rows", "expected_sizes"),
    [
        (["Pica 500 / 800"], ["1", "2"]),
        (["Pica 500 L / 800 L"], ["1", "2"]),
        (["Pica 500 ALL 800 ALL"], ["1", "2"]),
        (["Pica     500     800"], ["1", "2"]),
        (["Pica e vogël 500 / e madhe 800"], ["e vogël", "e madhe"]),
        (["Pica 500 L (2p) | 800 L (4p)"], ["2p", "4p"]),
        (["Pica 500 L (teke) 1 800 L (dopio)"], ["teke", "dopio"]),
        (["Pica 30cm 500L 40cm 800L"], ["30cm", "40cm"]),
        (["         E vogël    E madhe", "Pica     500     800"], ["E vogël", "E madhe"]),
    ],
)
def test_two_sizes_give_one_item_each(rows, expected_sizes):
    first_size, second_size = expected_sizes

    assert list_names_and_prices(parse_rows(*rows)) == [(f"Pica ({first_size})", 500), (f"Pica ({second_size})", 800)]


def test_label_after_price_is_kept_in_name():
    assert list_names_and_prices(parse_rows("Merlot 400 L (gotë)")) == [("Merlot (gotë)", 400)]


def test_label_of_several_prices_leaves_price_empty():
    items = parse_rows("Byrek 100", "Lakror 300", "Pica 500 / 800 L (30/40cm)")

    assert list_names_and_prices(items)[-1] == ("Pica 500 / 800 L (30/40cm)", None)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Troftë |     900", "Troftë I"),
        ("Troftë Il 900", "Troftë II"),
        ("Troftë lll – 900", "Troftë III"),
        ("Troftë | 900", "Troftë"),
        ("Pica Il Forno 900", "Pica Il Forno"),
        ("Troftë 1kq 900", "Troftë 1kg"),
        ("Birrë 0,5 |     300", "Birrë 0,5 l"),
    ],
)
def test_misread_character_is_corrected_by_context(text, expected_name):
    assert [item.name for item in parse_rows(text)] == [expected_name]


@pytest.mark.parametrize("price_text", ["4.5€", "€ 12", "50 euro", "100 EUR", "8,50"])
def test_price_in_euros_only_is_left_empty(price_text):
    assert list_names_and_prices(parse_rows(f"Biftek {price_text}")) == [("Biftek", None)]


@pytest.mark.parametrize("text", ["Biftek 4501", "Biftek 25", "Biftek 450450", "Pica 600 1900", "Birrë 200 /1350"])
def test_doubtful_price_is_left_empty(text):
    assert parse_rows("Byrek 100", text)[-1].price_lek is None


@pytest.mark.parametrize(("first_pass_text", "expected_price"), [("100L", 100), ("700 L", None)])
def test_price_with_low_confidence_needs_agreement_of_first_pass(first_pass_text, expected_price):
    word_lines = confirm_numbers([build_words("Byrek 100 L", confidence=20)], build_words(first_pass_text))

    assert list_names_and_prices(parse_menu(word_lines)) == [("Byrek", expected_price)]


@pytest.mark.parametrize("english_confidence", [80, 99])
@pytest.mark.parametrize(
    ("albanian", "english", "expected"),
    [
        ("Qebap 120 Licopë", "Qebap 120 L/copé", ("Qebap / copë", 120)),
        ("Ton £ qepë 450 L", "Ton & gepé 450L", ("Ton & qepë", 450)),
        ("Sanduiç VVudy 250", "Sandui¢ Wudy 250", ("Sanduiç Wudy", 250)),
        ("Sallatë 450L 7 4.5€", "Sallaté 450L / 4.5€", ("Sallatë", 450)),
    ],
)
def test_each_model_supplies_its_own_characters(albanian, english, english_confidence, expected):
    lines = merge_readings([build_words(albanian)], [build_words(english, confidence=english_confidence)])

    assert list_names_and_prices(parse_menu(lines)) == [expected]


def test_large_heading_can_have_a_comma():
    items = parse_rows("Byrek 100", "Lakror 300", ("Supa, sallata", HEADING), "Turshi 200")

    assert items[-1].section == "Supa, sallata"


def test_only_price_without_currency_is_left_empty():
    items = parse_rows("Kafe 70L", "Kakao 150L", "Salep 150L", "Dhallë 80L", "Kamomil 900")

    assert [item.price_lek for item in items] == [70, 150, 150, 80, None]


def test_number_before_wide_gap_stays_in_name():
    assert list_names_and_prices(parse_rows("Qofte 5     400")) == [("Qofte 5", 400)]


@pytest.mark.parametrize("heading_rows", [[("Sallata", HEADING)], ["SALLATA"], ["", "Sallata"]])
def test_heading_starts_section(heading_rows):
    items = parse_rows("Byrek 100", "Lakror 300", *heading_rows, "Turshi 200")

    assert [item.section.lower() for item in items] == ["", "", "sallata"]


@pytest.mark.parametrize(
    "rows",
    [
        ["Lakror     300", ("Presh dhe kos", SMALL)],
        ["Lakror     300", "presh dhe", "kos"],
        ["Lakror", ("Presh dhe kos     300", SMALL)],
        ["Lakror", ("Presh dhe kos", SMALL), "300"],
    ],
)
def test_description_belongs_to_item_above(rows):
    _first_item, item = parse_rows("Byrek 100", *rows)

    assert (item.name, item.description.lower(), item.price_lek) == ("Lakror", "presh dhe kos", 300)


def test_small_line_with_price_is_a_name_where_names_have_prices():
    items = parse_rows("Byrek 100", "Lakror 300", "Fli 400", "Mish në hell", ("Turshi 200", SMALL))

    assert list_names_and_prices(items)[-2:] == [("Mish në hell", None), ("Turshi", 200)]


def test_wrapped_name_is_joined():
    items = parse_rows("Byrek 100", "Fileto viçi me salcë", "kërpudhash     1400")

    assert list_names_and_prices(items)[1:] == [("Fileto viçi me salcë kërpudhash", 1400)]


def test_name_without_price_is_kept():
    items = parse_rows("Byrek 100", "Mish në hell", "Lakror 300")

    assert list_names_and_prices(items) == [("Byrek", 100), ("Mish në hell", None), ("Lakror", 300)]


@pytest.mark.parametrize("prefix", ["12. ", "• ", "¢ 4 N     "])
def test_list_marker_and_picture_noise_are_removed(prefix):
    assert list_names_and_prices(parse_rows(f"{prefix}Byrek 100")) == [("Byrek", 100)]


@pytest.mark.parametrize("footer", ["Tel: 069 20 45 350", "Orari 08:00 - 22:30", "www.example.com", "Rruga Kavajës 50"])
def test_contact_details_are_not_items(footer):
    assert list_names_and_prices(parse_rows("Byrek 100", footer)) == [("Byrek", 100)]


def test_text_without_prices_is_not_a_menu():
    assert parse_rows("Mirë se vini", "Që nga viti 1998") == []
