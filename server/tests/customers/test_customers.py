import pytest

from tests.support.office import create_customer, create_quote, create_sale, read_error


async def test_update_keeps_omitted_fields(admin):
    customer = await create_customer(admin, email="ana@bright.example")

    updated = await admin.put_json(f"/customers/{customer['id']}", {"phone": "+49 40 123"})

    assert updated == {**customer, "phone": "+49 40 123"}


@pytest.mark.parametrize("query", ["etagere", "ÉTAGÈRE films", "ana@", "40 123"])
async def test_search_matches_name_email_and_phone(admin, query):
    await create_customer(admin)
    customer = await create_customer(
        admin, name="Films Étagère", email="ana@shelf.example", phone="+49 40 123"
    )

    page = await admin.get_json("/customers", query=query)

    assert page["results"] == [customer]


async def test_search_finds_a_customer_under_a_new_name(admin):
    customer = await create_customer(admin)
    renamed = await admin.put_json(f"/customers/{customer['id']}", {"name": "Harbour TV"})

    page = await admin.get_json("/customers", query="harbour")

    assert page["results"] == [renamed]


@pytest.mark.parametrize(("field", "value"), [("name", " "), ("email", "ana")])
async def test_create_refuses_an_invalid_field(admin, field, value):
    response = await admin.post("/customers", json={"name": "Bright Studio", field: value})

    assert read_error(response) == (422, "invalid_input", field)


@pytest.mark.parametrize("create_record", [create_quote, create_sale])
async def test_delete_is_refused_while_a_record_names_the_customer(admin, create_record):
    record = await create_record(admin)

    response = await admin.delete(f"/customers/{record['customerId']}")

    assert read_error(response) == (409, "customer_in_use", None)
