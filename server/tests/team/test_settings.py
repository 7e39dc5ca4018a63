import pytest

from tests.support.sync_pages import get_changed_records


async def test_profile_update_keeps_omitted_fields(admin, member):
    await member.put_json("/me", {"jobTitle": " Gaffer "})

    records = {record["id"]: record for record in await admin.pull_collection("members")}
    assert (records[member.id]["name"], records[member.id]["jobTitle"]) == ("Jon Keller", "Gaffer")


async def test_profile_update_cannot_change_the_role(member):
    assert (await member.put_json("/me", {"role": "admin"}))["role"] == "member"


@pytest.mark.parametrize("name", [None, " ", "x" * 201])
async def test_profile_update_refuses_an_invalid_name(member, name):
    assert (await member.put("/me", json={"name": name})).json()["field"] == "name"


async def test_workspace_update_syncs(admin, member):
    changes = {"name": "Northlight", "timeZone": "Europe/Berlin", "currency": "EUR"}
    cursor = (await member.get_json("/sync"))["cursor"]

    await admin.put_json("/workspace", changes)

    page = await member.get_json("/sync", cursor=cursor)
    [record] = get_changed_records(page["changes"], "workspaces")
    assert record.items() >= changes.items()


@pytest.mark.parametrize(
    ("field", "value"), [("name", ""), ("timeZone", "Mars/Base"), ("currency", "euro")]
)
async def test_workspace_update_refuses_an_invalid_value(admin, field, value):
    assert (await admin.put("/workspace", json={field: value})).json()["field"] == field


async def test_member_cannot_update_the_workspace(member):
    assert (await member.put("/workspace", json={"name": "Mine"})).status_code == 403
