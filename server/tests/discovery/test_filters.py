from datetime import datetime, timedelta

import pytest

from pjata.core.clock import TIRANE

FRIDAY = datetime(2027, 3, 12, tzinfo=TIRANE)


async def test_category_filter_matches_any_category(public_url, create_listing, category_ids, fetch_restaurant_names):
    await create_listing("Grill", category_ids=[category_ids["grill"]])
    await create_listing("Pasta", category_ids=[category_ids["pizza"], category_ids["pasta"]])
    await create_listing("Cafe", category_ids=[category_ids["cafe"]])

    names = await fetch_restaurant_names(public_url, category=[category_ids["grill"], category_ids["pasta"]])

    assert sorted(names) == ["Grill", "Pasta"]


async def test_type_filter_requires_offer_of_that_type(public_url, create_listing, fetch_restaurant_names):
    await create_listing("Daily", offer_type="daily")
    await create_listing("Last minute", offer_type="last_minute")

    assert await fetch_restaurant_names(public_url, type="last_minute") == ["Last minute"]


async def test_price_filter_is_inclusive(public_url, create_listing, fetch_restaurant_names):
    await create_listing("At limit", price_lek=400)
    await create_listing("Above limit", price_lek=401)

    assert await fetch_restaurant_names(public_url, maxPriceLek=400) == ["At limit"]


@pytest.mark.parametrize(("item_price_lek", "offer_price_lek"), [(300, 900), (900, 300)])
async def test_restaurant_price_filter_accepts_menu_item_or_offer(
    item_price_lek, offer_price_lek, restaurant, section, create_menu_item, create_offer, fetch_ids
):
    await create_menu_item(section, price_lek=item_price_lek)
    await create_offer(restaurant, offer_price_lek=offer_price_lek)

    assert await fetch_ids("/restaurants", maxPriceLek=400) == [str(restaurant.id)]


async def test_open_now_omits_closed_and_unknown_hours(public_url, create_listing, fetch_restaurant_names):
    await create_listing("Open", hours={"2": [["10:00", "23:00"]]})
    await create_listing("Closed", hours={"2": [["18:00", "23:00"]]})
    await create_listing("Unknown", hours={})

    assert await fetch_restaurant_names(public_url, openNow=True) == ["Open"]


@pytest.mark.parametrize(
    ("hours", "hours_after_friday_start", "is_open"),
    [
        ({"4": [["18:00", "02:00"]]}, 25, True),
        ({"4": [["18:00", "02:00"]]}, 1, False),
        ({"4": [["18:00", "02:00"]]}, 26, False),
        ({"4": [["10:00", "00:00"]]}, 23.9, True),
        ({"4": [["08:00", "24:00"]]}, 23.9, True),
        ({"4": [["08:00", "24:00"]]}, 24, False),
        ({"4": [["00:00", "24:00"]]}, 3, True),
        ({"4": [["12:00", "16:00"], ["18:00", "22:30"]]}, 17, False),
        ({"4": [["12:00", "16:00"], ["18:00", "22:30"]]}, 18, True),
        ({"6": [["18:00", "02:00"]]}, 73, True),
    ],
)
async def test_open_now_follows_hours(hours, hours_after_friday_start, is_open, create_restaurant, clock, fetch_rows):
    await create_restaurant(hours=hours)
    clock.set_time(FRIDAY + timedelta(hours=hours_after_friday_start))

    rows = await fetch_rows("/restaurants", openNow=True)

    assert [row["openStatus"]["isOpen"] for row in rows] == ([True] if is_open else [])


@pytest.mark.parametrize("url", ["/restaurants", "/map-pins"])
async def test_has_offers_requires_active_offer(url, create_restaurant, create_offer, fetch_restaurant_names):
    await create_offer(await create_restaurant(name="Active"))
    await create_offer(await create_restaurant(name="Withdrawn"), status="withdrawn")

    assert await fetch_restaurant_names(url, hasOffers=True) == ["Active"]


async def test_false_and_blank_filters_are_off(public_url, create_listing, fetch_restaurant_names):
    await create_listing("Vatra")

    names = await fetch_restaurant_names(public_url, openNow=False, hasOffers=False, isDailyDish=False, q="  ")

    assert names == ["Vatra"]


async def test_daily_dish_filter_uses_tirane_date(restaurant, create_offer, clock, fetch_ids):
    clock.set_time(datetime.fromisoformat("2027-07-10T22:30Z"))
    await create_offer(restaurant)
    await create_offer(restaurant, is_daily_dish=True, starts_at=clock.get_time() - timedelta(hours=1))
    daily_dish = await create_offer(restaurant, is_daily_dish=True)

    assert await fetch_ids("/offers", isDailyDish=True) == [str(daily_dish.id)]
