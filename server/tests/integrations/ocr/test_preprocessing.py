import numpy as np
from PIL import Image

from pjata.integrations.ocr.preprocessing import extract_foreground


def test_paper_between_dense_strokes_is_background():
    is_stroke = np.tile(np.arange(600) % 7 < 2, (600, 1))
    page = Image.fromarray(np.where(is_stroke, 0, 255).astype(np.uint8))

    foreground = np.asarray(extract_foreground(page))

    assert np.array_equal(foreground[:, 100:500] > 0, is_stroke[:, 100:500])
