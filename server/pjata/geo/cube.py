from sqlalchemy.types import UserDefinedType


class Cube(UserDefinedType[str]):
    """The column type of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "cube"
