import pytest

from pjata.geo.distance import Coordinates
from pjata.integrations.geocoder import GeocoderError, PhotonGeocoder

POINT = Coordinates(lat=41.32, lng=19.81)
STREET = {"type": "street", "name": "Rruga e Kavajës", "city": "Tiranë", "countrycode": "AL"}
HOUSE = {"type": "house", "street": "Rruga e Kavajës", "housenumber": "7", "district": "Qendër", "city": "Tiranë"}


def build_response(*properties_list):
    geometry = {"type": "Point", "coordinates": [POINT.lng, POINT.lat]}
    return {"features": [{"geometry": geometry, "properties": properties} for properties in properties_list]}


@pytest.fixture(autouse=True)
def geocoder(httpserver, integrations):
    integrations.geocoder = PhotonGeocoder(httpserver.url_for("/photon"), timeout_seconds=30)
    return integrations.geocoder


@pytest.mark.parametrize(("origin", "origin_params"), [(None, {}), (POINT, {"lat": "41.32", "lon": "19.81"})])
async def test_search_sends_photon_parameters(origin, origin_params, geocoder, httpserver):
    params = {"q": "a&limit=1 ë", "lang": "default", "limit": "8", "bbox": "19.2,39.6,21.1,42.7", **origin_params}
    httpserver.expect_request("/photon/api", query_string=params).respond_with_json(build_response(STREET))

    [place] = await geocoder.search_places("a&limit=1 ë", origin, 8)

    assert (place.lat, place.lng) == (41.32, 19.81)


@pytest.mark.parametrize(
    ("features", "expected"),
    [
        ([STREET], [("address", "Rruga e Kavajës, Tiranë")]),
        ([STREET, STREET], [("address", "Rruga e Kavajës, Tiranë")]),
        ([HOUSE], [("address", "Rruga e Kavajës 7, Tiranë")]),
        ([HOUSE | {"name": "Oda"}], [("address", "Oda, Rruga e Kavajës 7, Tiranë")]),
        ([{"type": "district", "name": "Blloku", "city": "Tiranë"}], [("locality", "Blloku, Tiranë")]),
        ([{"name": "Theth"}], [("locality", "Theth")]),
        ([STREET | {"countrycode": "XK"}], []),
        ([{}], []),
        ([], []),
    ],
)
async def test_search_converts_features(features, expected, httpserver, guest_client):
    httpserver.expect_request("/photon/api").respond_with_json(build_response(*features))

    response = await guest_client.get("/geocode", params={"q": "rruga"})

    assert [(result["kind"], result["label"]) for result in response.json()] == expected


async def test_search_lists_built_in_locality_first_and_once(httpserver, guest_client):
    httpserver.expect_request("/photon/api").respond_with_json(
        build_response(STREET, {"type": "city", "name": "Kavaja"})
    )

    response = await guest_client.get("/geocode", params={"q": "kavaje"})

    assert [result["name"] for result in response.json()] == ["Kavajë", "Rruga e Kavajës"]


@pytest.mark.parametrize(
    ("features", "label", "address"),
    [
        ([HOUSE], "Qendër, Tiranë", "Rruga e Kavajës 7, Tiranë"),
        ([HOUSE | {"locality": "Blloku", "name": "Oda"}], "Blloku, Tiranë", "Rruga e Kavajës 7, Tiranë"),
        ([STREET], "Tiranë", "Rruga e Kavajës, Tiranë"),
        ([{}], "Tiranë", None),
        ([], "Tiranë", None),
    ],
)
async def test_reverse_converts_feature(features, label, address, httpserver, guest_client):
    params = {"lat": "41.32", "lon": "19.81", "lang": "default"}
    httpserver.expect_request("/photon/reverse", query_string=params).respond_with_json(build_response(*features))

    response = await guest_client.get("/geocode/reverse", params=POINT.model_dump())

    assert response.json() == {"label": label, "address": address, "isOutsideCoverage": False}


@pytest.mark.parametrize(("status", "body"), [(400, "{}"), (503, ""), (200, "<html>"), (200, '{"features": [{}]}')])
async def test_failure_raises_error_without_position(status, body, geocoder, httpserver):
    httpserver.expect_request("/photon/reverse").respond_with_data(body, status)

    with pytest.raises(GeocoderError, match=r"^GET /reverse failed with \w+$"):
        await geocoder.find_nearest_place(POINT)


async def test_unavailable_geocoder_raises_error(unavailable_address):
    geocoder = PhotonGeocoder(f"http://{unavailable_address}", timeout_seconds=0.2)

    with pytest.raises(GeocoderError):
        await geocoder.find_nearest_place(POINT)
