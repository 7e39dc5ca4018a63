"""Writes a plan's items in bulk statements."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from kitcall.core.clock import get_now
from kitcall.core.models import WorkspaceRecord
from kitcall.imports.assignments import save_checkouts, save_kits
from kitcall.imports.planned import Plan, PlannedItem
from kitcall.imports.values import COLUMN_NAMES
from kitcall.items.history import record_item_events
from kitcall.items.models import Item, ItemCode, ItemEvent, ItemEventKind, ItemStatus
from kitcall.items.search import build_search_fields
from kitcall.notes.models import GearNote
from kitcall.repairs.models import RepairTicket, TicketStatus
from kitcall.writes.bulk_rows import insert_rows, update_rows
from kitcall.writes.transaction import Transaction

BATCH_SIZE = 1000
REPAIR_ISSUE = "In repair when imported"


async def save_plan(
    transaction: Transaction, plan: Plan, report_progress: Callable[[float], Awaitable[None]]
) -> None:
    """`report_progress` receives the fraction of the items that is saved."""
    items = list(plan.items.values())
    for start_index in range(0, len(items), BATCH_SIZE):
        batch = items[start_index : start_index + BATCH_SIZE]
        await insert_items(transaction, [item for item in batch if item.stored is None])
        await update_stored_items(
            transaction, [item for item in batch if item.get_changed_columns()]
        )
        await insert_codes(transaction, batch)
        await insert_notes(transaction, batch)
        await report_progress((start_index + len(batch)) / len(items))
    await save_checkouts(transaction, plan)
    await save_kits(transaction, plan)


async def insert_records(
    transaction: Transaction, model: type[WorkspaceRecord], rows: list[dict[str, Any]]
) -> None:
    await insert_rows(transaction, model, rows)
    transaction.mark_changed(model, [row["id"] for row in rows])


def build_item_columns(item: PlannedItem) -> dict[str, Any]:
    values = item.values
    search_fields = build_search_fields(values.name, values.asset_tag, values.serial)
    columns = {name: getattr(values, name) for name in COLUMN_NAMES}
    return {**columns, **search_fields, "updated_at": get_now()}


async def insert_items(transaction: Transaction, items: Sequence[PlannedItem]) -> None:
    # An item with an assignee is checked out afterwards.
    rows = [
        {
            "id": item.id,
            "status": ItemStatus.AVAILABLE if item.assignee else item.status,
            **build_item_columns(item),
        }
        for item in items
    ]
    await insert_records(transaction, Item, rows)
    await record_item_events(transaction, [item.id for item in items], ItemEventKind.CREATED)

    retired_ids = [item.id for item in items if item.status is ItemStatus.RETIRED]
    await record_item_events(transaction, retired_ids, ItemEventKind.RETIRED)
    repair_ids = [item.id for item in items if item.status is ItemStatus.IN_REPAIR]
    await insert_tickets(transaction, repair_ids)


async def insert_tickets(transaction: Transaction, item_ids: Sequence[UUID]) -> None:
    shared_values = {
        "issue": REPAIR_ISSUE,
        "status": TicketStatus.OPEN,
        "created_by": transaction.member.id,
        "created_at": transaction.occurred_at,
    }
    rows = [{"id": uuid4(), "item_id": item_id, **shared_values} for item_id in item_ids]
    await insert_records(transaction, RepairTicket, rows)
    await record_item_events(
        transaction, item_ids, ItemEventKind.REPAIR_OPENED, detail=REPAIR_ISSUE
    )


async def update_stored_items(transaction: Transaction, items: Sequence[PlannedItem]) -> None:
    rows = [{"id": item.id, **build_item_columns(item)} for item in items]
    await update_rows(transaction, Item, rows)
    transaction.mark_changed(Item, [item.id for item in items])

    locations_by_id = {
        item.id: item.values.location for item in items if "location" in item.get_changed_columns()
    }
    await insert_events(transaction, ItemEventKind.MOVED, locations_by_id)


async def insert_events(
    transaction: Transaction, kind: ItemEventKind, details_by_item_id: Mapping[UUID, str | None]
) -> None:
    """Unlike record_item_events, this takes one statement for any number of different details."""
    shared_values = {
        "version": transaction.version,
        "position": transaction.get_next_position(),
        "kind": kind,
        "occurred_at": transaction.occurred_at,
        "actor_id": transaction.member.id,
    }
    rows = [
        {"item_id": item_id, "detail": detail, **shared_values}
        for item_id, detail in details_by_item_id.items()
    ]
    await insert_rows(transaction, ItemEvent, rows)


async def insert_codes(transaction: Transaction, items: Sequence[PlannedItem]) -> None:
    rows = [{"key": key, "item_id": item.id} for item in items for key in item.new_code_keys]
    await insert_rows(transaction, ItemCode, rows)


async def insert_notes(transaction: Transaction, items: Sequence[PlannedItem]) -> None:
    shared_values = {"author_id": transaction.member.id, "created_at": transaction.occurred_at}
    rows = [
        {"id": uuid4(), "item_id": item.id, "text": item.new_note, **shared_values}
        for item in items
        if item.new_note
    ]
    await insert_records(transaction, GearNote, rows)
