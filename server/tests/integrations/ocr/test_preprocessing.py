import numpy as np
import pytest
from PIL import Image, ImageDraw

from pjata.integrations.ocr.components import find_components, get_glyph_height
from pjata.integrations.ocr.preprocessing import estimate_perspective, extract_foreground


def test_paper_between_dense_strokes_is_background():
    is_stroke = np.tile(np.arange(600) % 7 < 2, (600, 1))
    page = Image.fromarray(np.where(is_stroke, 0, 255).astype(np.uint8))

    foreground = np.asarray(extract_foreground(page))

    assert np.array_equal(foreground[:, 100:500] > 0, is_stroke[:, 100:500])


def test_glyph_height_ignores_large_leader_dots():
    foreground = Image.new("L", (300, 50))
    draw = ImageDraw.Draw(foreground)
    draw.ellipse((0, 0, 29, 39), outline=255, width=5)
    for left in range(50, 280, 25):
        draw.ellipse((left, 27, left + 12, 39), fill=255)

    assert get_glyph_height(find_components(foreground)) == 40


def test_perspective_is_estimated_from_unevenly_spaced_lines():
    foreground = Image.new("L", (800, 1000))
    for y in (30, 80, 130, 900):
        offset = 400 * np.interp(y, (0, 1000), (0.03, -0.02))
        ImageDraw.Draw(foreground).line((0, y - offset, 800, y + offset), 255, width=6)

    assert estimate_perspective(foreground) == pytest.approx((0.03, -0.02), abs=0.004)


def test_wide_level_image_has_no_perspective():
    foreground = Image.new("L", (2400, 120))
    for position in ((0, 0), (2200, 0)):
        ImageDraw.Draw(foreground).text(position, "Byrek me mish\nLakror me presh\nKafe turke", 255, font_size=30)

    assert estimate_perspective(foreground) == pytest.approx((0, 0), abs=0.004)
