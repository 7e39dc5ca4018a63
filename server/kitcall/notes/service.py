from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kitcall.core.errors import ForbiddenError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.records import get_record_or_raise
from kitcall.items.models import Item
from kitcall.notes.models import GearNote
from kitcall.notes.schemas import GearNoteCreate, GearNotePublic
from kitcall.writes.transaction import Transaction


def select_item_notes(workspace_id: UUID, item_id: UUID) -> SelectOfScalar[GearNote]:
    return select(GearNote).where(
        GearNote.workspace_id == workspace_id, GearNote.item_id == item_id
    )


async def list_notes(
    session: AsyncSession, workspace_id: UUID, item_id: UUID, page_request: PageRequest
) -> Page[GearNotePublic]:
    """Return the item's notes, newest first."""
    await get_record_or_raise(session, Item, workspace_id, item_id)
    return await fetch_page(
        session,
        select_item_notes(workspace_id, item_id),
        GearNotePublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
    )


async def create_note(
    transaction: Transaction, item_id: UUID, request: GearNoteCreate
) -> GearNotePublic:
    item = await transaction.get_record_or_raise(Item, item_id)
    note = GearNote(
        workspace_id=item.workspace_id,
        item_id=item.id,
        author_id=transaction.member.id,
        created_at=transaction.occurred_at,
        **request.get_values(),
    )
    await transaction.insert_record(note)
    return GearNotePublic.model_validate(note)


async def delete_note(transaction: Transaction, note_id: UUID) -> None:
    note = await transaction.get_record_or_raise(GearNote, note_id)
    if note.author_id != transaction.member.id and not transaction.member.is_admin:
        message = f"only its author or an admin can delete note {note_id}"
        raise ForbiddenError("admin_required", message)
    await transaction.delete_record(note)


async def delete_item_notes(transaction: Transaction, item_id: UUID) -> None:
    statement = select_item_notes(transaction.workspace.id, item_id)
    for note in (await transaction.session.exec(statement)).all():
        await transaction.delete_record(note)
