import pytest
from sqlalchemy import text

from pjata.core.dependencies import Session
from pjata.core.errors import ConflictError, ErrorCode, RateLimitError


@pytest.mark.parametrize(
    ("exception", "expected_status_code", "expected_code"),
    [
        (ConflictError("Exists", ErrorCode.ALREADY_EXISTS), 409, "already_exists"),
        (ConnectionRefusedError(), 503, "service_unavailable"),
        (KeyError("key"), 500, "internal_error"),
    ],
)
async def test_exception_becomes_error_response(call_route, exception, expected_status_code, expected_code):
    async def raise_exception():
        raise exception

    response = await call_route(raise_exception)

    assert (response.status_code, response.json()["code"]) == (expected_status_code, expected_code)
    assert "x-request-id" in response.headers


async def test_invalid_sql_is_500_without_details(call_route):
    async def execute_invalid_sql(session: Session):
        await session.execute(text("SELECT missing_column"))

    response = await call_route(execute_invalid_sql)

    assert response.json() == {"code": "internal_error", "message": "Unhandled server error", "fieldErrors": []}


async def test_rate_limit_error_sets_retry_after(call_route):
    async def exceed_limit():
        raise RateLimitError("Limited", retry_after_seconds=90)

    response = await call_route(exceed_limit)

    assert (response.status_code, response.headers["retry-after"]) == (429, "90")


@pytest.mark.parametrize(
    ("method", "path", "expected_status_code", "expected_code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("PUT", "/health", 405, "not_found"),
        ("GET", "/me", 401, "unauthenticated"),
    ],
)
async def test_framework_error_becomes_error_response(guest_client, method, path, expected_status_code, expected_code):
    response = await guest_client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (expected_status_code, expected_code)


async def test_validation_error_lists_each_field(guest_client):
    response = await guest_client.get("/offers", params={"lat": 91, "limit": 0, "type": "weekly"})

    codes = {error["field"]: error["code"] for error in response.json()["fieldErrors"]}
    assert codes == {"lat": "too_large", "lng": "required", "limit": "too_small", "type": "invalid"}


@pytest.mark.parametrize(
    "body",
    [b"", b'{"email":', b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 100_000, rb'{"email": "\ud800", "language": "en"}'],
    ids=["empty", "truncated", "invalid_encoding", "deep_nesting", "long_integer", "lone_surrogate"],
)
async def test_malformed_json_is_validation_error(guest_client, body):
    response = await guest_client.post("/auth/codes", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["code"] == "validation_failed"
