import pytest

from tests.support.clients import invite_member
from tests.support.lockbox import generate_wrapped_key

RECORD_ROUTES = [
    ("PUT", "/lockbox/keys/{key_id}"),
    ("DELETE", "/lockbox/keys/{key_id}"),
    ("GET", "/lockbox/docs/{doc_id}"),
    ("PUT", "/lockbox/docs/{doc_id}"),
    ("DELETE", "/lockbox/docs/{doc_id}"),
    ("GET", "/lockbox/docs/{doc_id}/ciphertext"),
    ("GET", "/lockbox/docs/{doc_id}/links"),
    ("POST", "/lockbox/docs/{doc_id}/links"),
    ("POST", "/lockbox/links/{link_id}/revoke"),
]
COLLECTION_ROUTES = [
    (method, path) for method in ("GET", "POST") for path in ("/lockbox/keys", "/lockbox/docs")
]


async def get_statuses(client, routes, key, link):
    ids = {"key_id": key["id"], "doc_id": link["docId"], "link_id": link["id"]}
    body = {"wrappedKey": generate_wrapped_key(), "previousWrappedKey": key["wrappedKey"]}
    return {
        (await client.request(method, path.format(**ids), json=body)).status_code
        for method, path in routes
    }


async def test_acceptance_12_member_is_refused_on_every_route(member, key, link):
    assert await get_statuses(member, RECORD_ROUTES + COLLECTION_ROUTES, key, link) == {403}


async def test_anonymous_is_refused_on_every_route(anonymous, key, link):
    assert await get_statuses(anonymous, RECORD_ROUTES + COLLECTION_ROUTES, key, link) == {401}


async def test_records_of_another_workspace_are_not_found(outsider, key, link):
    assert await get_statuses(outsider, RECORD_ROUTES, key, link) == {404}


@pytest.mark.parametrize("collection", ["lockboxKeys", "lockboxDocs", "shareLinks"])
async def test_only_admins_sync_lockbox(admin, member, link, collection):
    assert len(await admin.pull_collection(collection)) == 1
    assert await member.pull_collection(collection) == []


async def test_demoted_admin_is_refused_with_earlier_token(admin):
    other_admin = await invite_member(admin, name="Aiko Sato", role="admin")

    await admin.put_json(f"/members/{other_admin.id}", {"role": "member"})

    assert (await other_admin.get("/lockbox/docs")).status_code == 403
