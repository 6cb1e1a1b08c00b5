import json
import logging
from io import StringIO

import httpx
import pytest
import structlog
from celery import Celery

from pjata.celery_app import register_task
from pjata.core.logs import configure_logging
from pjata.core.tasks import TaskDefinition

USER_TEXT = "my private message"


@pytest.fixture
def read_log_entries(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    structlog_config = structlog.get_config()
    stream = StringIO()
    configure_logging(stream)
    yield lambda: [json.loads(line) for line in stream.getvalue().splitlines()]
    structlog.configure(**structlog_config)
    structlog.contextvars.clear_contextvars()
    logging.captureWarnings(False)


@pytest.mark.parametrize("logger", [structlog.get_logger(), logging.getLogger("uvicorn.error")], ids=["own", "library"])
@pytest.mark.parametrize(
    ("message", "expected_event"),
    [
        ("550 <drita+x@example.com> unknown", "550 <[redacted]> unknown"),
        ("GET 'http://geocoder/api?q=Myslym&lat=41'", "GET 'http://geocoder/api[redacted]'"),
        ("redis://:hunter2@broker:6379", "redis://[redacted]:6379"),
        ("Bearer eyJhbGciOi.eyJzdWIi.c2ln", "Bearer [redacted]"),
        ("token " + "0a" * 32, "token [redacted]"),
        ("code 042137", "code [redacted]"),
        ("at 41.327, 19.8187", "at [redacted], [redacted]"),
        ("from 203.0.113.7", "from [redacted]"),
        ("status 503 after 2.5 s", "status 503 after 2.5 s"),
    ],
)
def test_sensitive_values_are_redacted(read_log_entries, logger, message, expected_event):
    logger.warning(message)

    assert [entry["event"] for entry in read_log_entries()] == [expected_event]


def test_fields_are_redacted(read_log_entries):
    structlog.get_logger().info("event", lat=41.3275, recipients=["drita@example.com"], row_count=100_000)

    [entry] = read_log_entries()
    assert (entry["lat"], entry["recipients"], entry["row_count"]) == ("[redacted]", "['[redacted]']", 100_000)


def test_exception_chain_is_logged_without_messages(read_log_entries):
    error = RuntimeError(USER_TEXT)
    error.__cause__ = KeyError(USER_TEXT)

    structlog.get_logger().error("failure", exc_info=error)

    assert read_log_entries()[0]["exception"] == "builtins.RuntimeError\nbuiltins.KeyError"


def test_task_failure_is_logged_with_stack_and_without_message(read_log_entries, settings, integrations):
    async def fail_task(_context):
        raise ValueError(USER_TEXT)

    celery_app = Celery(broker="memory://", set_as_current=False)
    register_task(celery_app, TaskDefinition("test.fail", fail_task), settings, integrations)

    celery_app.tasks["test.fail"].apply()

    [entry] = read_log_entries()
    assert entry["task"] == "test.fail"
    assert "in fail_task" in entry["exception"]
    assert USER_TEXT not in str(entry)


def test_outgoing_request_is_not_logged(read_log_entries):
    client = httpx.Client(transport=httpx.MockTransport(lambda _request: httpx.Response(200)))

    client.get("http://geocoder.test/api?q=Myslym")

    assert read_log_entries() == []


@pytest.mark.parametrize(
    ("url", "expected_route", "expected_status_code"),
    [("/offers/Myslym?lat=41.3275", "/offers/{offer_id}", 422), ("/Myslym", None, 404)],
)
async def test_request_is_logged_by_route_template(
    guest_client, read_log_entries, url, expected_route, expected_status_code
):
    await guest_client.get(url)

    [entry] = read_log_entries()
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", expected_route, expected_status_code)


async def test_each_request_logs_own_id(guest_client, read_log_entries):
    request_ids = [(await guest_client.get("/health")).headers["x-request-id"] for _ in range(2)]

    assert [entry["request_id"] for entry in read_log_entries()] == request_ids
    assert request_ids[0] != request_ids[1]
