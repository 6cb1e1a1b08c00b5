"""Loopback servers: the application under uvicorn, and an outside service that fails."""

import asyncio
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn

from pjata.integrations.job_queue import CeleryJobQueue


def format_address(server_socket):
    return "{}:{}".format(*server_socket.getsockname())


@asynccontextmanager
async def serve_app(app, **options):
    """Serve `app` in this process, and yield its listening socket."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, **options))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        # Accepted sockets inherit this option, without which each response waits 40 ms for a delayed ACK.
        server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        task = asyncio.create_task(server.serve([server_socket]))
        yield server_socket
        server.should_exit = True
        await task


@pytest.fixture
def hanging_address():
    """Accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        yield format_address(server_socket)


@pytest.fixture
def refusing_address():
    """Stays bound, so that no other process can listen on it."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        yield format_address(server_socket)


@pytest.fixture(params=["hanging_address", "refusing_address"])
def unavailable_address(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def unavailable_broker(integrations, unavailable_address):
    # With this timeout, a request that waited for the broker would never finish.
    integrations.job_queue = CeleryJobQueue(f"redis://{unavailable_address}", timeout_seconds=3600)
