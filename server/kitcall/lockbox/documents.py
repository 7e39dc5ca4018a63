from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.errors import ConflictError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.lockbox.blobs import Blob
from kitcall.lockbox.models import LockboxDoc, LockboxKey, ShareLink
from kitcall.lockbox.schemas import LockboxDocCreate, LockboxDocPublic, LockboxDocUpdate
from kitcall.writes.transaction import Transaction


async def list_documents(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest
) -> Page[LockboxDocPublic]:
    statement = select(LockboxDoc).where(LockboxDoc.workspace_id == workspace_id)
    return await fetch_page(
        session,
        statement,
        LockboxDocPublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
    )


async def create_document(
    transaction: Transaction, request: LockboxDocCreate, blob: Blob
) -> LockboxDocPublic:
    # After a reset, a document under the previous key could never be decrypted.
    if await transaction.get_record(LockboxKey, request.key_id) is None:
        message = f"keyId {request.key_id} is not the workspace's Lockbox key"
        raise ConflictError("lockbox_key_changed", message, field="keyId")

    doc = LockboxDoc(
        workspace_id=transaction.workspace.id,
        byte_count=blob.plaintext_byte_count,
        encrypted_blob_path=blob.path,
        uploaded_by=transaction.member.id,
        created_at=transaction.occurred_at,
        **request.model_dump(by_alias=False, exclude={"ciphertext", "key_id"}),
    )
    await transaction.insert_record(doc)
    return LockboxDocPublic.model_validate(doc)


async def update_document(
    transaction: Transaction, doc_id: UUID, request: LockboxDocUpdate
) -> LockboxDocPublic:
    doc = await transaction.get_record_or_raise(LockboxDoc, doc_id)
    doc.sqlmodel_update(request.get_changes())
    transaction.save_record(doc)
    return LockboxDocPublic.model_validate(doc)


async def delete_documents(transaction: Transaction, doc_id: UUID | None = None) -> list[str]:
    """Delete one document with its links, or all without `doc_id`.

    Return the blob paths to remove after the commit.
    """
    delete_links = delete(ShareLink).where(col(ShareLink.workspace_id) == transaction.workspace.id)
    delete_docs = delete(LockboxDoc).where(col(LockboxDoc.workspace_id) == transaction.workspace.id)
    if doc_id is not None:
        await transaction.get_record_or_raise(LockboxDoc, doc_id)
        delete_links = delete_links.where(col(ShareLink.doc_id) == doc_id)
        delete_docs = delete_docs.where(col(LockboxDoc.id) == doc_id)

    links = await transaction.session.exec(delete_links.returning(col(ShareLink.id)))
    transaction.mark_deleted(ShareLink, links.scalars())
    docs = await transaction.session.exec(
        delete_docs.returning(col(LockboxDoc.id), col(LockboxDoc.encrypted_blob_path))
    )
    paths_by_id: dict[UUID, str] = dict(docs.all())
    transaction.mark_deleted(LockboxDoc, paths_by_id)
    return list(paths_by_id.values())
