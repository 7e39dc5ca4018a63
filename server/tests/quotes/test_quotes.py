import asyncio

import pytest

from tests.support.gear import create_item
from tests.support.office import (
    build_line,
    build_priced_body,
    create_customer,
    create_quote,
    read_error,
)


async def test_concurrent_quotes_get_consecutive_numbers(admin):
    quotes = await asyncio.gather(*(create_quote(admin) for _ in range(5)))

    assert sorted(quote["number"] for quote in quotes) == [1, 2, 3, 4, 5]


async def test_each_workspace_has_its_own_numbers(admin, outsider):
    await create_quote(outsider)

    assert (await create_quote(admin))["number"] == 1


async def test_number_of_a_deleted_quote_is_not_reused(admin):
    await admin.delete(f"/quotes/{(await create_quote(admin))['id']}")

    assert (await create_quote(admin))["number"] == 2


async def test_refused_quote_uses_no_number(admin):
    body = await build_priced_body(admin, start="2027-01-20", end="2027-01-18")
    await admin.post("/quotes", json=body)

    assert (await create_quote(admin))["number"] == 1


@pytest.mark.parametrize("path", ["/quotes", "/sales"])
@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"discountPct": "100.01"}, "discountPct"),
        ({"discountPct": "-1"}, "discountPct"),
        ({"discountPct": "NaN"}, "discountPct"),
        ({"shipping": "-0.01"}, "shipping"),
        ({"lines": [build_line(unitPrice="-5")]}, "lines.0.unitPrice"),
        ({"lines": [build_line(unitPrice="1.005")]}, "lines.0.unitPrice"),
        ({"lines": [build_line(), build_line(qty=0)]}, "lines.1.qty"),
        ({"lines": [build_line(qty=1.5)]}, "lines.0.qty"),
        ({"lines": [build_line(days=-1)]}, "lines.0.days"),
        ({"lines": [build_line()] * 501}, "lines"),
    ],
)
async def test_invalid_pricing_is_refused_with_its_field(admin, path, fields, expected_field):
    response = await admin.post(path, json=await build_priced_body(admin, **fields))

    assert read_error(response) == (422, "invalid_input", expected_field)


async def test_update_refuses_an_end_before_the_stored_start(admin):
    quote = await create_quote(admin, start="2027-01-18", end="2027-01-20")

    response = await admin.put(f"/quotes/{quote['id']}", json={"end": "2027-01-17"})

    assert read_error(response) == (422, "end_before_start", "end")


async def test_update_of_the_discount_changes_only_the_discount_and_total(admin):
    quote = await create_quote(admin, shipping="20")

    updated = await admin.put_json(f"/quotes/{quote['id']}", {"discountPct": "10"})

    assert updated == {**quote, "discountPct": "10.00", "total": "110.00"}


async def test_update_replaces_the_lines(admin):
    quote = await create_quote(admin)
    item = await create_item(admin)
    line = {"itemId": item["id"], "label": "Camera", "qty": 2, "unitPrice": "1234.56"}
    await admin.put_json(f"/quotes/{quote['id']}", {"lines": [line]})

    stored = await admin.get_json(f"/quotes/{quote['id']}")

    assert (stored["lines"], stored["total"]) == ([{**line, "days": 1}], "2469.12")


async def test_customer_of_another_workspace_does_not_exist(admin, outsider):
    response = await admin.post("/quotes", json=await build_priced_body(outsider))

    assert read_error(response) == (404, "not_found", "customerId")


async def test_line_of_a_deleted_item_becomes_a_custom_line(admin):
    item = await create_item(admin, name="Aputure 600d")
    await admin.delete(f"/items/{item['id']}")

    [line] = (await create_quote(admin, lines=[build_line(item)]))["lines"]

    assert (line["itemId"], line["label"]) == (None, "Aputure 600d")


async def test_list_filters_by_customer_with_the_newest_first(admin):
    customer = await create_customer(admin)
    for customer_id in (customer["id"], (await create_customer(admin))["id"], customer["id"]):
        await create_quote(admin, customerId=customer_id)

    page = await admin.get_json("/quotes", customerId=customer["id"])

    assert [quote["number"] for quote in page["results"]] == [3, 1]


@pytest.mark.parametrize("path", ["/quotes", "/sales"])
@pytest.mark.parametrize(("currency", "expected"), [(None, "USD"), ("GBP", "GBP")])
async def test_currency_defaults_to_that_of_the_workspace(admin, path, currency, expected):
    record = await admin.post_json(path, await build_priced_body(admin, currency=currency))

    assert record["currency"] == expected
