"""Address search and reverse geocoding. Both still answer from the built-in localities when the geocoder fails."""

import structlog

from pjata.geo.distance import Coordinates, calculate_distance_km
from pjata.geo.localities import (
    MAIN_CITIES,
    Locality,
    find_address_localities,
    find_nearest_locality,
    normalize_place_name,
    search_localities,
)
from pjata.geo.schemas import MAX_RADIUS_KM, GeocodeKind, GeocodeParams, GeocodeResult, ReverseGeocodeResult
from pjata.integrations.geocoder import Geocoder, GeocoderError, Place

MAX_LOCALITY_RESULTS = 5
MAX_GEOCODER_RESULTS = 8

logger = structlog.get_logger()


def join_distinct(*parts: str | None) -> str:
    return ", ".join(dict.fromkeys(part for part in parts if part))


def format_street(place: Place) -> str | None:
    return f"{place.street} {place.house_number}" if place.street and place.house_number else place.street


def build_locality_result(locality: Locality) -> GeocodeResult:
    return GeocodeResult(
        kind=GeocodeKind.LOCALITY,
        name=locality.name,
        area=None if locality.county == locality.name else locality.county,
        label=locality.name,
        lat=locality.lat,
        lng=locality.lng,
    )


def build_place_result(place: Place) -> GeocodeResult:
    name = join_distinct(place.name, format_street(place))
    return GeocodeResult(
        kind=GeocodeKind.ADDRESS if place.is_address else GeocodeKind.LOCALITY,
        name=name,
        area=join_distinct(place.district, place.city) or None,
        label=join_distinct(name, place.city),
        lat=place.lat,
        lng=place.lng,
    )


def build_place_results(places: list[Place], listed_localities: list[Locality]) -> list[GeocodeResult]:
    """Omit unnamed places, the listed localities, and further segments of one street."""
    listed_spellings = {spelling for locality in listed_localities for spelling in locality.spellings}
    results: dict[tuple[str, str | None], GeocodeResult] = {}
    for result in map(build_place_result, places):
        if result.name and normalize_place_name(result.name) not in listed_spellings:
            results.setdefault((result.name, result.area), result)
    return list(results.values())


async def search_locations(geocoder: Geocoder, params: GeocodeParams) -> list[GeocodeResult]:
    if not params.q:
        return [build_locality_result(city) for city in MAIN_CITIES]
    try:
        places = await geocoder.search_places(params.q, params.get_origin(), MAX_GEOCODER_RESULTS)
    except GeocoderError as error:
        logger.warning("geocoder_failed", reason=str(error))
        places = []
    localities = search_localities(params.q)[:MAX_LOCALITY_RESULTS]
    if not localities and not places:
        localities = find_address_localities(params.q)
    return [*map(build_locality_result, localities), *build_place_results(places, localities)]


async def describe_location(geocoder: Geocoder, point: Coordinates) -> ReverseGeocodeResult:
    locality = find_nearest_locality(point)
    if calculate_distance_km(point, locality) > MAX_RADIUS_KM:
        return ReverseGeocodeResult(label=None, address=None, is_outside_coverage=True)
    try:
        place = await geocoder.find_nearest_place(point)
    except GeocoderError as error:
        logger.warning("geocoder_failed", reason=str(error))
        place = None
    if place is None:
        return ReverseGeocodeResult(label=locality.name, address=None, is_outside_coverage=False)
    town = place.city or locality.name
    return ReverseGeocodeResult(
        label=join_distinct(place.district, town),
        address=join_distinct(format_street(place), town) if place.street else None,
        is_outside_coverage=False,
    )
