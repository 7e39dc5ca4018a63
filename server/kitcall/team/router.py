from uuid import UUID

from fastapi import APIRouter, Response
from limits import RateLimitItemPerDay

from kitcall.accounts.access import issue_access_token
from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.accounts.manager import hash_password
from kitcall.accounts.models import Workspace
from kitcall.accounts.schemas import AccessToken, MemberPublic, WorkspacePublic
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.team import invitations, members, queries, workspace
from kitcall.team.schemas import (
    InvitationAcceptance,
    InvitationCreate,
    InvitationPreview,
    InvitationPublic,
    InvitationToken,
    InvitationWithToken,
    RoleUpdate,
    TeamMember,
    WorkspaceUpdate,
)
from kitcall.writes.lifecycle import begin_write, commit_write
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["team"])

INVITATION_MAIL_LIMIT_PER_WORKSPACE = RateLimitItemPerDay(200)


@router.get("/invitations", dependencies=ADMIN_ONLY)
async def list_invitations(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[InvitationPublic]:
    """List the invitations that are neither accepted nor revoked, expired ones included."""
    return await queries.list_invitations(session, caller.workspace.id, page_request)


@router.post(
    "/invitations", status_code=201, response_model=InvitationWithToken, dependencies=ADMIN_ONLY
)
async def create_invitation(
    body: InvitationCreate, writer: WriterDep, context: ContextDep
) -> Response:
    if body.send_mail:
        await context.rate_limiter.count_attempt(
            INVITATION_MAIL_LIMIT_PER_WORKSPACE, "invite", str(writer.caller.workspace.id)
        )
    return await writer.run(
        lambda transaction: invitations.create_invitation(transaction, context.settings, body),
        has_secret_response=True,
    )


@router.delete("/invitations/{invitation_id}", status_code=204, dependencies=ADMIN_ONLY)
async def revoke_invitation(invitation_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: invitations.revoke_invitation(transaction, invitation_id)
    )


@router.post("/auth/preview-invitation")
async def preview_invitation(body: InvitationToken, session: SessionDep) -> InvitationPreview:
    """Describe an invitation without using it. This is a POST to keep the token out of logs."""
    return await invitations.preview_invitation(session, body.token)


@router.post("/auth/accept-invitation", status_code=201)
async def accept_invitation(
    body: InvitationAcceptance, session: SessionDep, context: ContextDep
) -> AccessToken:
    invitation = await invitations.get_valid_invitation(session, body.token)
    hashed_password = await hash_password(body.password)
    transaction = await begin_write(
        session, await session.get_one(Workspace, invitation.workspace_id)
    )
    member = await invitations.accept_invitation(transaction, body, hashed_password)
    await commit_write(context, transaction)
    return issue_access_token(context.settings, member)


@router.get("/members")
async def list_members(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[TeamMember]:
    """List the members by name, removed ones included."""
    return await queries.list_members(session, caller.workspace.id, page_request)


@router.put("/members/{member_id}", response_model=MemberPublic, dependencies=ADMIN_ONLY)
async def change_role(member_id: UUID, body: RoleUpdate, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: members.change_role(transaction, member_id, body.role)
    )


@router.delete("/members/{member_id}", status_code=204, dependencies=ADMIN_ONLY)
async def remove_member(member_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: members.remove_member(transaction, member_id))


@router.post("/members/{member_id}/restore", response_model=MemberPublic, dependencies=ADMIN_ONLY)
async def restore_member(member_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: members.restore_member(transaction, member_id))


@router.delete("/members/{member_id}/account", status_code=204, dependencies=ADMIN_ONLY)
async def delete_removed_account(member_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: members.delete_removed_account(transaction, member_id)
    )


@router.put("/workspace", response_model=WorkspacePublic, dependencies=ADMIN_ONLY)
async def update_workspace(body: WorkspaceUpdate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: workspace.update_workspace(transaction, body))
