import pytest
from sqlalchemy import delete, update

from pjata.integrations.language_model import ModelBusyError
from pjata.menus.models import MenuItem, MenuItemStatus
from pjata.users.models import UserRole

ALBANIAN_NAME = {"sq": "Sallatë fshati", "en": ""}


@pytest.fixture
def path(restaurant):
    return f"/restaurants/{restaurant.id}/menu/translate"


@pytest.fixture
async def menu_item(create_menu_item, section):
    return await create_menu_item(section, name=ALBANIAN_NAME, status=MenuItemStatus.DRAFT)


@pytest.fixture
def execute_during_model_call(translator_mock, session):
    def register(statement):
        async def translate_texts(_sources):
            await session.execute(statement)
            await session.commit()
            return ["Village salad"]

        translator_mock.side_effect = translate_texts

    return register


async def test_fills_english_name_and_sets_translated_auto(owner_client, path, menu_item, reload_row):
    await owner_client.post(path)

    stored = await reload_row(menu_item)
    assert (stored.name["en"], stored.translated_auto, stored.status) == ("Village salad", True, "draft")


async def test_fills_albanian_description(owner_client, path, create_menu_item, section, reload_row):
    menu_item = await create_menu_item(section, description={"sq": "", "en": "Tomatoes and basil"})

    await owner_client.post(path)

    assert (await reload_row(menu_item)).description == {"sq": "Domate dhe borzilok", "en": "Tomatoes and basil"}


async def test_fills_section_name(owner_client, path, create_section, restaurant, reload_row):
    section = await create_section(restaurant, name={"sq": "Ëmbëlsira", "en": ""})

    await owner_client.post(path)

    assert (await reload_row(section)).name == {"sq": "Ëmbëlsira", "en": "Desserts"}


async def test_complete_menu_needs_no_model_call(owner_client, path, create_menu_item, section, translator_mock):
    await create_menu_item(section)

    response = await owner_client.post(path)

    assert response.json() == {"translatedCount": 0, "remainingCount": 0}
    translator_mock.assert_not_called()


@pytest.mark.parametrize(
    ("item_count", "description", "expected"),
    [
        (20, "Supë", {"translatedCount": 15, "remainingCount": 5}),
        (3, "a" * 300, {"translatedCount": 2, "remainingCount": 1}),
        (2, "a" * 1000, {"translatedCount": 1, "remainingCount": 1}),
    ],
    ids=["field limit", "character limit", "one field above the character limit"],
)
async def test_translates_one_batch(owner_client, path, create_menu_item, section, item_count, description, expected):
    for _ in range(item_count):
        await create_menu_item(section, description={"sq": description, "en": ""})

    response = await owner_client.post(path)

    assert response.json() == expected


@pytest.mark.parametrize("edited_name", [{"sq": "Sallatë fshati", "en": "Farm salad"}, {"sq": "Supë", "en": ""}])
async def test_keeps_edit_made_during_model_call(
    owner_client, path, menu_item, execute_during_model_call, reload_row, edited_name
):
    execute_during_model_call(update(MenuItem).values(name=edited_name))

    await owner_client.post(path)

    stored = await reload_row(menu_item)
    assert (stored.name, stored.translated_auto) == (edited_name, False)


async def test_skips_item_deleted_during_model_call(owner_client, path, menu_item, execute_during_model_call):
    execute_during_model_call(delete(MenuItem))

    response = await owner_client.post(path)

    assert response.json() == {"translatedCount": 0, "remainingCount": 0}


async def test_holds_no_connection_during_model_call(owner_client, path, menu_item, translator_mock, engine):
    connection_counts = []

    async def translate_texts(_sources):
        connection_counts.append(engine.pool.checkedout())
        return ["Village salad"]

    translator_mock.side_effect = translate_texts

    await owner_client.post(path)

    assert connection_counts == [0]


@pytest.mark.parametrize("result", [ModelBusyError("status=429"), [""], ["a" * 121], ["a\0"]])
async def test_failure_leaves_field_empty(owner_client, path, menu_item, translator_mock, reload_row, result):
    translator_mock.side_effect = [result]

    response = await owner_client.post(path)

    assert response.status_code == 503
    assert (await reload_row(menu_item)).name == ALBANIAN_NAME


async def test_stores_usable_part_of_batch(owner_client, path, menu_item, create_menu_item, section, translator_mock):
    await create_menu_item(section, name={"sq": "Supë", "en": ""})
    translator_mock.return_value = ["Soup", ""]

    response = await owner_client.post(path)

    assert response.json() == {"translatedCount": 1, "remainingCount": 1}


async def test_leaves_other_restaurants_unchanged(owner_client, menu_item, create_restaurant, reload_row):
    other_restaurant = await create_restaurant()

    await owner_client.post(f"/restaurants/{other_restaurant.id}/menu/translate")

    assert (await reload_row(menu_item)).name == ALBANIAN_NAME


async def test_another_owners_menu_returns_404(build_client, create_user, path):
    client = build_client(await create_user(role=UserRole.OWNER))

    response = await client.post(path)

    assert response.status_code == 404
