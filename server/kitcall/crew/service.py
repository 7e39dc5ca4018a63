from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.checkouts.models import Checkout
from kitcall.checkouts.open_lines import IS_OPEN_CHECKOUT
from kitcall.core.errors import ConflictError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.crew.models import OutsideCrew
from kitcall.crew.schemas import OutsideCrewCreate, OutsideCrewPublic, OutsideCrewUpdate
from kitcall.shoots.service import remove_person_from_shoots
from kitcall.writes.transaction import Transaction


async def list_outside_crew(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[OutsideCrewPublic]:
    statement = select(OutsideCrew).where(OutsideCrew.workspace_id == workspace_id)
    return await fetch_page(
        session, statement, OutsideCrewPublic, page_request, sort_fields=("name", "id")
    )


async def create_outside_crew(
    transaction: Transaction, request: OutsideCrewCreate
) -> OutsideCrewPublic:
    person = OutsideCrew(workspace_id=transaction.workspace.id, **request.get_values())
    await transaction.insert_record(person)
    return OutsideCrewPublic.model_validate(person)


async def update_outside_crew(
    transaction: Transaction, crew_id: UUID, request: OutsideCrewUpdate
) -> OutsideCrewPublic:
    person = await transaction.get_record_or_raise(OutsideCrew, crew_id)
    person.sqlmodel_update(request.get_changes())
    transaction.save_record(person)
    return OutsideCrewPublic.model_validate(person)


async def delete_outside_crew(transaction: Transaction, crew_id: UUID) -> None:
    """Delete a person who holds nothing. Item history keeps their name."""
    person = await transaction.get_record_or_raise(OutsideCrew, crew_id)
    select_open_checkouts = select(Checkout.id).where(
        Checkout.workspace_id == person.workspace_id,
        IS_OPEN_CHECKOUT,
        Checkout.assignee_id == person.id,
    )
    if (await transaction.session.exec(select_open_checkouts.limit(1))).first():
        raise ConflictError("crew_holds_items", f"outside crew {crew_id} holds items")
    await remove_person_from_shoots(transaction, person.id)
    await transaction.delete_record(person)
