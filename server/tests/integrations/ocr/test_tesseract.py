import os
from random import Random

import pytest
from PIL import Image, ImageDraw, ImageFont

from benchmarks.scans.dataset import SourceItem, SourceMenu
from benchmarks.scans.distortions import shrink_page, simulate_camera
from benchmarks.scans.rendering import FONT_SIZE, PALETTES, PageStyle, PriceLayout, render_page
from pjata.integrations.ocr import tesseract
from pjata.integrations.ocr.geometry import Box, Word
from pjata.integrations.ocr.tesseract import is_tesseract_installed, recognize_menu, reread_doubtful_amounts
from pjata.integrations.scan_results import ScanError

requires_tesseract = pytest.mark.skipif(
    not is_tesseract_installed() and not os.environ.get("CI"), reason="Tesseract with sqi and eng is not installed"
)

# ASCII only, because Pillow's built-in font, which needs no system package, has no accented letters.
ROWS = [
    ("Gatime", "Speca me oriz", "domate, majdanoz", 400),
    ("Gatime", "Lakror me presh", "", 320),
    ("Gatime", "Mish keci", "me patate furre", 1450),
    ("Pije", "Raki rrushi", "", 150),
    ("Pije", "Kafe turke", "", 80),
    ("Pije", "Boza", "", 120),
]


def render_menu(**style):
    items = [
        SourceItem(section=section, name_sq=name, description=description, price_lek=price, price_text=f"{price} L")
        for section, name, description, price in ROWS
    ]
    font = ImageFont.load_default(FONT_SIZE)
    return render_page(SourceMenu(restaurant="Bujtina Mali", items=items), PageStyle(font, font, **style))


def recognize_rows(image):
    return [(item.section, item.name, item.description, item.price_lek) for item in recognize_menu(image)]


@requires_tesseract
@pytest.mark.parametrize(
    "style",
    [
        {"column_count": 1},
        {"column_count": 2},
        {"price_layout": PriceLayout.DOT_LEADER},
        {"palette": PALETTES["dark"]},
        {"has_ornaments": True},
    ],
)
def test_reads_rendered_menu(style):
    assert recognize_rows(render_menu(**style)) == ROWS


@requires_tesseract
@pytest.mark.parametrize("distort_page", [simulate_camera, shrink_page])
def test_reads_distorted_menu(distort_page):
    assert recognize_rows(distort_page(render_menu(column_count=2), Random(0))) == ROWS


@requires_tesseract
@pytest.mark.parametrize(
    "image", [Image.new("RGB", (4096, 1)), Image.effect_mandelbrot((900, 300), (-2, -1, 1, 1), 50)]
)
def test_image_without_text_gives_no_items(image):
    assert recognize_menu(image) == []


@requires_tesseract
def test_amount_read_as_letters_is_reread_as_digits():
    column = Image.new("L", (400, 100), "white")
    draw = ImageDraw.Draw(column)
    draw.text((200, 30), "500L", "black", font_size=36)
    word = Word("SOOL", Box(*draw.textbbox((200, 30), "500L", font_size=36)), 90)

    assert reread_doubtful_amounts(column, [[word]]) == [[Word("500L", word.box, 100)]]


@requires_tesseract
def test_tesseract_timeout_raises_scan_error(monkeypatch):
    monkeypatch.setattr(tesseract, "PASS_TIMEOUT_SECONDS", 0.001)

    with pytest.raises(ScanError, match="timeout"):
        recognize_menu(render_menu())


def test_missing_language_data_raises_not_configured(monkeypatch):
    monkeypatch.setattr(tesseract, "LANGUAGES", ("missing",))

    with pytest.raises(ScanError) as error:
        recognize_menu(render_menu())

    assert error.value.code == "scanner_not_configured"
