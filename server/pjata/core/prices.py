from pjata.core.text import Language, LocalizedText

THOUSANDS_SEPARATOR: LocalizedText = {"sq": ".", "en": ","}


def format_price(price_lek: int, language: Language) -> str:
    return f"{price_lek:,} L".replace(",", THOUSANDS_SEPARATOR[language])
