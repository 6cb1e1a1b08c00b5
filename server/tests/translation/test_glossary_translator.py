import pytest

from dev.stand_ins.translator import translate_with_glossary


@pytest.mark.parametrize(
    ("text", "target_language", "expected"),
    [
        ("Sallatë fshati", "en", "Village salad"),
        ("Sallate fshati", "en", "Village salad"),
        ("Tavë kosi", "en", "Tavë kosi (baked lamb with yogurt)"),
        ("Domate, djathë dhe ullinj", "en", "Tomatoes, cheese and olives"),
        ("Çaj me limon", "en", "Tea with lemon"),
        ("Grilled vegetables with rice", "sq", "Perime në zgarë me oriz"),
        ("Pizza Mediterranea", "sq", "Pica Mediterranea"),
    ],
)
def test_translates_known_phrases_and_keeps_other_words(text, target_language, expected):
    assert translate_with_glossary(text, target_language) == expected
