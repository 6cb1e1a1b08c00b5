"""A loopback proxy to PostgreSQL, which a test cuts, stalls or closes."""

import asyncio
from contextlib import suppress

import psycopg
import pytest
from sqlalchemy import make_url


class DatabaseProxy:
    def __init__(self, database_url, port):
        with psycopg.connect(database_url) as connection:
            self.database_host, self.database_port = connection.info.host, connection.info.port
        self.port = port
        self.writers = []
        self.is_dropping_packets = False

    async def start_listening(self):
        self.server = await asyncio.start_server(self.handle_connection, "127.0.0.1", self.port)

    def stop_listening(self):
        self.server.close()
        self.cut_connections()

    def cut_connections(self):
        while self.writers:
            self.writers.pop().transport.abort()

    async def connect_to_database(self):
        if self.database_host.startswith("/"):
            return await asyncio.open_unix_connection(f"{self.database_host}/.s.PGSQL.{self.database_port}")
        return await asyncio.open_connection(self.database_host, self.database_port)

    async def handle_connection(self, client_reader, client_writer):
        database_reader, database_writer = await self.connect_to_database()
        self.writers += [client_writer, database_writer]
        await asyncio.gather(
            self.forward_bytes(client_reader, database_writer), self.forward_bytes(database_reader, client_writer)
        )

    async def forward_bytes(self, reader, writer):
        # A reset ends the stream, as the end of file does.
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                if not self.is_dropping_packets:
                    writer.write(data)
        writer.close()


@pytest.fixture
async def database_proxy(settings, unused_tcp_port):
    """Start the proxy, and route `settings.database_url` through it."""
    proxy = DatabaseProxy(settings.database_url, unused_tcp_port)
    url = make_url(settings.database_url).set(host="127.0.0.1", port=proxy.port, query={})
    settings.database_url = url.render_as_string(hide_password=False)
    await proxy.start_listening()
    yield proxy
    proxy.stop_listening()
