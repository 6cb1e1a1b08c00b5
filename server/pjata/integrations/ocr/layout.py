"""Groups the lines of a single column into sections, items and descriptions."""

import re
from dataclasses import dataclass, field
from enum import Enum, auto
from itertools import pairwise
from statistics import median

from pjata.integrations.ocr.geometry import Word
from pjata.integrations.ocr.lines import Line, parse_line
from pjata.integrations.ocr.prices import SEPARATORS, SIZE_PATTERN, Price
from pjata.integrations.scan_results import RecognizedItem

MIN_TEXT_CONFIDENCE = 40
TEXT_PATTERN = re.compile(r"[^\W\d]\w")


class LineRole(Enum):
    HEADING = auto()
    NAME = auto()
    NAME_CONTINUATION = auto()
    DESCRIPTION = auto()


@dataclass(frozen=True)
class NameStyle:
    """How the page prints a typical item name."""

    font_size: float
    gap_above: float
    is_uppercase: bool


@dataclass
class Entry:
    name: str
    prices: list[Price]
    description: str = ""


@dataclass
class Section:
    name: str
    sizes: list[str] = field(default_factory=list)
    entries: list[Entry] = field(default_factory=list)


def parse_menu(word_lines: list[list[Word]]) -> list[RecognizedItem]:
    """Return no items for a page without any price, which is not a menu."""
    lines = [line for line in map(parse_line, word_lines) if line.prices or is_legible(line)]
    if not any(line.prices for line in lines):
        return []
    return [item for section in group_lines(lines) for entry in section.entries for item in build_items(section, entry)]


def is_legible(line: Line) -> bool:
    return line.confidence >= MIN_TEXT_CONFIDENCE and has_text(line)


def has_text(line: Line) -> bool:
    return bool(TEXT_PATTERN.search(line.text))


def group_lines(lines: list[Line]) -> list[Section]:
    gaps = [0, *(line.box.top - previous.box.bottom for previous, line in pairwise(lines))]
    style = measure_name_style(lines, gaps)
    sections = [Section("")]
    for line, gap_above in zip(lines, gaps, strict=True):
        section = sections[-1]
        entry = section.entries[-1] if section.entries else None
        role = classify_line(line, gap_above, entry, style)
        if role == LineRole.HEADING:
            sections.append(parse_heading(line.text, section))
        elif role == LineRole.NAME:
            section.entries.append(Entry(line.text, line.prices))
        elif entry and role == LineRole.NAME_CONTINUATION:
            entry.name, entry.prices = f"{entry.name} {line.text}", line.prices
        elif entry:
            entry.description, entry.prices = f"{entry.description} {line.text}".strip(), entry.prices or line.prices
    return sections


def measure_name_style(lines: list[Line], gaps: list[int]) -> NameStyle:
    """Measure the nearest capitalized line at or above each price."""
    name_indexes = []
    name_index = 0
    for index, line in enumerate(lines):
        if has_text(line) and not line.text[0].islower():
            name_index = index
        if line.prices:
            name_indexes.append(name_index if name_index not in name_indexes else index)
    return NameStyle(
        font_size=median(lines[index].font_size for index in name_indexes),
        gap_above=median(gaps[index] for index in name_indexes),
        is_uppercase=sum(lines[index].text.isupper() for index in name_indexes) > len(name_indexes) / 2,
    )


def classify_line(line: Line, gap_above: int, entry: Entry | None, style: NameStyle) -> LineRole:
    """`entry` is the section's latest entry, which `line` may continue."""
    if not has_text(line):
        return LineRole.DESCRIPTION
    is_smaller = line.font_size < 0.87 * style.font_size
    is_larger = line.font_size > 1.18 * style.font_size
    is_detached = gap_above > style.gap_above + 0.6 * style.font_size
    is_lowercase = line.text[0].islower() or line.text[0] == "("
    is_list = ", " in line.text
    if line.prices:
        if entry is None or entry.prices or not (is_smaller or is_lowercase):
            return LineRole.NAME
        return LineRole.DESCRIPTION if is_smaller or is_list else LineRole.NAME_CONTINUATION
    if list_column_sizes(line.text):
        return LineRole.HEADING
    if is_smaller or is_list or (is_lowercase and not is_larger):
        return LineRole.DESCRIPTION
    if is_larger or is_detached or (line.text.isupper() and not style.is_uppercase):
        return LineRole.HEADING
    return LineRole.NAME


def list_column_sizes(text: str) -> list[str]:
    """Return the titles of the price columns in a heading such as "Pica  E vogël  E madhe"."""
    sizes = SIZE_PATTERN.findall(text)
    return sizes if len(sizes) > 1 and text.replace(" / ", " ").endswith(" ".join(sizes)) else []


def parse_heading(text: str, previous_section: Section) -> Section:
    sizes = list_column_sizes(text)
    name = text.partition(sizes[0])[0].strip(SEPARATORS) if sizes else text
    return Section(name or previous_section.name, sizes)


def build_items(section: Section, entry: Entry) -> list[RecognizedItem]:
    items = []
    for index, price in enumerate(entry.prices or [Price(None)]):
        name = entry.name
        if price.unit:
            name += f" / {price.unit}"
        elif len(entry.prices) > 1:
            column_size = section.sizes[index] if len(section.sizes) == len(entry.prices) else index + 1
            name += f" ({price.size or column_size})"
        items.append(
            RecognizedItem(section=section.name, name=name, description=entry.description, price_lek=price.amount_lek)
        )
    return items
