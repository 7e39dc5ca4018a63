from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.fields import SearchQuery
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.core.rows import convert_rows
from kitcall.items import (
    cases,
    copies,
    history,
    identifiers,
    label_page,
    retirement,
    search,
    service,
)
from kitcall.items.filters import build_item_filter
from kitcall.items.models import Item, ItemStatus
from kitcall.items.schemas import (
    CaseContentsChange,
    ItemCodeChange,
    ItemCopiesCreate,
    ItemCopiesPublic,
    ItemCreate,
    ItemEventPublic,
    ItemPublic,
    ItemUpdate,
    NfcLink,
)
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["items"])
router.include_router(label_page.router)


@router.get("/items")
async def list_items(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    query: Annotated[SearchQuery, Query()] = "",
    status: ItemStatus | Literal[""] = "",
    category: Annotated[SearchQuery, Query()] = "",
) -> Page[ItemPublic]:
    """By name, with names that start with the first term first. An empty filter is ignored."""
    item_filter = build_item_filter(
        caller.workspace.id, query, status=status or None, category=category
    )
    rows, next_cursor = await search.search_items(
        session, ItemPublic, item_filter, page_request, query=query
    )
    return Page(results=convert_rows(ItemPublic, rows), next_cursor=next_cursor)


@router.post("/items", status_code=201, response_model=ItemPublic)
async def create_item(body: ItemCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_item(transaction, body))


@router.get("/items/{item_id}")
async def get_item(item_id: UUID, caller: CallerDep, session: SessionDep) -> ItemPublic:
    item = await get_record_or_raise(session, Item, caller.workspace.id, item_id)
    return ItemPublic.model_validate(item)


@router.put("/items/{item_id}", response_model=ItemPublic)
async def update_item(item_id: UUID, body: ItemUpdate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.update_item(transaction, item_id, body))


@router.delete("/items/{item_id}", status_code=204)
async def delete_item(item_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_item(transaction, item_id))


@router.get("/items/{item_id}/history")
async def list_item_events(
    item_id: UUID, caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[ItemEventPublic]:
    return await history.list_item_events(session, caller.workspace.id, item_id, page_request)


@router.post("/items/{item_id}/codes", response_model=ItemPublic)
async def add_item_code(item_id: UUID, body: ItemCodeChange, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: identifiers.add_code(transaction, item_id, body.code)
    )


@router.post("/items/{item_id}/codes/remove", response_model=ItemPublic)
async def remove_item_code(item_id: UUID, body: ItemCodeChange, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: identifiers.remove_code(transaction, item_id, body.code)
    )


@router.put("/items/{item_id}/nfc-tag", response_model=ItemPublic)
async def link_nfc_tag(item_id: UUID, body: NfcLink, writer: WriterDep) -> Response:
    """An item that had this UID loses it."""
    return await writer.run(
        lambda transaction: identifiers.link_nfc_tag(transaction, item_id, body.uid)
    )


@router.delete("/items/{item_id}/nfc-tag", response_model=ItemPublic)
async def unlink_nfc_tag(item_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: identifiers.unlink_nfc_tag(transaction, item_id))


@router.post("/items/{item_id}/contents", status_code=204)
async def change_case_contents(
    item_id: UUID, body: CaseContentsChange, writer: WriterDep
) -> Response:
    return await writer.run(lambda transaction: cases.change_contents(transaction, item_id, body))


@router.post("/items/{item_id}/copies", status_code=201, response_model=ItemCopiesPublic)
async def create_item_copies(item_id: UUID, body: ItemCopiesCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: copies.create_copies(transaction, item_id, body))


@router.post("/items/{item_id}/retire", response_model=ItemPublic)
async def retire_item(item_id: UUID, writer: WriterDep) -> Response:
    """An item that is checked out can be retired only by an admin, once it is reported missing."""
    return await writer.run(lambda transaction: retirement.retire_item(transaction, item_id))


@router.post("/items/{item_id}/restore", response_model=ItemPublic)
async def restore_item(item_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: retirement.restore_item(transaction, item_id))
