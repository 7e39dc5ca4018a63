from tests.support.gear import create_item
from tests.support.shoots import create_kit, create_shoot, get_ids, get_kit, get_shoot, pick_up_kit


async def test_kit_lists_each_item_once_in_the_order_given(admin):
    first, second = await create_item(admin), await create_item(admin)

    kit = await create_kit(admin, [second, first, second])

    assert kit["itemIds"] == get_ids([second, first])


async def test_kit_skips_an_item_of_another_workspace(admin, outsider):
    kit = await create_kit(admin, [await create_item(outsider)])

    assert kit["itemIds"] == []


async def test_item_changes_from_two_members_merge(admin, member):
    first, second, third = [await create_item(admin) for _ in range(3)]
    kit = await create_kit(admin, [first])
    path = f"/kits/{kit['id']}/items"

    await admin.post_json(path, {"add": [second["id"]], "remove": [first["id"]]})
    await member.post_json(path, {"add": [third["id"]]})

    assert (await get_kit(admin, kit))["itemIds"] == get_ids([second, third])


async def test_item_change_refuses_an_id_in_both_lists(admin):
    item_ids = [(await create_item(admin))["id"]]
    kit = await create_kit(admin)

    response = await admin.post(
        f"/kits/{kit['id']}/items", json={"add": item_ids, "remove": item_ids}
    )

    assert response.status_code == 422


async def test_rename_keeps_the_items(admin):
    kit = await create_kit(admin, [await create_item(admin)])

    renamed_kit = await admin.put_json(f"/kits/{kit['id']}", {"name": "Sound kit"})

    assert renamed_kit == {**kit, "name": "Sound kit"}


async def test_update_replaces_the_items(admin):
    kit = await create_kit(admin, [await create_item(admin)])
    item_ids = [(await create_item(admin))["id"]]

    await admin.put_json(f"/kits/{kit['id']}", {"itemIds": item_ids})

    assert (await get_kit(admin, kit))["itemIds"] == item_ids


async def test_list_is_sorted_by_name(admin):
    kits = [await create_kit(admin, name="Sound kit"), await create_kit(admin, name="Grip kit")]

    page = await admin.get_json("/kits")

    assert page["results"] == kits[::-1]


async def test_delete_takes_the_kit_off_its_shoots(admin):
    kit = await create_kit(admin)
    shoot = await create_shoot(admin, [kit])

    await admin.delete(f"/kits/{kit['id']}")

    assert (await get_shoot(admin, shoot))["kitIds"] == []
    assert await admin.pull_collection("shootKits") == []


async def test_delete_turns_an_open_pickup_into_extra_gear(admin):
    item = await create_item(admin)
    kit = await create_kit(admin, [item])
    shoot = await create_shoot(admin, [kit])
    pickup = await pick_up_kit(admin, shoot, kit, [item])

    await admin.delete(f"/kits/{kit['id']}")

    extra_gear = await admin.get_json(f"/shoots/{shoot['id']}/extra-gear")
    assert extra_gear["checkouts"] == [{"checkoutId": pickup["id"], "itemIds": [item["id"]]}]
