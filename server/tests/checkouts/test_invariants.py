"""Any sequence of field commands, however stale, keeps items, checkouts and tickets consistent."""

from collections import Counter
from dataclasses import dataclass, field
from typing import NamedTuple

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel

from tests.support.gear import build_checkout_body, create_item
from tests.support.items import set_ticket_status
from tests.support.sync_pages import get_changed_records

ITEM_COUNT = 3
ACTIONS = ["check_out"] * 3 + [
    "hand_over",
    "return",
    "damage",
    "missing",
    "report",
    "fixed",
    "open",
    "scrapped",
    "retire",
    "restore",
]


class Command(NamedTuple):
    action: str
    client_index: int
    item_indexes: list[int]
    # Counts back from the newest checkout or ticket, so a command can refer to a stale one.
    record_age: int


COMMANDS = st.builds(
    Command,
    st.sampled_from(ACTIONS),
    st.integers(0, 1),
    st.lists(st.integers(0, ITEM_COUNT - 1), min_size=1, unique=True),
    st.integers(0, 2),
)


@dataclass
class Scenario:
    clients: list
    items: list
    checkouts: list = field(default_factory=list)
    tickets: list = field(default_factory=list)


async def send_command(scenario, command):
    client = scenario.clients[command.client_index]
    other_client = scenario.clients[1 - command.client_index]
    items = [scenario.items[index] for index in command.item_indexes]
    item_ids = [item["id"] for item in items]
    ticket_body = {"itemId": item_ids[0], "issue": "Broken"}
    return_bodies = {
        "return": {"itemIds": item_ids},
        "damage": {"itemIds": item_ids, "damageTickets": [ticket_body]},
        "missing": {"missingItemIds": item_ids},
    }
    match command.action:
        case "check_out":
            return await client.post("/checkouts", json=build_checkout_body(client, items))
        case "hand_over":
            body = build_checkout_body(client, items, expectedHolderId=other_client.id)
            return await client.post("/handovers", json=body)
        case "return" | "damage" | "missing" if scenario.checkouts:
            checkout = scenario.checkouts[command.record_age % len(scenario.checkouts)]
            path = f"/checkouts/{checkout['id']}/return"
            return await client.post(path, json=return_bodies[command.action])
        case "fixed" | "open" | "scrapped" if scenario.tickets:
            ticket = scenario.tickets[command.record_age % len(scenario.tickets)]
            return await set_ticket_status(client, ticket, command.action)
        case "retire" | "restore":
            return await client.post(f"/items/{item_ids[0]}/{command.action}")
        case _:
            return await client.post("/tickets", json=ticket_body)


async def apply_sync_changes(client, replica, cursor):
    """Update `replica` as a phone does, and return the next cursor."""
    page = await client.get_json("/sync", **({"cursor": cursor} if cursor else {}))
    for collection, records in replica.items():
        for record in get_changed_records(page["changes"], collection):
            records[record["id"]] = record
        for record_id in page["changes"].get(collection, {}).get("deletedIds", []):
            records.pop(record_id, None)
    return page["cursor"]


def assert_item_is_consistent(item, checkouts, tickets):
    open_checkouts = [
        (checkout["id"], checkout["assigneeId"])
        for checkout in checkouts
        if item["id"] in set(checkout["itemIds"]) - set(checkout["returnedItemIds"])
    ]
    is_out = item["status"] == "checked_out"
    assert open_checkouts == ([(item["checkoutId"], item["holderId"])] if is_out else [])
    if item["status"] in ("available", "in_repair"):
        needs_repair = any(
            ticket["itemId"] == item["id"] and ticket["status"] == "open" for ticket in tickets
        )
        assert (item["status"] == "in_repair") == needs_repair


def assert_checkout_is_consistent(checkout):
    returned_count = len(checkout["returnedItemIds"])
    assert returned_count < len(checkout["itemIds"])
    assert checkout["state"] == ("partial" if returned_count else "open")


async def assert_counts_match(admin, items):
    counts = await admin.get_json("/board/counts")
    members = (await admin.get_json("/members"))["results"]
    assert Counter(counts) == Counter(to_camel(item["status"]) for item in items)
    assert Counter({member["id"]: member["heldItemCount"] for member in members}) == Counter(
        item["holderId"] for item in items if item["holderId"]
    )


@settings(
    max_examples=15,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(commands=st.lists(COMMANDS, min_size=12, max_size=20))
async def test_synced_records_stay_consistent(admin, member, commands):
    scenario = Scenario([admin, member], [await create_item(admin) for _ in range(ITEM_COUNT)])
    replica = {"items": {}, "checkouts": {}, "tickets": {}}
    cursor = None
    item_ids = {item["id"] for item in scenario.items}

    for command in commands:
        response = await send_command(scenario, command)
        assert response.status_code in (200, 201, 403, 409)
        if response.status_code == 201 and "checkout" in response.json():
            scenario.checkouts.insert(0, response.json()["checkout"])

        cursor = await apply_sync_changes(member, replica, cursor)
        checkouts, tickets = replica["checkouts"].values(), replica["tickets"].values()
        scenario.tickets = [ticket for ticket in tickets if ticket["itemId"] in item_ids][::-1]
        for item in replica["items"].values():
            assert_item_is_consistent(item, checkouts, tickets)
        for checkout in checkouts:
            assert_checkout_is_consistent(checkout)
        await assert_counts_match(admin, replica["items"].values())
