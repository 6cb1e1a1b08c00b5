from datetime import timedelta

import pytest


async def test_offer_summary_has_card_fields(restaurant, create_offer, fetch_rows):
    offer = await create_offer(restaurant, quantity=4)

    [row] = await fetch_rows("/offers")

    assert row == {
        "id": str(offer.id),
        "restaurantId": str(restaurant.id),
        "menuItemId": None,
        "title": offer.title,
        "type": "daily",
        "originalPriceLek": 1000,
        "offerPriceLek": 700,
        "discountPercent": 30,
        "startsAt": "2027-03-10T11:00:00Z",
        "endsAt": "2027-03-10T13:00:00Z",
        "quantity": 4,
        "isDailyDish": False,
        "status": "active",
        "imageKey": None,
        "distanceKm": 0,
        "restaurant": {
            "id": str(restaurant.id),
            "name": restaurant.name,
            "categoryIds": [str(restaurant.category_ids[0])],
        },
    }


@pytest.mark.parametrize(
    ("original_price_lek", "offer_price_lek", "expected"),
    [(800, 700, 13), (400, 170, 58), (1000, 999, 0), (None, 500, None)],
)
async def test_discount_rounds_half_up(
    original_price_lek, offer_price_lek, expected, restaurant, create_offer, fetch_rows
):
    await create_offer(restaurant, original_price_lek=original_price_lek, offer_price_lek=offer_price_lek)

    [row] = await fetch_rows("/offers")

    assert row["discountPercent"] == expected


@pytest.mark.usefixtures("photo_keys")
@pytest.mark.parametrize(("photo_key", "expected"), [("offer-photo", "offer-photo"), (None, "item-photo")])
async def test_offer_image_falls_back_to_menu_item_photo(
    photo_key, expected, restaurant, section, create_menu_item, create_offer, fetch_rows
):
    item = await create_menu_item(section, photo_key="item-photo")
    await create_offer(restaurant, menu_item_id=item.id, photo_key=photo_key)

    [row] = await fetch_rows("/offers")

    assert row["imageKey"] == expected


async def test_offer_detail_has_description_and_restaurant_phone(create_restaurant, create_offer, guest_client):
    description = {"sq": "<script>", "en": "{{count}}"}
    offer = await create_offer(await create_restaurant(phone="+355692000000"), description=description)

    detail = (await guest_client.get(f"/offers/{offer.id}")).json()

    assert (detail["description"], detail["restaurant"]["phone"]) == (description, "+355692000000")


@pytest.mark.parametrize(
    ("status", "elapsed_hours", "expected"),
    [("active", 1, "active"), ("active", 2, "expired"), ("expired", 0, "expired"), ("withdrawn", 0, "withdrawn")],
)
async def test_offer_detail_reports_effective_status(
    status, elapsed_hours, expected, restaurant, create_offer, clock, guest_client
):
    offer = await create_offer(restaurant, status=status)
    clock.advance_time(hours=elapsed_hours)

    response = await guest_client.get(f"/offers/{offer.id}")

    assert response.json()["status"] == expected


@pytest.mark.parametrize("url_template", ["/offers/{offer.id}", "/restaurants/{restaurant.id}"])
@pytest.mark.parametrize(("origin", "expected"), [({"lat": 41.3275, "lng": 19.8547}, 3.0), ({}, None)])
async def test_detail_distance_needs_origin(url_template, origin, expected, create_listing, guest_client):
    listing = await create_listing()

    response = await guest_client.get(url_template.format(**vars(listing)), params=origin)

    assert response.json()["distanceKm"] == expected


async def test_detail_rejects_latitude_without_longitude(restaurant, guest_client):
    response = await guest_client.get(f"/restaurants/{restaurant.id}", params={"lat": 41.3})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("hours", "expected_status"),
    [
        ({"2": [["10:00", "23:00"]]}, {"isOpen": True, "changesAt": "2027-03-10T22:00:00Z"}),
        ({"2": [["18:00", "23:00"]]}, {"isOpen": False, "changesAt": "2027-03-10T17:00:00Z"}),
        ({}, None),
    ],
)
async def test_restaurant_detail_has_hours_and_open_status(hours, expected_status, create_restaurant, guest_client):
    restaurant = await create_restaurant(hours=hours)

    detail = (await guest_client.get(f"/restaurants/{restaurant.id}")).json()

    assert (detail["hours"], detail["openStatus"]) == (hours, expected_status)


async def test_restaurant_detail_lists_own_offers_by_end_time(
    restaurant, create_restaurant, create_offer, clock, guest_client
):
    later = await create_offer(restaurant)
    sooner = await create_offer(restaurant, ends_at=clock.get_time() + timedelta(minutes=30))
    await create_offer(await create_restaurant())

    detail = (await guest_client.get(f"/restaurants/{restaurant.id}")).json()

    assert [offer["id"] for offer in detail["offers"]] == [str(sooner.id), str(later.id)]
