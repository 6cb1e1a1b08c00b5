"""Request body limits. An upload route raises its own with `max_body_size=MAX_UPLOAD_BODY_BYTES`."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pjata.core.error_handlers import build_error_response
from pjata.core.errors import PayloadTooLargeError

MAX_BODY_BYTES = 1024 * 1024
MAX_UPLOAD_FILE_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_UPLOAD_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


def is_plain_text_413(message: Message) -> bool:
    return message.get("status") == 413 and Headers(scope=message)["content-type"].startswith("text/plain")


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by an `ErrorResponse`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                error = PayloadTooLargeError(f"The request body exceeds {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes")
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
