from typing import Any
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.comments.models import CommentParentType
from kitcall.comments.service import delete_thread
from kitcall.core.errors import NotFoundError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.records import get_record_or_raise
from kitcall.shoots.models import Shoot
from kitcall.tasks.models import Task
from kitcall.tasks.schemas import TaskCreate, TaskPublic, TaskUpdate
from kitcall.writes.transaction import Transaction


async def list_tasks(
    session: AsyncSession,
    workspace_id: UUID,
    page_request: PageRequest,
    *,
    done: bool | None,
    assignee_id: UUID | None,
    shoot_id: UUID | None,
) -> Page[TaskPublic]:
    statement = select(Task).where(Task.workspace_id == workspace_id)
    if done is not None:
        statement = statement.where(Task.done == done)
    if assignee_id:
        statement = statement.where(Task.assignee_id == assignee_id)
    if shoot_id:
        statement = statement.where(Task.shoot_id == shoot_id)
    return await fetch_page(
        session,
        statement,
        TaskPublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
    )


async def get_task(session: AsyncSession, workspace_id: UUID, task_id: UUID) -> TaskPublic:
    task = await get_record_or_raise(session, Task, workspace_id, task_id)
    return TaskPublic.model_validate(task)


async def create_task(transaction: Transaction, request: TaskCreate) -> TaskPublic:
    task = Task(
        workspace_id=transaction.workspace.id,
        created_by=transaction.member.id,
        created_at=transaction.occurred_at,
        **await drop_stale_references(transaction, request.get_values()),
    )
    await transaction.insert_record(task)
    return TaskPublic.model_validate(task)


async def update_task(transaction: Transaction, task_id: UUID, request: TaskUpdate) -> TaskPublic:
    task = await transaction.get_record_or_raise(Task, task_id)
    task.sqlmodel_update(await drop_stale_references(transaction, request.get_changes()))
    task.completed_at = (task.completed_at or transaction.occurred_at) if task.done else None
    transaction.save_record(task)
    return TaskPublic.model_validate(task)


async def delete_task(transaction: Transaction, task_id: UUID) -> None:
    await transaction.delete_record(await transaction.get_record_or_raise(Task, task_id))
    await delete_thread(transaction, CommentParentType.TASK, task_id)


async def detach_shoot_tasks(transaction: Transaction, shoot_id: UUID) -> None:
    """Keep the tasks of a shoot that is being deleted, without their link to it."""
    statement = (
        update(Task)
        .where(col(Task.workspace_id) == transaction.workspace.id, col(Task.shoot_id) == shoot_id)
        .values(shoot_id=None)
        .returning(col(Task.id))
    )
    transaction.mark_changed(Task, (await transaction.session.exec(statement)).scalars())


async def drop_stale_references(transaction: Transaction, values: dict[str, Any]) -> dict[str, Any]:
    """Return `values` with None for a shoot or an assignee that was removed since the edit."""
    values = dict(values)
    if values.get("shoot_id") and not await transaction.get_record(Shoot, values["shoot_id"]):
        values["shoot_id"] = None
    if assignee_id := values.get("assignee_id"):
        assignee = await transaction.session.get(Member, assignee_id)
        if assignee is None or assignee.workspace_id != transaction.workspace.id:
            raise NotFoundError("Member", assignee_id, field="assigneeId")
        if not assignee.is_active:
            values["assignee_id"] = None
    return values
