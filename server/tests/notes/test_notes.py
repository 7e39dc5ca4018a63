import pytest

from tests.support.gear import create_item
from tests.support.items import get_error


async def add_note(client, item, text="Fan is loud"):
    return await client.post_json(f"/items/{item['id']}/notes", {"text": text})


async def test_note_reaches_teammates_with_its_author(admin, member):
    await add_note(member, await create_item(admin))

    notes = await admin.pull_collection("notes")

    assert [(note["text"], note["authorId"]) for note in notes] == [("Fan is loud", member.id)]


async def test_notes_are_listed_newest_first(admin):
    item = await create_item(admin)
    for text in ("First", "Second"):
        await add_note(admin, item, text)

    page = await admin.get_json(f"/items/{item['id']}/notes")

    assert [note["text"] for note in page["results"]] == ["Second", "First"]


async def test_blank_note_is_refused(admin):
    item = await create_item(admin)

    response = await admin.post(f"/items/{item['id']}/notes", json={"text": " \n"})

    assert get_error(response) == (422, "invalid_input")


async def test_notes_of_another_workspace_are_not_found(admin, outsider):
    item = await create_item(outsider)

    assert get_error(await admin.get(f"/items/{item['id']}/notes")) == (404, "not_found")


@pytest.mark.parametrize(
    ("author_role", "caller_role", "expected_status_code"),
    [("member", "member", 204), ("member", "admin", 204), ("admin", "member", 403)],
)
async def test_only_the_author_or_an_admin_deletes_a_note(
    admin, member, author_role, caller_role, expected_status_code
):
    clients = {"admin": admin, "member": member}
    note = await add_note(clients[author_role], await create_item(admin))

    response = await clients[caller_role].delete(f"/notes/{note['id']}")

    assert response.status_code == expected_status_code


async def test_deleting_an_item_deletes_its_notes(admin):
    item = await create_item(admin)
    await add_note(admin, item)

    await admin.delete(f"/items/{item['id']}")

    assert await admin.pull_collection("notes") == []
