"""Splits the text of one menu line into a name and its prices."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise

# A smaller number is a quantity or a volume: "Qofte 10", "Verë 1L".
MIN_PRICE_LEK = 20
# A smaller number without a currency can be in euros.
MIN_BARE_PRICE_LEK = 40
MAX_PLAUSIBLE_PRICE_LEK = 50_000
MAX_SIZE_PRICE_RATIO = 2.5

# Marks a gap that is too wide for a space, so that "Qofte 5  400" is not read as 5,400.
WIDE_GAP = "  "
SEPARATORS = " .,:;·•…_-–—|/"
LEK = r"(?:lek\w?|all|l)\b\.?"
EURO = r"(?:€|euro?\b)"
DECIMAL = r"\d+(?:[.,]\d+)?"
EURO_PRICE = rf"(?:{DECIMAL} *{EURO}|{EURO} *{DECIMAL})"
UNIT = r"(?:kg|gr?|ml|cl|lt?|cm|cop[eë]|porcion|person|pcs?)\b"
SIZE = (
    r"\b(?:(?:[ei] )?(?:vog[eë]l|mes[eë]?me?|madhe?)|normale?|familjare|got[eë]|shishe|teke|dopio"
    rf"|small|medium|large|glass|bottle|{DECIMAL} ?{UNIT})\b"
)
AMOUNT = r"(?P<amount>\d{1,2}[.,]\d{3}|\d{1,2} \d{3}|\d{2,6})(?:[.,]00|\.)?"
LEK_PRICE_PATTERN = re.compile(
    rf"(?:(?<!\d\d )\b(?P<prefix>all|lek[eë]?) *|(?<!\w)(?<!\d[.,])){AMOUNT} *(?P<suffix>{LEK})?"
    rf"(?: ?(?:/|p[eë]r) ?(?!(?:\d\d+|\d[.,]\d{{3}}) ?l\b)(?P<unit>(?:{DECIMAL} ?)?{UNIT}))?$",
    re.IGNORECASE,
)
EURO_PRICE_PATTERN = re.compile(rf"\(?{EURO_PRICE}\)?$", re.IGNORECASE)
BARE_EURO_PRICE_PATTERN = re.compile(r"(?<!\S)[1-9]\d?[.,]\d\d?$")
SIZE_PATTERN = re.compile(SIZE, re.IGNORECASE)
TRAILING_SIZE_PATTERN = re.compile(rf"\(?({SIZE})\)?$", re.IGNORECASE)
# A label that follows a price: "750 L (2p)".
PRICE_LABEL_PATTERN = re.compile(r" ?\(([^()]+)\)$")


@dataclass(frozen=True)
class Price:
    """`amount_lek` is None when the price is doubtful or in euros only."""

    amount_lek: int | None
    size: str = ""
    unit: str = ""
    has_currency: bool = False


EURO_ONLY_PRICE = Price(None, has_currency=True)


def split_prices(text: str) -> tuple[str, list[Price]]:
    """Return the name and one price for each size. The list is empty when `text` does not end in a price."""
    text = text.strip(SEPARATORS)
    name, prices = split_labeled_prices(text)
    if prices:
        return name, prices
    name, price = split_last_price(text)
    if price is None:
        name = BARE_EURO_PRICE_PATTERN.sub("", text).rstrip(SEPARATORS)
        return name, [] if name == text else [EURO_ONLY_PRICE]
    sized_name, prices = split_size_prices(text)
    if len(prices) > 1:
        return sized_name, [prices[0], *(clear_misread_slash(*pair) for pair in pairwise(prices))]
    # "Pica 600 1900" can be a misread "Pica 600 / 900".
    is_ambiguous = re.search(r"\d\d0$", name) and re.match(r" \d", text.removeprefix(name))
    return name, [replace(price, amount_lek=None) if is_ambiguous else price]


def split_labeled_prices(text: str) -> tuple[str, list[Price]]:
    """Read from the right: "Sepie 750 L (2p) | 1500 L (4p)". Without a currency, the number is part of the name."""
    prices: list[Price] = []
    while match := PRICE_LABEL_PATTERN.search(text):
        name, price = split_last_price(text[: match.start()])
        if price is None or not price.has_currency or EURO_PRICE_PATTERN.search(match[1]):
            break
        text, prices = name, [replace(price, size=match[1]), *prices]
    # In "Pica 500 / 800 L (30/40cm)", the label does not belong to the last price alone.
    return text, [] if split_last_price(text)[1] else prices


def split_last_price(text: str) -> tuple[str, Price | None]:
    text_without_euros = remove_euro_price(text)
    match = LEK_PRICE_PATTERN.search(text_without_euros)
    if match and (amount := int(re.sub(r"\D", "", match["amount"]))) >= MIN_PRICE_LEK:
        price = Price(amount, unit=match["unit"] or "", has_currency=bool(match["prefix"] or match["suffix"]))
        return remove_euro_price(text[: match.start()]), price
    return (text, None) if text_without_euros == text else (text_without_euros, EURO_ONLY_PRICE)


def remove_euro_price(text: str) -> str:
    return EURO_PRICE_PATTERN.sub("", text.rstrip(SEPARATORS)).rstrip(SEPARATORS)


def split_size_prices(text: str) -> tuple[str, list[Price]]:
    """Read from the right: "Pica 500 800" or "Pica e vogël 500 / e madhe 800"."""
    prices: list[Price] = []
    remainder = text
    while True:
        name, price = split_last_price(remainder)
        if price is None:
            return remainder, prices
        # "500 L" also has the form of a volume.
        size_match = None if split_last_price(name)[1] else TRAILING_SIZE_PATTERN.search(name)
        if size_match:
            name, price = name[: size_match.start()].rstrip(SEPARATORS), replace(price, size=size_match[1])
        elif prices and not is_size_price(price, prices[0], text.removeprefix(name), text.removeprefix(remainder)):
            return remainder, prices
        remainder, prices = name, [price, *prices]


def is_size_price(price: Price, next_price: Price, text_after_name: str, text_after_price: str) -> bool:
    """Distinguish the first price of "Pica 500 800" from the number in the name of "Merlot 2019 900"."""
    if text_after_price.lstrip().startswith("/") or text_after_name.startswith(WIDE_GAP):
        return True
    if text_after_price.startswith(WIDE_GAP):
        return False
    amount, next_amount = price.amount_lek or 0, next_price.amount_lek or 0
    return price.has_currency or (amount % 10 == 0 and amount < next_amount <= amount * MAX_SIZE_PRICE_RATIO)


def clear_misread_slash(previous_price: Price, price: Price) -> Price:
    """Tesseract can read the slash of "200 / 350" twice, as in "200 /1350"."""
    previous_amount, amount = previous_price.amount_lek or 0, price.amount_lek or 0
    is_doubtful = not price.size and str(amount).startswith("1") and amount > previous_amount + 1000
    return replace(price, amount_lek=None) if is_doubtful else price


def is_plausible_price(price: Price) -> bool:
    """Menu prices are round. Another ending is usually a misread character, as in "4501" for "450L"."""
    amount = price.amount_lek or 0
    min_amount = MIN_PRICE_LEK if price.has_currency else MIN_BARE_PRICE_LEK
    return min_amount <= amount <= MAX_PLAUSIBLE_PRICE_LEK and (amount % 5 == 0 or amount % 100 == 99)
