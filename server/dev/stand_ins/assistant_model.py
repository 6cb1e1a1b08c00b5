"""Infers an intent from keywords in Albanian and English."""

import re

from dev.stand_ins.help_answers import ANSWERS_BY_PATTERN, GENERAL_ANSWER
from dev.stand_ins.message_parser import PRICE, MessageParser
from dev.stand_ins.translator import capitalize_first_letter, strip_accents, translate_with_glossary
from pjata.core.text import MAX_NAME_LENGTH, LocalizedName
from pjata.integrations.assistant_model import (
    AnswerIntent,
    AssistantInput,
    Intent,
    MenuItemIntent,
    OfferIntent,
    SearchIntent,
)

HELP_KEYWORDS = (
    r"^(?:how|si|why|pse|can i|a mund te|what is an?|what can you|cfare eshte|cfare mund te besh)|help|ndihme|"
    r"account|llogari\w*|thanks?|faleminderit|"
    r"^(?:hi|hello|pershendetje|tung)\W*$"
)
POST_VERBS = r"post|publish|create|set|posto|publiko|krijo|vendos|cakto"
ADD_VERBS = r"add|shto"
SEARCH_KEYWORDS = r"find|show|search|where|under|near|nearby|gjej|trego|kerko|ku|nen|prane|afer"
OFFER_NOUNS = r"offers?|deals?|ofert\w+"
DAILY_DISH = r"daily dish(?:es)?|dish of the day|pjat\w+ (?:e|te) dites"
IMPLICIT_OFFER = rf"(?:until|deri ne) \d\d?:\d\d|^(?:{DAILY_DISH})(?=:)"
LAST_MINUTE = r"last.minute|minut\w+ (?:e|se) fundit"
TODAY = r"today(?:['’]s)?|tonight|now|sot|sonte|tani"
GENERAL_SEARCH_WORDS = (
    rf"{SEARCH_KEYWORDS}|{OFFER_NOUNS}|{TODAY}|what(?:['’]s)?|any|are|there|can|want|some\w*|eat|food|meal|cheap|"
    r"lunch|dinner|cfare|cila|cilat|eshte|jane|ka|ndonje|mund|dua|dicka|ha|ushqim|lire|meje|drek\w+|dark\w+"
)
MEAL_PATTERNS = {"lunch": r"lunch|drek\w+", "dinner": r"dinner|dark\w+", "breakfast": r"breakfast|mengjes\w*"}


def localize_name(name: str) -> LocalizedName | None:
    if not name:
        return None
    return {
        "sq": capitalize_first_letter(translate_with_glossary(name, "sq"))[:MAX_NAME_LENGTH],
        "en": capitalize_first_letter(translate_with_glossary(name, "en"))[:MAX_NAME_LENGTH],
    }


def join_with_pending_request(assistant_input: AssistantInput) -> str:
    """Prepend the earlier messages to which the assistant replied with a question."""
    text = assistant_input.message
    history = assistant_input.history
    for request, reply in zip(history[-2::-2], history[::-2], strict=True):
        is_new_request = MessageParser(text).find_matches(f"{POST_VERBS}|{ADD_VERBS}|{SEARCH_KEYWORDS}|{HELP_KEYWORDS}")
        if is_new_request or not reply.text.endswith("?"):
            break
        text = f"{request.text}, {text}"
    return text


def extract_restaurant_id(parser: MessageParser, assistant_input: AssistantInput) -> str | None:
    for restaurant in sorted(assistant_input.restaurants, key=lambda option: len(option.name), reverse=True):
        if parser.extract_flag(re.escape(strip_accents(restaurant.name))):
            return str(restaurant.id)
    return None


def get_offer_title(subject: str) -> LocalizedName | None:
    for meal, pattern in MEAL_PATTERNS.items():
        if re.fullmatch(pattern, strip_accents(subject), re.IGNORECASE):
            return localize_name(f"{meal} offer")
    return localize_name(subject)


