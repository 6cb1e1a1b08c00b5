"""Runs the production entry points from a copy of the server that has no dev/ directory."""

import os
import secrets
import shutil
import subprocess
import sys
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from benchmarks.api_process import find_free_port, wait_until_listening
from dev.database import create_database, drop_database
from dev.settings import SERVER_DIRECTORY
from tests.support.database import build_test_database_url

# An interpreter that has only requirements.lock installed.
PRODUCTION_PYTHON = Path(os.environ.get("PRODUCTION_PYTHON", sys.executable)).absolute()
INHERITED_VARIABLE_PREFIXES = ("PATH", "HOME", "USER", "LD_LIBRARY_PATH", "PG")
SHUTDOWN_TIMEOUT_SECONDS = 30


@dataclass
class Service:
    process: subprocess.Popen
    log_path: Path
    port: int | None = None

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    def stop_process(self):
        self.process.terminate()
        try:
            self.process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        finally:
            self.process.kill()
            # pytest shows this output when a test fails.
            print(self.log_path.read_text())


@pytest.fixture(scope="session")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    for name in ("pjata", "migrations"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / name, ignore=shutil.ignore_patterns("__pycache__"))
    shutil.copy(SERVER_DIRECTORY / "alembic.ini", directory)
    return directory


@pytest.fixture
def empty_database_url():
    url = build_test_database_url()
    create_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def smtp_server(tmp_path):
    controller = Controller(Mailbox(tmp_path / "mail"), "127.0.0.1", find_free_port(), server_hostname="localhost")
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def environment(database_url, engine, smtp_server, httpserver, tmp_path):
    """The variables of each started process. Requesting `engine` empties the database after the test."""
    return {
        **{name: value for name, value in os.environ.items() if name.startswith(INHERITED_VARIABLE_PREFIXES)},
        "DATABASE_URL": database_url,
        "JWT_SECRET": secrets.token_urlsafe(32),
        "SMTP_URL": f"smtp://127.0.0.1:{smtp_server.port}",
        "BROKER_URL": "memory://",
        "GEOCODER_URL": httpserver.url_for("/"),
        "PUSH_GATEWAY_URL": httpserver.url_for("/"),
        "MEDIA_DIRECTORY": str(tmp_path / "media"),
    }


@pytest.fixture
def start_service(release_directory, environment, tmp_path_factory):
    with ExitStack() as stack:

        def start(*command):
            log_path = tmp_path_factory.mktemp("service") / "output.log"
            with log_path.open("w") as log:
                process = subprocess.Popen(command, cwd=release_directory, env=environment, stdout=log, stderr=log)
            service = Service(process, log_path)
            stack.callback(service.stop_process)
            return service

        yield start


@pytest.fixture
def start_module(start_service):
    return lambda command_line: start_service(PRODUCTION_PYTHON, "-m", *command_line.split())


@pytest.fixture
def start_api(start_module):
    def start():
        port = find_free_port()
        service = start_module(f"uvicorn pjata.main:app --port {port} --timeout-graceful-shutdown 20")
        service.port = port
        wait_until_listening(service.process, port)
        return service

    return start


@pytest.fixture
def sign_in_as_owner(smtp_server):
    """Authorize `client` with a code that arrives by SMTP, and return the credentials that this involved."""

    def sign_in(client):
        email = "drita@example.com"
        client.post("/auth/codes", json={"email": email, "language": "en"}).raise_for_status()
        [message] = smtp_server.handler.mailbox
        credentials = {"email": email, "code": message["Subject"][-6:]}
        tokens = client.post("/auth/tokens", json=credentials).raise_for_status().json()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        client.patch("/me", json={"role": "owner", "hasAiConsent": True}).raise_for_status()
        return credentials | tokens

    return sign_in
