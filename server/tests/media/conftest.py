from io import BytesIO

import pytest

from pjata.media.service import store_upload
from tests.support.images import build_image


@pytest.fixture
def create_upload(session, settings, owner, clock):
    def create(user=owner, size=(40, 30), is_private=False):
        file = BytesIO(build_image(size))
        return store_upload(session, settings, user, file, clock.get_time(), is_private=is_private)

    return create
