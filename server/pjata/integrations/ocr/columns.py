"""Finds a page's columns, and their reading order, from word positions."""

import re
from itertools import pairwise
from statistics import median

from pjata.integrations.ocr.geometry import Box, Word
from pjata.integrations.ocr.prices import EURO, LEK, SIZE, UNIT, split_prices

NAME_WORD_PATTERN = re.compile(rf"(?!{LEK}|{EURO}|{UNIT}|{SIZE})[^\W\d]{{3}}", re.IGNORECASE)
MIN_ROWS_PER_COLUMN = 2


def list_regions(words: list[Word], page: Box) -> list[Box]:
    """Split `page` into single-column regions, in reading order. A line that crosses a gutter is its own region."""
    gutters = find_gutters(words)
    if not gutters:
        return [page]
    column_edges = list(pairwise([page.left, *gutters, page.right]))
    regions = []
    top = page.top
    for line in find_spanning_lines(words, gutters, page):
        regions += [*(Box(left, top, right, line.top) for left, right in column_edges), line]
        top = line.bottom
    regions += [Box(left, top, right, page.bottom) for left, right in column_edges]
    return [region for region in regions if region.height > 0]


def find_gutters(words: list[Word]) -> list[int]:
    """Return the x of each vertical gap that few words cross and that has names and prices on both sides."""
    prices = [word.box for word in words if split_prices(word.text)[1]]
    names = [word.box for word in words if NAME_WORD_PATTERN.match(word.text)]
    # A title often crosses the true gutter, and must not make a gap inside the longest row score as well.
    first_price_top = min((box.top for box in prices), default=0)
    body_words = [word for word in words if word.box.bottom > first_price_top]

    def count_rows(x: int) -> int:
        """Estimate the row count of the shorter column."""
        left_counts = [sum(box.right < x for box in boxes) for boxes in (prices, names)]
        right_counts = [sum(box.left > x for box in boxes) for boxes in (prices, names)]
        return min(left_counts + right_counts)

    def score_gutter(x: int) -> float:
        return count_rows(x) / (1 + len(list_crossing_boxes(body_words, x)))

    text_height = round(median([box.height for box in names] or [0]))
    min_row_count = max(MIN_ROWS_PER_COLUMN, len(prices) / 8)
    candidates = [x for x in sorted({box.left - text_height for box in names}) if count_rows(x) >= min_row_count]
    gutter = max(candidates, key=score_gutter, default=None)
    if gutter is None or score_gutter(gutter) < 1:
        return []
    left_words = [word for word in words if word.box.right < gutter]
    right_words = [word for word in words if word.box.left > gutter]
    return [*find_gutters(left_words), gutter, *find_gutters(right_words)]


def list_crossing_boxes(words: list[Word], x: int) -> list[Box]:
    # The margin covers the space between two words of a line.
    boxes = (word.box for word in words)
    return [box for box in boxes if box.left - box.height / 3 < x < box.right + box.height / 3]


def list_title_boxes(words: list[Word], first_gutter: int) -> list[Box]:
    """A centred title can miss the gutter. It is then above the whole first column and above every price."""
    body_top = min(word.box.top for word in words if word.box.left < first_gutter or split_prices(word.text)[1])
    return [word.box for word in words if word.box.bottom < body_top]


def find_spanning_lines(words: list[Word], gutters: list[int], page: Box) -> list[Box]:
    crossing_boxes = [box for x in gutters for box in list_crossing_boxes(words, x)]
    lines: list[Box] = []
    for box in sorted(crossing_boxes + list_title_boxes(words, gutters[0]), key=lambda box: box.top):
        if not lines or box.top > lines[-1].bottom:
            lines.append(Box(page.left, box.top - box.height // 3, page.right, box.bottom + box.height // 3))
    return lines
