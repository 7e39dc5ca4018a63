from datetime import datetime
from uuid import UUID

from kitcall.accounts.models import Role
from kitcall.accounts.schemas import MemberPublic, NewPassword, Token
from kitcall.core.fields import Currency, Email, Name, TimeZone
from kitcall.core.schemas import OMITTED, ApiModel, UpdateModel


class InvitationCreate(ApiModel):
    email: Email
    role: Role = Role.MEMBER
    # False if the admin passes the link on by other means.
    send_mail: bool = True


class InvitationPublic(ApiModel):
    id: UUID
    email: str
    role: Role
    created_at: datetime
    expires_at: datetime


class InvitationWithToken(InvitationPublic):
    token: str
    url: str


class InvitationToken(ApiModel):
    token: Token


class InvitationPreview(ApiModel):
    email: str
    role: Role
    workspace_name: str
    inviter_name: str


class InvitationAcceptance(InvitationToken):
    name: Name
    password: NewPassword


class TeamMember(MemberPublic):
    is_deleted: bool
    held_item_count: int


class RoleUpdate(ApiModel):
    role: Role


class WorkspaceUpdate(UpdateModel):
    name: Name = OMITTED
    time_zone: TimeZone = OMITTED
    currency: Currency = OMITTED
