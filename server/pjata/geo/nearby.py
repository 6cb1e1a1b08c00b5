"""The nearby query, which pages offers, restaurants and menu items by their restaurant's distance."""

from collections.abc import Callable, Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Double, Integer, Row, Select, SQLColumnExpression, and_, bindparam, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.pagination import decode_cursor, split_page
from pjata.core.search import build_search_conditions, extract_own_name
from pjata.geo.distance import EARTH_RADIUS_KM, Point, build_distance_expression, calculate_bounding_box
from pjata.geo.filters import ParameterNames, build_filter_values, build_restaurant_condition
from pjata.geo.schemas import NearbyParams
from pjata.restaurants.models import Restaurant

# Each list selects its own columns, and its response schema validates them.
AnySelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]
# Selects rows that have an `id` column, from `restaurants` or from a join with it.
SelectBuilder = Callable[[ParameterNames], AnySelect]

STATEMENT_CACHE_SIZE = 256

ORIGIN = (bindparam("lat", type_=Double[float]()), bindparam("lng", type_=Double[float]()))
IS_WITHIN_RADIUS = and_(
    Restaurant.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    Restaurant.lng.between(bindparam("min_lng"), bindparam("max_lng")),
    build_distance_expression(*ORIGIN, Restaurant.lat, Restaurant.lng) <= bindparam("radius"),
)
# The straight line between two unit vectors grows with their haversine distance, and the GiST index can order by it.
CHORD_LENGTH = Restaurant.unit_vector.op("<->", return_type=Double)(func.build_unit_vector(*ORIGIN))
# Ends the index scan at the radius when the area has fewer rows than a page.
IS_WITHIN_INDEX_BOUNDS = Restaurant.unit_vector.bool_op("<@")(
    func.cube_enlarge(func.build_unit_vector(*ORIGIN), bindparam("max_chord_length", type_=Double), 0)
)
ROW_LIMIT = bindparam("row_limit", type_=Integer)


class DistanceCursor(BaseModel):
    """The fields are the sort keys, in order. Only a dish search selects `is_section_match`."""

    chord_length: float
    is_section_match: bool = False
    id: UUID


def build_radius_values(origin: Point, radius_km: float) -> dict[str, object]:
    """Return the bind values of `IS_WITHIN_RADIUS`."""
    box = calculate_bounding_box(origin, radius_km)
    box_values = {"min_lat": box.south, "max_lat": box.north, "min_lng": box.west, "max_lng": box.east}
    return {"lat": origin.lat, "lng": origin.lng, "radius": radius_km, **box_values}


def rank_name_matches_first(rows: AnySelect, search_text: SQLColumnExpression[str], names: ParameterNames) -> AnySelect:
    """At equal distance, sort the rows that match the query by their own name before those that need their section."""
    name_conditions = build_search_conditions(extract_own_name(search_text), names)
    return rows.add_columns((~and_(*name_conditions)).label("is_section_match")) if name_conditions else rows


@lru_cache(STATEMENT_CACHE_SIZE)
def build_nearby_statement(build_select: SelectBuilder, names: ParameterNames) -> AnySelect:
    chord_length = CHORD_LENGTH.label("chord_length")
    rows = build_select(names).add_columns(chord_length).where(build_restaurant_condition(names), IS_WITHIN_RADIUS)
    # The planner assumes that the bounds match 0.1% of the restaurants, and would then never use a trigram index.
    if "q" not in names:
        rows = rows.where(IS_WITHIN_INDEX_BOUNDS)
    sort_keys = {key: rows.selected_columns[key] for key in DistanceCursor.model_fields if key in rows.selected_columns}
    if "cursor_id" in names:
        cursor = [bindparam(f"cursor_{key}", type_=column.type) for key, column in sort_keys.items()]
        rows = rows.where(tuple_(*sort_keys.values()) > tuple_(*cursor))
    # ORDER BY chord_length, id cannot use the index, so the inner query keeps all ties and the outer one sorts them.
    nearest = rows.order_by(chord_length).fetch(ROW_LIMIT, with_ties=True).subquery()
    return select(nearest).order_by(*(nearest.c[key] for key in sort_keys)).limit(ROW_LIMIT)


async def fetch_nearby_rows(
    session: AsyncSession, build_select: SelectBuilder, params: NearbyParams, now: datetime
) -> tuple[Sequence[AnyRow], str | None]:
    """Return one page of the rows of live restaurants within the radius, nearest first, and the next cursor."""
    values = build_filter_values(params, now) | build_radius_values(params, params.radius)
    values |= {"max_chord_length": params.radius / EARTH_RADIUS_KM, "row_limit": params.limit + 1}
    if params.cursor:
        cursor = decode_cursor(params.cursor, DistanceCursor)
        values |= {f"cursor_{key}": value for key, value in cursor}
    result = await session.execute(build_nearby_statement(build_select, frozenset(values)), values)
    return split_page(result.all(), params.limit, lambda row: DistanceCursor(**row._asdict()))
