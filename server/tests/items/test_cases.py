import asyncio
from uuid import uuid4

from tests.support.gear import create_item, get_item
from tests.support.items import create_case, get_error


async def change_contents(client, case, *, add=(), remove=()):
    body = {
        "addItemIds": [item["id"] for item in add],
        "removeItemIds": [item["id"] for item in remove],
    }
    return await client.post(f"/items/{case['id']}/contents", json=body)


async def get_parent_id(client, item):
    return (await get_item(client, item))["parentCaseId"]


async def test_packing_moves_every_item_into_the_case(admin):
    case, other_case = await create_case(admin), await create_case(admin)
    items = [await create_item(admin), await create_item(admin, parentCaseId=other_case["id"])]

    await change_contents(admin, case, add=items)

    assert [await get_parent_id(admin, item) for item in items] == [case["id"], case["id"]]


async def test_packing_skips_an_item_that_was_deleted(admin):
    case, item = await create_case(admin), await create_item(admin)

    await change_contents(admin, case, add=[{"id": str(uuid4())}, item])

    assert await get_parent_id(admin, item) == case["id"]


async def test_unpacking_takes_the_item_out(admin):
    case = await create_case(admin)
    item = await create_item(admin, parentCaseId=case["id"])

    await change_contents(admin, case, remove=[item])

    assert await get_parent_id(admin, item) is None


async def test_late_unpacking_leaves_an_item_in_its_new_case(admin):
    old_case, new_case = await create_case(admin), await create_case(admin)
    item = await create_item(admin, parentCaseId=new_case["id"])

    await change_contents(admin, old_case, remove=[item])

    assert await get_parent_id(admin, item) == new_case["id"]


async def test_packing_a_case_into_itself_is_refused(admin):
    case = await create_case(admin)

    assert get_error(await change_contents(admin, case, add=[case])) == (409, "case_cycle")


async def test_packing_a_case_into_its_descendant_is_refused(admin):
    trunk = await create_case(admin)
    case = await create_case(admin, parentCaseId=trunk["id"])
    pouch = await create_case(admin, parentCaseId=case["id"])

    assert get_error(await change_contents(admin, pouch, add=[trunk])) == (409, "case_cycle")


async def test_editing_two_cases_into_each_other_is_refused(admin):
    outer_case = await create_case(admin)
    inner_case = await create_case(admin, parentCaseId=outer_case["id"])

    response = await admin.put(
        f"/items/{outer_case['id']}", json={"parentCaseId": inner_case["id"]}
    )

    assert get_error(response) == (409, "case_cycle")


async def test_creating_a_case_inside_itself_leaves_it_unpacked(admin):
    case_id = str(uuid4())

    case = await create_case(admin, id=case_id, parentCaseId=case_id)

    assert case["parentCaseId"] is None


async def test_simultaneous_packing_cannot_form_a_cycle(admin, member):
    first_case, second_case = await create_case(admin), await create_case(admin)

    responses = await asyncio.gather(
        change_contents(admin, first_case, add=[second_case]),
        change_contents(member, second_case, add=[first_case]),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_packing_into_an_ordinary_item_is_refused(admin):
    response = await change_contents(
        admin, await create_item(admin), add=[await create_item(admin)]
    )

    assert get_error(response) == (409, "parent_not_case")


async def test_parent_case_of_another_workspace_is_dropped(admin, outsider):
    item = await create_item(admin, parentCaseId=(await create_case(outsider))["id"])

    assert item["parentCaseId"] is None


async def test_deleting_a_case_moves_its_contents_up(admin):
    case = await create_case(admin)
    pouch = await create_case(admin, parentCaseId=case["id"])
    card = await create_item(admin, parentCaseId=pouch["id"])

    await admin.delete(f"/items/{pouch['id']}")

    assert await get_parent_id(admin, card) == case["id"]


async def test_case_that_becomes_an_ordinary_item_is_emptied(admin):
    case = await create_case(admin)
    item = await create_item(admin, parentCaseId=case["id"])

    await admin.put_json(f"/items/{case['id']}", {"isCase": False})

    assert await get_parent_id(admin, item) is None
