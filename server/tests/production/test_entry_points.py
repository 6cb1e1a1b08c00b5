import json
import socket
import subprocess
import sys

import httpx
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.frames import CloseCode
from websockets.sync.client import connect

from dev.settings import SERVER_DIRECTORY
from tests.support.factories import TIRANA_CENTRE

TIMEOUT_SECONDS = 60
CODE_REQUEST = {"email": "drita@example.com", "language": "en"}


@pytest.mark.parametrize(
    "command_line",
    ["uvicorn pjata.main:app --port 0", "celery --app pjata.worker worker", "celery --app pjata.worker beat"],
)
def test_entry_point_exits_and_names_missing_variables(environment, start_module, command_line):
    del environment["JWT_SECRET"], environment["SMTP_URL"]

    service = start_module(command_line)

    assert service.process.wait(TIMEOUT_SECONDS) != 0
    assert service.log_path.read_text() == "Invalid environment. JWT_SECRET: Field required; SMTP_URL: Field required\n"


def test_supervisor_does_not_restart_misconfigured_api_processes(environment, start_module):
    del environment["JWT_SECRET"]

    service = start_module("uvicorn pjata.main:app --port 0 --workers 2")

    service.process.wait(TIMEOUT_SECONDS)
    assert "JWT_SECRET: Field required" in service.log_path.read_text()


def test_api_log_is_json_without_personal_data(start_api, sign_in_as_owner):
    api = start_api()

    with httpx.Client(base_url=api.url, timeout=TIMEOUT_SECONDS) as client:
        credentials = sign_in_as_owner(client)
        # The local geocoder has no handler, so its failure is logged too.
        client.get("/geocode", params={"q": "Myslym", **TIRANA_CENTRE})
    api.stop_process()

    entries = [json.loads(line) for line in api.log_path.read_text().splitlines()]
    # Random digits in these two fields could equal the code.
    log_text = str([entry | {"timestamp": None, "request_id": None} for entry in entries])
    private_values = [*credentials.values(), *map(str, TIRANA_CENTRE.values()), "Myslym", "127.0.0.1"]
    assert {"request", "geocoder_failed"} <= {entry["event"] for entry in entries}
    assert [value for value in private_values if value in log_text] == []


@pytest.mark.parametrize(("proxy_address", "is_rate_limited"), [("127.0.0.1", False), ("192.0.2.1", True)])
def test_forwarded_client_address_counts_only_from_trusted_proxy(
    environment, start_api, proxy_address, is_rate_limited
):
    environment["FORWARDED_ALLOW_IPS"] = proxy_address
    with httpx.Client(base_url=start_api().url, timeout=TIMEOUT_SECONDS) as client:
        for _ in range(5):
            client.post("/auth/codes", json=CODE_REQUEST, headers={"X-Forwarded-For": "203.0.113.1"}).raise_for_status()

        response = client.post("/auth/codes", json=CODE_REQUEST, headers={"X-Forwarded-For": "203.0.113.2"})

    assert (response.status_code == 429) == is_rate_limited


def wait_for_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        websocket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


def start_code_request(stream, content_length):
    """Send the headers, and wait until the route asks for the body."""
    headers = f"Host: api\r\nContent-Type: application/json\r\nContent-Length: {content_length}\r\nExpect: 100-continue"
    stream.write(f"POST /auth/codes HTTP/1.1\r\n{headers}\r\n\r\n".encode())
    assert stream.readline() + stream.readline() == b"HTTP/1.1 100 Continue\r\n\r\n"


def test_sigterm_closes_sockets_and_completes_request_in_flight(start_api):
    api = start_api()
    body = json.dumps(CODE_REQUEST).encode()
    with (
        connect(f"ws://127.0.0.1:{api.port}/live") as websocket,
        socket.create_connection(("127.0.0.1", api.port), TIMEOUT_SECONDS) as connection,
        connection.makefile("rwb", buffering=0) as stream,
    ):
        start_code_request(stream, len(body))

        api.process.terminate()

        assert wait_for_close_code(websocket) == CloseCode.SERVICE_RESTART
        stream.write(body)
        assert stream.readline().startswith(b"HTTP/1.1 2")
    api.process.wait(TIMEOUT_SECONDS)
    assert json.loads(api.log_path.read_text().splitlines()[-1])["event"] == "api_stopped"


def test_api_does_not_import_ocr_or_model_libraries():
    script = "import sys, pjata.app; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True).split()

    assert {"numpy", "openai", "pytesseract"}.isdisjoint(module_names)
