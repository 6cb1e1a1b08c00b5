from base64 import urlsafe_b64encode
from datetime import UTC, datetime
from uuid import UUID

import pytest

from pjata.core.errors import InvalidFieldsError
from pjata.core.pagination import TimeCursor, decode_cursor, split_page


def build_cursor(row):
    return TimeCursor(time=datetime(2027, 3, 10, microsecond=row, tzinfo=UTC), id=UUID(int=row))


@pytest.mark.parametrize("rows", [[], [1], [1, 2]])
def test_last_page_has_no_cursor(rows):
    assert split_page(rows, 2, build_cursor) == (rows, None)


def test_cursor_encodes_last_row_of_page():
    rows, cursor = split_page([1, 2, 3], 2, build_cursor)

    assert (rows, decode_cursor(cursor, TimeCursor)) == ([1, 2], build_cursor(2))


@pytest.mark.parametrize("cursor", ["", "a", "ë", "////", urlsafe_b64encode(b'{"time": "2027-03-10"}').decode()])
def test_invalid_cursor_is_field_error(cursor):
    with pytest.raises(InvalidFieldsError, match="cursor: invalid"):
        decode_cursor(cursor, TimeCursor)
