"""The built-in Albanian localities, which answer city searches without the geocoder."""

import csv
import re
from dataclasses import dataclass
from math import pi, sqrt
from pathlib import Path

from pjata.core.search import fold_case_and_accents
from pjata.geo.distance import Point, calculate_distance_km

MAIN_CITY_MIN_POPULATION = 14_500
URBAN_POPULATION_PER_SQUARE_KM = 6000
# A postcode or the country after the town: "Durrës 2001, Shqipëri".
ADDRESS_SUFFIX = re.compile(r"( (\d{4}|albania|shqiperia?))+$")


@dataclass(frozen=True)
class Locality:
    name: str
    county: str
    lat: float
    lng: float
    population: int
    # The normalized name and aliases.
    spellings: tuple[str, ...]


def normalize_place_name(name: str) -> str:
    return " ".join(re.findall(r"\w+", fold_case_and_accents(name)))


def load_localities() -> list[Locality]:
    lines = Path(__file__).with_suffix(".csv").read_text(encoding="utf-8").splitlines()
    return [
        Locality(
            name=row["name"],
            county=row["county"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            population=int(row["population"]),
            spellings=(normalize_place_name(row["name"]), *filter(None, row["aliases"].split("|"))),
        )
        for row in csv.DictReader(line for line in lines if not line.startswith("#"))
    ]


# Largest first.
LOCALITIES = load_localities()
MAIN_CITIES = [locality for locality in LOCALITIES if locality.population >= MAIN_CITY_MIN_POPULATION]


def search_localities(query: str) -> list[Locality]:
    """Return the localities with a word that starts with `query`: exact matches first, then the largest."""
    name = ADDRESS_SUFFIX.sub("", normalize_place_name(query))
    matches = [
        locality
        for locality in LOCALITIES
        if name and any(f" {name}" in f" {spelling}" for spelling in locality.spellings)
    ]
    return sorted(matches, key=lambda locality: name not in locality.spellings)


def find_address_localities(address: str) -> list[Locality]:
    """Return the localities whose name ends `address`."""
    name = " " + ADDRESS_SUFFIX.sub("", normalize_place_name(address))
    return [
        locality for locality in LOCALITIES if any(name.endswith(f" {spelling}") for spelling in locality.spellings)
    ]


def find_nearest_locality(point: Point) -> Locality:
    """Measure to each locality's estimated edge, so that a city's outskirts are not named after the next village."""

    def calculate_edge_distance_km(locality: Locality) -> float:
        return calculate_distance_km(point, locality) - sqrt(locality.population / URBAN_POPULATION_PER_SQUARE_KM / pi)

    return min(LOCALITIES, key=calculate_edge_distance_km)
