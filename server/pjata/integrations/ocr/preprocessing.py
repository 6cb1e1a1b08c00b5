"""Converts a photo of a menu to level black text on white, at the size that Tesseract reads best."""

from math import ceil

import numpy as np
from PIL import Image, ImageChops, ImageFilter, ImageOps
from PIL.Image import Resampling

from pjata.integrations.ocr.components import FOREGROUND_THRESHOLD, erase_non_text, find_components, get_glyph_height

WORKING_SIZE = (2400, 2400)
BACKGROUND_REDUCTION = 12
# Smaller differences from the background, in grey levels, are paper texture or sensor noise.
MIN_CONTRAST = 50
# The fractions of the local contrast that map to pure background and to pure foreground.
CONTRAST_RANGE = (0.12, 0.85)
MAX_SKEW_DEGREES = 12
TARGET_GLYPH_HEIGHT = 26
MAX_UPSCALE_FACTOR = 2


def preprocess_image(image: Image.Image) -> Image.Image:
    grayscale = ImageOps.contain(image.convert("L"), WORKING_SIZE, Resampling.LANCZOS)
    foreground = correct_skew(extract_foreground(grayscale))
    components = find_components(foreground)
    glyph_height = get_glyph_height(components)
    page = ImageOps.invert(erase_non_text(foreground, components, glyph_height))
    return ImageOps.scale(page, min(TARGET_GLYPH_HEIGHT / glyph_height, MAX_UPSCALE_FACTOR), Resampling.LANCZOS)


def extract_foreground(grayscale: Image.Image) -> Image.Image:
    """Return each pixel's difference from its local background, as white on black.

    The absolute difference covers light text on dark. Dividing by the local contrast cancels shadows.
    """
    width, height = (ceil(side / BACKGROUND_REDUCTION) for side in grayscale.size)
    # Sampled, because averaging would mix dense text into the background.
    samples = grayscale.resize((width, height), Resampling.NEAREST)
    background = samples.filter(ImageFilter.MedianFilter(11))
    difference = ImageChops.difference(grayscale, background.resize(grayscale.size, Resampling.BILINEAR))
    peaks = difference.reduce(2).filter(ImageFilter.MaxFilter(5)).resize(background.size, Resampling.NEAREST)
    contrast = peaks.filter(ImageFilter.MaxFilter(7)).resize(grayscale.size, Resampling.BILINEAR)
    ratio = np.asarray(difference, np.float32) / np.maximum(np.asarray(contrast), MIN_CONTRAST)
    return Image.fromarray(np.interp(ratio, CONTRAST_RANGE, (0, 255)).astype(np.uint8))


def estimate_slope(foreground: Image.Image) -> float:
    """Return the slope of the text lines: the one along which foreground pixels concentrate in the fewest rows."""
    ys, xs = np.nonzero(np.asarray(foreground)[:, ::4] > FOREGROUND_THRESHOLD)

    def score_slope(slope: float) -> int:
        row_counts = np.bincount((ys - slope * xs * 4 + foreground.width).astype(int))
        return int(np.square(row_counts[4:] - row_counts[:-4]).sum())

    degrees = sorted(np.linspace(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES, 20 * MAX_SKEW_DEGREES + 1), key=abs)
    return float(max(np.tan(np.radians(degrees)), key=score_slope))


def correct_skew(foreground: Image.Image) -> Image.Image:
    angle = np.degrees(np.arctan(estimate_slope(foreground)))
    rotated = foreground.rotate(angle, Resampling.BICUBIC, expand=True)
    # Perspective leaves a slope that changes from top to bottom. Each half gives its value at that half's centre.
    width, height = rotated.size
    upper_slope = estimate_slope(rotated.crop((0, 0, width, height // 2)))
    lower_slope = estimate_slope(rotated.crop((0, height // 2, width, height)))
    top_offset = (1.5 * upper_slope - 0.5 * lower_slope) * width / 2
    bottom_offset = (1.5 * lower_slope - 0.5 * upper_slope) * width / 2
    corners = (0, -top_offset, 0, height - bottom_offset, width, height + bottom_offset, width, top_offset)
    return rotated.transform(rotated.size, Image.Transform.QUAD, corners, Resampling.BICUBIC)
