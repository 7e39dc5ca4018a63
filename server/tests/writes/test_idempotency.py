import asyncio

from tests.support.gear import build_checkout_body, create_item

KEY = {"Idempotency-Key": "operation-1"}
ITEM = {"name": "Tripod", "assetTag": "A-001"}


async def test_replay_returns_the_stored_response(admin):
    first_response = await admin.post("/items", json=ITEM, headers=KEY)

    replay_response = await admin.post("/items", json=ITEM, headers=KEY)

    assert (replay_response.status_code, replay_response.json()) == (201, first_response.json())


async def test_simultaneous_duplicates_create_one_checkout(admin):
    body = build_checkout_body(admin, [await create_item(admin)])

    responses = await asyncio.gather(
        *(admin.post("/checkouts", json=body, headers=KEY) for _ in range(2))
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert len((await admin.get_json("/checkouts"))["results"]) == 1


async def test_replay_emits_no_event(admin, context):
    await admin.post("/items", json=ITEM, headers=KEY)
    context.events.published_events.clear()

    await admin.post("/items", json=ITEM, headers=KEY)

    assert context.events.published_events == []


async def test_key_with_another_payload_is_refused(admin):
    await admin.post("/items", json=ITEM, headers=KEY)

    response = await admin.post("/items", json={**ITEM, "assetTag": "A-002"}, headers=KEY)

    assert response.json()["code"] == "idempotency_key_reused"


async def test_key_of_another_member_is_refused(admin, member):
    await admin.post("/items", json=ITEM, headers=KEY)

    response = await member.post("/items", json=ITEM, headers=KEY)

    assert response.json()["code"] == "idempotency_key_reused"


async def test_secret_response_is_not_replayed(admin):
    body = {"email": "new@crew.example"}
    await admin.post("/invitations", json=body, headers=KEY)

    response = await admin.post("/invitations", json=body, headers=KEY)

    assert (response.status_code, response.json()["code"]) == (409, "already_applied")
