"""A geocoder that knows a few streets of Tirana, each as one approximate point."""

from dataclasses import replace

from pjata.geo.distance import Point, calculate_distance_km
from pjata.geo.localities import normalize_place_name
from pjata.integrations.geocoder import Place

MAX_STREET_DISTANCE_KM = 0.3
MAX_DISTRICT_DISTANCE_KM = 1

STREETS = [
    Place(lat=lat, lng=lng, is_address=True, street=street, district=district, city="Tiranë")
    for street, district, lat, lng in [
        ("Rruga Pjetër Bogdani", "Blloku", 41.3197, 19.8157),
        ("Rruga Ismail Qemali", "Blloku", 41.3205, 19.8176),
        ("Rruga Sami Frashëri", "Blloku", 41.3186, 19.8134),
        ("Sheshi Skënderbej", "Qendër", 41.3279, 19.8185),
        ("Bulevardi Zogu I", "Qendër", 41.3329, 19.8169),
        ("Rruga Myslym Shyri", "Qendër", 41.3247, 19.8117),
        ("Rruga e Kavajës", "21 Dhjetori", 41.3261, 19.8037),
        ("Rruga e Durrësit", "Zogu i Zi", 41.3318, 19.8069),
        ("Rruga Hoxha Tahsim", "Pazari i Ri", 41.3308, 19.8268),
        ("Rruga e Dibrës", "Selvia", 41.3346, 19.8232),
        ("Rruga e Elbasanit", "Qyteti Studenti", 41.3187, 19.8275),
        ("Rruga Medar Shtylla", "Komuna e Parisit", 41.3143, 19.8052),
        ("Rruga Ali Demi", "Ali Demi", 41.3272, 19.8368),
        ("Rruga Don Bosko", "Don Bosko", 41.3388, 19.8051),
    ]
]


def matches_words(street: Place, words: list[str]) -> bool:
    text = " " + normalize_place_name(f"{street.street} nr {street.district} Tiranë Tirana Shqipëri Albania")
    return all(f" {word}" in text for word in words)


class StreetListGeocoder:
    async def search_places(self, query: str, origin: Point | None, limit: int) -> list[Place]:
        tokens = normalize_place_name(query).split()
        words = [token for token in tokens if not token.isdigit()]
        house_number = next((token for token in tokens if token.isdigit()), None)
        streets = [street for street in STREETS if words and matches_words(street, words)]
        if origin is not None:
            streets.sort(key=lambda street: calculate_distance_km(origin, street))
        return [replace(street, house_number=house_number) for street in streets[:limit]]

    async def find_nearest_place(self, point: Point) -> Place | None:
        street = min(STREETS, key=lambda street: calculate_distance_km(point, street))
        distance_km = calculate_distance_km(point, street)
        if distance_km > MAX_DISTRICT_DISTANCE_KM:
            return None
        return street if distance_km <= MAX_STREET_DISTANCE_KM else replace(street, is_address=False, street=None)
