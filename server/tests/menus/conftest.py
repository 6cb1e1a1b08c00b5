import pytest


@pytest.fixture
def list_sections(owner_client, restaurant):
    async def fetch():
        return (await owner_client.get(f"/me/restaurants/{restaurant.id}/menu")).json()["sections"]

    return fetch
