"""Loads the part of a workspace's inventory that a sheet's rows can refer to."""

from asyncio import to_thread
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, inspect, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.text import fold_text
from kitcall.crew.models import OutsideCrew
from kitcall.imports.rows import ImportRow
from kitcall.imports.values import COLUMN_NAMES
from kitcall.items.code_keys import normalize_code, normalize_nfc_uid
from kitcall.items.models import Item, ItemCode
from kitcall.kits.models import Kit
from kitcall.notes.models import GearNote

GENERATED_TAG_PREFIX = "KC-"
# Small batches keep the event loop responsive, and memory low.
BATCH_SIZE = 2000
ITEM = inspect(Item, raiseerr=True).columns
CODE = inspect(ItemCode, raiseerr=True).columns
NOTE = inspect(GearNote, raiseerr=True).columns
KIT = inspect(Kit, raiseerr=True).columns
CREW = inspect(OutsideCrew, raiseerr=True).columns
MEMBER = inspect(Member, raiseerr=True).columns
LOADED_COLUMNS = [ITEM[name] for name in ("id", "status", "holder_id", *COLUMN_NAMES)]

# A row with LOADED_COLUMNS.
StoredItem = Row[*tuple[Any, ...]]


@dataclass
class Inventory:
    # Every case, and every item that a row may describe.
    items: dict[UUID, StoredItem] = field(default_factory=dict)
    item_ids_by_key: dict[str, UUID] = field(default_factory=dict)
    generated_tag_keys: list[str] = field(default_factory=list)
    # Of the items that a row with a note may describe, as (item id, text).
    notes: set[tuple[UUID, str]] = field(default_factory=set)
    # As (item id, folded kit name).
    kit_memberships: set[tuple[str, str]] = field(default_factory=set)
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
    session: AsyncSession, workspace_id: UUID, import_rows: Sequence[ImportRow]
) -> Inventory:
    """Scan the identifiers and filter them here, which is faster than sending long IN lists."""
    references = await to_thread(collect_references, import_rows)
    connection = await session.connection()
    inventory = Inventory()

    def select_in_workspace(*columns: ColumnElement[Any]) -> Select[*tuple[Any, ...]]:
        return select(*columns).where(columns[0].table.c.workspace_id == workspace_id)

    async def scan_table(
        *columns: ColumnElement[Any],
    ) -> AsyncIterator[Sequence[Row[*tuple[Any, ...]]]]:
        async for rows in (await connection.stream(select_in_workspace(*columns))).partitions(
            BATCH_SIZE
        ):
            yield rows

    async for rows in scan_table(CODE.key, CODE.item_id):
        for key, item_id in rows:
            if key in references.code_keys:
                inventory.item_ids_by_key[key] = item_id
            if key.startswith(GENERATED_TAG_PREFIX):
                inventory.generated_tag_keys.append(key)

    item_ids = set(inventory.item_ids_by_key.values())
    async for rows in scan_table(ITEM.id, ITEM.is_case, ITEM.nfc_uid, ITEM.serial):
        item_ids.update(
            item_id
            for item_id, is_case, nfc_uid, serial in rows
            if is_case
            or item_id in references.item_ids
            or nfc_uid in references.nfc_uids
            or (serial and serial.upper() in references.serials)
        )

    ordered_ids = list(item_ids)
    for start_index in range(0, len(ordered_ids), BATCH_SIZE):
        batch = ordered_ids[start_index : start_index + BATCH_SIZE]
        items = select_in_workspace(*LOADED_COLUMNS).where(ITEM.id.in_(batch))
        inventory.items.update((item.id, item) for item in await connection.execute(items))
        if references.has_notes:
            notes = select_in_workspace(NOTE.item_id, NOTE.text).where(NOTE.item_id.in_(batch))
            inventory.notes.update(
                (note.item_id, note.text) for note in await connection.execute(notes)
            )

    for kit in await connection.execute(select_in_workspace(KIT.name, KIT.item_ids)):
        kit_name = fold_text(kit.name)
        inventory.kit_memberships.update((item_id, kit_name) for item_id in kit.item_ids)

    members = select_in_workspace(MEMBER.id, MEMBER.name, MEMBER.email).where(MEMBER.is_active)
    for member in await connection.execute(members):
        inventory.member_ids_by_email[member.email] = member.id
        inventory.names_by_member_id[member.id] = member.name
    crew = await connection.execute(select_in_workspace(CREW.id, CREW.name))
    inventory.names_by_crew_id = {person.id: person.name for person in crew}
    return inventory
