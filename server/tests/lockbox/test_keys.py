import asyncio
import base64

from sqlmodel import select

from kitcall.writes.models import AppliedOperation
from tests.support.clients import invite_member
from tests.support.lockbox import build_upload, create_key, generate_wrapped_key, list_blobs


async def rewrap_key(client, key, wrapped_key):
    body = {"wrappedKey": wrapped_key, "previousWrappedKey": key["wrappedKey"]}
    return await client.put(f"/lockbox/keys/{key['id']}", json=body)


async def test_new_workspace_has_no_key(admin):
    assert (await admin.get_json("/lockbox/keys"))["results"] == []


async def test_concurrent_set_up_ends_with_one_key(admin):
    other_admin = await invite_member(admin, name="Aiko Sato", role="admin")

    responses = await asyncio.gather(
        *(
            client.post("/lockbox/keys", json={"wrappedKey": generate_wrapped_key()})
            for client in (admin, other_admin)
        )
    )

    created, refused = sorted(responses, key=lambda response: response.status_code)
    assert refused.json()["code"] == "lockbox_already_set_up"
    assert (await admin.get_json("/lockbox/keys"))["results"] == [created.json()]


async def test_repeated_set_up_with_same_key_succeeds(admin, key):
    assert await admin.post_json("/lockbox/keys", key) == key


async def test_set_up_refuses_unwrapped_key(admin):
    response = await admin.post(
        "/lockbox/keys", json={"wrappedKey": base64.b64encode(bytes(32)).decode()}
    )

    assert (response.status_code, response.json()["field"]) == (422, "wrappedKey")


async def test_new_recovery_code_replaces_wrapped_key(admin, key):
    wrapped_key = generate_wrapped_key()

    await rewrap_key(admin, key, wrapped_key)

    [synced_key] = await admin.pull_collection("lockboxKeys")
    assert (synced_key["id"], synced_key["wrappedKey"]) == (key["id"], wrapped_key)


async def test_second_concurrent_recovery_code_is_refused(admin, key):
    await rewrap_key(admin, key, generate_wrapped_key())

    response = await rewrap_key(admin, key, generate_wrapped_key())

    assert (response.status_code, response.json()["code"]) == (409, "recovery_code_changed")


async def test_wrapped_key_is_not_kept_as_stored_response(admin, context):
    headers = {"Idempotency-Key": admin.id}
    await admin.post("/lockbox/keys", json={"wrappedKey": generate_wrapped_key()}, headers=headers)

    async with context.open_session() as session:
        statement = select(AppliedOperation).where(AppliedOperation.client_op_id == admin.id)
        assert (await session.exec(statement)).one().response_body is None


async def test_reset_removes_documents_links_and_files(admin, key, link, settings):
    await admin.delete(f"/lockbox/keys/{key['id']}")

    for collection in ("lockboxKeys", "lockboxDocs", "shareLinks"):
        assert await admin.pull_collection(collection) == []
    assert list_blobs(settings, admin) == []


async def test_reset_leaves_other_workspaces_unchanged(admin, doc, outsider):
    await outsider.delete(f"/lockbox/keys/{(await create_key(outsider))['id']}")

    assert (await admin.get_json("/lockbox/docs"))["results"] == [doc]


async def test_upload_under_key_from_before_reset_is_refused(admin, key):
    await admin.delete(f"/lockbox/keys/{key['id']}")
    await create_key(admin)

    response = await admin.post("/lockbox/docs", **build_upload(key))

    assert (response.status_code, response.json()["code"]) == (409, "lockbox_key_changed")
