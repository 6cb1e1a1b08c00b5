import pytest

from pjata.restaurants.models import Restaurant
from tests.support.factories import TIRANA_CENTRE


async def test_pin_has_marker_fields(create_restaurant, create_offer, category_ids, fetch_rows):
    restaurant = await create_restaurant(category_ids=[category_ids["grill"], category_ids["pizza"]])
    await create_offer(restaurant)

    [pin] = await fetch_rows("/map-pins")

    assert pin == {
        "id": str(restaurant.id),
        "name": restaurant.name,
        "categoryId": str(category_ids["grill"]),
        "offers": [{"discountPercent": 30, "offerPriceLek": 700, "endsAt": "2027-03-10T13:00:00+00:00"}],
        **TIRANA_CENTRE,
    }


@pytest.mark.parametrize(("original_price_lek", "expected"), [(800, 13), (701, 0), (None, None)])
async def test_pin_discount_rounds_half_up(original_price_lek, expected, restaurant, create_offer, fetch_rows):
    await create_offer(restaurant, original_price_lek=original_price_lek, offer_price_lek=700)

    [pin] = await fetch_rows("/map-pins")

    assert pin["offers"][0]["discountPercent"] == expected


async def test_pin_offers_are_sorted_by_discount_then_price(restaurant, create_offer, fetch_rows):
    for original_price_lek, offer_price_lek in [(None, 300), (1000, 900), (None, 200), (1000, 600)]:
        await create_offer(restaurant, original_price_lek=original_price_lek, offer_price_lek=offer_price_lek)

    [pin] = await fetch_rows("/map-pins")

    assert [offer["offerPriceLek"] for offer in pin["offers"]] == [600, 900, 200, 300]


@pytest.mark.parametrize("filters", [{"type": "last_minute"}, {"maxPriceLek": 200}, {"q": "byrek", "target": "dish"}])
async def test_pin_offers_match_filters(filters, restaurant, create_offer, fetch_rows):
    await create_offer(restaurant)
    await create_offer(restaurant, type="last_minute", offer_price_lek=100, title={"sq": "Byrek", "en": "Pie"})

    [pin] = await fetch_rows("/map-pins", **filters)

    assert [offer["offerPriceLek"] for offer in pin["offers"]] == [100]


async def test_pins_are_not_truncated(restaurant, session, fetch_ids):
    names = ["owner_id", "name", "category_ids", "address", "lat", "lng", "status", "created_at", "updated_at"]
    session.add_all(Restaurant(**{name: getattr(restaurant, name) for name in names}) for _ in range(1599))
    await session.commit()

    ids = await fetch_ids("/map-pins", south=-90, west=-180, north=90, east=180)

    assert len(set(ids)) == 1600


async def test_pins_are_limited_to_bounds(create_restaurant, fetch_restaurant_names):
    points = {"Inside": (41.5, 19.5), "N": (42.1, 19.5), "S": (40.9, 19.5), "E": (41.5, 20.1), "W": (41.5, 18.9)}
    for name, (lat, lng) in points.items():
        await create_restaurant(name=name, lat=lat, lng=lng)

    assert await fetch_restaurant_names("/map-pins", south=41, west=19, north=42, east=20) == ["Inside"]


@pytest.mark.parametrize(("west", "east", "expected_count"), [(10, -170, 1), (170, 30, 1), (170, -170, 0)])
async def test_bounds_can_cross_antimeridian(west, east, expected_count, restaurant, fetch_rows):
    assert len(await fetch_rows("/map-pins", west=west, east=east)) == expected_count


@pytest.mark.parametrize(("params", "expected"), [({"radius": 1}, ["Near"]), ({}, ["Far", "Near"])])
async def test_origin_limits_pins_only_with_radius(params, expected, create_restaurant, fetch_restaurant_names):
    await create_restaurant(name="Near")
    await create_restaurant(name="Far", lat=42)

    assert sorted(await fetch_restaurant_names("/map-pins", **TIRANA_CENTRE, **params)) == expected


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"target": "restaurant"}, ["Byrektore"]),
        ({"target": "dish"}, ["On menu", "On offer"]),
        ({"target": "dish", "hasOffers": True}, ["On offer"]),
        ({}, ["Byrektore", "On menu", "On offer"]),
        ({"hasOffers": True}, ["On offer"]),
    ],
)
async def test_target_selects_what_query_matches(
    params,
    expected,
    create_listing,
    create_restaurant,
    create_section,
    create_menu_item,
    create_offer,
    fetch_restaurant_names,
):
    name = {"sq": "Byrek", "en": "Pie"}
    await create_listing("Unrelated")
    await create_restaurant(name="Byrektore")
    await create_offer(await create_restaurant(name="On offer"), title=name)
    await create_menu_item(await create_section(await create_restaurant(name="On menu")), name=name)

    assert sorted(await fetch_restaurant_names("/map-pins", q="byrek", **params)) == expected


@pytest.mark.parametrize("params", [{"south": 43}, {"radius": 5}, {"lat": 41}, {"east": 181}, {"target": "owner"}])
async def test_invalid_area_is_rejected(params, request_list):
    response = await request_list("/map-pins", **params)

    assert response.status_code == 422
