"""Converts every exception to an `ErrorResponse`."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pjata.core.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    FieldError,
    FieldErrorCode,
    InvalidFieldsError,
    UnavailableError,
)

# A validator selects a specific code with `PydanticCustomError(FieldErrorCode.X, message)`.
FIELD_ERROR_CODE_BY_PYDANTIC_TYPE: dict[str, FieldErrorCode] = {
    **{code.value: code for code in FieldErrorCode},
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.REQUIRED,
    "too_short": FieldErrorCode.REQUIRED,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "greater_than": FieldErrorCode.TOO_SMALL,
    "greater_than_equal": FieldErrorCode.TOO_SMALL,
    "less_than_equal": FieldErrorCode.TOO_LARGE,
}
ERROR_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), field_errors=error.field_errors)
    return JSONResponse(body.model_dump(by_alias=True), status_code or error.status_code, error.headers)


def build_field_error(detail: ErrorDetails) -> FieldError:
    request_part, *path = detail["loc"]
    return FieldError(
        field=".".join(map(str, path or [request_part])),
        code=FIELD_ERROR_CODE_BY_PYDANTIC_TYPE.get(detail["type"], FieldErrorCode.INVALID),
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidFieldsError([build_field_error(detail) for detail in error.errors()]))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, exception: HTTPException) -> JSONResponse:
        error = ApiError(exception.detail, ERROR_CODE_BY_STATUS.get(exception.status_code, ErrorCode.VALIDATION_FAILED))
        error.headers = dict(exception.headers or {})
        return build_error_response(error, exception.status_code)

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_request: Request, _error: PoolTimeoutError) -> JSONResponse:
        return build_error_response(UnavailableError("Timed out waiting for a database connection"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ApiError("Unhandled server error"))
