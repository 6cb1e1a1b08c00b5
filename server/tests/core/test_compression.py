import pytest
from fastapi import Response


@pytest.mark.parametrize(
    ("media_type", "byte_count", "expected_encoding"),
    [
        ("application/json", 50_000, "gzip"),
        ("application/json", 5_000, None),
        ("image/jpeg", 50_000, None),
        ("text/html", 50_000, None),
    ],
)
async def test_only_large_json_is_compressed(call_route, media_type, byte_count, expected_encoding):
    response = await call_route(lambda: Response(bytes(byte_count), media_type=media_type))

    assert response.headers.get("content-encoding") == expected_encoding
