"""Groups the lines of a single column into sections, items and descriptions."""

from dataclasses import dataclass, field
from enum import Enum, auto
from itertools import pairwise
from statistics import median_low

from pjata.integrations.ocr.geometry import Word
from pjata.integrations.ocr.lines import Line, has_certain_price, parse_lines
from pjata.integrations.ocr.prices import SEPARATORS, SIZE_PATTERN, Price
from pjata.integrations.scan_results import RecognizedItem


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
    has_price: bool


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
    lines = parse_lines(word_lines)
    if not any(map(has_certain_price, lines)):
        return []
    return [item for section in group_lines(lines) for entry in section.entries for item in build_items(section, entry)]


def has_text(line: Line) -> bool:
    return any(character.isalpha() for character in line.text)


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
    """The largest text between one price and the next is a name or, less often, a heading."""
    price_indexes = [index for index, line in enumerate(lines) if line.prices]
    name_indexes = [
        max(range(start + 1, end + 1), key=lambda index: (has_text(lines[index]), lines[index].font_size))
        for start, end in pairwise(price_indexes)
    ] or price_indexes
    return NameStyle(
        font_size=median_low(lines[index].font_size for index in name_indexes),
        gap_above=median_low(gaps[index] for index in name_indexes),
        is_uppercase=sum(lines[index].text.isupper() for index in name_indexes) > len(name_indexes) / 2,
        has_price=sum(bool(lines[index].prices) for index in name_indexes) > len(name_indexes) / 2,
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
        # Where names have their price on the same line, size alone is too inexact to make this a description.
        continues_entry = is_lowercase or (is_smaller and (is_list or not style.has_price))
        if entry is None or entry.prices or not continues_entry:
            return LineRole.NAME
        return LineRole.DESCRIPTION if is_smaller or is_list else LineRole.NAME_CONTINUATION
    if list_column_sizes(line.text):
        return LineRole.HEADING
    if is_smaller or ((is_list or is_lowercase) and not is_larger):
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
        elif price.size or len(entry.prices) > 1:
            column_size = section.sizes[index] if len(section.sizes) == len(entry.prices) else index + 1
            name += f" ({price.size or column_size})"
        items.append(
            RecognizedItem(section=section.name, name=name, description=entry.description, price_lek=price.amount_lek)
        )
    return items
