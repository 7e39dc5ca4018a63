from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import WorkspaceRecord, build_enum_type


class ParcelDirection(StrEnum):
    IN = auto()
    OUT = auto()


class ParcelStatus(StrEnum):
    CREATED = auto()
    IN_TRANSIT = auto()
    DELIVERED = auto()
    EXCEPTION = auto()


class Parcel(WorkspaceRecord, table=True):
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        # For the job that looks for late parcels in every workspace.
        Index(None, "status", "is_late", "transit_to"),
    )

    tracking_no: str
    carrier: str
    contents: str
    direction: ParcelDirection = Field(sa_type=build_enum_type(ParcelDirection))
    transit_from: date
    transit_to: date
    status: ParcelStatus = Field(sa_type=build_enum_type(ParcelStatus))
    notify_email: str | None = None
    # Stored, so that each change from False to True sends exactly one mail.
    is_late: bool = False
    created_at: datetime
