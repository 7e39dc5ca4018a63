from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.checkouts.models import Checkout
from kitcall.checkouts.open_lines import IS_OPEN_LINE
from kitcall.core.pagination import Page, PageRequest, fetch_page, fetch_rows
from kitcall.core.rows import convert_rows
from kitcall.team.models import Invitation
from kitcall.team.schemas import InvitationPublic, TeamMember

COUNT_HELD_ITEMS = (
    select(Checkout.assignee_id, func.count())
    .where(IS_OPEN_LINE, Checkout.workspace_id == bindparam("workspace_id"))
    .group_by(col(Checkout.assignee_id))
)


async def list_members(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[TeamMember]:
    statement = select(Member).where(Member.workspace_id == workspace_id)
    members, next_cursor = await fetch_rows(
        session, statement, page_request, sort_fields=("name", "id")
    )
    count_rows = await session.exec(COUNT_HELD_ITEMS, params={"workspace_id": workspace_id})
    counts = dict(count_rows.all())
    rows = [{**member, "held_item_count": counts.get(member["id"], 0)} for member in members]
    return Page(results=convert_rows(TeamMember, rows), next_cursor=next_cursor)


async def list_invitations(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[InvitationPublic]:
    statement = select(Invitation).where(Invitation.workspace_id == workspace_id)
    return await fetch_page(
        session, statement, InvitationPublic, page_request, sort_fields=("email",)
    )
