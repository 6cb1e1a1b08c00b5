import pytest

from pjata.media.service import UNATTACHED_RETENTION, delete_user_media, require_own_upload
from pjata.media.tasks import purge_unattached_media
from tests.support.validation import VALIDATION_CASES, get_field_errors

KEY_FIELD_BY_COLLECTION = {"restaurants": "coverKey", "menu-items": "photoKey", "offers": "photoKey"}


def list_stored_keys(settings):
    return {path.name.split("-")[0] for path in settings.media_directory.rglob("*.jpg")}


@pytest.fixture
async def attach_image(owner_client, restaurant, section, create_menu_item, create_offer):
    item = await create_menu_item(section)
    offer = await create_offer(restaurant, menu_item_id=item.id)
    row_by_collection = {"restaurants": restaurant, "menu-items": item, "offers": offer}

    def attach(collection, key):
        path = f"/{collection}/{row_by_collection[collection].id}"
        return owner_client.patch(path, json={KEY_FIELD_BY_COLLECTION[collection]: key})

    return attach


@pytest.mark.parametrize(("collection", "field"), KEY_FIELD_BY_COLLECTION.items())
async def test_attach_accepts_own_upload(attach_image, create_upload, collection, field):
    key = await create_upload()

    response = await attach_image(collection, key)

    assert response.json()[field] == key


@pytest.mark.parametrize(("collection", "field"), KEY_FIELD_BY_COLLECTION.items())
async def test_attach_rejects_upload_of_other_owner(attach_image, create_upload, create_user, collection, field):
    key = await create_upload(await create_user(role="owner"))

    response = await attach_image(collection, key)

    assert get_field_errors(response) == {field: "not_found"}


async def test_create_item_rejects_private_upload(owner_client, section, create_upload):
    overrides = {"sectionId": str(section.id), "photoKey": await create_upload(is_private=True)}

    response = await owner_client.post("/menu-items", json=VALIDATION_CASES["menuItems"]["base"] | overrides)

    assert get_field_errors(response) == {"photoKey": "not_found"}


async def test_offer_image_prefers_own_photo(attach_image, create_upload):
    await attach_image("menu-items", await create_upload())
    offer_key = await create_upload()

    response = await attach_image("offers", offer_key)

    assert response.json()["imageKey"] == offer_key


async def test_offer_image_falls_back_to_item_photo(attach_image, create_upload):
    item_key = await create_upload()
    await attach_image("menu-items", item_key)
    await attach_image("offers", await create_upload())

    response = await attach_image("offers", None)

    assert response.json()["imageKey"] == item_key


@pytest.mark.parametrize("collection", KEY_FIELD_BY_COLLECTION)
async def test_purge_keeps_only_attached_and_recent_uploads(
    context, settings, clock, attach_image, create_upload, collection
):
    await create_upload()
    await create_upload(is_private=True)
    attached_key = await create_upload()
    await attach_image(collection, attached_key)
    clock.set_time(clock.get_time() + UNATTACHED_RETENTION)
    recent_key = await create_upload()

    await purge_unattached_media(context)

    assert list_stored_keys(settings) == {attached_key, recent_key}


async def test_purge_skips_upload_during_attachment(context, session, settings, clock, owner, create_upload):
    key = await create_upload()
    clock.set_time(clock.get_time() + UNATTACHED_RETENTION)
    await require_own_upload(session, owner, key, "photoKey")

    await purge_unattached_media(context)

    assert list_stored_keys(settings) == {key}


async def test_delete_user_media_keeps_only_files_of_other_users(
    session, settings, owner, create_user, attach_image, create_upload
):
    await attach_image("restaurants", await create_upload())
    await create_upload(is_private=True)
    other_key = await create_upload(await create_user(role="owner"))

    await delete_user_media(session, settings, owner)

    assert list_stored_keys(settings) == {other_key}
