import json
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kitcall.checklists.steps import merge_steps
from tests.support.collaboration import create_template

VECTORS_PATH = Path(__file__).parents[3] / "test/vectors/checklist-steps.json"
VECTORS = json.loads(VECTORS_PATH.read_text())
STEP_LISTS = st.lists(st.sampled_from("ABCDEF"), min_size=1, max_size=6)


async def update_template(client, template, **fields):
    return await client.put(f"/checklist-templates/{template['id']}", json=fields)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_merge_steps_matches_the_shared_vectors(vector):
    assert merge_steps(vector["base"], vector["edited"], vector["stored"]) == vector["expected"]


@settings(derandomize=True, deadline=None)
@given(STEP_LISTS, STEP_LISTS, STEP_LISTS)
def test_merge_keeps_every_added_step(base_steps, edited_steps, stored_steps):
    added_steps = {*edited_steps, *stored_steps} - set(base_steps)

    assert added_steps <= set(merge_steps(base_steps, edited_steps, stored_steps))


async def test_template_reaches_a_teammate(admin, member):
    template = await create_template(admin)

    assert await member.pull_collection("checklistTemplates") == [template]


async def test_list_is_sorted_by_name(admin):
    for name in ("Wrap", "Prep"):
        await create_template(admin, name=name)

    page = await admin.get_json("/checklist-templates")

    assert [template["name"] for template in page["results"]] == ["Prep", "Wrap"]


async def test_steps_can_be_reordered(admin):
    template = await create_template(admin, steps=["A", "B", "C"])

    response = await update_template(admin, template, steps=["C", "A", "B"])

    assert response.json()["steps"] == ["C", "A", "B"]


async def test_rename_keeps_the_steps(admin):
    template = await create_template(admin)

    response = await update_template(admin, template, name="Prep day")

    assert response.json() == template | {"name": "Prep day"}


async def test_concurrently_added_steps_are_both_kept(admin, member):
    template = await create_template(admin, steps=["A"])
    await update_template(admin, template, baseSteps=["A"], steps=["A", "B"])

    response = await update_template(member, template, baseSteps=["A"], steps=["C", "A"])

    assert response.json()["steps"] == ["C", "A", "B"]


async def test_merge_beyond_the_step_limit_is_refused(admin):
    template = await create_template(admin, steps=[str(index) for index in range(100)])

    response = await update_template(admin, template, baseSteps=["0"], steps=["0", "New"])

    assert (response.status_code, response.json()["code"]) == (409, "too_many_steps")


@pytest.mark.parametrize("steps", [[], [" "], ["A"] * 101], ids=["none", "blank", "too_many"])
async def test_invalid_steps_are_refused(admin, steps):
    response = await admin.post("/checklist-templates", json={"name": "Prep", "steps": steps})

    assert response.status_code == 422


async def test_template_of_another_workspace_is_not_found(admin, outsider):
    response = await update_template(outsider, await create_template(admin), name="Prep day")

    assert response.status_code == 404
