"""Text search on generated columns. The SQL function `normalize_search_text` comes from the first migration."""

from sqlalchemy import Computed, Index, text
from sqlalchemy.orm import Mapped, mapped_column


def build_search_column(source_sql: str) -> Mapped[str]:
    return mapped_column(Computed(f"normalize_search_text({source_sql})", persisted=True), deferred=True)


def build_search_index(table_name: str, where_sql: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=text(where_sql),
    )
