import asyncio

import pytest

from dev.demo.company import LOGINS
from dev.demo.gear import ITEM_ROWS
from dev.demo.runner import ADMIN_LOGIN, seed_demo
from dev.in_memory import open_in_memory_context
from dev.smtp_server import LocalSmtpServer
from kitcall.app import create_app
from tests.support.clients import MemberClient, generate_email, open_client
from tests.support.gear import build_checkout_body, check_out, create_item, return_items
from tests.support.mail import wait_until


@pytest.fixture
async def smtp_server():
    smtp_server = LocalSmtpServer()
    await smtp_server.start()
    yield smtp_server
    smtp_server.stop()


@pytest.fixture
async def context(settings, smtp_server):
    async with open_in_memory_context(
        settings.model_copy(update={"smtp_url": smtp_server.url})
    ) as context:
        yield context


@pytest.fixture
def app(context):
    return create_app(context)


async def log_in_as_demo_admin(app):
    body = {"email": ADMIN_LOGIN["email"], "password": LOGINS["password"]}
    response = await MemberClient(app).post_json("/auth/login", body)
    return await open_client(app, response["accessToken"])


async def test_concurrent_checkouts_give_item_one_holder(admin):
    body = build_checkout_body(admin, [await create_item(admin)])

    responses = await asyncio.gather(*(admin.post("/checkouts", json=body) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9


async def test_returned_item_can_be_checked_out_again(admin):
    item = await create_item(admin)
    await return_items(admin, await check_out(admin, [item]), [item])

    assert (await check_out(admin, [item]))["itemIds"] == [item["id"]]


async def test_job_runs_in_process(admin, smtp_server):
    email = generate_email()

    await admin.post_json("/invitations", {"email": email})

    await wait_until(lambda: smtp_server.messages)
    assert [message.recipient for message in smtp_server.messages] == [email]


async def test_demo_company_is_seeded_once(app, context):
    await seed_demo(context)
    await seed_demo(context)

    items = await (await log_in_as_demo_admin(app)).pull_collection("items")
    tags = [item["assetTag"] for item in items]
    assert all(tags.count(row["assetTag"]) == 1 for row in ITEM_ROWS)


async def test_every_list_route_answers_on_sqlite(app, context):
    await seed_demo(context)
    admin = await log_in_as_demo_admin(app)
    paths = [
        path
        for path, methods in app.openapi()["paths"].items()
        if "get" in methods and "{" not in path
    ]

    responses = {path: await admin.get(path, params={"query": "sony"}) for path in paths}

    assert [path for path, response in responses.items() if response.is_server_error] == []
