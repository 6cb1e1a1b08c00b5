"""Converts every exception to an `ErrorResponse`, or to an error page when the route serves HTML."""

from collections.abc import Callable

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError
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
from pjata.core.request_logging import REQUEST_ID_HEADER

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
# Connection failure, deadlock, exhausted resources, and shutdown or statement timeout.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
HANDLED_EXCEPTIONS = (ApiError, RequestValidationError, HTTPException, DBAPIError, PoolTimeoutError, OSError)

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), field_errors=error.field_errors)
    return JSONResponse(body.model_dump(by_alias=True), error.status_code, error.headers)


def build_field_error(detail: ErrorDetails) -> FieldError:
    request_part, *path = detail["loc"]
    return FieldError(
        field=".".join(map(str, path or [request_part])),
        code=FIELD_ERROR_CODE_BY_PYDANTIC_TYPE.get(detail["type"], FieldErrorCode.INVALID),
    )


def get_sqlstate(exception: Exception) -> str:
    return getattr(exception.__cause__, "sqlstate", None) or ""


def is_transient_failure(exception: Exception) -> bool:
    if isinstance(exception, DBAPIError):
        return exception.connection_invalidated or get_sqlstate(exception).startswith(TRANSIENT_SQLSTATE_CLASSES)
    # asyncpg raises a plain OSError when a connection is refused, reset or times out.
    return isinstance(exception, PoolTimeoutError | OSError)


def convert_exception(exception: Exception) -> ApiError:
    """Convert one of `HANDLED_EXCEPTIONS`. A database error that a retry cannot fix is raised again."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return InvalidFieldsError([build_field_error(detail) for detail in exception.errors()])
    if isinstance(exception, HTTPException):
        error = ApiError(exception.detail, ERROR_CODE_BY_STATUS.get(exception.status_code, ErrorCode.VALIDATION_FAILED))
        error.status_code = exception.status_code
        error.headers = dict(exception.headers or {})
        return error
    if is_transient_failure(exception):
        logger.error("storage_unavailable", error_type=type(exception).__name__, sqlstate=get_sqlstate(exception))
        return UnavailableError("The database or the media directory is unavailable")
    raise exception


async def handle_unexpected_exception(request: Request, _exception: Exception) -> JSONResponse:
    error = ApiError("Unhandled server error")
    # This handler runs outside the middleware that adds the header to every other response.
    error.headers = {REQUEST_ID_HEADER: request.scope["request_id"]}
    return build_error_response(error)


def register_error_handlers(app: FastAPI, render_error_page: Callable[[Request, ApiError], Response]) -> None:
    async def handle_exception(request: Request, exception: Exception) -> Response:
        error = convert_exception(exception)
        is_html_route = getattr(request.scope.get("route"), "response_class", None) is HTMLResponse
        return render_error_page(request, error) if is_html_route else build_error_response(error)

    for exception_type in HANDLED_EXCEPTIONS:
        app.add_exception_handler(exception_type, handle_exception)
    app.add_exception_handler(Exception, handle_unexpected_exception)
