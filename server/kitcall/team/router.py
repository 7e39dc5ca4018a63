from fastapi import APIRouter, Response

from kitcall.accounts.access import issue_access_token
from kitcall.accounts.dependencies import ADMIN_ONLY
from kitcall.accounts.manager import hash_password
from kitcall.accounts.models import Workspace
from kitcall.accounts.schemas import AccessToken
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.team import invitations
from kitcall.team.schemas import InvitationAcceptance, InvitationCreate, InvitationWithToken
from kitcall.writes.lifecycle import begin_write, commit_write
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["team"])


@router.post(
    "/invitations", status_code=201, response_model=InvitationWithToken, dependencies=ADMIN_ONLY
)
async def create_invitation(
    body: InvitationCreate, writer: WriterDep, context: ContextDep
) -> Response:
    return await writer.run(
        lambda transaction: invitations.create_invitation(transaction, context.settings, body),
        has_secret_response=True,
    )


@router.post("/auth/accept-invitation", status_code=201)
async def accept_invitation(
    body: InvitationAcceptance, session: SessionDep, context: ContextDep
) -> AccessToken:
    invitation = await invitations.get_valid_invitation(session, body.token)
    hashed_password = await hash_password(body.password)
    workspace = await session.get_one(Workspace, invitation.workspace_id)
    transaction = await begin_write(session, workspace)
    member = await invitations.accept_invitation(transaction, body, hashed_password)
    await commit_write(context, transaction)
    return issue_access_token(context.settings, member)
