from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.clock import get_today
from kitcall.core.errors import InvalidInputError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.parcels.mail import enqueue_late_mail, enqueue_status_mail
from kitcall.parcels.models import Parcel, ParcelStatus
from kitcall.parcels.schemas import ParcelCreate, ParcelPublic, ParcelUpdate
from kitcall.writes.transaction import Transaction


async def list_parcels(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[ParcelPublic]:
    return await fetch_page(
        session,
        select(Parcel).where(Parcel.workspace_id == workspace_id),
        ParcelPublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
    )


async def create_parcel(transaction: Transaction, request: ParcelCreate) -> ParcelPublic:
    parcel = Parcel(
        workspace_id=transaction.workspace.id,
        created_at=transaction.occurred_at,
        **request.get_values(),
    )
    check_transit_window(parcel)
    await transaction.insert_record(parcel)
    refresh_late_flag(transaction, parcel)
    return ParcelPublic.model_validate(parcel)


async def update_parcel(
    transaction: Transaction, parcel_id: UUID, request: ParcelUpdate
) -> ParcelPublic:
    parcel = await transaction.get_record_or_raise(Parcel, parcel_id)
    previous_status = parcel.status
    parcel.sqlmodel_update(request.get_changes())
    check_transit_window(parcel)
    transaction.save_record(parcel)
    if parcel.status is not previous_status:
        enqueue_status_mail(transaction, parcel)
    refresh_late_flag(transaction, parcel)
    return ParcelPublic.model_validate(parcel)


async def delete_parcel(transaction: Transaction, parcel_id: UUID) -> None:
    await transaction.delete_record(await transaction.get_record_or_raise(Parcel, parcel_id))


def check_transit_window(parcel: Parcel) -> None:
    if parcel.transit_to < parcel.transit_from:
        message = f"transitTo {parcel.transit_to} is before transitFrom {parcel.transit_from}"
        raise InvalidInputError("end_before_start", message, field="transitTo")


def refresh_late_flag(transaction: Transaction, parcel: Parcel) -> None:
    """Update `is_late` for today in the workspace's time zone, and mail if it becomes True."""
    today = get_today(transaction.workspace.time_zone)
    is_late = parcel.status is ParcelStatus.IN_TRANSIT and parcel.transit_to < today
    if is_late == parcel.is_late:
        return
    parcel.is_late = is_late
    transaction.save_record(parcel)
    if is_late:
        enqueue_late_mail(transaction, parcel)
