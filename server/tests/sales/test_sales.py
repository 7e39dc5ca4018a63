import pytest

from tests.support.gear import check_out, create_item, get_item
from tests.support.office import (
    build_line,
    build_priced_body,
    create_quote,
    create_sale,
    read_error,
)


@pytest.fixture
async def item(admin):
    return await create_item(admin)


async def get_event_kinds(client, item):
    page = await client.get_json(f"/items/{item['id']}/history")
    return [event["kind"] for event in page["results"]]


async def test_total_from_the_client_is_ignored(admin):
    assert (await create_sale(admin, total="1.00"))["total"] == "100.00"


async def test_sale_requires_a_line(admin):
    response = await admin.post("/sales", json=await build_priced_body(admin, lines=[]))

    assert read_error(response) == (422, "invalid_input", "lines")


async def test_sold_at_defaults_to_when_the_user_acted(admin):
    headers = {"Occurred-At": "2026-12-01T10:00:00Z"}

    response = await admin.post("/sales", json=await build_priced_body(admin), headers=headers)

    assert response.json()["soldAt"] == "2026-12-01T10:00:00Z"


async def test_selling_an_item_retires_it(admin, item):
    await create_sale(admin, lines=[build_line(item)])

    assert (await get_item(admin, item))["status"] == "retired"


async def test_history_shows_a_member_the_sale_without_its_customer(admin, member, item):
    await create_sale(admin, lines=[build_line(item)])

    event = (await member.get_json(f"/items/{item['id']}/history"))["results"][0]

    assert (event["kind"], event["personName"], event["detail"]) == ("sold", None, None)


async def test_selling_a_checked_out_item_is_refused(admin, item):
    await check_out(admin, [item])
    body = await build_priced_body(admin, lines=[build_line(item)])

    response = await admin.post("/sales", json=body)

    assert read_error(response)[:2] == (409, "item_checked_out")


async def test_refused_sale_retires_none_of_its_items(admin, item):
    held_item = await create_item(admin)
    await check_out(admin, [held_item])
    body = await build_priced_body(admin, lines=[build_line(item), build_line(held_item)])

    await admin.post("/sales", json=body)

    assert (await get_item(admin, item))["status"] == "available"


async def test_item_of_another_workspace_is_not_retired(admin, outsider, item):
    await create_sale(outsider, lines=[build_line(item)])

    assert (await get_item(admin, item))["status"] == "available"


async def test_item_added_to_a_sale_is_retired(admin, item):
    sale = await create_sale(admin)

    await admin.put_json(f"/sales/{sale['id']}", {"lines": [build_line(item)]})

    assert (await get_item(admin, item))["status"] == "retired"


async def test_editing_a_sale_does_not_sell_its_item_again(admin, item):
    sale = await create_sale(admin, lines=[build_line(item)])

    await admin.put_json(f"/sales/{sale['id']}", {"lines": [build_line(item, unitPrice="90")]})

    assert await get_event_kinds(admin, item) == ["sold", "created"]


async def test_deleting_a_sale_leaves_its_item_retired(admin, item):
    sale = await create_sale(admin, lines=[build_line(item)])

    await admin.delete(f"/sales/{sale['id']}")

    assert (await get_item(admin, item))["status"] == "retired"


async def test_sale_names_its_quote(admin):
    quote = await create_quote(admin, status="accepted")

    assert (await create_sale(admin, quoteId=quote["id"]))["quoteId"] == quote["id"]


async def test_deleted_quote_is_dropped_from_a_new_sale(admin):
    quote = await create_quote(admin, status="accepted")
    await admin.delete(f"/quotes/{quote['id']}")

    assert (await create_sale(admin, quoteId=quote["id"]))["quoteId"] is None


async def test_list_filters_by_customer(admin):
    await create_sale(admin)
    sale = await create_sale(admin)

    assert (await admin.get_json("/sales", customerId=sale["customerId"]))["results"] == [sale]
