import pytest
from sqlalchemy import text


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("fergese", "Fërgesë"),
        ("FËRGESË", "Fergese"),
        ("fe\u0308rgese\u0308", "Fërgesë"),
        ("fërgesë", "Fe\u0308rgese\u0308"),
        ("CAJ", "Çaj"),
        (" tave  kosi ", "Tavë kosi"),
        ("kosi, tave", "Tavë kosi"),
        ("marg", "Margarita"),
        ("piz", "Pizza"),
        ("burger", "Cheeseburger"),
        ("coca-cola", "Coca Cola"),
        ("mario’s", "Mario's"),
        ("0,5l", "Ujë 0.5L"),
    ],
)
async def test_search_ignores_case_accents_spacing_and_word_order(query, name, create_listing, fetch_restaurant_names):
    await create_listing(name)

    assert await fetch_restaurant_names("/menu-items", q=query) == [name]


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("miras terrace", "Mira's Terrace"),
        ("miras terrace", "Mira’s Terrace"),
        ("mira’s terrace", "Miras Terrace"),
        ("nbreg", "N'Breg"),
        ("taverna belu", "Taverna Be-Lu"),
        ("abc", "A.B.C. Grill"),
    ],
)
async def test_search_ignores_punctuation_in_word(query, name, create_restaurant, fetch_restaurant_names):
    await create_restaurant(name=name)

    assert await fetch_restaurant_names("/restaurants", q=query) == [name]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("restorant shega", "Shega"), ("Shega Restaurant", "Shega"), ("restorant", "Restorant Bredhi")],
)
async def test_stop_word_is_ignored_unless_alone(query, expected_name, create_restaurant, fetch_restaurant_names):
    await create_restaurant(name="Shega")
    await create_restaurant(name="Restorant Bredhi")

    assert await fetch_restaurant_names("/restaurants", q=query) == [expected_name]


@pytest.mark.parametrize(
    "spellings",
    [
        ("Byrek", "Burek", "Börek", "Byreku"),
        ("Pica", "Pizza", "Picë"),
        ("Piceri", "Pizzeria"),
        ("Qofte", "Kofte", "Köfte", "Kofta", "Qoftet"),
        ("Qebap", "Kebab", "Kebap"),
        ("Sufllaqe", "Souvlaki", "Suflaqe"),
        ("Bakllava", "Baklava"),
        ("Margarita", "Margherita", "Margerita"),
        ("Spageti", "Spaghetti"),
        ("Rizoto", "Risotto"),
        ("Lazanja", "Lasagna", "Lasagne"),
        ("Bolonjeze", "Bolognese"),
        ("Karbonara", "Carbonara"),
        ("Kapriçoza", "Capricciosa"),
        ("Proshutë", "Prosciutto"),
        ("Brusketë", "Bruschetta"),
        ("Fokaçe", "Focaccia"),
        ("Mocarela", "Mozzarella"),
        ("Kapuçino", "Cappuccino"),
        ("Makiato", "Makijato", "Macchiato"),
        ("Sanduiç", "Sandwich"),
        ("Çokollatë", "Chocolate"),
        ("Xaxiq", "Tzatziki"),
        ("Musaka", "Moussaka"),
        ("Tavë", "Tava"),
        ("Derr", "Derri"),
        ("Sallatë", "Sallata", "Salata"),
    ],
    ids=lambda spellings: spellings[0],
)
async def test_each_spelling_finds_every_variant(spellings, create_restaurant, fetch_restaurant_names):
    for spelling in spellings:
        await create_restaurant(name=spelling)

    results = {query: set(await fetch_restaurant_names("/restaurants", q=query)) for query in spellings}

    assert results == {query: set(spellings) for query in spellings}


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("pica", "Sallam pikant"),
        ("pizza", "Spicy salami"),
        ("pizza", "Pickled peppers"),
        ("kocë", "Coca-Cola"),
        ("burek", "Burger"),
        ("tave kosi", "Tavë dheu"),
    ],
)
async def test_search_omits_different_dish(query, name, create_listing, fetch_rows):
    await create_listing(name)

    assert await fetch_rows("/menu-items", q=query) == []


@pytest.mark.parametrize("query", ["%", "_", "'", "\\", "%%%%", "-", "\N{FULLWIDTH PERCENT SIGN}", "🍕"])
async def test_symbols_are_literal(query, create_listing, fetch_restaurant_names):
    await create_listing("Byrek")
    await create_listing(f"Byrek {query}")

    assert await fetch_restaurant_names("/offers", q=query) == [f"Byrek {query}"]


async def test_every_list_is_searchable(public_url, create_listing, fetch_restaurant_names):
    await create_listing("Byrek me spinaq")
    await create_listing("Byrek me gjizë")

    assert await fetch_restaurant_names(public_url, q="burek spin") == ["Byrek me spinaq"]


@pytest.mark.parametrize("url", ["/offers", "/menu-items"])
@pytest.mark.parametrize("query", ["pule", "chicken", "supe chicken"])
async def test_search_covers_both_languages(
    url, query, restaurant, section, create_offer, create_menu_item, fetch_rows
):
    name = {"sq": "Supë pule", "en": "Chicken soup"}
    await create_offer(restaurant, title=name)
    await create_menu_item(section, name=name)

    assert len(await fetch_rows(url, q=query)) == 1


@pytest.mark.parametrize(("radius", "expected_count"), [(1, 0), (3, 1)])
async def test_search_respects_radius(list_url, radius, expected_count, create_listing, fetch_rows):
    await create_listing("Byrek", lat=41.3455)

    assert len(await fetch_rows(list_url, q="byrek", radius=radius)) == expected_count


async def test_connections_never_use_generic_plans(session):
    # A generic plan rebuilds the search patterns for every row, which takes seconds on a country's menus.
    assert await session.scalar(text("SHOW plan_cache_mode")) == "force_custom_plan"
