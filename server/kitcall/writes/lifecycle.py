"""The start and the end of every workspace write, from a request or from a job."""

from datetime import datetime

from sqlalchemy import bindparam, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.core.errors import UnauthorizedError
from kitcall.sync.change_log import build_events, store_changes
from kitcall.writes.transaction import Transaction

INCREMENT_VERSION = (
    update(Workspace)
    .where(col(Workspace.id) == bindparam("workspace_id"))
    .values(version=Workspace.version + 1)
    .returning(col(Workspace.version))
)


async def begin_write(
    session: AsyncSession,
    workspace: Workspace,
    *,
    actor: Member | None = None,
    occurred_at: datetime | None = None,
    client_op_id: str | None = None,
) -> Transaction:
    """Lock the workspace, which makes version order equal commit order.

    Do hashing, file I/O and SMTP before this call. A row that was loaded before it may be stale.
    Closing `session` without commit_write rolls the write back.
    """
    connection = await session.connection()
    result = await connection.execute(INCREMENT_VERSION, {"workspace_id": workspace.id})
    version = result.scalar_one_or_none()
    if version is None:
        raise UnauthorizedError("invalid_token", f"workspace {workspace.id} was deleted")

    now = get_now()
    return Transaction(
        session=session,
        connection=connection,
        workspace=workspace,
        version=version,
        # A phone's clock can run ahead.
        occurred_at=min(occurred_at or now, now),
        actor=actor,
        client_op_id=client_op_id,
    )


async def commit_write(context: AppContext, transaction: Transaction) -> None:
    await store_changes(transaction)
    await transaction.session.commit()

    for event in build_events(transaction):
        context.events.publish_event(event)
    for member_id in transaction.disconnected_member_ids:
        context.events.disconnect_member(member_id)
    for job_name in transaction.job_names:
        context.jobs.enqueue_job(job_name)
