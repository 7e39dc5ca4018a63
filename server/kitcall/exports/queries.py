"""The rows of the exports, in batches, so that memory does not grow with the workspace.

Names are looked up here and not joined: right after an import, PostgreSQL still takes the
workspace for empty, and plans a join whose time is quadratic in the item count.
"""

from collections.abc import AsyncIterator, Iterable
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.checkouts.models import Checkout, CheckoutLine
from kitcall.core.rows import get_table
from kitcall.crew.models import OutsideCrew
from kitcall.exports.spreadsheets import SpreadsheetRow
from kitcall.items.models import Item
from kitcall.shoots.models import Shoot

BATCH_SIZE = 1000
ITEM, CHECKOUT, LINE, MEMBER, CREW, SHOOT = (
    get_table(model).c for model in (Item, Checkout, CheckoutLine, Member, OutsideCrew, Shoot)
)
HISTORY_HEADERS = [
    *("Checked out at", "Item", "Asset tag", "Holder", "Holder type", "Shoot", "Due back"),
    *("Outcome", "Closed at", "Checked out by", "Checkout ID"),
]

Batches = AsyncIterator[Iterable[SpreadsheetRow]]


def build_inventory_headers(currency: str) -> list[str]:
    """An import recognizes each of these headers."""
    return [
        *("Name", "Asset tag", "Serial", "Category", "Location", "Is case", "In case"),
        *("Status", "Holder", "Holder email", "Due back"),
        *(f"Day rate ({currency})", f"Replacement value ({currency})"),
        *("Weight (g)", "Country of origin", "Codes", "NFC UID", "Kitcall ID"),
    ]


async def load_values_by_id(
    session: AsyncSession, workspace: Workspace, column: Any, *conditions: ColumnElement[bool]
) -> dict[UUID, Any]:
    columns = column.table.c
    statement = select(columns.id, column).where(columns.workspace_id == workspace.id, *conditions)
    return dict((await (await session.connection()).execute(statement)).all())


async def load_person_names(session: AsyncSession, workspace: Workspace) -> dict[UUID, str]:
    member_names = await load_values_by_id(session, workspace, MEMBER.name)
    return member_names | await load_values_by_id(session, workspace, CREW.name)


def convert_time(value: datetime | None, workspace: Workspace) -> datetime | None:
    return value and value.astimezone(ZoneInfo(workspace.time_zone))


async def stream_inventory(session: AsyncSession, workspace: Workspace) -> Batches:
    names = await load_person_names(session, workspace)
    emails = await load_values_by_id(session, workspace, MEMBER.email)
    case_tags = await load_values_by_id(session, workspace, ITEM.asset_tag, ITEM.is_case.is_(True))
    is_open = CHECKOUT.closed_at.is_(None)
    due_times = await load_values_by_id(session, workspace, CHECKOUT.due_at, is_open)

    def build_row(item: Row[*tuple[Any, ...]]) -> SpreadsheetRow:
        return (
            item.name,
            item.asset_tag,
            item.serial,
            item.category,
            item.location,
            "yes" if item.is_case else "no",
            case_tags.get(item.parent_case_id),
            item.status.replace("_", " "),
            names.get(item.holder_id),
            emails.get(item.holder_id),
            convert_time(due_times.get(item.checkout_id), workspace),
            item.day_rate,
            item.replacement_value,
            item.weight_grams,
            item.origin_country,
            "\n".join(item.codes),
            item.nfc_uid,
            str(item.id),
        )

    statement = (
        select(Item).where(ITEM.workspace_id == workspace.id).order_by(ITEM.sort_name, ITEM.id)
    )
    result = await (await session.connection()).stream(statement)
    async for items in result.partitions(BATCH_SIZE):
        yield map(build_row, items)


async def stream_checkout_history(session: AsyncSession, workspace: Workspace) -> Batches:
    names = await load_person_names(session, workspace)
    shoot_names = await load_values_by_id(session, workspace, SHOOT.name)

    def build_row(line: Row[*tuple[Any, ...]]) -> SpreadsheetRow:
        return (
            convert_time(line.created_at, workspace),
            line.item_name,
            line.asset_tag,
            names.get(line.assignee_id),
            line.assignee_type.value,
            shoot_names.get(line.shoot_id),
            convert_time(line.due_at, workspace),
            line.status.replace("_", " "),
            convert_time(line.closed_at, workspace),
            names.get(line.created_by),
            str(line.id),
        )

    statement = (
        select(
            *(CHECKOUT.id, CHECKOUT.created_at, CHECKOUT.created_by, CHECKOUT.shoot_id),
            *(CHECKOUT.assignee_id, CHECKOUT.assignee_type, CHECKOUT.due_at),
            *(LINE.item_name, LINE.asset_tag, LINE.status, LINE.closed_at),
        )
        .where(CHECKOUT.workspace_id == workspace.id, LINE.workspace_id == workspace.id)
        .where(LINE.checkout_id == CHECKOUT.id)
        .order_by(CHECKOUT.created_at.desc(), CHECKOUT.id, LINE.item_name, LINE.asset_tag)
    )
    result = await (await session.connection()).stream(statement)
    async for lines in result.partitions(BATCH_SIZE):
        yield map(build_row, lines)
