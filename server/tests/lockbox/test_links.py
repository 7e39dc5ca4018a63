import re
from datetime import datetime, timedelta

import pytest
import time_machine
from sqlmodel import SQLModel, select

SHARE_PATHS = ["/share/document", "/share/ciphertext"]
LINK_EXPIRED = {"code": "link_expired", "message": "link expired"}


async def open_link(client, path, link, *, after=timedelta()):
    with time_machine.travel(datetime.fromisoformat(link["createdAt"]) + after):
        return await client.post(path, json={"token": link["token"]})


@pytest.mark.parametrize("path", SHARE_PATHS)
async def test_acceptance_11_link_opens_on_day_6(anonymous, link, path):
    assert (await open_link(anonymous, path, link, after=timedelta(days=6))).status_code == 200


@pytest.mark.parametrize("path", SHARE_PATHS)
@pytest.mark.parametrize("days", [7, 8])
async def test_acceptance_11_link_is_expired_after_7_days(anonymous, link, path, days):
    response = await open_link(anonymous, path, link, after=timedelta(days=days))

    assert (response.status_code, response.json()) == (410, LINK_EXPIRED)


@pytest.mark.parametrize("path", SHARE_PATHS)
async def test_revoked_link_is_expired(admin, anonymous, link, path):
    await admin.post_json(f"/lockbox/links/{link['id']}/revoke")

    assert (await open_link(anonymous, path, link)).json() == LINK_EXPIRED


async def test_link_of_deleted_document_is_expired(admin, anonymous, link):
    await admin.delete(f"/lockbox/docs/{link['docId']}")

    assert (await open_link(anonymous, "/share/document", link)).json() == LINK_EXPIRED


async def test_unknown_token_is_expired(anonymous):
    assert (await anonymous.post("/share/document", json={"token": "x"})).json() == LINK_EXPIRED


async def test_recipient_gets_no_wrapped_key_or_ids(anonymous, link):
    details = (await open_link(anonymous, "/share/document", link)).json()

    assert set(details) == {"workspaceName", "title", "fileName", "byteCount", "iv", "expiresAt"}


async def test_url_holds_token_only_in_fragment(link):
    assert link["url"] == f"https://kitcall.example/share#token={link['token']}"


async def test_list_omits_token(admin, link):
    page = await admin.get_json(f"/lockbox/docs/{link['docId']}/links")

    expected = {name: value for name, value in link.items() if name not in ("token", "url")}
    assert page["results"] == [expected]


async def test_no_row_holds_token(admin, doc, context):
    response = await admin.post(
        f"/lockbox/docs/{doc['id']}/links", headers={"Idempotency-Key": "a"}
    )

    async with context.engine.connect() as connection:
        rows = [
            (await connection.execute(select(table))).all()
            for table in SQLModel.metadata.tables.values()
        ]
    assert response.json()["token"] not in str([tuple(row) for table in rows for row in table])


async def test_page_allows_only_own_scripts(anonymous):
    policy = (await anonymous.get("/share")).headers["content-security-policy"]

    assert policy.startswith("default-src 'none'; script-src 'self';")


async def test_server_has_every_asset_of_page(anonymous):
    paths = re.findall(r'(?:src|href)="([^"]+)"', (await anonymous.get("/share")).text)

    assert {(await anonymous.get(f"/{path}")).status_code for path in paths} == {200}


async def test_unknown_asset_is_not_found(anonymous):
    assert (await anonymous.get("/share/assets/..%2Findex.html")).status_code == 404
