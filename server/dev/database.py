"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import argparse

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY, DevSettings


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL has no database name. Example: postgresql:///pjata_dev")
    return database_name


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Start PostgreSQL or set DATABASE_URL: cannot reach {make_url(database_url)} ({reason})"
        ) from None


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    database_name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def prepare_database(database_url: str) -> None:
    create_database(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    database_name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))


def main() -> None:
    actions = {"prepare": prepare_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description="Acts on the database at DATABASE_URL.")
    parser.add_argument("action", choices=actions)
    actions[parser.parse_args().action](DevSettings().database_url)


if __name__ == "__main__":
    main()
