from uuid import uuid4

import pytest

from kitcall.shoots.schemas import MAX_CREW_COUNT
from tests.support.shoots import create_kit, create_outside_crew, create_shoot, get_ids, get_shoot


async def test_shoot_keeps_its_dates_as_entered(admin):
    shoot = await create_shoot(admin, start="2027-03-01", end="2027-03-01")

    stored_shoot = await get_shoot(admin, shoot)

    assert (stored_shoot["start"], stored_shoot["end"]) == ("2027-03-01", "2027-03-01")


async def test_shoot_currency_defaults_to_the_workspace_currency(admin):
    profile = await admin.get_json("/me")

    shoot = await create_shoot(admin)

    assert shoot["currency"] == profile["workspace"]["currency"]


async def test_travel_rate_is_a_decimal_string(admin):
    shoot = await create_shoot(admin, travelRatePerDay="85.5")

    assert shoot["travelRatePerDay"] == "85.50"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"end": "2027-02-28"}, "end"),
        ({"travelRatePerDay": "-1"}, "travelRatePerDay"),
        ({"currency": "euro"}, "currency"),
        ({"crewIds": [str(uuid4()) for _ in range(MAX_CREW_COUNT + 1)]}, "crewIds"),
    ],
)
async def test_create_refuses_invalid_field(admin, fields, expected_field):
    body = {"name": "Promo", "start": "2027-03-01", "end": "2027-03-03", **fields}

    response = await admin.post("/shoots", json=body)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


async def test_update_refuses_a_start_after_the_stored_end(admin):
    shoot = await create_shoot(admin, end="2027-03-03")

    response = await admin.put(f"/shoots/{shoot['id']}", json={"start": "2027-03-04"})

    assert response.json()["code"] == "end_before_start"
    assert await get_shoot(admin, shoot) == shoot


async def test_update_keeps_omitted_fields(admin):
    shoot = await create_shoot(admin, [await create_kit(admin)], crewIds=[admin.id])

    updated_shoot = await admin.put_json(f"/shoots/{shoot['id']}", {"location": "Pier 9"})

    assert updated_shoot == {**shoot, "location": "Pier 9"}


async def test_update_replaces_the_lists_that_it_names(admin, member):
    shoot = await create_shoot(admin, [await create_kit(admin)], crewIds=[admin.id])
    lists = {"crewIds": [member.id], "kitIds": [(await create_kit(admin))["id"]]}

    await admin.put_json(f"/shoots/{shoot['id']}", lists)

    assert await get_shoot(admin, shoot) == {**shoot, **lists}


async def test_crew_changes_from_two_members_merge(admin, member):
    freelancer = await create_outside_crew(admin)
    shoot = await create_shoot(admin, crewIds=[admin.id])
    path = f"/shoots/{shoot['id']}/crew"

    await admin.post_json(path, {"add": [freelancer["id"]], "remove": [admin.id]})
    await member.post_json(path, {"add": [member.id, freelancer["id"]]})

    assert (await get_shoot(admin, shoot))["crewIds"] == [freelancer["id"], member.id]


async def test_ids_of_another_workspace_are_skipped(admin, outsider):
    shoot = await create_shoot(admin, [await create_kit(outsider)], crewIds=[outsider.id])

    assert (shoot["crewIds"], shoot["kitIds"]) == ([], [])


async def test_shoot_of_another_workspace_is_not_found(admin, outsider):
    shoot = await create_shoot(admin)

    response = await outsider.post(f"/shoots/{shoot['id']}/crew", json={"add": [outsider.id]})

    assert response.status_code == 404


async def test_list_returns_the_shoots_that_overlap_the_range(admin):
    await create_shoot(admin, start="2027-02-01", end="2027-02-28")
    later = await create_shoot(admin, start="2027-03-31", end="2027-04-02")
    earlier = await create_shoot(admin, start="2027-02-27", end="2027-03-01")
    await create_shoot(admin, start="2027-04-01", end="2027-04-01")

    page = await admin.get_json("/shoots", **{"from": "2027-03-01", "to": "2027-03-31"})

    assert get_ids(page["results"]) == get_ids([earlier, later])


async def test_list_continues_from_the_cursor(admin):
    await create_shoot(admin, start="2027-03-01")
    second = await create_shoot(admin, start="2027-03-02")
    first_page = await admin.get_json("/shoots", limit=1)

    page = await admin.get_json("/shoots", cursor=first_page["nextCursor"])

    assert page["results"] == [second]


async def test_member_pulls_the_shoot_with_its_kits(admin, member):
    shoot = await create_shoot(admin, [await create_kit(admin)])

    assert await member.pull_collection("shoots") == [shoot]
