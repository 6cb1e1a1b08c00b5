"""Address search and reverse geocoding through Photon."""

import asyncio
from dataclasses import dataclass
from typing import Protocol

import httpx
from pydantic import BaseModel, ValidationError

from pjata.core.schemas import Latitude, Longitude
from pjata.core.settings import Settings
from pjata.geo.distance import Point

# Short, because the built-in localities wait for this call while the user types.
TIMEOUT_SECONDS = 2
# minLon,minLat,maxLon,maxLat
ALBANIA_BOUNDING_BOX = "19.2,39.6,21.1,42.7"
PHOTON_AREA_TYPES = ("locality", "district", "city", "county", "state", "country")


@dataclass(frozen=True, kw_only=True)
class Place:
    lat: float
    lng: float
    # True for a street or a building, and False for an area such as a district or a town.
    is_address: bool
    # The name of an area or a point of interest. A street has only `street`.
    name: str | None = None
    street: str | None = None
    house_number: str | None = None
    district: str | None = None
    city: str | None = None


class GeocoderError(Exception):
    """The geocoder returned no usable response."""


class Geocoder(Protocol):
    async def search_places(self, query: str, origin: Point | None, limit: int) -> list[Place]:
        """Return places in Albania, preferring those near `origin`, or raise `GeocoderError`."""

    async def find_nearest_place(self, point: Point) -> Place | None:
        """Return the place at `point`, if any, or raise `GeocoderError`."""


class PhotonProperties(BaseModel):
    type: str | None = None
    name: str | None = None
    street: str | None = None
    housenumber: str | None = None
    locality: str | None = None
    district: str | None = None
    city: str | None = None
    countrycode: str | None = None


class PhotonGeometry(BaseModel):
    coordinates: tuple[Longitude, Latitude]


class PhotonFeature(BaseModel):
    geometry: PhotonGeometry
    properties: PhotonProperties


class PhotonResponse(BaseModel):
    features: list[PhotonFeature]


def build_place(feature: PhotonFeature) -> Place:
    properties = feature.properties
    lng, lat = feature.geometry.coordinates
    is_street = properties.type == "street"
    street = properties.name if is_street else properties.street
    return Place(
        lat=lat,
        lng=lng,
        is_address=properties.type == "house" or (street is not None and properties.type not in PHOTON_AREA_TYPES),
        name=None if is_street else properties.name,
        street=street,
        house_number=properties.housenumber,
        # Photon's locality is a neighbourhood within a district.
        district=properties.locality or properties.district,
        city=properties.city,
    )


class PhotonGeocoder:
    def __init__(self, base_url: str, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self.base_url = base_url
        self.timeout_seconds = timeout_seconds
        # Loading the certificates for each request would block the event loop.
        self.ssl_context = httpx.create_ssl_context()

    async def fetch_features(self, path: str, params: dict[str, str | float]) -> list[PhotonFeature]:
        client = httpx.AsyncClient(base_url=self.base_url, verify=self.ssl_context, timeout=None)
        try:
            async with asyncio.timeout(self.timeout_seconds), client:
                # Photon rejects lang=sq. "default" selects the local names.
                response = await client.get(path, params=params | {"lang": "default"})
            return PhotonResponse.model_validate_json(response.raise_for_status().content).features
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            # The error's own text holds the URL, and with it the user's query or position.
            raise GeocoderError(f"GET {path} failed with {type(error).__name__}") from error

    async def search_places(self, query: str, origin: Point | None, limit: int) -> list[Place]:
        params: dict[str, str | float] = {"q": query, "limit": limit, "bbox": ALBANIA_BOUNDING_BOX}
        if origin is not None:
            params |= {"lat": origin.lat, "lon": origin.lng}
        features = await self.fetch_features("/api", params)
        # The bounding box also covers parts of the neighbouring countries.
        return [build_place(feature) for feature in features if feature.properties.countrycode in ("AL", None)]

    async def find_nearest_place(self, point: Point) -> Place | None:
        features = await self.fetch_features("/reverse", {"lat": point.lat, "lon": point.lng})
        return build_place(features[0]) if features else None


def build_geocoder(settings: Settings) -> Geocoder:
    return PhotonGeocoder(settings.geocoder_url)
