"""Compares PostgreSQL's own catalog, because `alembic check` ignores index predicates and generated columns."""

from io import StringIO

import psycopg
import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, make_url

from dev.database import build_alembic_config
from pjata.metadata import load_metadata

# The revision that creates the extensions and functions, and no table.
EXTENSIONS_REVISION = "0001"
SCHEMA_QUERY = """
    WITH tables AS (
        SELECT oid, relname FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'alembic_version'
    )
    SELECT concat_ws(
        ' ', relname, attname, format_type(atttypid, atttypmod), 'not_null=' || attnotnull,
        attidentity, attgenerated, pg_get_expr(adbin, adrelid)
    )
    FROM tables
    JOIN pg_attribute ON attrelid = tables.oid AND attnum > 0 AND NOT attisdropped
    LEFT JOIN pg_attrdef ON adrelid = attrelid AND adnum = attnum
    UNION ALL
    SELECT concat_ws(' ', relname, conname, pg_get_constraintdef(pg_constraint.oid))
    FROM tables JOIN pg_constraint ON conrelid = tables.oid
    UNION ALL
    SELECT pg_get_indexdef(indexrelid) FROM tables JOIN pg_index ON indrelid = tables.oid
    UNION ALL
    SELECT oid::regprocedure::text FROM pg_proc
    WHERE pronamespace = 'public'::regnamespace AND oid NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')
"""


def describe_schema(database_url):
    with psycopg.connect(database_url) as connection:
        return {definition for (definition,) in connection.execute(SCHEMA_QUERY)}


def test_migrations_build_schema_of_models(database_url, empty_database_url):
    command.upgrade(build_alembic_config(empty_database_url), EXTENSIONS_REVISION)
    engine = create_engine(make_url(empty_database_url).set(drivername="postgresql+psycopg"), poolclass=NullPool)

    load_metadata().create_all(engine)

    assert describe_schema(database_url) == describe_schema(empty_database_url) != set()


@pytest.mark.filterwarnings("error")
def test_alembic_check_reports_no_change_and_no_warning(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_downgrade_removes_every_table_and_function(empty_database_url):
    config = build_alembic_config(empty_database_url)
    command.upgrade(config, "head")

    command.downgrade(config, "base")

    assert describe_schema(empty_database_url) == set()


def test_upgrade_after_downgrade_builds_same_schema(database_url, empty_database_url):
    config = build_alembic_config(empty_database_url)
    command.upgrade(config, "head")
    command.downgrade(config, "base")

    command.upgrade(config, "head")

    assert describe_schema(empty_database_url) == describe_schema(database_url)
