"""Converts a photo of a menu to level black text on white, at the size that Tesseract reads best."""

from collections.abc import Iterable
from itertools import product
from math import atan, ceil, degrees, radians, tan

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
MAX_SKEW_SLOPE = tan(radians(12))
MAX_PERSPECTIVE_SLOPE = tan(radians(7))
COARSE_SLOPE_STEP = 0.008
FINE_SLOPE_STEP = 0.0015
SAMPLE_STRIDE = 8
TARGET_GLYPH_HEIGHT = 26
MAX_UPSCALE_FACTOR = 2

# The slope of the text lines at the top and at the bottom of an image. Perspective makes them differ.
EdgeSlopes = tuple[float, float]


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


def correct_skew(foreground: Image.Image) -> Image.Image:
    uniform_slopes = [(slope, slope) for slope in list_slopes(0, MAX_SKEW_SLOPE, FINE_SLOPE_STEP)]
    slope, _ = select_slopes(foreground, uniform_slopes)
    rotated = foreground.rotate(degrees(atan(slope)), Resampling.BICUBIC, expand=True)
    width, height = rotated.size
    top_offset, bottom_offset = (slope * width / 2 for slope in estimate_perspective(rotated))
    corners = (0, -top_offset, 0, height - bottom_offset, width, height + bottom_offset, width, top_offset)
    return rotated.transform(rotated.size, Image.Transform.QUAD, corners, Resampling.BICUBIC)


def estimate_perspective(foreground: Image.Image) -> EdgeSlopes:
    """Search a coarse grid of slopes, then a fine grid around the best pair."""
    # On a wide image, larger slopes would compress one side into a few rows, and so score highest.
    max_slope = MAX_PERSPECTIVE_SLOPE * min(foreground.height / foreground.width, 1)
    slopes = (0.0, 0.0)
    for radius, step in ((max_slope, COARSE_SLOPE_STEP), (1.5 * COARSE_SLOPE_STEP, FINE_SLOPE_STEP)):
        top_slopes, bottom_slopes = (list_slopes(slope, radius, step) for slope in slopes)
        slopes = select_slopes(foreground, product(top_slopes, bottom_slopes))
    return slopes


def list_slopes(center: float, radius: float, step: float) -> list[float]:
    """Sorted by distance from `center`, which therefore wins a tie."""
    step_count = round(radius / step)
    return [center + index * step for index in sorted(range(-step_count, step_count + 1), key=abs)]


def select_slopes(foreground: Image.Image, candidates: Iterable[EdgeSlopes]) -> EdgeSlopes:
    """Return the candidate along which foreground pixels concentrate in the fewest rows."""
    ys, xs = np.nonzero(np.asarray(foreground)[:, ::SAMPLE_STRIDE] > FOREGROUND_THRESHOLD)
    center_distances = xs * SAMPLE_STRIDE - foreground.width / 2
    bottom_weights = center_distances * ys / foreground.height
    top_weights = center_distances - bottom_weights

    def score_slopes(slopes: EdgeSlopes) -> int:
        top_slope, bottom_slope = slopes
        rows = ys - top_slope * top_weights - bottom_slope * bottom_weights
        row_counts = np.bincount((rows + foreground.width).astype(int))
        return int(np.square(row_counts[4:] - row_counts[:-4]).sum())

    return max(candidates, key=score_slopes)
