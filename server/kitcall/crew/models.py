from enum import StrEnum, auto

from sqlalchemy import Index

from kitcall.core.models import WorkspaceRecord


class PersonType(StrEnum):
    MEMBER = auto()
    CREW = auto()


class OutsideCrew(WorkspaceRecord, table=True):
    """A person without a login, to whom gear can be checked out."""

    __tablename__ = "outside_crew"
    __table_args__ = (Index(None, "workspace_id", "name", "id"),)

    name: str
    company: str | None = None
    job_title: str | None = None
    phone: str | None = None
    email: str | None = None
