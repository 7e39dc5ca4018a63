from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.tasks import service
from kitcall.tasks.schemas import TaskCreate, TaskPublic, TaskUpdate
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["tasks"])


@router.get("/tasks")
async def list_tasks(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    done: bool | None = None,
    assignee_id: Annotated[UUID | None, Query(alias="assigneeId")] = None,
    shoot_id: Annotated[UUID | None, Query(alias="shootId")] = None,
) -> Page[TaskPublic]:
    """Return tasks, newest first."""
    return await service.list_tasks(
        session,
        caller.workspace.id,
        page_request,
        done=done,
        assignee_id=assignee_id,
        shoot_id=shoot_id,
    )


@router.post("/tasks", status_code=201, response_model=TaskPublic)
async def create_task(body: TaskCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_task(transaction, body))


@router.get("/tasks/{task_id}")
async def get_task(task_id: UUID, caller: CallerDep, session: SessionDep) -> TaskPublic:
    return await service.get_task(session, caller.workspace.id, task_id)


@router.put("/tasks/{task_id}", response_model=TaskPublic)
async def update_task(task_id: UUID, body: TaskUpdate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.update_task(transaction, task_id, body))


@router.delete("/tasks/{task_id}", status_code=204)
async def delete_task(task_id: UUID, writer: WriterDep) -> Response:
    """Delete a task with its comments."""
    return await writer.run(lambda transaction: service.delete_task(transaction, task_id))
