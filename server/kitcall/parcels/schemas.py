from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from kitcall.core.fields import CalendarDate, Email, Line, limit_line
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.parcels.models import ParcelDirection, ParcelStatus

TrackingNumber = Annotated[str, limit_line(100, min_length=1)]


class ParcelDetails(ApiModel):
    carrier: Line = ""
    contents: Line = ""
    status: ParcelStatus = ParcelStatus.CREATED
    notify_email: Email | None = None


class ParcelCreate(CreateModel, ParcelDetails):
    tracking_no: TrackingNumber
    direction: ParcelDirection
    transit_from: CalendarDate
    transit_to: CalendarDate


class ParcelUpdate(UpdateModel, ParcelDetails):
    tracking_no: TrackingNumber = OMITTED
    direction: ParcelDirection = OMITTED
    transit_from: CalendarDate = OMITTED
    transit_to: CalendarDate = OMITTED


class ParcelPublic(ApiModel):
    id: UUID
    tracking_no: str
    carrier: str
    contents: str
    direction: ParcelDirection
    transit_from: date
    transit_to: date
    status: ParcelStatus
    notify_email: str | None
    is_late: bool
    created_at: datetime
