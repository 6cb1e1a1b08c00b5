import pytest

from dev.sample_data import load_sample_data
from dev.seed import save_sample_data
from tests.support.factories import TIRANA_CENTRE

DATA = load_sample_data()
OFFER_COUNT = sum(item.offer is not None for restaurant in DATA.restaurants for item in restaurant.items)


@pytest.mark.parametrize("hours_between_runs", [0, 11.5, 24])
async def test_second_seed_run_renews_the_offers(context, settings, clock, guest_client, hours_between_runs):
    for hours in (0, hours_between_runs):
        clock.advance_time(hours=hours)
        async with context.session_factory.begin() as session:
            await save_sample_data(session, settings, DATA, clock.get_time())

    response = await guest_client.get("/offers", params={**TIRANA_CENTRE, "radius": 25, "limit": 100})

    assert len(response.json()["items"]) == OFFER_COUNT
