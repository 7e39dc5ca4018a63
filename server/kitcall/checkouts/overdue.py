"""Mails each holder of overdue gear, at most once a day in the workspace's time zone."""

from collections import defaultdict
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from sqlmodel import Field, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.checkouts.models import Checkout, CheckoutLine, LineStatus
from kitcall.checkouts.open_lines import IS_OVERDUE_LINE
from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.core.models import WorkspaceTable
from kitcall.crew.models import OutsideCrew
from kitcall.mail.outbox import enqueue_mail
from kitcall.writes.lifecycle import begin_write, commit_write
from kitcall.writes.transaction import Transaction

EARLIEST_SEND_TIME = time(8)
MAX_LISTED_ITEM_COUNT = 50

# A line and the time at which it was due.
OverdueLine = tuple[CheckoutLine, datetime | None]


class OverdueReminder(WorkspaceTable, table=True):
    """The local date of the latest reminder to one holder."""

    __tablename__ = "overdue_reminder"

    holder_id: UUID = Field(primary_key=True)
    sent_on: date


async def send_overdue_mail(context: AppContext) -> None:
    workspace_ids = select(Checkout.workspace_id).where(IS_OVERDUE_LINE)
    async with context.open_session() as session:
        statement = select(Workspace).where(col(Workspace.id).in_(workspace_ids))
        workspaces = (await session.exec(statement)).all()

    for workspace in workspaces:
        local_now = get_now().astimezone(ZoneInfo(workspace.time_zone))
        if local_now.time() >= EARLIEST_SEND_TIME:
            await remind_holders(context, workspace, local_now.date())


async def remind_holders(context: AppContext, workspace: Workspace, today: date) -> None:
    async with context.open_session() as session:
        # Most runs find nobody left to remind, and then need not lock the workspace.
        if not await load_unreminded_lines(session, workspace.id, today):
            return
        transaction = await begin_write(session, workspace)
        lines_by_holder = await load_unreminded_lines(session, workspace.id, today)
        addresses = await load_addresses(session, workspace.id, list(lines_by_holder))
        for holder_id, lines in lines_by_holder.items():
            if address := addresses.get(holder_id):
                enqueue_reminder(transaction, address, lines)
            await session.merge(
                OverdueReminder(workspace_id=workspace.id, holder_id=holder_id, sent_on=today)
            )
        await commit_write(context, transaction)


async def load_unreminded_lines(
    session: AsyncSession, workspace_id: UUID, today: date
) -> dict[UUID, list[OverdueLine]]:
    """Return the overdue lines by holder id. An item reported missing needs no reminder."""
    reminded_ids = select(OverdueReminder.holder_id).where(
        OverdueReminder.workspace_id == workspace_id, OverdueReminder.sent_on >= today
    )
    statement = (
        select(Checkout.assignee_id, CheckoutLine, Checkout.due_at)
        .where(
            IS_OVERDUE_LINE,
            Checkout.workspace_id == workspace_id,
            CheckoutLine.status == LineStatus.OUT,
            col(Checkout.assignee_id).not_in(reminded_ids),
        )
        .order_by(col(Checkout.due_at), CheckoutLine.item_name)
    )
    lines_by_holder: dict[UUID, list[OverdueLine]] = defaultdict(list)
    for holder_id, line, due_at in await session.exec(statement):
        lines_by_holder[holder_id].append((line, due_at))
    return lines_by_holder


async def load_addresses(
    session: AsyncSession, workspace_id: UUID, holder_ids: list[UUID]
) -> dict[UUID, str | None]:
    members = select(Member.id, Member.email).where(
        Member.workspace_id == workspace_id, col(Member.id).in_(holder_ids), Member.is_active
    )
    crew = select(OutsideCrew.id, OutsideCrew.email).where(
        OutsideCrew.workspace_id == workspace_id, col(OutsideCrew.id).in_(holder_ids)
    )
    return dict([*await session.exec(members), *await session.exec(crew)])


def enqueue_reminder(transaction: Transaction, address: str, lines: list[OverdueLine]) -> None:
    time_zone = ZoneInfo(transaction.workspace.time_zone)
    rows = [
        (
            f"{line.item_name} ({line.asset_tag})",
            format_datetime(due_at, "EEE d MMM, HH:mm", tzinfo=time_zone, locale="en"),
        )
        for line, due_at in lines[:MAX_LISTED_ITEM_COUNT]
    ]
    enqueue_mail(
        transaction,
        recipient=address,
        subject="1 item is overdue" if len(lines) == 1 else f"{len(lines)} items are overdue",
        template="checkouts/templates/overdue",
        rows=rows,
        unlisted_count=len(lines) - len(rows),
    )
