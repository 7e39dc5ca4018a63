from tests.support.gear import check_out


def get_ids(records):
    return [record["id"] for record in records]


async def create_kit(client, items=(), **fields):
    body = {"name": "Camera kit A", "itemIds": get_ids(items), **fields}
    return await client.post_json("/kits", body)


async def get_kit(client, kit):
    return await client.get_json(f"/kits/{kit['id']}")


async def create_shoot(client, kits=(), **fields):
    body = {
        "name": "Harbour documentary",
        "start": "2027-03-01",
        "end": "2027-03-03",
        "kitIds": get_ids(kits),
        **fields,
    }
    return await client.post_json("/shoots", body)


async def get_shoot(client, shoot):
    return await client.get_json(f"/shoots/{shoot['id']}")


async def create_outside_crew(client, **fields):
    return await client.post_json("/outside-crew", {"name": "Tomás Reyes", **fields})


async def pick_up_kit(client, shoot, kit, items):
    return await check_out(client, items, shootId=shoot["id"], kitId=kit["id"])


async def get_shoot_kit_state(client, shoot, kit):
    """Return the synced state of `kit` on `shoot`, or None if it is not assigned."""
    states = {
        (assignment["shootId"], assignment["kitId"]): assignment["state"]
        for assignment in await client.pull_collection("shootKits")
    }
    return states.get((shoot["id"], kit["id"]))
