from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from kitcall.accounts.models import Role
from kitcall.core.fields import Currency, Email, Line, Name, TimeZone, limit_line
from kitcall.core.schemas import OMITTED, ApiModel, UpdateModel

Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]
Token = Annotated[str, limit_line(500, min_length=1)]


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword
    workspace_name: Name
    name: Name | None = None
    time_zone: TimeZone = "UTC"
    currency: Currency = "USD"


class LoginRequest(ApiModel):
    email: Email
    password: Password


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordReset(ApiModel):
    token: Token
    password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class ProfileUpdate(UpdateModel):
    name: Name = OMITTED
    job_title: Line | None = None


class AccountDeletion(ApiModel):
    password: Password
    # The only active member must set this, because the workspace is deleted with the account.
    delete_workspace: bool = False


class AccessToken(ApiModel):
    access_token: str


class WorkspacePublic(ApiModel):
    id: UUID
    name: str
    time_zone: str
    currency: str
    created_at: datetime


class MemberPublic(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    email: str
    role: Role
    job_title: str | None
    is_active: bool


class Profile(MemberPublic):
    workspace: WorkspacePublic
    # The base address of label links and of the web workspace.
    public_url: str
