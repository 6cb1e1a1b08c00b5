from typing import Annotated

import phonenumbers
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from pjata.core.errors import FieldErrorCode
from pjata.core.text import limit_text

DEFAULT_REGION = "AL"
MAX_PHONE_LENGTH = 40


def normalize_phone(phone: str) -> str:
    """Convert `phone` to E.164. An empty string means that the restaurant lists no number."""
    if not phone:
        return ""
    try:
        number = phonenumbers.parse(phone, DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise PydanticCustomError(FieldErrorCode.INVALID_PHONE, "phone cannot be parsed") from error
    if not phonenumbers.is_valid_number(number):
        raise PydanticCustomError(FieldErrorCode.INVALID_PHONE, "phone is not in its country's numbering plan")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


Phone = Annotated[str, limit_text(MAX_PHONE_LENGTH), AfterValidator(normalize_phone)]
