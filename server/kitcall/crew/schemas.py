from uuid import UUID

from pydantic import Field

from kitcall.accounts.models import Role
from kitcall.core.fields import Email, Line, Name, Phone
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.crew.models import PersonType


class OutsideCrewDetails(ApiModel):
    company: Line | None = None
    job_title: Line | None = None
    phone: Phone | None = None
    email: Email | None = None


class OutsideCrewCreate(CreateModel, OutsideCrewDetails):
    name: Name


class OutsideCrewUpdate(UpdateModel, OutsideCrewDetails):
    name: Name = OMITTED


class OutsideCrewPublic(ApiModel):
    id: UUID
    name: str
    company: str | None
    job_title: str | None
    phone: str | None
    email: str | None


class PersonPublic(ApiModel):
    """A member or outside crew."""

    id: UUID
    type: PersonType
    name: str
    role: Role | None = Field(description="Null for outside crew.")
    job_title: str | None
    company: str | None
    phone: str | None
    email: str | None
