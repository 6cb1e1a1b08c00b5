import pytest

from pjata.integrations.scan_results import RecognizedItem
from pjata.scans.items import build_scan_items, detect_language


def build_item(**overrides):
    return RecognizedItem(**{"section": "", "name": "Byrek", "description": "", "price_lek": 100} | overrides)


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", " Tave\u0308\n kosi\x00", "Tavë kosi"),
        ("name", "a" * 121, "a" * 120),
        ("section", "a" * 121, "a" * 120),
        ("description", "a" * 1001, "a" * 1000),
        ("price_lek", 0, None),
        ("price_lek", -5, None),
        ("price_lek", 1_000_001, None),
    ],
)
def test_scanner_output_is_fitted_to_menu_limits(field, value, expected):
    [item] = build_scan_items([build_item(**{field: value})])

    assert getattr(item, field) == expected


def test_item_without_name_is_dropped():
    assert build_scan_items([build_item(name=" ")]) == []


@pytest.mark.parametrize(
    ("names", "expected"),
    [
        (["Greek salad", "Grilled sea bass", "Fish soup", "Fërgesë"], "en"),
        (["Tavë kosi", "Chicken burger"], "sq"),
        (["Tiramisu", "Margherita"], "sq"),
    ],
)
def test_detect_language(names, expected):
    assert detect_language([build_item(name=name) for name in names]) == expected
