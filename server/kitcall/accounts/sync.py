from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member, Workspace
from kitcall.accounts.schemas import MemberPublic, WorkspacePublic
from kitcall.sync.types import IdQuery, SyncedType


async def load_workspace(
    session: AsyncSession, workspace_id: UUID, record_ids: IdQuery
) -> Sequence[WorkspacePublic]:
    return [WorkspacePublic.model_validate(await session.get_one(Workspace, workspace_id))]


SYNCED_TYPES = [
    SyncedType("workspaces", "workspace.updated", Workspace, WorkspacePublic, load=load_workspace),
    SyncedType("members", "member.updated", Member, MemberPublic),
]
