from sqlalchemy import delete

from pjata.menus.models import MenuItem, MenuSection

SOUPS = {"sq": "Supa", "en": "Soups"}


async def test_confirm_publishes_item_in_new_section(owner_client, propose_menu_item, list_rows):
    reply = await propose_menu_item(section_name=SOUPS)

    await owner_client.post(f"/chat/{reply['id']}/confirm")

    [menu_item], [section] = await list_rows(MenuItem), await list_rows(MenuSection)
    assert (menu_item.status, menu_item.source, menu_item.price_lek) == ("published", "assistant", 300)
    assert section.name == SOUPS


async def test_confirm_recreates_deleted_section(owner_client, propose_menu_item, section, session, list_rows):
    reply = await propose_menu_item(section_name=section.name)
    await session.execute(delete(MenuSection))
    await session.commit()

    await owner_client.post(f"/chat/{reply['id']}/confirm")

    assert [row.name for row in await list_rows(MenuSection)] == [section.name]


async def test_card_reports_untranslated_section(propose_menu_item, create_section, restaurant):
    await create_section(restaurant, name={"sq": "Supa", "en": ""})

    reply = await propose_menu_item(section_name=SOUPS)

    assert reply["draftAction"]["fieldErrors"] == [{"field": "section.name.en", "code": "required"}]


async def test_invalid_draft_creates_nothing(owner_client, propose_menu_item, list_rows):
    reply = await propose_menu_item(description={"sq": "Me limon", "en": ""})

    response = await owner_client.post(f"/chat/{reply['id']}/confirm")

    assert response.json()["fieldErrors"] == [{"field": "description.en", "code": "required"}]
    assert (await list_rows(MenuItem), await list_rows(MenuSection)) == ([], [])


async def test_confirm_after_edit_uses_the_edited_item(owner_client, propose_menu_item, section, list_rows):
    reply = await propose_menu_item(section_name=SOUPS)
    body = reply["draftAction"]["payload"] | {"sectionId": str(section.id), "priceLek": 350}
    await owner_client.post("/menu-items", json=body)
    (await owner_client.post(f"/menu-items/{body['id']}/publish")).raise_for_status()

    payload = (await owner_client.post(f"/chat/{reply['id']}/confirm")).json()["draftAction"]["payload"]

    assert [menu_item.source for menu_item in await list_rows(MenuItem)] == ["assistant"]
    assert (payload["priceLek"], payload["sectionName"]) == (350, section.name)


async def test_repeated_confirm_does_not_restore_deleted_item(owner_client, propose_menu_item, list_rows):
    reply = await propose_menu_item()
    await owner_client.post(f"/chat/{reply['id']}/confirm")
    await owner_client.delete(f"/menu-items/{reply['draftAction']['payload']['id']}")

    response = await owner_client.post(f"/chat/{reply['id']}/confirm")

    assert (response.status_code, await list_rows(MenuItem)) == (200, [])
