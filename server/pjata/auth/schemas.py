import re
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from pjata.core.errors import FieldErrorCode
from pjata.core.schemas import ApiModel
from pjata.core.text import Language
from pjata.users.schemas import PushToken

CODE_LENGTH = 6


def normalize_email(value: str) -> str:
    try:
        email = validate_email(value.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise PydanticCustomError(FieldErrorCode.INVALID_EMAIL, "Expected an email address") from error
    return f"{email.local_part}@{email.ascii_domain}".lower()


def normalize_code(value: str) -> str:
    # A pasted code can hold spaces, hyphens and invisible formatting characters.
    code = re.sub(r"\W", "", value)
    if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
        raise PydanticCustomError(FieldErrorCode.CODE_INCORRECT, "Expected {length} digits", {"length": CODE_LENGTH})
    return code


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Code = Annotated[str, Field(max_length=32), AfterValidator(normalize_code)]
EncodedToken = Annotated[str, Field(max_length=1000)]


class CodeCreate(ApiModel):
    email: Email
    language: Language


class TokensCreate(ApiModel):
    email: Email
    code: Code


class TokensRead(ApiModel):
    access_token: str
    refresh_token: str


class RefreshRequest(ApiModel):
    refresh_token: EncodedToken


class SignOutRequest(ApiModel):
    """The account's push token is detached, unless `pushToken` shows that it belongs to another phone."""

    refresh_token: EncodedToken
    push_token: PushToken | None = None
