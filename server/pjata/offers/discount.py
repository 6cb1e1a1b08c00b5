def calculate_discount_percent(original_price_lek: int | None, offer_price_lek: int) -> int | None:
    if original_price_lek is None:
        return None
    # Half-up in integer arithmetic, because round() turns 12.5 into 12.
    return (200 * (original_price_lek - offer_price_lek) + original_price_lek) // (2 * original_price_lek)
