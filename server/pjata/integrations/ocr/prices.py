"""Splits the text of one menu line into a name and its prices."""

import re
from dataclasses import dataclass

# A smaller number is a quantity or a volume: "Qofte 10", "Verë 1L".
MIN_PRICE_LEK = 20
MAX_PLAUSIBLE_PRICE_LEK = 50_000
MAX_SIZE_PRICE_RATIO = 4

SEPARATORS = " .,:;·•…_-–—|/"
LEK = r"(?:lek\w?|all|l)\b\.?"
EURO = r"(?:€|euro?\b)"
DECIMAL = r"\d+(?:[.,]\d+)?"
EURO_PRICE = rf"(?:{DECIMAL} ?{EURO}|{EURO} ?{DECIMAL})"
UNIT = r"(?:kg|gr?|ml|cl|lt?|cm|cop[eë]|porcion|person|pcs?)\b"
SIZE = (
    r"\b(?:(?:[ei] )?(?:vog[eë]l|mes[eë]?me?|madhe?)|normale?|familjare|got[eë]|shishe|teke|dopio"
    rf"|small|medium|large|glass|bottle|{DECIMAL} ?{UNIT})\b"
)
AMOUNT = r"(?P<amount>\d{1,2}[.,]\d{3}|\d{1,2} \d{3}|\d{2,6})(?:[.,]00)?"
LEK_PRICE_PATTERN = re.compile(
    rf"(?:\b(?:all|lek[eë]?) ?|(?<!\w)(?<!\d[.,])){AMOUNT} ?(?P<currency>{LEK})?"
    rf"(?: ?(?:/|p[eë]r) ?(?P<unit>(?:{DECIMAL} ?)?{UNIT}))?$",
    re.IGNORECASE,
)
EURO_PRICE_PATTERN = re.compile(rf"\(?{EURO_PRICE}\)?$", re.IGNORECASE)
SIZE_PATTERN = re.compile(SIZE, re.IGNORECASE)
TRAILING_SIZE_PATTERN = re.compile(rf"\(?({SIZE})\)?$", re.IGNORECASE)


@dataclass(frozen=True)
class Price:
    """`amount_lek` is None when the price is in euros only."""

    amount_lek: int | None
    size: str = ""
    unit: str = ""


def split_prices(text: str) -> tuple[str, list[Price]]:
    """Return the name and one price for each size. The list is empty when `text` does not end in a price."""
    text = text.strip(SEPARATORS)
    name, last_price = split_last_price(text)
    if last_price is None:
        return text, []
    sized_name, prices = split_size_prices(text)
    return (sized_name, prices) if len(prices) > 1 else (name, [last_price])


def split_last_price(text: str) -> tuple[str, Price | None]:
    text_without_euros = remove_euro_price(text)
    match = LEK_PRICE_PATTERN.search(text_without_euros)
    if match and (amount := int(re.sub(r"\D", "", match["amount"]))) >= MIN_PRICE_LEK:
        return remove_euro_price(text[: match.start()]), Price(amount, unit=match["unit"] or "")
    return (text, None) if text_without_euros == text else (text_without_euros, Price(None))


def remove_euro_price(text: str) -> str:
    return EURO_PRICE_PATTERN.sub("", text.rstrip(SEPARATORS)).rstrip(SEPARATORS)


def split_size_prices(text: str) -> tuple[str, list[Price]]:
    """Read from the right: "Pica 500 800" or "Pica e vogël 500 / e madhe 800"."""
    prices: list[Price] = []
    while True:
        name, price = split_last_price(text)
        if price is None:
            return text, prices
        # "500 L" also has the form of a volume.
        size_match = None if split_last_price(name)[1] else TRAILING_SIZE_PATTERN.search(name)
        if size_match:
            name, price = name[: size_match.start()].rstrip(SEPARATORS), Price(price.amount_lek, size_match[1])
        elif prices and text[-1].isdigit() and not is_smaller_size(price, prices[0]):
            return text, prices
        text, prices = name, [price, *prices]


def is_smaller_size(price: Price, next_price: Price) -> bool:
    """Distinguish the first price of "Pica 500 800" from the number in the name of "Merlot 2019 900"."""
    amount, next_amount = price.amount_lek or 0, next_price.amount_lek or 0
    return amount % 10 == 0 and amount < next_amount <= amount * MAX_SIZE_PRICE_RATIO


def is_plausible_price(amount_lek: int) -> bool:
    """Menu prices are round. Another ending is usually a misread character, as in "4501" for "450L"."""
    return amount_lek <= MAX_PLAUSIBLE_PRICE_LEK and (amount_lek % 5 == 0 or amount_lek % 100 == 99)
