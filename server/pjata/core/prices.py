from typing import TypeVar

from sqlalchemy import SQLColumnExpression

from pjata.core.text import Language, LocalizedText

IntegerT = TypeVar("IntegerT", int, SQLColumnExpression[int | None])

THOUSANDS_SEPARATOR: LocalizedText = {"sq": ".", "en": ","}


def format_price(price_lek: int, language: Language) -> str:
    return f"{price_lek:,} L".replace(",", THOUSANDS_SEPARATOR[language])


def divide_half_up(dividend: IntegerT, divisor: IntegerT) -> IntegerT:
    # Integer arithmetic, because round() turns 12.5 into 12.
    return (2 * dividend + divisor) // (2 * divisor)
