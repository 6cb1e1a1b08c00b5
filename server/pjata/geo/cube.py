from sqlalchemy.dialects.postgresql.base import ischema_names
from sqlalchemy.types import UserDefinedType


class Cube(UserDefinedType[str]):
    """The column type of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "cube"


# Lets Alembic reflect a column of this type.
ischema_names["cube"] = Cube
