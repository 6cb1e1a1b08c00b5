"""A client for an OpenAI-compatible endpoint that answers with JSON of a given schema."""

import asyncio
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from typing import TYPE_CHECKING, TypeVar

from pydantic import BaseModel, ValidationError
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaValue
from pydantic_core.core_schema import StringSchema

from pjata.core.errors import ErrorCode, UnavailableError
from pjata.core.settings import Settings

if TYPE_CHECKING:
    from openai import AsyncOpenAI
    from openai.types.chat import ChatCompletionMessageParam

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
# The app abandons a request after 15 s; the difference is left for the database and the network.
INTERACTIVE_TIMEOUT_SECONDS = 12
BUSY_STATUS_CODES = (429, 503)

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class ModelError(UnavailableError):
    """The base of every model failure. Its message never holds a prompt or a response, which are users' text."""

    code = ErrorCode.MODEL_FAILED


class ModelNotConfiguredError(ModelError):
    code = ErrorCode.MODEL_NOT_CONFIGURED

    def __init__(self) -> None:
        super().__init__("LLM_BASE_URL or LLM_MODEL is not set")


class ModelBusyError(ModelError):
    code = ErrorCode.MODEL_BUSY


class ModelTimeoutError(ModelBusyError):
    pass


class ModelRequestError(ModelError):
    """The endpoint is unreachable or rejected the request."""


class ModelRefusalError(ModelError):
    pass


class ModelTruncationError(ModelError):
    pass


class ModelResponseError(ModelError):
    """The response is empty or does not match the schema."""


# The SDK does not validate a response body, so these declare the part of it that is read.
class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice]


class ResponseSchemaGenerator(GenerateJsonSchema):
    def str_schema(self, schema: StringSchema) -> JsonSchemaValue:
        """Omit patterns and lengths, whose support varies between endpoints. Validation still enforces them."""
        return {"type": "string"}


@cache
def load_prompt(name: str) -> str:
    return (PROMPT_DIRECTORY / f"{name}.md").read_text(encoding="utf-8")


def build_messages(instructions: str, data: BaseModel) -> list["ChatCompletionMessageParam"]:
    """Keep users' text out of the instructions. Each `<` is escaped, so no value can close the delimiter."""
    escaped_json = data.model_dump_json().replace("<", "\\u003c")
    return [{"role": "system", "content": instructions}, {"role": "user", "content": f"<data>{escaped_json}</data>"}]


def parse_json(text: str, response_type: type[ResponseT]) -> ResponseT:
    try:
        return response_type.model_validate_json(text)
    except ValidationError as error:
        error_types = sorted({detail["type"] for detail in error.errors()})
        # Not chained: the cause quotes the response.
        raise ModelResponseError(f"The response is not a valid {response_type.__name__}: {error_types}") from None


def extract_content(completion: Completion) -> str:
    if not completion.choices:
        raise ModelResponseError("The response has no choices")
    choice = completion.choices[0]
    if choice.finish_reason == "length":
        raise ModelTruncationError("The response has finish_reason=length")
    if choice.finish_reason == "content_filter" or choice.message.refusal:
        raise ModelRefusalError(f"The model refused the request with finish_reason={choice.finish_reason}")
    if not choice.message.content:
        raise ModelResponseError("The response has no content")
    return choice.message.content


def strip_markdown_fence(content: str) -> str:
    return content.strip().strip("`").removeprefix("json").removeprefix("JSON")


class LanguageModel:
    def __init__(self, settings: Settings, model_name: str, timeout_seconds: float) -> None:
        # Without a base URL the SDK would send users' text to its vendor's hosted API.
        if not settings.llm_base_url:
            raise ModelNotConfiguredError
        self.base_url = settings.llm_base_url
        # The SDK requires a key, which a self-hosted endpoint ignores.
        self.api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else "unused"
        self.model_name = model_name
        self.timeout_seconds = timeout_seconds

    async def complete_json(
        self, messages: Sequence["ChatCompletionMessageParam"], response_type: type[ResponseT]
    ) -> ResponseT:
        """Return the validated response or raise `ModelError`, within `timeout_seconds` including one retry."""
        try:
            async with asyncio.timeout(self.timeout_seconds), await asyncio.to_thread(self.build_client) as client:
                body = await self.request_completion(client, messages, response_type)
        except TimeoutError as error:
            raise ModelTimeoutError(f"No response within timeout_seconds={self.timeout_seconds}") from error
        content = extract_content(parse_json(body, Completion))
        return parse_json(strip_markdown_fence(content), response_type)

    def build_client(self) -> "AsyncOpenAI":
        """Build one client a call, because each worker task has its own event loop. Blocks, so run it in a thread."""
        # Imported on first use: the SDK adds about 20 MB and 0.7 s to a process.
        from openai import AsyncOpenAI

        return AsyncOpenAI(base_url=self.base_url, api_key=self.api_key, timeout=None, max_retries=1)

    async def request_completion(
        self, client: "AsyncOpenAI", messages: Sequence["ChatCompletionMessageParam"], response_type: type[BaseModel]
    ) -> str:
        from openai import APIError, APIStatusError

        schema = response_type.model_json_schema(schema_generator=ResponseSchemaGenerator)
        try:
            response = await client.chat.completions.with_raw_response.create(
                model=self.model_name,
                messages=messages,
                # Above zero, so that a retry does not reproduce an invalid response.
                temperature=0.2,
                response_format={
                    "type": "json_schema",
                    "json_schema": {"name": response_type.__name__, "schema": schema},
                },
            )
        except APIStatusError as error:
            error_type = ModelBusyError if error.status_code in BUSY_STATUS_CODES else ModelRequestError
            raise error_type(f"The model endpoint answered with status={error.status_code}") from error
        except APIError as error:
            raise ModelRequestError(f"The request to the model endpoint raised {type(error).__name__}") from error
        return response.text


def build_text_model(settings: Settings) -> LanguageModel | None:
    if not (settings.llm_base_url and settings.llm_model):
        return None
    return LanguageModel(settings, settings.llm_model, INTERACTIVE_TIMEOUT_SECONDS)
