"""Loads the part of a workspace's inventory that a sheet's rows can refer to."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, inspect, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.records import split_into_batches
from kitcall.crew.models import OutsideCrew
from kitcall.imports.rows import ImportRow
from kitcall.items.code_keys import normalize_code, normalize_nfc_uid
from kitcall.items.models import Item, ItemCode
from kitcall.notes.models import GearNote

GENERATED_TAG_PREFIX = "KC-"
# The Item columns that an import writes, with their values for a new item.
DEFAULT_VALUES: dict[str, Any] = {
    "name": "",
    "asset_tag": "",
    "serial": None,
    "category": "",
    "location": "",
    "codes": [],
    "nfc_uid": None,
    "is_case": False,
    "parent_case_id": None,
    "day_rate": None,
    "replacement_value": None,
    "weight_grams": None,
    "origin_country": None,
}
ITEM = inspect(Item, raiseerr=True).columns
CODE = inspect(ItemCode, raiseerr=True).columns
NOTE = inspect(GearNote, raiseerr=True).columns
CREW = inspect(OutsideCrew, raiseerr=True).columns
MEMBER = inspect(Member, raiseerr=True).columns
LOADED_COLUMNS = [ITEM[name] for name in ("id", "status", "holder_id", *DEFAULT_VALUES)]

# A row with LOADED_COLUMNS.
StoredItem = Row[Any]


@dataclass
class Inventory:
    # Every case, and every item that a row may describe.
    items: dict[UUID, StoredItem] = field(default_factory=dict)
    item_ids_by_key: dict[str, UUID] = field(default_factory=dict)
    generated_tag_keys: Sequence[str] = ()
    # Of the items that a row with a note may describe, as (item id, text).
    notes: set[tuple[UUID, str]] = field(default_factory=set)
    member_ids_by_email: dict[str, UUID] = field(default_factory=dict)
    names_by_member_id: dict[UUID, str] = field(default_factory=dict)
    names_by_crew_id: dict[UUID, str] = field(default_factory=dict)


@dataclass(frozen=True)
class References:
    code_keys: set[str]
    serials: set[str]
    nfc_uids: set[str]
    item_ids: set[UUID]
    has_notes: bool


def collect_references(rows: Sequence[ImportRow]) -> References:
    codes = {
        code for row in rows for code in (row.asset_tag, row.custody.case_reference, *row.codes)
    }
    return References(
        code_keys={normalize_code(code) for code in codes if code},
        serials={row.values["serial"].upper() for row in rows if "serial" in row.values},
        nfc_uids={normalize_nfc_uid(row.nfc_uid) for row in rows if row.nfc_uid},
        item_ids={row.default_id for row in rows},
        has_notes=any(row.note for row in rows),
    )


async def load_inventory(
    session: AsyncSession, workspace_id: UUID, references: References
) -> Inventory:
    connection = await session.connection()

    async def select_rows(
        columns: Sequence[ColumnElement[Any]], key: ColumnElement[Any], values: Collection[Any]
    ) -> list[Row[Any]]:
        """Select `columns`, which are of one table, where `key` is among `values`."""
        rows: list[Row[Any]] = []
        in_workspace = columns[0].table.c.workspace_id == workspace_id
        for batch in split_into_batches(list(values)):
            rows += await connection.execute(select(*columns).where(in_workspace, key.in_(batch)))
        return rows

    inventory = Inventory()
    code_rows = await select_rows([CODE.key, CODE.item_id], CODE.key, references.code_keys)
    inventory.item_ids_by_key = {row.key: row.item_id for row in code_rows}

    item_ids = references.item_ids.union(inventory.item_ids_by_key.values())
    for key, values in (
        (ITEM.is_case, [True]),
        (ITEM.nfc_uid, references.nfc_uids),
        (func.upper(ITEM.serial), references.serials),
    ):
        item_ids.update(row.id for row in await select_rows([ITEM.id], key, values))
    inventory.items = {row.id: row for row in await select_rows(LOADED_COLUMNS, ITEM.id, item_ids)}

    if references.has_notes:
        notes = await select_rows([NOTE.item_id, NOTE.text], NOTE.item_id, inventory.items)
        inventory.notes = {(note.item_id, note.text) for note in notes}

    generated_tags = select(CODE.key).where(
        CODE.workspace_id == workspace_id, CODE.key.startswith(GENERATED_TAG_PREFIX)
    )
    inventory.generated_tag_keys = (await connection.scalars(generated_tags)).all()

    members = await select_rows([MEMBER.id, MEMBER.name, MEMBER.email], MEMBER.is_active, [True])
    inventory.member_ids_by_email = {member.email: member.id for member in members}
    inventory.names_by_member_id = {member.id: member.name for member in members}
    crew = await select_rows([CREW.id, CREW.name], CREW.workspace_id, [workspace_id])
    inventory.names_by_crew_id = {person.id: person.name for person in crew}
    return inventory
