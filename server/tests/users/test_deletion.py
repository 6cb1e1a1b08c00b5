from io import BytesIO

import pytest
from psycopg import AsyncConnection
from sqlalchemy import func, inspect, select, text

from pjata.admin.models import ModerationAction
from pjata.assistant.models import ChatMessage
from pjata.auth.codes import send_code
from pjata.auth.models import CodePurpose, RefreshToken
from pjata.core.errors import UnauthenticatedError
from pjata.follows.models import Follow
from pjata.live.events import CHANNEL
from pjata.media.service import store_upload
from pjata.notifications.models import Notification
from pjata.notifications.tasks import notify_followers
from pjata.offers.models import OfferSale
from pjata.reports.models import Report
from pjata.scans.models import ScanJob
from pjata.users.schemas import UserUpdate
from pjata.users.service import update_user
from pjata.users.tasks import purge_deleted_accounts
from tests.support.images import build_image

# An administrator has no account. A rate limit counter has only a hashed key, and expires within an hour.
TABLES_WITHOUT_USER_DATA = {"admin_sessions", "alembic_version", "categories", "rate_limit_counters"}


async def read_rows_by_table(engine):
    async with engine.connect() as connection:
        table_names = await connection.run_sync(lambda sync_connection: inspect(sync_connection).get_table_names())
        return {
            name: set(await connection.scalars(text(f"SELECT {name}::text FROM {name}")))
            for name in set(table_names) - TABLES_WITHOUT_USER_DATA
        }


def list_media_files(settings):
    return {path for path in settings.media_directory.rglob("*") if path.is_file()}


@pytest.fixture
def upload_image(session, settings, clock):
    async def upload(user, is_private=False):
        file = BytesIO(build_image())
        key = await store_upload(session, settings, user, file, clock.get_time(), is_private=is_private)
        await session.commit()
        return key

    return upload


@pytest.fixture
def create_populated_account(
    create_user, create_restaurant, create_section, create_menu_item, create_offer, upload_image, context, session
):
    """Create an owner with a row in every table, who follows and reports `other_restaurant`."""

    async def create(other_restaurant):
        user = await create_user(role="owner", last_lat=other_restaurant.lat, last_lng=other_restaurant.lng)
        now = user.created_at
        photo_key, scan_key = await upload_image(user), await upload_image(user, is_private=True)
        restaurant = await create_restaurant(owner_id=user.id, cover_key=photo_key)
        menu_item = await create_menu_item(await create_section(restaurant), photo_key=photo_key)
        offer = await create_offer(restaurant, menu_item_id=menu_item.id, photo_key=photo_key)
        session.add(RefreshToken(user_id=user.id, expires_at=now))
        session.add(ChatMessage(user_id=user.id, role="user", text="Hello", created_at=now))
        session.add(OfferSale(offer_id=offer.id, created_at=now))
        session.add(ScanJob(restaurant_id=restaurant.id, image_key=scan_key, enqueued_at=now, created_at=now))
        session.add(
            ModerationAction(
                admin_email="admin@example.com", type="dismiss", restaurant_id=restaurant.id, created_at=now
            )
        )
        for user_id, target_id in [(user.id, other_restaurant.id), (other_restaurant.owner_id, restaurant.id)]:
            common_values = {"target_type": "restaurant", "created_at": now}
            session.add(Follow(user_id=user_id, target_id=target_id, **common_values))
            session.add(Report(reporter_id=user_id, restaurant_id=target_id, reason="spam", **common_values))
        await send_code(context, session, user.email, "en", CodePurpose.SIGN_IN, "127.0.0.1")
        return user

    return create


@pytest.fixture
async def user(create_populated_account, restaurant, create_offer, context):
    user = await create_populated_account(restaurant)
    await create_offer(restaurant)
    await notify_followers(context)
    return user


async def test_populated_account_covers_every_table(user, engine):
    assert [name for name, rows in (await read_rows_by_table(engine)).items() if not rows] == []


async def test_purge_removes_every_row_and_file_of_deleted_account_only(
    user, create_populated_account, restaurant, build_client, context, engine, settings
):
    expected = (await read_rows_by_table(engine), list_media_files(settings))
    await build_client(await create_populated_account(restaurant)).delete("/me")

    await purge_deleted_accounts(context)

    assert (await read_rows_by_table(engine), list_media_files(settings)) == expected


async def test_purge_of_all_accounts_leaves_no_row_or_file(user, owner, build_client, context, engine, settings):
    for account in (user, owner):
        await build_client(account).delete("/me")

    await purge_deleted_accounts(context)

    assert [name for name, rows in (await read_rows_by_table(engine)).items() if rows] == []
    assert list_media_files(settings) == set()


async def test_purge_removes_notifications_about_owned_offers(user, owner_client, context, session):
    await owner_client.delete("/me")

    await purge_deleted_accounts(context)

    assert list(await session.scalars(select(Notification))) == []


@pytest.mark.parametrize("model", [RefreshToken, Follow, Notification, ChatMessage])
async def test_deletion_removes_private_rows_at_once(user, build_client, session, model):
    await build_client(user).delete("/me")

    assert await session.scalar(select(func.count()).where(model.user_id == user.id)) == 0


async def test_deletion_clears_position_and_push_token(create_user, build_client, reload_row):
    user = await create_user(last_lat=41.3, last_lng=19.8, push_token="phone-1", push_platform="ios")

    await build_client(user).delete("/me")

    stored = await reload_row(user)
    assert {stored.last_lat, stored.last_lng, stored.push_token, stored.push_platform} == {None}


@pytest.mark.parametrize(("status", "expected"), [("live", "draft"), ("suspended", "suspended")])
async def test_deletion_hides_restaurants(create_restaurant, owner_client, reload_row, status, expected):
    restaurant = await create_restaurant(status=status)

    await owner_client.delete("/me")

    assert (await reload_row(restaurant)).status == expected


async def test_deletion_emits_live_event_for_unpublished_restaurant(restaurant, owner_client, database_url):
    async with await AsyncConnection.connect(database_url, autocommit=True) as listener:
        await listener.execute(f"LISTEN {CHANNEL}")

        await owner_client.delete("/me")

        [event] = [event async for event in listener.notifies(timeout=10, stop_after=1)]
    assert str(restaurant.id) in event.payload


async def test_old_token_is_refused_after_email_is_reused(diner, diner_client, create_user, context):
    await diner_client.delete("/me")
    await purge_deleted_accounts(context)
    await create_user(email=diner.email)

    assert (await diner_client.get("/me")).status_code == 401


async def test_position_is_not_stored_when_deletion_follows_authentication(create_user, session, clock):
    user = await create_user(deletion_requested_at=clock.get_time())

    with pytest.raises(UnauthenticatedError):
        await update_user(session, user, UserUpdate(last_lat=41.3, last_lng=19.8), clock.get_time())
