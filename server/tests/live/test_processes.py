import httpx
from websockets.asyncio.client import connect

from pjata.auth.tokens import create_access_token
from pjata.core.clock import SystemClock
from tests.live.sockets import receive_event, wait_for_close_code


async def test_write_reaches_sockets_of_both_processes(api_processes, restaurant, create_offer, owner, settings):
    now = SystemClock().get_time()
    offer = await create_offer(restaurant, status="draft", type="last_minute", starts_at=now)
    headers = {"Authorization": f"Bearer {create_access_token(settings, owner.auth_id, now)}"}

    async with (
        connect(api_processes[0].live_url) as first,
        connect(api_processes[1].live_url) as second,
        httpx.AsyncClient(base_url=api_processes[0].url, headers=headers, timeout=20) as client,
    ):
        (await client.post(f"/offers/{offer.id}/publish")).raise_for_status()
        events = [await receive_event(first), await receive_event(second)]

    assert events == [{"type": "offer_activated", "offerId": str(offer.id), "restaurantId": str(restaurant.id)}] * 2


async def test_sockets_of_one_process_share_one_listener(api_processes, terminate_listeners):
    urls = [process.live_url for process in api_processes]

    async with connect(urls[0]) as first, connect(urls[0]) as second, connect(urls[1]) as third:
        listener_count = await terminate_listeners()
        close_codes = [await wait_for_close_code(websocket) for websocket in (first, second, third)]

    assert (listener_count, close_codes) == (2, [1013, 1013, 1013])
