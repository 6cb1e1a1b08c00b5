import pytest
from sqlalchemy import select

from pjata.geo.distance import Coordinates, build_distance_expression, calculate_distance_km, round_distance_km


@pytest.mark.parametrize(("distance_km", "expected"), [(0.04, 0), (0.05, 0.1), (0.25, 0.3), (2.949, 2.9), (2.95, 3)])
def test_round_distance_rounds_half_up(distance_km, expected):
    assert round_distance_km(distance_km) == expected


@pytest.mark.parametrize(
    ("a", "b", "expected_km"),
    [((0, 0), (0, 1), 111.195), ((41.3275, 19.8187), (41.3275, 19.8187), 0), ((41, 20), (-41, -160), 20015.087)],
)
async def test_python_and_sql_distances_agree(a, b, expected_km, session):
    sql_km = await session.scalar(select(build_distance_expression(*a, *b)))
    python_km = calculate_distance_km(Coordinates(lat=a[0], lng=a[1]), Coordinates(lat=b[0], lng=b[1]))

    assert [sql_km, python_km] == pytest.approx([expected_km, expected_km], abs=0.001)
