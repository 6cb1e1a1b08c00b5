"""Extracts prices, times and names from an Albanian or English message. Patterns are written without accents."""

import re

from dev.stand_ins.translator import strip_accents

AMOUNT = r"(?<![\d.,-])(?<!\d:)(\d{1,3}(?:[.,]\d{3})+|[1-9] \d00|\d{1,9})(?![.,:]\d)"
LEK = r"(?:leke?|leku|leksh|all|l)"
PRICE = rf"{AMOUNT}(?: ?{LEK})?"
CLOCK_TIME = r"(?:ora |oren )?([01]?\d|2[0-4])(?:[:.]([0-5]\d))?(?: ?(am|pm))?"
TIME_RANGE = re.compile(r"(\d\d?:\d\d) ?[-–] ?(\d\d?:\d\d)")
THOUSANDS_SUFFIX = re.compile(r"(?<=\d) ?mij[eë]\b")
FILLER_WORDS = re.compile(
    r"(?:a|an|the|to|for|at|on|of|as|with|and|my|our|it|is|its|s|new|please|price|dish|menu|"
    r"nje|ne|te|e|i|per|me|si|tek|dhe|time|re|lutem|cmim\w*|pjate\w*|gatim\w*|menu\w+)",
    re.IGNORECASE,
)


class MessageParser:
    """Each `extract` method removes what it matches, so that the remaining words name the dish."""

    def __init__(self, text: str) -> None:
        self.text = TIME_RANGE.sub(r"from \1 until \2", " ".join(text.split()))
        self.text = THOUSANDS_SUFFIX.sub("000", self.text)

    def find_matches(self, pattern: str) -> list[re.Match[str]]:
        return list(re.finditer(rf"(?<!\w)(?:{pattern})(?!\w)", strip_accents(self.text), re.IGNORECASE))

    def extract_match(self, pattern: str) -> re.Match[str] | None:
        """Return the last match, because a follow-up message overrides an earlier value."""
        matches = self.find_matches(pattern)
        for match in reversed(matches):
            self.text = self.text[: match.start()] + self.text[match.end() :].lstrip()
        return matches[-1] if matches else None

    def extract_flag(self, pattern: str) -> bool:
        return self.extract_match(pattern) is not None

    def extract_number(self, pattern: str) -> int | None:
        match = self.extract_match(pattern)
        return int(re.sub(r"\D", "", match[0])) if match else None

    def extract_old_lek_flag(self) -> bool:
        return self.extract_flag("old(?= lek)|te vjetra")

    def extract_price(self) -> int | None:
        self.extract_match(r"[\d.,]+ ?(?:€|euros?|eur)|€ ?[\d.,]+")
        price = self.extract_number(rf"{AMOUNT} ?{LEK}")
        # Without a unit, one digit is part of a name, as in "Pizza 4 Formaggi".
        return self.extract_number(rf"(?=\d[.,]?\d){AMOUNT}") if price is None else price

    def extract_clock_time(self, preposition_pattern: str) -> str | None:
        match = self.extract_match(rf"(?:{preposition_pattern}) {CLOCK_TIME}(?![.,:]\d)")
        if match is None:
            return None
        hour = int(match[1]) % 24
        if match[3]:
            hour = hour % 12 + (12 if match[3].lower() == "pm" else 0)
        return f"{hour:02}:{int(match[2] or 0):02}"

    def extract_duration_minutes(self) -> int | None:
        hours = self.extract_number(r"\d{1,2} ?(?:hours?|h|ore)") or 0
        minutes = self.extract_number(r"\d{1,3} ?(?:minutes?|minuta|min)") or 0
        return hours * 60 + minutes or None

    def get_subject(self) -> str:
        """Return the remaining words, without the filler words at either end."""
        words = [word.strip(".,:;!?\"'“”-–") for word in self.text.split()]
        indexes = [
            index for index, word in enumerate(words) if word and not FILLER_WORDS.fullmatch(strip_accents(word))
        ]
        return " ".join(filter(None, words[indexes[0] : indexes[-1] + 1])) if indexes else ""
