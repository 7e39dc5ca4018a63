from uuid import uuid4


async def create_item(client, **fields):
    body = {"name": "Sony FX6", "assetTag": uuid4().hex, **fields}
    return await client.post_json("/items", body)


async def get_item(client, item):
    return await client.get_json(f"/items/{item['id']}")


def build_checkout_body(client, items, **fields):
    item_ids = [item["id"] for item in items]
    return {"itemIds": item_ids, "assigneeId": client.id, "assigneeType": "member", **fields}


async def check_out(client, items, **fields):
    """Check `items` out to the client's member, and return the checkout."""
    result = await client.post_json("/checkouts", build_checkout_body(client, items, **fields))
    return result["checkout"]


async def return_items(client, checkout, items, **fields):
    body = {"itemIds": [item["id"] for item in items], **fields}
    return await client.post(f"/checkouts/{checkout['id']}/return", json=body)
