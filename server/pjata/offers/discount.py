from pjata.core.prices import divide_half_up
from pjata.offers.models import Offer

DISCOUNT_PERCENT = divide_half_up(100 * (Offer.original_price_lek - Offer.offer_price_lek), Offer.original_price_lek)


def calculate_discount_percent(original_price_lek: int | None, offer_price_lek: int) -> int | None:
    if original_price_lek is None:
        return None
    return divide_half_up(100 * (original_price_lek - offer_price_lek), original_price_lek)
