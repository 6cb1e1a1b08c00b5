"""Collects the tables of every package."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from pjata.core.database import Base


def load_metadata() -> MetaData:
    """Import every model, so that the metadata is complete and each foreign key resolves."""
    import_module("pjata.core.rate_limits")
    for path in Path(__file__).parent.glob("*/models.py"):
        import_module(f"pjata.{path.parent.name}.models")
    return Base.metadata
