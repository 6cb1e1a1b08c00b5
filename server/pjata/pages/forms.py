"""Forms are validated inside the route, so that it can render the same page with the input and its error."""

from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import BaseModel, ValidationError

from pjata.auth.schemas import Code, Email
from pjata.core.error_handlers import build_field_error
from pjata.core.errors import InvalidFieldsError

FormT = TypeVar("FormT", bound=BaseModel)


class EmailForm(BaseModel):
    email: Email


class CodeForm(EmailForm):
    code: Code


async def read_form_values(request: Request) -> dict[str, str]:
    return {name: str(value) for name, value in (await request.form(max_files=0)).items()}


FormValues = Annotated[dict[str, str], Depends(read_form_values)]


def validate_form(form_type: type[FormT], values: dict[str, str]) -> FormT:
    try:
        return form_type.model_validate(values)
    except ValidationError as error:
        raise InvalidFieldsError([build_field_error(detail) for detail in error.errors()]) from error
