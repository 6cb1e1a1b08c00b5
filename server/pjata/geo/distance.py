"""Great-circle distances, in Python and in SQL."""

from math import asin, cos, degrees, floor, radians, sin, sqrt
from typing import NamedTuple, Protocol

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

from pjata.core.schemas import ApiModel, Latitude, Longitude

EARTH_RADIUS_KM = 6371.0

SqlDegrees = SQLColumnExpression[float] | SQLColumnExpression[float | None] | float


class Coordinates(ApiModel):
    lat: Latitude
    lng: Longitude


class Point(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class BoundingBox(NamedTuple):
    south: float
    west: float
    north: float
    east: float


def calculate_distance_km(a: Point, b: Point) -> float:
    lat_term = sin(radians(b.lat - a.lat) / 2) ** 2
    lng_term = sin(radians(b.lng - a.lng) / 2) ** 2 * cos(radians(a.lat)) * cos(radians(b.lat))
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(lat_term + lng_term, 1)))


def round_distance_km(distance_km: float) -> float:
    # Half-up, because round() turns 0.25 into 0.2.
    return floor(distance_km * 10 + 0.5) / 10


def calculate_rounded_distance_km(origin: Point | None, destination: Point) -> float | None:
    return None if origin is None else round_distance_km(calculate_distance_km(origin, destination))


def build_distance_expression(
    lat_a: SqlDegrees, lng_a: SqlDegrees, lat_b: SqlDegrees, lng_b: SqlDegrees
) -> ColumnElement[float]:
    """Build the haversine distance in km."""
    # 1 - cos(x) replaces 2 sin²(x / 2), because PostgreSQL raises an error when a square underflows.
    lat_term = 1.0 - func.cosd(lat_b - lat_a, type_=Double)
    lng_term = (1.0 - func.cosd(lng_b - lng_a, type_=Double)) * func.cosd(lat_a) * func.cosd(lat_b)
    haversine = func.least((lat_term + lng_term) * 0.5, 1.0)
    return func.asin(func.sqrt(haversine), type_=Double) * (2 * EARTH_RADIUS_KM)


def calculate_bounding_box(origin: Point, radius_km: float) -> BoundingBox:
    """Return a box that contains the circle. It spans every longitude at a pole or the antimeridian."""
    angle = radius_km / EARTH_RADIUS_KM
    south, north = origin.lat - degrees(angle), origin.lat + degrees(angle)
    if south > -90 and north < 90:
        lng_delta = degrees(asin(min(sin(angle) / cos(radians(origin.lat)), 1)))
        if abs(origin.lng) + lng_delta <= 180:
            return BoundingBox(south, origin.lng - lng_delta, north, origin.lng + lng_delta)
    return BoundingBox(south, -180, north, 180)
