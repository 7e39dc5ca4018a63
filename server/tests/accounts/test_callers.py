"""Simultaneous reads share the query for their callers."""

import asyncio


async def test_simultaneous_reads_each_get_their_own_caller(admin, member, outsider):
    clients = [admin, member, outsider] * 3

    profiles = await asyncio.gather(*(client.get_json("/me") for client in clients))

    assert [(profile["id"], profile["workspace"]["id"]) for profile in profiles] == [
        (client.id, client.workspace_id) for client in clients
    ]


async def test_removed_member_is_refused_among_simultaneous_reads(admin, member):
    await member.get_json("/me")
    await admin.delete(f"/members/{member.id}")

    responses = await asyncio.gather(admin.get("/me"), member.get("/me"), admin.get("/me"))

    assert [response.status_code for response in responses] == [200, 401, 200]
