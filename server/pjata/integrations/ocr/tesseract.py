"""Reads a menu with Tesseract. A first pass locates the columns, then each language reads them as one column."""

import os
from collections import defaultdict
from enum import IntEnum
from itertools import chain

import pytesseract
from PIL import Image, ImageOps

from pjata.integrations.ocr.columns import list_regions
from pjata.integrations.ocr.digits import confirm_numbers, is_doubtful_amount, resolve_amount
from pjata.integrations.ocr.geometry import Box, Word
from pjata.integrations.ocr.layout import parse_menu
from pjata.integrations.ocr.merging import merge_readings
from pjata.integrations.ocr.preprocessing import preprocess_image
from pjata.integrations.scan_results import RecognizedItem, ScanError, ScanErrorCode

LANGUAGES = ("sqi", "eng")
PASS_TIMEOUT_SECONDS = 35
REGION_GAP = 24
WORD_MARGIN = 3
PRICE_CHARACTERS = "0123456789L"

# Tesseract's OpenMP threads busy-wait, which makes it many times slower on a machine with other load.
os.environ["OMP_THREAD_LIMIT"] = "1"


class SegmentationMode(IntEnum):
    SINGLE_BLOCK = 6
    SPARSE_TEXT = 11


def is_tesseract_installed() -> bool:
    try:
        return set(LANGUAGES) <= set(pytesseract.get_languages())
    except pytesseract.TesseractNotFoundError:
        return False


def recognize_menu(image: Image.Image) -> list[RecognizedItem]:
    if not is_tesseract_installed():
        raise ScanError(
            f"Install Tesseract with languages={LANGUAGES}, or set LLM_VISION_MODEL",
            ScanErrorCode.SCANNER_NOT_CONFIGURED,
        )
    page = preprocess_image(image)
    words = [word for line in recognize_lines(page, SegmentationMode.SPARSE_TEXT, "eng") for word in line]
    column = stack_regions(page, list_regions(words, Box(0, 0, *page.size)))
    albanian_lines = recognize_lines(column, SegmentationMode.SINGLE_BLOCK, "sqi")
    english_lines = recognize_lines(column, SegmentationMode.SINGLE_BLOCK, "eng")
    word_lines = confirm_numbers(merge_readings(albanian_lines, english_lines), words)
    return parse_menu(reread_doubtful_amounts(column, word_lines))


def reread_doubtful_amounts(column: Image.Image, word_lines: list[list[Word]]) -> list[list[Word]]:
    """Each language reads the doubtful amounts again, alone on the page and restricted to `PRICE_CHARACTERS`."""
    boxes = [word.box for words in word_lines for word in words if is_doubtful_amount(word)]
    if not boxes:
        return word_lines
    image = Image.new("L", column.size, "white")
    for left, top, right, bottom in boxes:
        area = (left - WORD_MARGIN, top - WORD_MARGIN, right + WORD_MARGIN, bottom + WORD_MARGIN)
        image.paste(column.crop(area), area)
    readings = [
        list(chain(*recognize_lines(image, SegmentationMode.SINGLE_BLOCK, language, characters=PRICE_CHARACTERS)))
        for language in LANGUAGES
    ]
    return [
        [resolve_amount(word, readings) if is_doubtful_amount(word) else word for word in words] for words in word_lines
    ]


def stack_regions(page: Image.Image, regions: list[Box]) -> Image.Image:
    """Blank margins are trimmed, because the parser takes a line below a large gap for a heading."""
    images = [page.crop(region) for region in regions]
    images = [image.crop(bounds) for image in images if (bounds := ImageOps.invert(image).getbbox())]
    column = Image.new("L", (page.width, sum(image.height + REGION_GAP for image in images)), "white")
    top = 0
    for image in images:
        column.paste(image, (0, top))
        top += image.height + REGION_GAP
    return ImageOps.expand(column, REGION_GAP, "white")


def recognize_lines(
    image: Image.Image,
    mode: SegmentationMode,
    language: str,
    timeout_seconds: float | None = None,
    characters: str = "",
) -> list[list[Word]]:
    """`characters`, unless empty, restricts the alphabet."""
    alphabet_option = f" -c tessedit_char_whitelist={characters}" if characters else ""
    try:
        table = pytesseract.image_to_data(
            image,
            lang=language,
            config=f"--psm {mode} --dpi 300{alphabet_option}",
            output_type=pytesseract.Output.DICT,
            timeout=timeout_seconds or PASS_TIMEOUT_SECONDS,
        )
    except RuntimeError as error:  # pytesseract raises it for a timeout and for a non-zero exit status.
        raise ScanError(f"Tesseract failed: {error}", ScanErrorCode.SCANNER_FAILED) from error
    lines = defaultdict(list)
    for values in zip(*table.values(), strict=True):
        row = dict(zip(table, values, strict=True))
        if text := row["text"].strip():
            box = Box(row["left"], row["top"], row["left"] + row["width"], row["top"] + row["height"])
            lines[row["block_num"], row["par_num"], row["line_num"]].append(Word(text, box, row["conf"]))
    return list(lines.values())
