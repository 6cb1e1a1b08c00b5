from pjata.core.text import Language, LocalizedText

THOUSANDS_SEPARATOR: LocalizedText = {"sq": ".", "en": ","}


def format_price(price_lek: int, language: Language) -> str:
    return f"{price_lek:,} L".replace(",", THOUSANDS_SEPARATOR[language])


def divide_half_up(dividend: int, divisor: int) -> int:
    # Integer arithmetic, because round() turns 12.5 into 12.
    return (2 * dividend + divisor) // (2 * divisor)
