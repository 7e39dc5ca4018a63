from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, func, not_
from sqlmodel import col, select

from kitcall.accounts.models import Workspace
from kitcall.core.clock import get_now, get_today
from kitcall.core.context import AppContext
from kitcall.jobs.definition import Job
from kitcall.parcels.models import Parcel, ParcelStatus
from kitcall.parcels.service import refresh_late_flag
from kitcall.writes.lifecycle import begin_write, commit_write


def build_unflagged_condition(today: date) -> ColumnElement[bool]:
    """Match the parcels that are late on `today` and not yet flagged."""
    return and_(
        col(Parcel.status) == ParcelStatus.IN_TRANSIT,
        not_(col(Parcel.is_late)),
        col(Parcel.transit_to) < today,
    )


async def flag_late_parcels(context: AppContext) -> None:
    # No time zone is more than one day ahead of UTC.
    latest_today = get_now().date() + timedelta(days=1)
    statement = (
        select(Workspace, func.min(Parcel.transit_to))
        .join(Parcel)
        .where(build_unflagged_condition(latest_today))
        .group_by(col(Workspace.id))
    )
    async with context.open_session() as session:
        candidates = (await session.exec(statement)).all()

    for workspace, earliest_due_date in candidates:
        if earliest_due_date < get_today(workspace.time_zone):
            await flag_workspace_parcels(context, workspace)


async def flag_workspace_parcels(context: AppContext, workspace: Workspace) -> None:
    statement = select(Parcel).where(
        Parcel.workspace_id == workspace.id,
        build_unflagged_condition(get_today(workspace.time_zone)),
    )
    async with context.open_session() as session:
        transaction = await begin_write(session, workspace)
        # Read under the lock, so that two concurrent runs send one mail.
        for parcel in (await session.exec(statement)).all():
            refresh_late_flag(transaction, parcel)
        await commit_write(context, transaction)


JOBS = [Job("flag_late_parcels", flag_late_parcels, interval=timedelta(minutes=5))]
