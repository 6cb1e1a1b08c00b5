"""Answers about the app, by the keyword pattern of their topic. The first match wins."""

from pjata.core.text import LocalizedText

GENERAL_ANSWER: LocalizedText = {
    "sq": "Të ndihmoj të gjesh ushqim pranë teje: provo “drekë nën 500 lekë”. Pronarët publikojnë oferta e gatime.",
    "en": "I can find food near you: try “lunch under 500 L”. Owners can also post offers and dishes here.",
}
ANSWERS_BY_PATTERN: dict[str, LocalizedText] = {
    r"account|llogari\w*": {
        "sq": "Llogarinë mund ta fshish te Profili. Fshirja përfundon brenda 30 ditëve.",
        "en": "You can delete your account in Profile. Deletion completes within 30 days.",
    },
    r"follow\w*|notif\w+|alerts?|ndjek|ndiq|njoftim\w*": {
        "sq": "Ndiq një restorant ose kategori dhe merr deri në 5 njoftime në ditë për ofertat e reja pranë teje.",
        "en": "Follow a restaurant or a category to get up to 5 alerts a day about new offers near you.",
    },
    r"language|theme|dark|gjuh\w+|tem[ae]\w*|erret": {
        "sq": "Gjuhën dhe pamjen i ndryshon te Profili.",
        "en": "You can change the language and the theme in Profile.",
    },
    r"order|pay|deliver\w*|book|poros\w+|pagu\w+|rezerv\w+": {
        "sq": "Në Pjata nuk ka porosi apo pagesa. Shko te restoranti dhe paguaj atje.",
        "en": "Pjata has no ordering or payment. Go to the restaurant and pay there.",
    },
    r"scan\w*|translat\w+|skan\w+|perkth\w+": {
        "sq": "Te menuja jote, “Skano menunë” lexon një foto dhe “Përkthe” plotëson gjuhën tjetër.",
        "en": "In your restaurant’s menu, “Scan menu” reads a photo and “Translate missing” fills the empty language.",
    },
    r"post\w*|publi\w+|add|shtoj": {
        "sq": "Si pronar, më shkruaj gatimin dhe çmimin. Drafti publikohet vetëm kur ta konfirmosh.",
        "en": "As an owner, tell me the dish and the price. The draft goes live only when you confirm.",
    },
    r"daily dish|e dites": {
        "sq": "Pjata e ditës është oferta që një restorant veçon për atë ditë. E gjen te Kreu, mbi ofertat e tjera.",
        "en": "The Daily Dish is the one offer that a restaurant features that day. You find it at the top of Home.",
    },
    r"offers?|ofert\w+": {
        "sq": "Oferta ditore vlen brenda një dite; ajo e minutës së fundit, deri në 4 orë.",
        "en": "A daily offer lasts up to a day and a last-minute one up to 4 hours.",
    },
}
