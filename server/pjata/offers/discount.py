from pjata.core.prices import divide_half_up


def calculate_discount_percent(original_price_lek: int | None, offer_price_lek: int) -> int | None:
    if original_price_lek is None:
        return None
    return divide_half_up(100 * (original_price_lek - offer_price_lek), original_price_lek)
