from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.pagination import Page, PageRequest, fetch_page, fetch_rows
from kitcall.core.rows import convert_rows
from kitcall.items.counts import count_items_by_holder
from kitcall.team.models import Invitation
from kitcall.team.schemas import InvitationPublic, TeamMember


async def list_members(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[TeamMember]:
    statement = select(Member).where(Member.workspace_id == workspace_id)
    members, next_cursor = await fetch_rows(
        session, statement, page_request, sort_fields=("name", "id")
    )
    counts = await count_items_by_holder(session, workspace_id)
    rows = [{**member, "held_item_count": counts.get(member["id"], 0)} for member in members]
    return Page(results=convert_rows(TeamMember, rows), next_cursor=next_cursor)


async def list_invitations(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[InvitationPublic]:
    statement = select(Invitation).where(Invitation.workspace_id == workspace_id)
    return await fetch_page(
        session, statement, InvitationPublic, page_request, sort_fields=("email",)
    )
