from tests.support.gear import check_out, create_item, get_item, return_items


async def test_return_makes_the_item_available(admin):
    item = await create_item(admin)
    checkout = await check_out(admin, [item])

    await return_items(admin, checkout, [item])

    stored_item = await get_item(admin, item)
    assert (stored_item["status"], stored_item["holderId"]) == ("available", None)


async def test_checkout_is_partial_while_an_item_is_out(admin):
    items = [await create_item(admin), await create_item(admin)]
    checkout = await check_out(admin, items)

    response = await return_items(admin, checkout, items[:1])

    assert response.json()["checkout"]["state"] == "partial"


async def test_checkout_closes_when_every_item_is_back(admin):
    items = [await create_item(admin), await create_item(admin)]
    checkout = await check_out(admin, items)

    response = await return_items(admin, checkout, items)

    assert response.json()["checkout"]["state"] == "closed"


async def test_late_return_does_not_free_an_item_that_went_out_again(admin, member):
    item = await create_item(admin)
    first_checkout = await check_out(admin, [item])
    await return_items(admin, first_checkout, [item])
    await check_out(member, [item])

    response = await return_items(admin, first_checkout, [item])

    assert response.json()["rejectedLines"][0]["holderName"] == "Jon Keller"
    assert (await get_item(admin, item))["holderId"] == member.id


async def test_return_of_an_item_that_is_already_back_succeeds(admin, member):
    item = await create_item(admin)
    checkout = await check_out(admin, [item])
    await return_items(member, checkout, [item])

    response = await return_items(admin, checkout, [item])

    assert (response.status_code, response.json()["rejectedLines"]) == (200, [])


async def test_history_lists_newest_first(admin):
    item = await create_item(admin)
    await return_items(admin, await check_out(admin, [item]), [item])

    history = await admin.get_json(f"/items/{item['id']}/history")

    assert [event["kind"] for event in history["results"]] == ["returned", "checked_out", "created"]


async def test_late_return_that_opens_a_damage_ticket_is_not_a_conflict(admin, member):
    item = await create_item(admin)
    first_checkout = await check_out(admin, [item])
    await return_items(admin, first_checkout, [item])
    await check_out(member, [item])
    tickets = [{"itemId": item["id"], "issue": "Cracked screen"}]

    response = await return_items(admin, first_checkout, [item], damageTickets=tickets)

    assert (response.status_code, len(response.json()["rejectedLines"])) == (200, 1)
