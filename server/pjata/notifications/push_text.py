"""The text of a push, which matches its row in the app's inbox."""

from pjata.core.prices import format_price
from pjata.core.text import Language, LocalizedText
from pjata.offers.discount import calculate_discount_percent
from pjata.offers.models import Offer

DISCOUNT_TITLE: LocalizedText = {"sq": "{title}, {percent}% ulje", "en": "{title}, {percent}% off"}


def format_push_title(offer: Offer, language: Language) -> str:
    title = offer.title[language]
    percent = calculate_discount_percent(offer.original_price_lek, offer.offer_price_lek)
    return DISCOUNT_TITLE[language].format(title=title, percent=percent) if percent else title


def format_push_message(offer: Offer, restaurant_name: str, language: Language) -> str:
    return f"{restaurant_name} · {format_price(offer.offer_price_lek, language)}"
