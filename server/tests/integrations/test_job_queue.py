import pytest
from kombu import Connection
from kombu.exceptions import OperationalError

from pjata.integrations.job_queue import CeleryJobQueue


def test_task_reaches_named_queue():
    CeleryJobQueue("memory://").enqueue_task("reports.build", "42", queue="reports")

    with Connection("memory://") as connection:
        message = connection.SimpleQueue("reports").get(timeout=60)
    assert (message.headers["task"], message.payload[0]) == ("reports.build", ["42"])


def test_send_to_hanging_broker_times_out(hanging_address):
    job_queue = CeleryJobQueue(f"redis://{hanging_address}", timeout_seconds=0.1)

    with pytest.raises(OperationalError, match="Timeout"):
        job_queue.send_task("reports.build", ("42",), "reports")
