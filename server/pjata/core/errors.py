"""Typed errors. `error_handlers` maps each one to an HTTP response."""

from collections.abc import Sequence
from enum import StrEnum, auto

from pjata.core.schemas import ApiModel


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    CONSENT_REQUIRED = auto()
    NOT_FOUND = auto()
    ALREADY_EXISTS = auto()
    INVALID_STATE = auto()
    LIMIT_REACHED = auto()
    RESTAURANT_SUSPENDED = auto()
    PAYLOAD_TOO_LARGE = auto()
    IMAGE_UNSUPPORTED = auto()
    IMAGE_CORRUPT = auto()
    IMAGE_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    MAIL_UNAVAILABLE = auto()
    MODEL_NOT_CONFIGURED = auto()
    MODEL_BUSY = auto()
    MODEL_FAILED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    TOO_LONG = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    NOT_FOUND = auto()
    INVALID_EMAIL = auto()
    INVALID_PHONE = auto()
    INVALID_PRICE = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    HOURS_OVERLAP = auto()
    NOT_ABOVE_OFFER_PRICE = auto()
    NOT_AFTER_START = auto()
    SPANS_MULTIPLE_DAYS = auto()
    DURATION_TOO_LONG = auto()
    IN_THE_PAST = auto()


class FieldError(ApiModel):
    """`field` is a dotted camelCase path, such as `endsAt` or `title.sq`."""

    field: str
    code: FieldErrorCode


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR

    def __init__(self, message: str, code: ErrorCode | None = None) -> None:
        super().__init__(message)
        self.code = code or self.code
        self.field_errors: list[FieldError] = []
        self.headers: dict[str, str] = {}


class UnauthenticatedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHENTICATED


class ForbiddenError(ApiError):
    status_code = 403
    code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = 409
    code = ErrorCode.INVALID_STATE


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED


class InvalidFieldsError(InvalidInputError):
    def __init__(self, field_errors: Sequence[FieldError]) -> None:
        super().__init__("; ".join(f"{error.field}: {error.code}" for error in field_errors))
        self.field_errors = list(field_errors)


class RateLimitError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
