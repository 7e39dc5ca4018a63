import json
from pathlib import Path
from uuid import UUID

import pytest

from kitcall.shoots.models import derive_shoot_kit_id
from tests.support.gear import create_item, get_item, return_items
from tests.support.shoots import create_kit, create_shoot, get_kit, get_shoot_kit_state, pick_up_kit

VECTORS = json.loads((Path(__file__).parents[3] / "test/vectors/shoot-kit-ids.json").read_text())


@pytest.fixture
async def items(admin):
    return [await create_item(admin), await create_item(admin)]


@pytest.fixture
async def kit(admin, items):
    return await create_kit(admin, items)


@pytest.fixture
async def shoot(admin, kit):
    return await create_shoot(admin, [kit])


async def get_states(client, shoot, kit):
    """Return the kit's state on the shoot, and its state over all shoots."""
    return await get_shoot_kit_state(client, shoot, kit), (await get_kit(client, kit))["state"]


@pytest.mark.parametrize("vector", VECTORS)
def test_shoot_kit_id_matches_the_shared_vector(vector):
    assert str(derive_shoot_kit_id(UUID(vector["shootId"]), UUID(vector["kitId"]))) == vector["id"]


async def test_assigned_kit_is_ready(admin, shoot, kit):
    assert await get_states(admin, shoot, kit) == ("ready", "ready")


async def test_pickup_makes_the_kit_picked_up(admin, shoot, kit, items):
    await pick_up_kit(admin, shoot, kit, items)

    assert await get_states(admin, shoot, kit) == ("picked_up", "picked_up")


async def test_kit_stays_picked_up_while_an_item_is_out(admin, shoot, kit, items):
    pickup = await pick_up_kit(admin, shoot, kit, items)

    await return_items(admin, pickup, items[:1])

    assert await get_states(admin, shoot, kit) == ("picked_up", "picked_up")


async def test_kit_stays_picked_up_while_a_second_pickup_is_open(admin, member, shoot, kit, items):
    first_pickup = await pick_up_kit(admin, shoot, kit, items[:1])
    await pick_up_kit(member, shoot, kit, items[1:])

    await return_items(admin, first_pickup, items[:1])

    assert await get_states(admin, shoot, kit) == ("picked_up", "picked_up")


async def test_kit_is_returned_when_every_item_is_back(admin, shoot, kit, items):
    pickup = await pick_up_kit(admin, shoot, kit, items)

    await return_items(admin, pickup, items)

    assert await get_states(admin, shoot, kit) == ("returned", "returned")


async def test_kit_is_returned_after_an_item_left_it_during_the_pickup(admin, shoot, kit, items):
    pickup = await pick_up_kit(admin, shoot, kit, items)
    await admin.post_json(f"/kits/{kit['id']}/items", {"remove": [items[1]["id"]]})

    await return_items(admin, pickup, items)

    assert await get_shoot_kit_state(admin, shoot, kit) == "returned"
    assert [(await get_item(admin, item))["status"] for item in items] == ["available"] * 2


async def test_removing_the_kit_from_another_shoot_leaves_its_items_out(admin, shoot, kit, items):
    other_shoot = await create_shoot(admin, [kit])
    await pick_up_kit(admin, shoot, kit, items)

    await admin.post_json(f"/shoots/{other_shoot['id']}/kits", {"remove": [kit["id"]]})

    assert (await get_item(admin, items[0]))["status"] == "checked_out"
    assert await get_shoot_kit_state(admin, shoot, kit) == "picked_up"


async def test_pickup_for_one_shoot_leaves_the_kit_ready_on_another(admin, shoot, kit, items):
    other_shoot = await create_shoot(admin, [kit])

    await pick_up_kit(admin, shoot, kit, items)

    assert await get_shoot_kit_state(admin, other_shoot, kit) == "ready"


async def test_returned_kit_is_ready_for_its_next_shoot(admin, shoot, kit, items):
    await return_items(admin, await pick_up_kit(admin, shoot, kit, items), items)

    next_shoot = await create_shoot(admin, [kit])

    assert await get_states(admin, next_shoot, kit) == ("ready", "ready")


async def test_kit_that_is_assigned_again_keeps_the_state_of_its_pickup(admin, shoot, kit, items):
    await pick_up_kit(admin, shoot, kit, items)
    await admin.post_json(f"/shoots/{shoot['id']}/kits", {"remove": [kit["id"]]})

    await admin.post_json(f"/shoots/{shoot['id']}/kits", {"add": [kit["id"]]})

    assert await get_shoot_kit_state(admin, shoot, kit) == "picked_up"


async def test_two_members_who_assign_the_same_kit_create_one_assignment(admin, member, kit):
    shoot = await create_shoot(admin)

    for client in (admin, member):
        await client.post_json(f"/shoots/{shoot['id']}/kits", {"add": [kit["id"]]})

    assert len(await admin.pull_collection("shootKits")) == 1
