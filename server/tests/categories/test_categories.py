async def test_list_categories_returns_display_order(guest_client):
    response = await guest_client.get("/categories")

    assert [category["slug"] for category in response.json()[:3]] == ["pizza", "traditional", "grill"]


async def test_list_categories_returns_names_in_both_languages(guest_client):
    response = await guest_client.get("/categories")

    assert response.json()[2]["name"] == {"sq": "Zgarë", "en": "Grill"}
