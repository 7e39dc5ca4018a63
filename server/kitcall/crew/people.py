"""Look-ups over members and outside crew together."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.errors import NotFoundError
from kitcall.core.records import get_existing_ids
from kitcall.crew.models import OutsideCrew, PersonType
from kitcall.writes.transaction import Transaction


async def get_person_or_raise(
    transaction: Transaction, person_type: PersonType, person_id: UUID, *, field: str
) -> Member | OutsideCrew:
    """Return an active member or outside crew of the workspace, for the request field `field`."""
    if person_type is PersonType.CREW:
        return await transaction.get_record_or_raise(OutsideCrew, person_id, field=field)

    member = await transaction.session.get(Member, person_id)
    if member is None or member.workspace_id != transaction.workspace.id or not member.is_active:
        raise NotFoundError("Member", person_id, field=field)
    return member


async def get_person_names(
    session: AsyncSession, workspace_id: UUID, person_ids: Collection[UUID]
) -> dict[UUID, str]:
    names: dict[UUID, str] = {}
    if not person_ids:
        return names
    for model in (Member, OutsideCrew):
        statement = select(model.id, model.name).where(
            model.workspace_id == workspace_id, col(model.id).in_(person_ids)
        )
        names.update((await session.exec(statement)).all())
    return names


async def get_active_person_ids(
    session: AsyncSession, workspace_id: UUID, person_ids: Collection[UUID]
) -> set[UUID]:
    """Return the subset of `person_ids` that are active members or outside crew."""
    select_members = select(Member.id).where(
        Member.workspace_id == workspace_id, col(Member.id).in_(person_ids), col(Member.is_active)
    )
    member_ids = set(await session.exec(select_members))
    return member_ids | await get_existing_ids(session, OutsideCrew, workspace_id, person_ids)
