"""Create the extensions, and the functions that generated columns call."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("cube", "unaccent", "pg_trgm"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() is only STABLE, and a generated column needs an IMMUTABLE function.
    op.execute("""
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent', normalize(value, NFC)))
    """)
    op.execute("""
        CREATE FUNCTION build_unit_vector(lat float8, lng float8) RETURNS cube
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION build_unit_vector, normalize_search_text")
