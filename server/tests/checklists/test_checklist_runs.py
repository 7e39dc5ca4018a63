import asyncio

import pytest

from tests.support.collaboration import build_run_body, create_template, start_run
from tests.support.gear import check_out, create_item
from tests.support.shoots import create_shoot


@pytest.fixture
async def template(admin):
    return await create_template(admin, steps=["Clean", "Format", "Charge"])


@pytest.fixture
async def shoot(admin):
    return await create_shoot(admin)


@pytest.fixture
async def run(admin, template, shoot):
    return await start_run(admin, template, shoot)


async def set_step(client, run, step_index, *, checked=True):
    path = f"/checklist-runs/{run['id']}/steps/{step_index}"
    return await client.put(path, json={"checked": checked})


async def test_run_starts_with_the_steps_of_its_template_unchecked(run):
    assert (run["steps"], run["checked"]) == (["Clean", "Format", "Charge"], [False] * 3)


async def test_run_attaches_to_a_checkout(admin, template, run):
    checkout = await check_out(admin, [await create_item(admin)])

    checkout_run = await start_run(admin, template, checkout, targetType="checkout")

    page = await admin.get_json("/checklist-runs", targetId=checkout["id"])
    assert page["results"] == [checkout_run]


async def test_run_keeps_its_steps_when_the_template_changes(admin, template, run):
    await admin.put_json(f"/checklist-templates/{template['id']}", {"name": "B", "steps": ["C"]})

    assert await admin.pull_collection("checklistRuns") == [run]


async def test_run_outlives_its_template(admin, template, run):
    await admin.delete(f"/checklist-templates/{template['id']}")

    assert await admin.pull_collection("checklistRuns") == [run]


async def test_offline_run_has_the_steps_that_the_member_saw(admin, member, template, shoot):
    await admin.put_json(f"/checklist-templates/{template['id']}", {"steps": ["Charge"]})

    run = await start_run(member, template, shoot, snapshot=template)

    assert run["steps"] == ["Clean", "Format", "Charge"]


async def test_offline_run_starts_after_its_template_was_deleted(admin, member, template, shoot):
    await admin.delete(f"/checklist-templates/{template['id']}")

    run = await start_run(member, template, shoot, snapshot=template)

    assert run["name"] == template["name"]


async def test_concurrent_ticks_of_different_steps_are_both_kept(admin, member, run):
    await asyncio.gather(set_step(admin, run, 0), set_step(member, run, 2))

    [run] = await admin.pull_collection("checklistRuns")

    assert run["checked"] == [True, False, True]
    assert run["checkedBy"] == [admin.id, None, member.id]


async def test_second_tick_of_a_step_keeps_the_first_member(admin, member, run):
    await set_step(member, run, 1)

    response = await set_step(admin, run, 1)

    assert response.json()["checkedBy"] == [None, member.id, None]


async def test_step_can_be_unchecked(admin, run):
    await set_step(admin, run, 1)

    response = await set_step(admin, run, 1, checked=False)

    assert response.json() == run


@pytest.mark.parametrize("step_index", [-1, 3, 100])
async def test_step_outside_the_run_is_refused(admin, run, step_index):
    assert (await set_step(admin, run, step_index)).status_code == 422


async def test_run_of_another_workspace_is_not_found(outsider, run):
    assert (await set_step(outsider, run, 0)).status_code == 404


async def test_target_of_another_workspace_is_not_found(admin, outsider, template):
    body = build_run_body(template, await create_shoot(outsider))

    response = await admin.post("/checklist-runs", json=body)

    assert (response.status_code, response.json()["field"]) == (404, "targetId")


async def test_template_of_another_workspace_is_not_copied(admin, outsider, shoot):
    body = build_run_body(await create_template(outsider), shoot)

    response = await admin.post("/checklist-runs", json=body)

    assert (response.status_code, response.json()["field"]) == (404, "templateId")


async def test_run_can_be_deleted(admin, run):
    await admin.delete(f"/checklist-runs/{run['id']}")

    assert await admin.pull_collection("checklistRuns") == []


async def test_deleting_a_shoot_deletes_only_its_runs(admin, template, shoot, run):
    other_run = await start_run(admin, template, await create_shoot(admin))

    await admin.delete(f"/shoots/{shoot['id']}")

    assert await admin.pull_collection("checklistRuns") == [other_run]
