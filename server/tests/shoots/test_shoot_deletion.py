from tests.support.gear import check_out, create_item, return_items
from tests.support.shoots import create_kit, create_shoot, get_kit, pick_up_kit


async def delete_shoot(client, shoot):
    response = await client.delete(f"/shoots/{shoot['id']}")
    assert response.status_code == 204


async def test_delete_removes_the_shoot_and_its_assignments_from_replicas(admin):
    shoot = await create_shoot(admin, [await create_kit(admin)])

    await delete_shoot(admin, shoot)

    assert await admin.pull_collection("shoots") == []
    assert await admin.pull_collection("shootKits") == []


async def test_delete_leaves_the_checkout_open_without_a_shoot(admin):
    shoot = await create_shoot(admin)
    checkout = await check_out(admin, [await create_item(admin)], shootId=shoot["id"])

    await delete_shoot(admin, shoot)

    assert await admin.pull_collection("checkouts") == [{**checkout, "shootId": None}]


async def test_delete_does_not_sync_a_closed_checkout(admin):
    shoot = await create_shoot(admin)
    item = await create_item(admin)
    await return_items(admin, await check_out(admin, [item], shootId=shoot["id"]), [item])

    await delete_shoot(admin, shoot)

    assert await admin.pull_collection("checkouts") == []


async def test_kit_of_a_deleted_shoot_can_still_be_returned(admin):
    item = await create_item(admin)
    kit = await create_kit(admin, [item])
    shoot = await create_shoot(admin, [kit])
    pickup = await pick_up_kit(admin, shoot, kit, [item])
    await delete_shoot(admin, shoot)

    await return_items(admin, pickup, [item])

    assert (await get_kit(admin, kit))["state"] == "returned"


async def test_delete_keeps_the_tasks_without_a_shoot(admin):
    shoot = await create_shoot(admin)
    task = await admin.post_json("/tasks", {"title": "Charge V-mounts", "shootId": shoot["id"]})

    await delete_shoot(admin, shoot)

    assert await admin.pull_collection("tasks") == [{**task, "shootId": None}]


async def test_delete_removes_the_comments(admin):
    shoot = await create_shoot(admin)
    body = {"parentType": "shoot", "parentId": shoot["id"], "text": "Call time is 07:00"}
    await admin.post_json("/comments", body)

    await delete_shoot(admin, shoot)

    assert await admin.pull_collection("comments") == []
