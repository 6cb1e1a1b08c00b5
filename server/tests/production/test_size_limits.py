"""Each size limit, against a uvicorn process that has too little memory to accept the input."""

import json
import resource
import sys
from contextlib import closing
from http.client import HTTPConnection
from itertools import chain, repeat

import httpx
import psutil
import pytest
from PIL import Image

from tests.support.images import build_image, build_png_with_declared_size, encode_image

MEBIBYTE = 1024 * 1024
# Less than two copies of the largest accepted image.
MEMORY_HEADROOM_BYTES = 184 * MEBIBYTE
TIMEOUT_SECONDS = 60
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
FILE_PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
BODY_LIMITS = [("/auth/codes", "application/json", 1), ("/media", MULTIPART_TYPE, 10), ("/scans", MULTIPART_TYPE, 10)]
FIELD_LIMITS = [
    ("/restaurants", {"name": "a" * 121}, "name", "too_long"),
    ("/restaurants", {"description": {"sq": "a" * 1001, "en": ""}}, "description.sq", "too_long"),
    ("/restaurants", {"categoryIds": [0] * 500_000}, "categoryIds", "too_long"),
    ("/offers", {"offerPriceLek": 1_000_001}, "offerPriceLek", "too_large"),
    ("/chat", {"text": "a" * 2001}, "text", "too_long"),
]

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="The memory cap needs Linux's prlimit")


@pytest.fixture
def client(start_api, sign_in_as_owner):
    api = start_api()
    with httpx.Client(base_url=api.url, timeout=TIMEOUT_SECONDS) as client:
        sign_in_as_owner(client)
        memory_cap = psutil.Process(api.process.pid).memory_info().data + MEMORY_HEADROOM_BYTES
        resource.prlimit(api.process.pid, resource.RLIMIT_DATA, (memory_cap, memory_cap))
        yield client


def send_unfinished_request(client, path, headers, partial_body=b""):
    """The server can only answer if it decides without the rest of the body."""
    with closing(HTTPConnection(client.base_url.host, client.base_url.port, TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, partial_body, {"Authorization": client.headers["Authorization"], **headers})
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


# The tables run as subtests, so that their rows share one server process.
def test_declared_length_over_limit_is_refused_before_body(client, subtests):
    for path, content_type, limit_mebibytes in BODY_LIMITS:
        with subtests.test(path):
            headers = {"Content-Type": content_type, "Content-Length": (limit_mebibytes + 1) * MEBIBYTE}

            assert send_unfinished_request(client, path, headers) == (413, "payload_too_large")


def test_chunked_body_over_limit_is_refused_before_its_end(client, subtests):
    for path, content_type, limit_mebibytes in BODY_LIMITS:
        with subtests.test(path):
            headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
            chunk = FILE_PART_HEADER + bytes((limit_mebibytes + 1) * MEBIBYTE)

            result = send_unfinished_request(client, path, headers, b"%x\r\n%b\r\n" % (len(chunk), chunk))

            assert result == (413, "payload_too_large")


def test_body_larger_than_memory_cap_is_refused(client, subtests):
    for path, content_type, _ in BODY_LIMITS:
        with subtests.test(path):
            chunks = chain([FILE_PART_HEADER], repeat(bytes(MEBIBYTE), 2 * MEMORY_HEADROOM_BYTES // MEBIBYTE))

            response = client.post(path, content=chunks, headers={"Content-Type": content_type})

            assert response.status_code == 413


def test_field_over_limit_is_refused(client, subtests):
    for path, body, field, expected_code in FIELD_LIMITS:
        with subtests.test(field):
            response = client.post(path, json=body)

            assert {"field": field, "code": expected_code} in response.json()["fieldErrors"]


def test_validation_of_many_invalid_keys_is_bounded(client):
    response = client.post("/restaurants", json={"hours": dict.fromkeys(range(100_000), 0)})

    assert response.status_code == 422
    assert len(response.json()["fieldErrors"]) < 100


def test_image_over_pixel_limit_is_refused_without_decoding(client, subtests):
    for side_pixels in (5001, 30_000):
        with subtests.test(side_pixels=side_pixels):
            response = client.post("/media", files={"file": build_png_with_declared_size(side_pixels, side_pixels)})

            assert response.json()["code"] == "image_too_large"


def test_transparent_image_at_pixel_limit_is_accepted(client):
    response = client.post("/media", files={"file": encode_image(Image.new("RGBA", (5000, 5000)), "PNG")})

    assert response.status_code == 201


def test_upload_limit_is_exactly_10_mebibytes(client):
    files = [build_image().ljust(size, b"\0") for size in (10 * MEBIBYTE, 10 * MEBIBYTE + 1)]

    responses = [client.post("/media", files={"file": file}) for file in files]

    assert [response.status_code for response in responses] == [201, 413]
