import asyncio
import shutil
from contextlib import suppress

from sqlalchemy import delete
from sqlmodel import col, select

from kitcall.accounts.models import DeletedWorkspace, Workspace
from kitcall.accounts.schemas import AccountDeletion
from kitcall.accounts.service import reload_actor
from kitcall.core.context import AppContext
from kitcall.core.errors import ConflictError
from kitcall.team.members import deactivate_member, erase_account, has_other_member
from kitcall.writes.transaction import Transaction

FILE_DELETION_JOB_NAME = "delete_workspace_files"


async def delete_own_account(transaction: Transaction, request: AccountDeletion) -> None:
    """Delete the actor's account, and the workspace too if no other active member remains."""
    member = await reload_actor(transaction)
    if await has_other_member(transaction, member):
        await deactivate_member(transaction, member)
        erase_account(transaction, member)
        return

    if not request.delete_workspace:
        message = "the only member must set deleteWorkspace"
        raise ConflictError("only_member", message, field="deleteWorkspace")
    transaction.disconnected_member_ids.add(member.id)
    await delete_workspace(transaction)


async def delete_workspace(transaction: Transaction) -> None:
    """Delete every row by cascade. A job deletes the files, so a crash cannot leave them behind."""
    workspace_id = transaction.workspace.id
    await transaction.session.exec(delete(Workspace).where(col(Workspace.id) == workspace_id))
    transaction.session.add(DeletedWorkspace(id=workspace_id))
    transaction.job_names.add(FILE_DELETION_JOB_NAME)


async def delete_workspace_files(context: AppContext) -> None:
    async with context.open_session() as session:
        statement = select(DeletedWorkspace).with_for_update(skip_locked=True)
        for workspace in (await session.exec(statement)).all():
            directory = context.settings.storage_directory / str(workspace.id)
            with suppress(FileNotFoundError):
                await asyncio.to_thread(shutil.rmtree, directory)
            await session.delete(workspace)
        await session.commit()
