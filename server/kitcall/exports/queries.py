"""The rows of the exports, in batches, so that memory does not grow with the workspace."""

from collections.abc import AsyncIterator, Iterable
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, and_, func, inspect, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.checkouts.models import Checkout, CheckoutLine
from kitcall.crew.models import OutsideCrew
from kitcall.exports.spreadsheets import CellValue, SpreadsheetRow
from kitcall.items.models import Item
from kitcall.shoots.models import Shoot

BATCH_SIZE = 1000


def alias_table(model: type[Any]) -> Any:
    return inspect(model).local_table.alias()


def match_record(table: Any, workspace: Workspace, id_column: Any) -> Any:
    return and_(table.c.workspace_id == workspace.id, table.c.id == id_column)


def select_inventory(workspace: Workspace) -> Select[Any]:
    """Each label is a header that an import recognizes."""
    item, case, checkout, member, crew = map(
        alias_table, (Item, Item, Checkout, Member, OutsideCrew)
    )
    return (
        select(
            item.c.name.label("Name"),
            item.c.asset_tag.label("Asset tag"),
            item.c.serial.label("Serial"),
            item.c.category.label("Category"),
            item.c.location.label("Location"),
            item.c.is_case.label("Is case"),
            case.c.asset_tag.label("In case"),
            item.c.status.label("Status"),
            func.coalesce(member.c.name, crew.c.name).label("Holder"),
            member.c.email.label("Holder email"),
            checkout.c.due_at.label("Due back"),
            item.c.day_rate.label(f"Day rate ({workspace.currency})"),
            item.c.replacement_value.label(f"Replacement value ({workspace.currency})"),
            item.c.weight_grams.label("Weight (g)"),
            item.c.origin_country.label("Country of origin"),
            item.c.codes.label("Codes"),
            item.c.nfc_uid.label("NFC UID"),
            item.c.id.label("Kitcall ID"),
        )
        .select_from(item)
        .outerjoin(case, match_record(case, workspace, item.c.parent_case_id))
        .outerjoin(checkout, match_record(checkout, workspace, item.c.checkout_id))
        .outerjoin(member, match_record(member, workspace, item.c.holder_id))
        .outerjoin(crew, match_record(crew, workspace, item.c.holder_id))
        .where(item.c.workspace_id == workspace.id)
        .order_by(item.c.sort_name, item.c.id)
    )


def select_checkout_history(workspace: Workspace) -> Select[Any]:
    line, checkout, shoot, member, crew, creator = map(
        alias_table, (CheckoutLine, Checkout, Shoot, Member, OutsideCrew, Member)
    )
    return (
        select(
            checkout.c.created_at.label("Checked out at"),
            line.c.item_name.label("Item"),
            line.c.asset_tag.label("Asset tag"),
            func.coalesce(member.c.name, crew.c.name).label("Holder"),
            checkout.c.assignee_type.label("Holder type"),
            shoot.c.name.label("Shoot"),
            checkout.c.due_at.label("Due back"),
            line.c.status.label("Outcome"),
            line.c.closed_at.label("Closed at"),
            creator.c.name.label("Checked out by"),
            checkout.c.id.label("Checkout ID"),
        )
        .select_from(line)
        .join(checkout, match_record(checkout, workspace, line.c.checkout_id))
        .outerjoin(shoot, match_record(shoot, workspace, checkout.c.shoot_id))
        .outerjoin(member, match_record(member, workspace, checkout.c.assignee_id))
        .outerjoin(crew, match_record(crew, workspace, checkout.c.assignee_id))
        .outerjoin(creator, match_record(creator, workspace, checkout.c.created_by))
        .where(line.c.workspace_id == workspace.id)
        .order_by(checkout.c.created_at.desc(), checkout.c.id, line.c.item_name, line.c.asset_tag)
    )


async def stream_rows(
    session: AsyncSession, workspace: Workspace, statement: Select[Any]
) -> AsyncIterator[Iterable[SpreadsheetRow]]:
    time_zone = ZoneInfo(workspace.time_zone)
    result = await (await session.connection()).stream(statement)
    async for rows in result.partitions(BATCH_SIZE):
        yield ([convert_value(value, time_zone) for value in row] for row in rows)


def convert_value(value: Any, time_zone: ZoneInfo) -> CellValue:
    match value:
        case bool():
            return "yes" if value else "no"
        case datetime():
            return value.astimezone(time_zone)
        case list():
            return "\n".join(value)
        case StrEnum():
            return value.replace("_", " ")
        case UUID():
            return str(value)
    cell_value: CellValue = value
    return cell_value
