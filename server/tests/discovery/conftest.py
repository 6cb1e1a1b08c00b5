from types import SimpleNamespace

import pytest

from pjata.media.models import MediaFile
from pjata.menus.models import DEFAULT_SECTION_NAME
from tests.support.factories import TIRANA_CENTRE

ALBANIA_BOUNDS = {"south": 39.6, "west": 19.2, "north": 42.7, "east": 21.1}


@pytest.fixture(params=["/offers", "/restaurants", "/menu-items", "/menu-items?onePerRestaurant=true"])
def list_url(request):
    return request.param


@pytest.fixture(params=["/offers", "/restaurants", "/menu-items", "/menu-items?onePerRestaurant=true", "/map-pins"])
def public_url(request):
    return request.param


@pytest.fixture
def request_list(guest_client):
    """Request a list around the centre of Tirana, or the pins of the whole country."""

    async def request(url, **params):
        area = ALBANIA_BOUNDS if url == "/map-pins" else TIRANA_CENTRE
        return await guest_client.get(guest_client.base_url.join(url).copy_merge_params(area | params))

    return request


@pytest.fixture
def fetch_rows(request_list):
    async def fetch(url, **params):
        body = (await request_list(url, **params)).raise_for_status().json()
        return body if url == "/map-pins" else body["items"]

    return fetch


@pytest.fixture
def fetch_pages(request_list):
    async def fetch(url, **params):
        pages = [(await request_list(url, **params)).json()]
        while cursor := pages[-1]["nextCursor"]:
            pages.append((await request_list(url, **params, cursor=cursor)).json())
        return [page["items"] for page in pages]

    return fetch


@pytest.fixture
def fetch_ids(fetch_rows):
    async def fetch(url, **params):
        return [row["id"] for row in await fetch_rows(url, **params)]

    return fetch


@pytest.fixture
def fetch_restaurant_names(fetch_rows):
    async def fetch(url, **params):
        return [row.get("restaurant", row)["name"] for row in await fetch_rows(url, **params)]

    return fetch


@pytest.fixture
def create_listing(create_restaurant, create_section, create_menu_item, create_offer):
    """Create a restaurant with one menu item and one offer for it, all with the same name and price."""

    async def create(name="Vatra", price_lek=700, offer_type="daily", **restaurant_overrides):
        localized_name = {"sq": name, "en": name}
        restaurant = await create_restaurant(name=name, **restaurant_overrides)
        section = await create_section(restaurant, name=DEFAULT_SECTION_NAME)
        item = await create_menu_item(section, name=localized_name, price_lek=price_lek)
        offer = await create_offer(
            restaurant, title=localized_name, offer_price_lek=price_lek, type=offer_type, menu_item_id=item.id
        )
        return SimpleNamespace(restaurant=restaurant, menu_item=item, offer=offer)

    return create


@pytest.fixture
async def photo_keys(insert_row, owner, clock):
    keys = ["offer-photo", "item-photo"]
    for key in keys:
        await insert_row(MediaFile(key=key, owner_id=owner.id, created_at=clock.get_time()))
    return keys
