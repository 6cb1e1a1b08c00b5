import socket

import pytest

from pjata.integrations.geocoder import PhotonGeocoder


@pytest.fixture(params=["refusing", "hanging"])
def unavailable_geocoder(request, integrations):
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        if request.param == "hanging":
            server.listen()
        integrations.geocoder = PhotonGeocoder(f"http://127.0.0.1:{server.getsockname()[1]}", timeout_seconds=0.1)
        yield


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("tirana", "Tiranë"),
        ("Durresi", "Durrës"),
        ("vlora", "Vlorë"),
        ("korce", "Korçë"),
        ("  SHKODRA ", "Shkodër"),
        ("Tirane\u0308", "Tiranë"),
        ("fushe kruja", "Fushë-Krujë"),
        ("Valona", "Vlorë"),
        ("sar", "Sarandë"),
        ("kuc", "Kuç"),
        ("Tirana, Albania", "Tiranë"),
        ("Rruga Taulantia 5, Durrës 2001", "Durrës"),
    ],
)
async def test_search_ranks_locality_first(query, expected, guest_client):
    result = (await guest_client.get("/geocode", params={"q": query})).json()[0]

    assert (result["name"], result["kind"]) == (expected, "locality")


@pytest.mark.parametrize("params", [{}, {"q": " "}])
async def test_search_without_query_lists_main_cities(params, guest_client):
    names = [result["name"] for result in (await guest_client.get("/geocode", params=params)).json()]

    assert (names[:3], len(names)) == (["Tiranë", "Durrës", "Elbasan"], 20)


@pytest.mark.parametrize("query", ["Rruga Pjetër Bogdani 12, Tiranë", "rr. pjeter bogdani nr 12, tirana", "bogd 12"])
async def test_search_finds_street_address(query, guest_client):
    response = await guest_client.get("/geocode", params={"q": query})

    assert response.json() == [
        {
            "kind": "address",
            "name": "Rruga Pjetër Bogdani 12",
            "area": "Blloku, Tiranë",
            "label": "Rruga Pjetër Bogdani 12, Tiranë",
            "lat": 41.3197,
            "lng": 19.8157,
        }
    ]


@pytest.mark.parametrize("query", ["xyzzy", "%", "_", "\\"])
async def test_search_without_match_is_empty(query, guest_client):
    response = await guest_client.get("/geocode", params={"q": query})

    assert response.json() == []


@pytest.mark.usefixtures("unavailable_geocoder")
async def test_search_finds_locality_without_geocoder(guest_client):
    response = await guest_client.get("/geocode", params={"q": "vlora"})

    assert [result["name"] for result in response.json()] == ["Vlorë"]


@pytest.mark.parametrize(
    ("lat", "lng", "label", "address"),
    [
        (41.3198, 19.8156, "Blloku, Tiranë", "Rruga Pjetër Bogdani, Tiranë"),
        (41.3270, 19.8440, "Ali Demi, Tiranë", None),
        (41.3140, 19.7700, "Tiranë", None),
        (40.4600, 19.4900, "Vlorë", None),
    ],
)
async def test_reverse_describes_point(lat, lng, label, address, guest_client):
    response = await guest_client.get("/geocode/reverse", params={"lat": lat, "lng": lng})

    assert response.json() == {"label": label, "address": address, "isOutsideCoverage": False}


@pytest.mark.parametrize(("lat", "lng"), [(40.71, -74.0), (42.66, 21.17), (0, 0)])
async def test_reverse_flags_point_far_from_every_locality(lat, lng, guest_client):
    response = await guest_client.get("/geocode/reverse", params={"lat": lat, "lng": lng})

    assert response.json() == {"label": None, "address": None, "isOutsideCoverage": True}


@pytest.mark.usefixtures("unavailable_geocoder")
async def test_reverse_names_locality_without_geocoder(guest_client):
    response = await guest_client.get("/geocode/reverse", params={"lat": 41.3198, "lng": 19.8156})

    assert response.json()["label"] == "Tiranë"
