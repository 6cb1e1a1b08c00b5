"""JSON logs that hold no personal data or credentials, from our loggers and from those of libraries."""

import logging
import re
import sys
import traceback
from typing import TextIO

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

SENSITIVE_PATTERN = re.compile(
    r"""
      (?<=\S) \? [^\s"']+                         # query string
    | [^\s@/"'<>(),]+ @ [\w.-]+                   # email address, or the credentials of a URL
    | eyJ [\w.-]+                                 # JSON Web Token
    | [\w:-]{43,}                                 # push token, session token or API key
    | \b \d{1,3} (\.\d{1,3}){3} \b                # IPv4 address
    | \b \d{1,3} \. \d{3,}                        # coordinate
    | \b \d{6} \b                                 # one-time code
    """,
    re.VERBOSE,
)
MAX_VALUE_LENGTH = 2000


def redact_value(value: object) -> object:
    if value is None or isinstance(value, int):
        return value
    text, match_count = SENSITIVE_PATTERN.subn("[redacted]", str(value)[:MAX_VALUE_LENGTH])
    return value if isinstance(value, float) and match_count == 0 else text


def redact_event(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {key: value if key == "exc_info" else redact_value(value) for key, value in event.items()}


def omit_exception_arguments(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Keep the first line of a library's message template. Celery and asyncio quote the exception after it."""
    if event.get("exc_info"):
        event["event"] = str(event["_record"].msg).partition("\n")[0]
    return event


def format_exception_chain(exc_info: ExcInfo) -> str:
    """Format each exception's type and stack. Its message is omitted, because it can quote any user input."""
    lines = []
    error: traceback.TracebackException | None = traceback.TracebackException(*exc_info, lookup_lines=False)
    while error is not None:
        lines.append(f"{error.exc_type.__module__}.{error.exc_type.__qualname__}")
        lines.extend(f"  {frame.filename}:{frame.lineno} in {frame.name}" for frame in error.stack)
        error = error.__cause__ or error.__context__
    return "\n".join(lines)


def configure_logging(stream: TextIO = sys.stdout) -> None:
    processors: list[Processor] = [
        redact_event,
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_chain),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(stream),
    )

    handler = logging.StreamHandler(stream)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, omit_exception_arguments],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
        )
    )
    # Below WARNING, uvicorn and httpx log client addresses and full URLs.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(logging.WARNING)
