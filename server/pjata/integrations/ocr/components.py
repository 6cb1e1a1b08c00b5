"""Erases dot leaders, rules, frames and pictures, which Tesseract would read as letters and digits."""

from collections import defaultdict
from dataclasses import dataclass
from statistics import median

import numpy as np
from PIL import Image, ImageChops, ImageFilter

from pjata.integrations.ocr.geometry import Box, merge_boxes

FOREGROUND_THRESHOLD = 60
MIN_GLYPH_HEIGHT = 11


@dataclass(frozen=True)
class Component:
    """Connected foreground pixels, as horizontal runs that are one pixel high."""

    box: Box
    runs: list[Box]


def find_components(foreground: Image.Image) -> list[Component]:
    mask = np.asarray(foreground) > FOREGROUND_THRESHOLD
    stride = foreground.width + 1
    starts, ends = np.flatnonzero(np.diff(mask, prepend=False, append=False)).reshape(-1, 2).T
    # The runs that touch a run from the row above have consecutive indexes.
    first_above = np.searchsorted(ends, starts - stride).tolist()
    last_above = np.searchsorted(starts, ends - stride, side="right").tolist()
    parents = list(range(len(starts)))

    def find_root(index: int) -> int:
        while parents[index] != index:
            parents[index] = parents[parents[index]]
            index = parents[index]
        return index

    for index in range(len(starts)):
        for neighbor_index in range(first_above[index], last_above[index]):
            parents[find_root(index)] = find_root(neighbor_index)

    runs_by_root = defaultdict(list)
    for index, (start, end) in enumerate(zip(starts.tolist(), ends.tolist(), strict=True)):
        top, left = divmod(start, stride)
        runs_by_root[find_root(index)].append(Box(left, top, left + end - start, top + 1))
    return [Component(merge_boxes(runs), runs) for runs in runs_by_root.values()]


def get_glyph_height(components: list[Component]) -> float:
    """Leader dots can outnumber the letters. Unlike most letters, a dot has only one run in each row."""
    heights = [component.box.height for component in components if len(component.runs) > 1.2 * component.box.height]
    return median([height for height in heights if height >= MIN_GLYPH_HEIGHT] or [MIN_GLYPH_HEIGHT])


def erase_non_text(foreground: Image.Image, components: list[Component], glyph_height: float) -> Image.Image:
    glyphs = list_glyphs(components, glyph_height)
    marks = [component for component in components if is_mark(component.box, glyph_height)]
    glyph_mask = draw_mask(foreground.size, glyphs)
    text_marks = [mark for mark in marks if is_within_text(mark.box, glyph_mask, glyph_height)]
    # Dilated, to keep the anti-aliased edges.
    text_mask = draw_mask(foreground.size, glyphs + text_marks).filter(ImageFilter.BoxBlur(3))
    return ImageChops.darker(foreground, text_mask.point(lambda value: 255 if value else 0))


def list_glyphs(components: list[Component], glyph_height: float) -> list[Component]:
    """A glyph has a neighbor of similar height on its line, unless blur has merged its whole word."""
    candidates = [component for component in components if has_glyph_size(component.box, glyph_height)]
    lefts, tops, rights, bottoms = np.reshape([component.box for component in candidates], (-1, 4)).T

    def is_glyph(box: Box) -> bool:
        is_adjacent = (lefts < box.right + 1.5 * box.height) & (rights > box.left - 1.5 * box.height)
        overlaps = np.minimum(bottoms, box.bottom) - np.maximum(tops, box.top)
        is_aligned = overlaps > 0.4 * np.maximum(bottoms - tops, box.height)
        is_merged_word = 0.7 * glyph_height < box.height < 2 * glyph_height and box.width > 1.2 * box.height
        # The count includes `box` itself.
        return is_merged_word or int(np.count_nonzero(is_adjacent & is_aligned)) > 1

    return [component for component in candidates if is_glyph(component.box)]


def has_glyph_size(box: Box, glyph_height: float) -> bool:
    return 0.45 * glyph_height <= box.height <= 5 * glyph_height and box.width <= 15 * glyph_height


def is_mark(box: Box, glyph_height: float) -> bool:
    return box.height < 0.7 * glyph_height and box.width <= 2 * glyph_height


def is_within_text(mark: Box, glyph_mask: Image.Image, glyph_height: float) -> bool:
    """An accent has a glyph below it and punctuation has one on each side. A leader dot has neither."""
    below = (mark.left - 2, mark.top, mark.right + 2, mark.bottom + 0.5 * glyph_height)
    top = mark.top - 0.5 * glyph_height
    before = (mark.left - 1.2 * glyph_height, top, mark.left, mark.bottom)
    after = (mark.right, top, mark.right + 1.6 * glyph_height, mark.bottom)
    has_below, has_before, has_after = (bool(glyph_mask.crop(area).getbbox()) for area in (below, before, after))
    return has_below or (has_before and has_after)


def draw_mask(size: tuple[int, int], components: list[Component]) -> Image.Image:
    mask = np.zeros(size[::-1], np.uint8)
    for component in components:
        for run in component.runs:
            mask[run.top, run.left : run.right] = 255
    return Image.fromarray(mask)
