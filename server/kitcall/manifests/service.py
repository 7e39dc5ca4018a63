from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_interval
from sqlalchemy import select as select_columns
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Workspace
from kitcall.checkouts.models import OPEN_LINE_STATUSES, Checkout, CheckoutLine
from kitcall.core.errors import InvalidInputError
from kitcall.core.id_arrays import IsAnyOf, bind_ids
from kitcall.core.records import get_record_or_raise
from kitcall.core.rows import get_table
from kitcall.core.text import fold_text
from kitcall.crew.people import get_person_names
from kitcall.items.models import Item, ItemStatus
from kitcall.manifests.schemas import Manifest, ManifestField, ManifestLine
from kitcall.shoots.models import Shoot
from kitcall.shoots.queries import load_kit_item_ids

# Customs forms are in English, with the day before the month.
LOCALE = "en_GB"
MAX_PIECE_COUNT = 10_000
ITEM = get_table(Item).c


class Piece(NamedTuple):
    """The Item columns that a manifest lists."""

    id: UUID
    name: str
    asset_tag: str
    serial: str | None = None
    weight_grams: int | None = None
    replacement_value: Decimal | None = None
    origin_country: str | None = None
    status: ItemStatus | None = None


async def load_shoot_manifest(
    session: AsyncSession, workspace: Workspace, shoot_id: UUID
) -> Manifest:
    """List the shoot's kits with the contents of their cases, and all that is out for it."""
    shoot = await get_record_or_raise(session, Shoot, workspace.id, shoot_id)
    item_ids = await load_kit_item_ids(session, shoot)

    checkout_ids = select(Checkout.id).where(
        Checkout.workspace_id == workspace.id, Checkout.shoot_id == shoot_id
    )
    open_lines = select(CheckoutLine.item_id).where(
        CheckoutLine.workspace_id == workspace.id,
        col(CheckoutLine.checkout_id).in_(checkout_ids),
        col(CheckoutLine.status).in_(OPEN_LINE_STATUSES),
    )
    item_ids.update(await session.exec(open_lines))

    pieces = await load_pieces(session, workspace.id, item_ids)
    dates = format_interval(shoot.start, shoot.end, "yMMMd", locale=LOCALE)
    return build_manifest(
        [piece for piece in pieces if piece.status is not ItemStatus.RETIRED],
        title=shoot.name,
        details=" · ".join(filter(None, (dates, shoot.location))),
        currency=workspace.currency,
    )


async def load_checkout_manifest(
    session: AsyncSession, workspace: Workspace, checkout_id: UUID
) -> Manifest:
    """List all that went out, returned or not. A deleted item keeps its name and tag."""
    checkout = await get_record_or_raise(session, Checkout, workspace.id, checkout_id)
    lines = select(CheckoutLine.item_id, CheckoutLine.item_name, CheckoutLine.asset_tag).where(
        CheckoutLine.workspace_id == workspace.id, CheckoutLine.checkout_id == checkout_id
    )
    pieces = {
        item_id: Piece(item_id, name, tag) for item_id, name, tag in await session.exec(lines)
    }
    pieces |= {piece.id: piece for piece in await load_pieces(session, workspace.id, set(pieces))}

    names = await get_person_names(session, workspace.id, [checkout.assignee_id])
    created_on = checkout.created_at.astimezone(ZoneInfo(workspace.time_zone)).date()
    return build_manifest(
        pieces.values(),
        title=names.get(checkout.assignee_id, "Checkout"),
        details=f"Checked out on {format_date(created_on, locale=LOCALE)}",
        currency=workspace.currency,
    )


async def load_pieces(
    session: AsyncSession, workspace_id: UUID, item_ids: set[UUID]
) -> list[Piece]:
    if len(item_ids) > MAX_PIECE_COUNT:
        message = f"the manifest would have {len(item_ids)} pieces; the limit is {MAX_PIECE_COUNT}"
        raise InvalidInputError("list_too_long", message)
    statement = select_columns(*(ITEM[name] for name in Piece._fields)).where(
        ITEM.workspace_id == workspace_id, IsAnyOf(ITEM.id, bind_ids("item_ids"))
    )
    connection = await session.connection()
    return [Piece(*row) for row in await connection.execute(statement, {"item_ids": item_ids})]


def build_manifest(pieces: Iterable[Piece], *, title: str, details: str, currency: str) -> Manifest:
    groups: dict[object, list[Piece]] = defaultdict(list)
    for piece in sorted(pieces, key=lambda piece: (fold_text(piece.name), piece.asset_tag)):
        description = (
            piece.name,
            piece.weight_grams,
            piece.replacement_value,
            piece.origin_country,
        )
        groups[piece.id if piece.serial else description].append(piece)

    lines = list(map(build_line, groups.values()))
    return Manifest(
        title=title,
        details=details,
        currency=currency,
        lines=lines,
        piece_count=sum(line.piece_count for line in lines),
        weight_grams=sum(line.weight_grams or 0 for line in lines),
        value=sum((line.value for line in lines if line.value), Decimal("0.00")),
        incomplete_line_count=sum(bool(line.missing_fields) for line in lines),
    )


def build_line(pieces: list[Piece]) -> ManifestLine:
    first, piece_count = pieces[0], len(pieces)
    weight, value = first.weight_grams, first.replacement_value
    values_by_field = {
        ManifestField.WEIGHT: weight,
        ManifestField.VALUE: value,
        ManifestField.ORIGIN: first.origin_country or None,
    }
    return ManifestLine(
        item_ids=[piece.id for piece in pieces],
        description=first.name,
        asset_tags=[piece.asset_tag for piece in pieces],
        serial=first.serial or None,
        piece_count=piece_count,
        weight_grams=None if weight is None else weight * piece_count,
        value=None if value is None else value * piece_count,
        origin_country=first.origin_country or None,
        missing_fields=[field for field, value in values_by_field.items() if value is None],
    )