# In the three functions below, argument order matters: each extraction removes words that a later one would misread.
def parse_offer(parser: MessageParser, assistant_input: AssistantInput) -> OfferIntent:
    restaurant_id = extract_restaurant_id(parser, assistant_input)
    parser.extract_match(f"{POST_VERBS}|{ADD_VERBS}|{OFFER_NOUNS}|{TODAY}")
    return OfferIntent(
        kind="offer",
        restaurant_id=restaurant_id,
        is_old_lek=parser.extract_old_lek_flag(),
        is_daily_dish=parser.extract_flag(DAILY_DISH),
        is_last_minute=parser.extract_flag(LAST_MINUTE),
        day_offset=int(parser.extract_flag(r"tomorrow(?:['’]s)?|neser")),
        start_time=parser.extract_clock_time(r"from|nga|(?<!deri )(?:at|ne)(?= \d\d?:)"),
        end_time=parser.extract_clock_time("until|till|to|deri ne|deri me|deri"),
        duration_minutes=parser.extract_duration_minutes(),
        quantity=parser.extract_number(r"\d{1,4} (?:portions?|pieces?|left|porcione|racione|cope)"),
        discount_percent=parser.extract_number(r"\d{1,2} ?%(?: off| zbritje| ulje)?"),
        original_price=parser.extract_number(rf"(?:was|from|usually|instead of|ishte|nga|ne vend te) {PRICE}"),
        price=parser.extract_price(),
        title=get_offer_title(parser.get_subject()),
    )


def parse_menu_item(parser: MessageParser, assistant_input: AssistantInput) -> MenuItemIntent:
    restaurant_id = extract_restaurant_id(parser, assistant_input)
    parser.extract_match(ADD_VERBS)
    section_names = (
        name
        for name in assistant_input.section_names
        if parser.extract_flag(rf"(?:to|in|te|tek|ne) {re.escape(strip_accents(name))}")
    )
    return MenuItemIntent(
        kind="menu_item",
        restaurant_id=restaurant_id,
        section_name=localize_name(next(section_names, "")),
        is_old_lek=parser.extract_old_lek_flag(),
        price=parser.extract_price(),
        name=localize_name(parser.get_subject()),
    )


def parse_search(parser: MessageParser, assistant_input: AssistantInput) -> SearchIntent:
    intent = SearchIntent(
        kind="search",
        is_old_lek=parser.extract_old_lek_flag(),
        is_daily_dish=parser.extract_flag(DAILY_DISH),
        is_last_minute=parser.extract_flag(LAST_MINUTE),
        radius_km=parser.extract_number(r"(?:within |brenda )?(?<![.,])\d{1,2} ?km"),
        max_price=parser.extract_price(),
    )
    parser.extract_match(GENERAL_SEARCH_WORDS)
    intent.query = parser.get_subject()[:MAX_NAME_LENGTH] or None
    category = translate_with_glossary(parser.get_subject(), "en").lower()
    intent.category = category if category in assistant_input.categories else None
    return intent


class RuleBasedAssistantModel:
    async def infer_intent(self, assistant_input: AssistantInput) -> Intent:
        parser = MessageParser(join_with_pending_request(assistant_input))
        if parser.find_matches(HELP_KEYWORDS):
            answers = (answer for pattern, answer in ANSWERS_BY_PATTERN.items() if parser.find_matches(pattern))
            return AnswerIntent(kind="answer", text=next(answers, GENERAL_ANSWER)[assistant_input.language])
        if parser.find_matches(ADD_VERBS) and not parser.find_matches(f"{OFFER_NOUNS}|{DAILY_DISH}"):
            return parse_menu_item(parser, assistant_input)
        is_implicit_offer = parser.find_matches(IMPLICIT_OFFER) and not parser.find_matches(SEARCH_KEYWORDS)
        if parser.find_matches(f"{POST_VERBS}|{ADD_VERBS}") or (assistant_input.is_owner and is_implicit_offer):
            return parse_offer(parser, assistant_input)
        return parse_search(parser, assistant_input)
