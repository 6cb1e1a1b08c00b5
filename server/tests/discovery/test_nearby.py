from base64 import urlsafe_b64encode
from itertools import chain
from math import atan2, cos, radians, sin, sqrt
from random import Random

import pytest
from sqlalchemy import event


def calculate_haversine_km(lat_a, lng_a, lat_b, lng_b):
    lat_a, lng_a, lat_b, lng_b = map(radians, (lat_a, lng_a, lat_b, lng_b))
    haversine = sin((lat_b - lat_a) / 2) ** 2 + cos(lat_a) * cos(lat_b) * sin((lng_b - lng_a) / 2) ** 2
    return 2 * 6371 * atan2(sqrt(haversine), sqrt(1 - haversine))


def generate_point(random, centre, lng_spread):
    scale = random.random()
    lat = min(centre[0] + scale * random.uniform(-0.25, 0.25), 89.999)
    lng = (centre[1] + scale * random.uniform(-lng_spread, lng_spread) + 180) % 360 - 180
    return lat, lng


@pytest.mark.parametrize(
    ("centre", "lng_spread"),
    [((41.3275, 19.8187), 0.3), ((-17, 180), 0.3), ((89.8, 0), 180)],
    ids=["tirana", "antimeridian", "pole"],
)
async def test_pages_match_plain_haversine(list_url, centre, lng_spread, create_listing, fetch_pages):
    random = Random(2027)
    points = {str(index): generate_point(random, centre, lng_spread) for index in range(40)}
    for name, (lat, lng) in points.items():
        await create_listing(name, lat=lat, lng=lng)

    for radius in [1, 3, 5, 10, 25] * 2:
        lat, lng = generate_point(random, centre, lng_spread)
        pages = await fetch_pages(list_url, lat=lat, lng=lng, radius=radius, limit=random.randint(2, 12))

        distances = sorted((calculate_haversine_km(lat, lng, *point), name) for name, point in points.items())
        expected = [(round(distance, 1), name) for distance, name in distances if distance <= radius]
        assert [(row["distanceKm"], row.get("restaurant", row)["name"]) for row in chain(*pages)] == expected


async def test_distance_does_not_swap_axes(list_url, create_listing, fetch_rows):
    await create_listing(lat=41.3275, lng=19.8547)

    [row] = await fetch_rows(list_url, lat=41.3275, lng=19.8187)

    assert row["distanceKm"] == 3.0


@pytest.mark.parametrize(
    ("lat", "lng", "expected_count"),
    [(41.33648, 19.8187, 1), (41.33651, 19.8187, 0), (41.3275, 19.83066, 1), (41.3355, 19.8295, 0)],
    ids=["999 m north", "1002 m north", "999 m east", "bounding box corner"],
)
async def test_radius_is_exact(lat, lng, expected_count, create_listing, fetch_rows):
    await create_listing(lat=lat, lng=lng)

    assert len(await fetch_rows("/offers", radius=1)) == expected_count


async def test_offers_at_one_coordinate_each_appear_once(restaurant, create_offer, fetch_pages):
    offers = [await create_offer(restaurant) for _ in range(45)]

    pages = await fetch_pages("/offers", limit=20)

    assert [len(page) for page in pages] == [20, 20, 5]
    assert [row["id"] for row in chain(*pages)] == sorted(str(offer.id) for offer in offers)


async def test_nearer_insert_does_not_shift_next_page(list_url, create_listing, request_list, fetch_restaurant_names):
    await create_listing("First", lat=41.33)
    await create_listing("Second", lat=41.34)
    cursor = (await request_list(list_url, limit=1)).json()["nextCursor"]
    await create_listing("Nearest")

    assert await fetch_restaurant_names(list_url, cursor=cursor) == ["Second"]


async def test_list_runs_one_sql_statement(public_url, create_listing, fetch_rows, engine):
    for _ in range(3):
        await create_listing()
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    rows = await fetch_rows(public_url)
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)

    assert (len(rows), len(statements)) == (3, 1)


@pytest.mark.parametrize(("lat", "lng"), [(1e-200, 1e-200), (89.9, 1e-321), (90, 180), (-90, -180)])
async def test_extreme_coordinates_are_accepted(lat, lng, create_listing, fetch_rows):
    await create_listing(lat=round(lat, 1), lng=round(lng, 1))

    [row] = await fetch_rows("/offers", lat=lat, lng=lng)

    assert row["distanceKm"] == 0


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", "91"),
        ("lat", "nan"),
        ("lng", "inf"),
        ("radius", "0"),
        ("radius", "26"),
        ("radius", "nan"),
        ("limit", "101"),
        ("category", "pizza"),
        ("type", "weekly"),
        ("maxPriceLek", "99999999999"),
        ("cursor", "ë"),
        ("cursor", urlsafe_b64encode(b'{"id": 1}').decode()),
        ("q", "a\x00"),
        ("q", "a" * 121),
    ],
)
async def test_invalid_parameter_is_named_in_error(name, value, request_list):
    response = await request_list("/offers", **{name: value})

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["field"].startswith(name)
