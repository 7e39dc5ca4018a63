"""Loads the part of a workspace's inventory that a sheet's rows can refer to."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.id_arrays import IdArray, IsAnyOf
from kitcall.core.rows import get_table
from kitcall.core.text import fold_text
from kitcall.crew.models import OutsideCrew
from kitcall.imports.rows import ImportRow
from kitcall.imports.values import COLUMN_NAMES
from kitcall.items.code_keys import normalize_code, normalize_nfc_uid
from kitcall.items.models import Item, ItemCode
from kitcall.kits.models import Kit
from kitcall.notes.models import GearNote

GENERATED_TAG_PREFIX = "KC-"
# PostgreSQL accepts 65,535 bound parameters in one statement.
MAX_IN_LIST_LENGTH = 10_000
ITEM = get_table(Item).c
CODE = get_table(ItemCode).c
NOTE = get_table(GearNote).c
KIT = get_table(Kit).c
CREW = get_table(OutsideCrew).c
MEMBER = get_table(Member).c
LOADED_COLUMNS = [ITEM[name] for name in ("id", "status", "holder_id", *COLUMN_NAMES)]

# A row with LOADED_COLUMNS.
StoredItem = Row[*tuple[Any, ...]]
Rows = Sequence[Row[*tuple[Any, ...]]]
Columns = Sequence[ColumnElement[Any]]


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


@dataclass(frozen=True)
class InventoryLoader:
    """Fills an Inventory. Serials are compared here, as SQL's upper() depends on the locale."""

    connection: AsyncConnection
    workspace_id: UUID
    references: References
    inventory: Inventory = field(default_factory=Inventory)

    async def fetch_rows(self, columns: Columns, *conditions: ColumnElement[Any]) -> Rows:
        statement = select(*columns).where(columns[0].table.c.workspace_id == self.workspace_id)
        return (await self.connection.execute(statement.where(*conditions))).all()

    async def fetch_rows_by_text(
        self, columns: Columns, text_column: ColumnElement[Any], texts: Sequence[str]
    ) -> Rows:
        rows: list[Row[*tuple[Any, ...]]] = []
        for start_index in range(0, len(texts), MAX_IN_LIST_LENGTH):
            batch = texts[start_index : start_index + MAX_IN_LIST_LENGTH]
            rows += await self.fetch_rows(columns, text_column.in_(batch))
        return rows

    async def fetch_texts(self, column: ColumnElement[Any]) -> list[str]:
        return [text for (text,) in await self.fetch_rows([column], column.is_not(None))]

    async def load_codes(self) -> None:
        keys = await self.fetch_texts(CODE.key)
        self.inventory.generated_tag_keys += [
            key for key in keys if key.startswith(GENERATED_TAG_PREFIX)
        ]
        known_keys = list(self.references.code_keys.intersection(keys))
        codes = await self.fetch_rows_by_text([CODE.key, CODE.item_id], CODE.key, known_keys)
        self.inventory.item_ids_by_key.update((key, item_id) for key, item_id in codes)

    async def load_items(self) -> None:
        """Call after load_codes."""
        references = self.references
        serials = [
            serial
            for serial in await self.fetch_texts(ITEM.serial)
            if serial.upper() in references.serials
        ]
        matches = [
            *await self.fetch_rows([ITEM.id], ITEM.is_case),
            *await self.fetch_rows_by_text([ITEM.id], ITEM.serial, serials),
            *await self.fetch_rows_by_text([ITEM.id], ITEM.nfc_uid, list(references.nfc_uids)),
        ]
        item_ids = {
            *references.item_ids,
            *self.inventory.item_ids_by_key.values(),
            *(match.id for match in matches),
        }
        items = await self.fetch_rows(LOADED_COLUMNS, has_any_id(ITEM.id, item_ids))
        self.inventory.items.update((item.id, item) for item in items)

    async def load_notes(self) -> None:
        """Call after load_items."""
        if self.references.has_notes:
            is_of_item = has_any_id(NOTE.item_id, self.inventory.items)
            notes = await self.fetch_rows([NOTE.item_id, NOTE.text], is_of_item)
            self.inventory.notes.update((item_id, text) for item_id, text in notes)

    async def load_kits(self) -> None:
        for name, item_ids in await self.fetch_rows([KIT.name, KIT.item_ids]):
            folded_name = fold_text(name)
            self.inventory.kit_memberships.update((item_id, folded_name) for item_id in item_ids)

    async def load_people(self) -> None:
        members = await self.fetch_rows([MEMBER.id, MEMBER.name, MEMBER.email], MEMBER.is_active)
        for member in members:
            self.inventory.member_ids_by_email[member.email] = member.id
            self.inventory.names_by_member_id[member.id] = member.name
        for crew_id, name in await self.fetch_rows([CREW.id, CREW.name]):
            self.inventory.names_by_crew_id[crew_id] = name


def has_any_id(column: ColumnElement[Any], ids: Iterable[UUID]) -> IsAnyOf:
    return IsAnyOf(column, bindparam("ids", ids, type_=IdArray()))


async def load_inventory(
    session: AsyncSession, workspace_id: UUID, rows: Sequence[ImportRow]
) -> Inventory:
    loader = InventoryLoader(await session.connection(), workspace_id, collect_references(rows))
    await loader.load_codes()
    await loader.load_items()
    await loader.load_notes()
    await loader.load_kits()
    await loader.load_people()
    return loader.inventory
