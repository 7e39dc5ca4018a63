import asyncio

import pytest

from tests.support.clients import invite_member
from tests.support.gear import check_out, create_item, get_item
from tests.support.sync_pages import get_changed_records
from tests.support.team import get_team_member, log_in, read_error

MEMBER_COMMANDS = [
    ("PUT", "/members/{}"),
    ("DELETE", "/members/{}"),
    ("POST", "/members/{}/restore"),
    ("DELETE", "/members/{}/account"),
]


@pytest.fixture
async def other_admin(admin):
    return await invite_member(admin, name="Ana Silva", role="admin")


async def demote(client, target):
    return await client.put(f"/members/{target.id}", json={"role": "member"})


async def remove(client, target):
    return await client.delete(f"/members/{target.id}")


async def test_list_counts_what_each_member_of_the_workspace_holds(admin, member, outsider):
    await check_out(member, [await create_item(admin), await create_item(admin)])

    page = await member.get_json("/members")

    counts = [(row["name"], row["heldItemCount"]) for row in page["results"]]
    assert counts == [("Jon Keller", 2), ("Mara Okafor", 0)]


async def test_promotion_applies_to_the_earlier_token(admin, member):
    await admin.put_json(f"/members/{member.id}", {"role": "admin"})

    assert (await member.get("/invitations")).status_code == 200


async def test_demotion_applies_to_the_earlier_token(admin, other_admin):
    await demote(admin, other_admin)

    assert read_error(await other_admin.get("/invitations")) == (403, "admin_required")


async def test_demoted_admin_still_holds_their_items(admin, other_admin):
    item = await create_item(admin)
    await check_out(other_admin, [item])

    await demote(admin, other_admin)

    assert (await get_item(other_admin, item))["holderId"] == other_admin.id


@pytest.mark.parametrize("change", [demote, remove])
async def test_change_closes_the_members_sockets(admin, other_admin, context, change):
    await change(admin, other_admin)

    assert context.events.disconnected_member_ids == [other_admin.id]


@pytest.mark.parametrize("change", [demote, remove])
async def test_last_admin_stays(admin, member, change):
    assert read_error(await change(admin, admin)) == (409, "last_admin")


async def test_removed_admin_does_not_count_as_an_admin(admin, other_admin):
    await remove(admin, other_admin)

    assert read_error(await demote(admin, admin)) == (409, "last_admin")


@pytest.mark.parametrize("change", [demote, remove])
@pytest.mark.parametrize("targets_self", [True, False])
async def test_concurrent_changes_leave_one_admin(admin, other_admin, member, change, targets_self):
    actors = [admin, other_admin]
    targets = actors if targets_self else reversed(actors)

    await asyncio.gather(*map(change, actors, targets))

    rows = (await member.get_json("/members"))["results"]
    assert sum(row["role"] == "admin" and row["isActive"] for row in rows) == 1


async def test_removal_ends_the_token(admin, member):
    await remove(admin, member)

    assert read_error(await member.get("/me")) == (401, "member_removed")


async def test_removal_refuses_login_like_a_wrong_password(admin, member, anonymous):
    await remove(admin, member)

    assert read_error(await log_in(anonymous, member.email)) == (401, "invalid_credentials")


async def test_removed_member_stays_visible_as_a_holder(admin, member):
    await check_out(member, [await create_item(admin)])

    await remove(admin, member)

    [row] = (await admin.get_json("/board"))["results"]
    assert row["holderName"] == "Jon Keller"


async def test_removal_syncs(admin, member):
    cursor = (await admin.get_json("/sync"))["cursor"]

    await remove(admin, member)

    page = await admin.get_json("/sync", cursor=cursor)
    [record] = get_changed_records(page["changes"], "members")
    assert (record["id"], record["isActive"]) == (member.id, False)


async def test_restored_member_signs_in_again(admin, member, anonymous):
    await remove(admin, member)

    await admin.post_json(f"/members/{member.id}/restore")

    assert (await log_in(anonymous, member.email)).status_code == 200


async def test_restoring_does_not_revive_the_earlier_token(admin, member):
    await remove(admin, member)

    await admin.post_json(f"/members/{member.id}/restore")

    assert read_error(await member.get("/me")) == (401, "invalid_token")


async def test_admin_deletes_the_account_of_a_removed_member(admin, member):
    await remove(admin, member)

    await admin.delete(f"/members/{member.id}/account")

    assert (await get_team_member(admin, member.id))["isDeleted"]


async def test_admin_cannot_delete_the_account_of_an_active_member(admin, member):
    response = await admin.delete(f"/members/{member.id}/account")

    assert read_error(response) == (409, "member_is_active")


@pytest.mark.parametrize(("method", "path"), MEMBER_COMMANDS)
async def test_member_cannot_manage_the_team(member, method, path):
    response = await member.request(method, path.format(member.id), json={"role": "admin"})

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "path"), MEMBER_COMMANDS)
async def test_member_of_another_workspace_is_not_found(outsider, member, method, path):
    response = await outsider.request(method, path.format(member.id), json={"role": "admin"})

    assert response.status_code == 404
