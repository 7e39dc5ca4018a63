from uuid import UUID, uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from kitcall.checkouts.models import CheckoutLine, LineStatus
from kitcall.items.models import Item, ItemCode, ItemStatus
from tests.support.gear import check_out, create_item

# These tests bypass the services, to show that the database itself keeps the rules.


@pytest.fixture
async def session(context):
    async with context.open_session() as session:
        yield session


async def load_item(session, client, item):
    return await session.get_one(
        Item, {"workspace_id": UUID(client.workspace_id), "id": UUID(item["id"])}
    )


async def test_code_key_is_unique_in_a_workspace(admin, session):
    await create_item(admin, assetTag="A-001")
    item = await load_item(session, admin, await create_item(admin))

    session.add(ItemCode(workspace_id=item.workspace_id, key="A-001", item_id=item.id))

    with pytest.raises(IntegrityError, match="pk_item_code"):
        await session.flush()


async def test_nfc_uid_is_unique_in_a_workspace(admin, session):
    items = [await load_item(session, admin, await create_item(admin)) for _ in range(2)]

    for item in items:
        item.nfc_uid = "04A224B2C35E80"

    with pytest.raises(IntegrityError, match="nfc_uid"):
        await session.flush()


async def test_checked_out_item_has_a_holder(admin, session):
    item = await load_item(session, admin, await create_item(admin))

    item.status = ItemStatus.CHECKED_OUT

    with pytest.raises(IntegrityError, match="ck_item_holder"):
        await session.flush()


async def test_item_is_on_one_open_checkout(admin, session):
    item = await create_item(admin)
    await check_out(admin, [item])

    session.add(
        CheckoutLine(
            workspace_id=UUID(admin.workspace_id),
            checkout_id=uuid4(),
            item_id=UUID(item["id"]),
            item_name=item["name"],
            asset_tag=item["assetTag"],
            status=LineStatus.OUT,
        )
    )

    with pytest.raises(IntegrityError, match="ix_checkout_line"):
        await session.flush()
