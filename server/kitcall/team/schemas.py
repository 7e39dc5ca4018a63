from datetime import datetime
from typing import Annotated
from uuid import UUID

from kitcall.accounts.models import Role
from kitcall.accounts.schemas import NewPassword
from kitcall.core.fields import Email, Name, limit_line
from kitcall.core.schemas import ApiModel

Token = Annotated[str, limit_line(200, min_length=1)]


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


class InvitationAcceptance(ApiModel):
    token: Token
    name: Name
    password: NewPassword
