import pytest

from tests.support.gear import check_out, create_item, return_items
from tests.support.shoots import create_outside_crew, create_shoot, get_shoot


@pytest.fixture
async def person(admin):
    return await create_outside_crew(admin, name="Tomás Reyes", phone="+44 20 7946 0000")


async def test_update_keeps_omitted_fields(admin, person):
    await admin.put_json(f"/outside-crew/{person['id']}", {"jobTitle": "Gaffer"})

    assert await admin.get_json(f"/outside-crew/{person['id']}") == {**person, "jobTitle": "Gaffer"}


async def test_delete_is_refused_while_the_person_holds_an_item(admin, person):
    await check_out(admin, [await create_item(admin)], assigneeId=person["id"], assigneeType="crew")

    response = await admin.delete(f"/outside-crew/{person['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "crew_holds_items")


async def test_delete_keeps_the_name_in_item_history(admin, person):
    item = await create_item(admin)
    checkout = await check_out(admin, [item], assigneeId=person["id"], assigneeType="crew")
    await return_items(admin, checkout, [item])

    response = await admin.delete(f"/outside-crew/{person['id']}")

    history = await admin.get_json(f"/items/{item['id']}/history")
    assert (response.status_code, history["results"][0]["personName"]) == (204, "Tomás Reyes")


async def test_delete_takes_the_person_off_their_shoots(admin, person):
    shoot = await create_shoot(admin, crewIds=[admin.id, person["id"]])

    await admin.delete(f"/outside-crew/{person['id']}")

    assert (await get_shoot(admin, shoot))["crewIds"] == [admin.id]
