from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.responses import FileResponse

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.lockbox import documents, links
from kitcall.lockbox.blobs import BLOB_RESPONSES, build_blob_response, remove_blobs, store_blob
from kitcall.lockbox.models import LockboxDoc
from kitcall.lockbox.schemas import (
    LockboxDocCreate,
    LockboxDocPublic,
    LockboxDocUpdate,
    ShareLinkCreated,
    ShareLinkPublic,
)
from kitcall.writes.transaction import Transaction
from kitcall.writes.writer import WriterDep

router = APIRouter()


@router.get("/docs")
async def list_lockbox_docs(
    caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[LockboxDocPublic]:
    return await documents.list_documents(session, caller.workspace.id, page_request)


@router.post("/docs", status_code=201, response_model=LockboxDocPublic)
async def create_lockbox_doc(
    body: Annotated[LockboxDocCreate, Form(media_type="multipart/form-data")],
    context: ContextDep,
    writer: WriterDep,
) -> Response:
    blob = await store_blob(context.settings, writer.caller.workspace.id, body.ciphertext)
    fields = body.model_dump_json(exclude={"ciphertext", "id"})
    # The blob stays unused if the request is refused or is a replay.
    unused_paths = [blob.path]

    async def insert_row(transaction: Transaction) -> LockboxDocPublic:
        doc = await documents.create_document(transaction, body, blob)
        unused_paths.clear()
        return doc

    try:
        return await writer.run(insert_row, upload_fingerprint=fields.encode() + blob.digest)
    finally:
        await remove_blobs(context.settings, unused_paths)


@router.get("/docs/{doc_id}")
async def get_lockbox_doc(doc_id: UUID, caller: CallerDep, session: SessionDep) -> LockboxDocPublic:
    doc = await get_record_or_raise(session, LockboxDoc, caller.workspace.id, doc_id)
    return LockboxDocPublic.model_validate(doc)


@router.get("/docs/{doc_id}/ciphertext", response_class=FileResponse, responses=BLOB_RESPONSES)
async def get_lockbox_ciphertext(
    doc_id: UUID, caller: CallerDep, session: SessionDep, context: ContextDep
) -> FileResponse:
    doc = await get_record_or_raise(session, LockboxDoc, caller.workspace.id, doc_id)
    return await build_blob_response(context.settings, doc)


@router.put("/docs/{doc_id}", response_model=LockboxDocPublic)
async def update_lockbox_doc(doc_id: UUID, body: LockboxDocUpdate, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: documents.update_document(transaction, doc_id, body)
    )


@router.delete("/docs/{doc_id}", status_code=204)
async def delete_lockbox_doc(doc_id: UUID, context: ContextDep, writer: WriterDep) -> Response:
    blob_paths: list[str] = []

    async def delete_rows(transaction: Transaction) -> None:
        blob_paths.extend(await documents.delete_documents(transaction, doc_id))

    response = await writer.run(delete_rows)
    await remove_blobs(context.settings, blob_paths)
    return response


@router.get("/docs/{doc_id}/links")
async def list_share_links(
    doc_id: UUID, caller: CallerDep, session: SessionDep, page_request: PageRequestDep
) -> Page[ShareLinkPublic]:
    return await links.list_links(session, caller.workspace.id, doc_id, page_request)


@router.post("/docs/{doc_id}/links", status_code=201, response_model=ShareLinkCreated)
async def create_share_link(doc_id: UUID, context: ContextDep, writer: WriterDep) -> Response:
    """The link expires after 7 days."""
    return await writer.run(
        lambda transaction: links.create_link(transaction, doc_id, context.settings.public_url),
        has_secret_response=True,
    )


@router.post("/links/{link_id}/revoke", response_model=ShareLinkPublic)
async def revoke_share_link(link_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: links.revoke_link(transaction, link_id))
