import pytest

from tests.support.gear import check_out, create_item, get_item, return_items
from tests.support.shoots import create_kit, create_shoot, get_shoot_kit_state, pick_up_kit


@pytest.fixture
async def shoot(admin):
    return await create_shoot(admin)


async def get_extra_gear(client, shoot):
    return await client.get_json(f"/shoots/{shoot['id']}/extra-gear")


async def return_extra_gear(client, shoot, extra_gear):
    return await client.post_json(f"/shoots/{shoot['id']}/extra-gear/return", extra_gear)


async def check_out_extra_item(client, shoot):
    item = await create_item(client)
    return item, await check_out(client, [item], shootId=shoot["id"])


async def get_statuses(client, items):
    return [(await get_item(client, item))["status"] for item in items]


async def test_return_frees_the_extra_items_and_leaves_the_kit(admin, member):
    kit_item = await create_item(admin)
    kit = await create_kit(admin, [kit_item])
    shoot = await create_shoot(admin, [kit])
    await pick_up_kit(admin, shoot, kit, [kit_item])
    first_item, _ = await check_out_extra_item(admin, shoot)
    second_item, _ = await check_out_extra_item(member, shoot)

    await return_extra_gear(admin, shoot, await get_extra_gear(admin, shoot))

    statuses = await get_statuses(admin, [first_item, second_item, kit_item])
    assert statuses == ["available", "available", "checked_out"]
    assert await get_shoot_kit_state(admin, shoot, kit) == "picked_up"


async def test_content_of_a_case_in_a_kit_is_not_extra(admin):
    case = await create_item(admin, isCase=True)
    pouch = await create_item(admin, isCase=True, parentCaseId=case["id"])
    card = await create_item(admin, parentCaseId=pouch["id"])
    shoot = await create_shoot(admin, [await create_kit(admin, [case])])

    await check_out(admin, [case, pouch, card], shootId=shoot["id"])

    assert await get_extra_gear(admin, shoot) == {"checkouts": []}


async def test_item_that_left_the_kit_after_its_pickup_is_not_extra(admin):
    item = await create_item(admin)
    kit = await create_kit(admin, [item])
    shoot = await create_shoot(admin, [kit])
    await pick_up_kit(admin, shoot, kit, [item])

    await admin.post_json(f"/kits/{kit['id']}/items", {"remove": [item["id"]]})

    assert await get_extra_gear(admin, shoot) == {"checkouts": []}


async def test_missing_item_is_not_listed(admin, shoot):
    item, checkout = await check_out_extra_item(admin, shoot)

    await return_items(admin, checkout, [], missingItemIds=[item["id"]])

    assert await get_extra_gear(admin, shoot) == {"checkouts": []}


async def test_late_return_leaves_gear_that_went_out_afterwards(admin, shoot):
    seen_item, _ = await check_out_extra_item(admin, shoot)
    extra_gear = await get_extra_gear(admin, shoot)
    later_item, _ = await check_out_extra_item(admin, shoot)

    await return_extra_gear(admin, shoot, extra_gear)

    assert await get_statuses(admin, [seen_item, later_item]) == ["available", "checked_out"]


async def test_late_return_rejects_an_item_that_went_out_again(admin, member, shoot):
    item, checkout = await check_out_extra_item(admin, shoot)
    extra_gear = await get_extra_gear(admin, shoot)
    await return_items(admin, checkout, [item])
    await check_out(member, [item], shootId=shoot["id"])

    result = await return_extra_gear(admin, shoot, extra_gear)

    assert [line["holderName"] for line in result["rejectedLines"]] == ["Jon Keller"]
    assert await get_statuses(admin, [item]) == ["checked_out"]


async def test_return_rejects_a_line_of_another_shoot(admin, shoot):
    other_shoot = await create_shoot(admin)
    item, _ = await check_out_extra_item(admin, other_shoot)

    result = await return_extra_gear(admin, shoot, await get_extra_gear(admin, other_shoot))

    assert [line["itemId"] for line in result["rejectedLines"]] == [item["id"]]
    assert await get_statuses(admin, [item]) == ["checked_out"]


async def test_return_rejects_an_item_that_joined_a_kit_of_the_shoot(admin, shoot):
    item, _ = await check_out_extra_item(admin, shoot)
    extra_gear = await get_extra_gear(admin, shoot)
    kit = await create_kit(admin, [item])
    await admin.post_json(f"/shoots/{shoot['id']}/kits", {"add": [kit["id"]]})

    result = await return_extra_gear(admin, shoot, extra_gear)

    assert [line["itemId"] for line in result["rejectedLines"]] == [item["id"]]


async def test_queued_return_applies_after_the_shoot_was_deleted(admin, shoot):
    item, _ = await check_out_extra_item(admin, shoot)
    extra_gear = await get_extra_gear(admin, shoot)
    await admin.delete(f"/shoots/{shoot['id']}")

    result = await return_extra_gear(admin, shoot, extra_gear)

    assert result == {"returnedItemIds": [item["id"]], "rejectedLines": []}


async def test_return_from_another_workspace_is_not_found(admin, outsider, shoot):
    await check_out_extra_item(admin, shoot)
    extra_gear = await get_extra_gear(admin, shoot)

    response = await outsider.post(f"/shoots/{shoot['id']}/extra-gear/return", json=extra_gear)

    assert response.status_code == 404
