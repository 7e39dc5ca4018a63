from kitcall.accounts.models import Workspace
from kitcall.accounts.schemas import WorkspacePublic
from kitcall.team.schemas import WorkspaceUpdate
from kitcall.writes.transaction import Transaction


async def update_workspace(transaction: Transaction, request: WorkspaceUpdate) -> WorkspacePublic:
    workspace = transaction.workspace
    # The row was read before the lock was held.
    await transaction.session.refresh(workspace)
    workspace.sqlmodel_update(request.get_changes())
    transaction.mark_changed(Workspace, [workspace.id])
    return WorkspacePublic.model_validate(workspace)
