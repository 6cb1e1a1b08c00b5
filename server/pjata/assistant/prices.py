from pjata.core.prices import divide_half_up
from pjata.core.schemas import MAX_PRICE_LEK

# Albania redenominated its currency in 1965, but many people still quote ten times the price.
OLD_LEK_PER_LEK = 10


def convert_to_lek(amount: int | None, is_old_lek: bool) -> int | None:
    """Treat 0 as absent, because a model often writes it for an amount that was not stated."""
    if not amount:
        return None
    return divide_half_up(amount, OLD_LEK_PER_LEK) if is_old_lek else amount


def apply_discount(price_lek: int, discount_percent: int) -> int:
    return divide_half_up(price_lek * (100 - discount_percent), 100)


def is_valid_price(price_lek: int) -> bool:
    return 0 < price_lek <= MAX_PRICE_LEK
