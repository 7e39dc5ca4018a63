from uuid import uuid4


def build_line(item=None, **fields):
    line = {"label": "Prep and testing", "qty": 1, "unitPrice": "100", "days": 1, **fields}
    return {**line, "itemId": item["id"], "label": item["name"]} if item else line


async def create_customer(client, **fields):
    return await client.post_json("/customers", {"name": "Bright Studio", **fields})


async def build_priced_body(client, **fields):
    """Return the body of a quote or a sale, for a new customer unless `customerId` is given."""
    customer_id = fields.get("customerId") or (await create_customer(client))["id"]
    return {"customerId": customer_id, "lines": [build_line()], **fields}


async def create_quote(client, **fields):
    return await client.post_json("/quotes", await build_priced_body(client, **fields))


async def create_accepted_rental(client, items, **fields):
    values = {"kind": "rental", "status": "accepted", "start": "2027-01-18", "end": "2027-01-20"}
    return await create_quote(client, lines=list(map(build_line, items)), **values | fields)


async def create_sale(client, **fields):
    return await client.post_json("/sales", await build_priced_body(client, **fields))


def build_parcel_body(**fields):
    return {
        "trackingNo": uuid4().hex,
        "direction": "out",
        "transitFrom": "2099-02-25",
        "transitTo": "2099-03-01",
        **fields,
    }


async def create_parcel(client, **fields):
    return await client.post_json("/parcels", build_parcel_body(**fields))


def read_error(response):
    body = response.json()
    return response.status_code, body["code"], body.get("field")
