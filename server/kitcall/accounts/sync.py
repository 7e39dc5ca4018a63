from kitcall.accounts.models import Member, Workspace
from kitcall.accounts.schemas import MemberPublic, WorkspacePublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType("workspaces", "workspace.updated", Workspace, WorkspacePublic),
    SyncedType("members", "member.updated", Member, MemberPublic),
]
