from typing import Annotated
from uuid import UUID

from kitcall.core.fields import Email, Name, Phone, Text, limit_text
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel

Address = Annotated[str, limit_text(500)]


class CustomerDetails(ApiModel):
    email: Email | None = None
    phone: Phone | None = None
    address: Address | None = None
    notes: Text | None = None


class CustomerCreate(CreateModel, CustomerDetails):
    name: Name


class CustomerUpdate(UpdateModel, CustomerDetails):
    name: Name = OMITTED


class CustomerPublic(ApiModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    address: str | None
    notes: str | None
