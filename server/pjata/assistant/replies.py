"""The server words every reply about a search or a draft, so that no price or outcome comes from the model."""

from dataclasses import dataclass, field
from uuid import UUID

from pjata.assistant.schemas import DraftAction
from pjata.core.text import LocalizedText


@dataclass(frozen=True)
class Reply:
    text: str
    draft_action: DraftAction | None = None
    offer_ids: list[UUID] = field(default_factory=list)
    menu_item_ids: list[UUID] = field(default_factory=list)


SEARCH_RESULTS: LocalizedText = {"sq": "Ja çfarë gjeta pranë teje.", "en": "Here’s what I found near you."}
NO_SEARCH_RESULTS: LocalizedText = {
    "sq": "Nuk gjeta gjë brenda {radius} km. Provo një gatim tjetër, një çmim më të lartë ose një largësi më të madhe.",
    "en": "I found nothing within {radius} km. Try another dish, a higher price or a longer distance.",
}
ORIGIN_REQUIRED: LocalizedText = {
    "sq": "Nuk e di ku je. Zgjidh një qytet ose lejo vendndodhjen, pastaj më pyet përsëri.",
    "en": "I don’t know where you are. Choose a city or allow your location, then ask me again.",
}
OWNER_REQUIRED: LocalizedText = {
    "sq": "Vetëm pronarët e restoranteve mund të publikojnë. Për të filluar, prek “Ke një restorant?” te Profili.",
    "en": "Only restaurant owners can publish. To get started, tap “Run a restaurant?” in Profile.",
}
RESTAURANT_REQUIRED: LocalizedText = {
    "sq": "Hap “Restorantet e mia” te Profili dhe shto restorantin tënd. Pastaj mund të publikojmë bashkë.",
    "en": "Add your restaurant in Profile, under “My restaurants”. Then we can post for it.",
}
RESTAURANT_SUSPENDED: LocalizedText = {
    "sq": "Restoranti “{name}” është pezulluar, prandaj nuk mund të publikosh për të.",
    "en": "“{name}” is suspended, so you can’t publish for it.",
}
RESTAURANT_QUESTION: LocalizedText = {
    "sq": "Për cilin nga restorantet e tua është: {names}?",
    "en": "Which of your restaurants is this for: {names}?",
}
NAME_QUESTION: LocalizedText = {"sq": "Për cilin gatim bëhet fjalë?", "en": "Which dish is it?"}
PRICE_QUESTION: LocalizedText = {"sq": "Sa është çmimi në lekë?", "en": "What’s the price in lek?"}
NAME_AND_PRICE_QUESTION: LocalizedText = {
    "sq": "Si quhet gatimi dhe sa është çmimi në lekë?",
    "en": "Which dish is it, and what’s the price in lek?",
}
QUANTITY_QUESTION: LocalizedText = {
    "sq": "Një ofertë mund të ketë deri në {limit} porcione. Sa porcione ke?",
    "en": "An offer can have up to {limit} portions. How many do you have?",
}
DRAFT_PROPOSED: LocalizedText = {
    "sq": "Ja drafti. Publikohet vetëm kur ta konfirmosh.",
    "en": "Here’s a draft. It goes live only when you confirm.",
}
OLD_LEK_CONVERTED: LocalizedText = {
    "sq": "Çmimin e ktheva nga lekë të vjetra në {price}.",
    "en": "I converted the price from old lek to {price}.",
}
RESTAURANT_UNPUBLISHED: LocalizedText = {
    "sq": "Restoranti yt është i fshehur, prandaj klientët nuk do ta shohin ende.",
    "en": "Your restaurant is hidden, so diners won’t see it yet.",
}
