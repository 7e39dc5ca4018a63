import asyncio
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import SQLModel

from kitcall.accounts.deletion import delete_workspace_files
from tests.support.clients import PASSWORD, invite_member, sign_up
from tests.support.gear import check_out, create_item
from tests.support.team import get_team_member, read_error


async def delete_account(client, **fields):
    return await client.post("/me/delete", json={"password": PASSWORD, **fields})


async def count_workspace_rows(context, workspace_id):
    tables = [table for table in SQLModel.metadata.sorted_tables if "workspace_id" in table.c]
    statements = [
        select(func.count()).where(table.c.workspace_id == UUID(workspace_id)) for table in tables
    ]
    async with context.engine.connect() as connection:
        return sum([await connection.scalar(statement) for statement in statements])


def create_stored_file(context, client):
    path = context.settings.storage_directory / client.workspace_id / "photos" / "photo.jpg"
    path.parent.mkdir(parents=True)
    path.touch()
    return path


async def test_deletion_needs_the_password(member):
    assert read_error(await delete_account(member, password="wrong")) == (422, "wrong_password")


async def test_deletion_ends_the_token(member):
    await delete_account(member)

    assert read_error(await member.get("/me")) == (401, "member_removed")


async def test_deletion_erases_all_but_the_name(admin, member):
    await member.put_json("/me", {"jobTitle": "Gaffer"})

    await delete_account(member)

    row = await get_team_member(admin, member.id)
    assert (row["name"], row["jobTitle"]) == ("Jon Keller", None)
    assert row["email"] != member.email


async def test_deletion_frees_the_address(app, member):
    await delete_account(member)

    assert (await sign_up(app, email=member.email)).id != member.id


async def test_history_stays_readable_after_deletion(admin, member):
    item = await create_item(admin)
    await check_out(member, [item])

    await delete_account(member)

    history = await admin.get_json(f"/items/{item['id']}/history")
    assert history["results"][0]["personName"] == "Jon Keller"


async def test_deleted_account_cannot_be_restored(admin, member):
    await delete_account(member)

    assert (await admin.post(f"/members/{member.id}/restore")).status_code == 404


async def test_last_admin_of_a_team_cannot_delete_their_account(admin, member):
    assert read_error(await delete_account(admin, deleteWorkspace=True)) == (409, "last_admin")


async def test_concurrent_deletions_leave_one_admin(admin, member):
    other_admin = await invite_member(admin, name="Ana", role="admin")

    responses = await asyncio.gather(delete_account(admin), delete_account(other_admin))

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_only_member_must_confirm_the_workspace_deletion(admin):
    assert read_error(await delete_account(admin)) == (409, "only_member")


async def test_only_member_deletes_every_row_of_the_workspace(admin, member, context):
    await check_out(member, [await create_item(admin)])
    await admin.delete(f"/members/{member.id}")

    await delete_account(admin, deleteWorkspace=True)

    assert await count_workspace_rows(context, admin.workspace_id) == 0


async def test_job_deletes_only_the_files_of_the_deleted_workspace(admin, outsider, context):
    paths = [create_stored_file(context, client) for client in (admin, outsider)]
    await delete_account(admin, deleteWorkspace=True)

    await delete_workspace_files(context)

    assert [path.exists() for path in paths] == [False, True]
