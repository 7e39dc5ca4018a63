"""A wrapped key counts as a secret response: a stored copy would outlive its recovery code."""

from uuid import UUID

from fastapi import APIRouter, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import ContextDep, SessionDep
from kitcall.core.pagination import Page
from kitcall.lockbox import keys
from kitcall.lockbox.blobs import remove_blobs
from kitcall.lockbox.schemas import LockboxKeyCreate, LockboxKeyPublic, LockboxKeyUpdate
from kitcall.writes.transaction import Transaction
from kitcall.writes.writer import WriterDep

router = APIRouter()


@router.get("/keys")
async def list_lockbox_keys(caller: CallerDep, session: SessionDep) -> Page[LockboxKeyPublic]:
    """The list is empty before set-up, and has one key afterwards."""
    key = await keys.get_key(session, caller.workspace.id)
    return Page(results=[LockboxKeyPublic.model_validate(key)] if key else [], next_cursor=None)


@router.post("/keys", status_code=201, response_model=LockboxKeyPublic)
async def create_lockbox_key(body: LockboxKeyCreate, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: keys.create_key(transaction, body), has_secret_response=True
    )


@router.put("/keys/{key_id}", response_model=LockboxKeyPublic)
async def rewrap_lockbox_key(key_id: UUID, body: LockboxKeyUpdate, writer: WriterDep) -> Response:
    """Store the same key, wrapped by a new recovery code."""
    return await writer.run(
        lambda transaction: keys.rewrap_key(transaction, key_id, body), has_secret_response=True
    )


@router.delete("/keys/{key_id}", status_code=204)
async def delete_lockbox_key(key_id: UUID, context: ContextDep, writer: WriterDep) -> Response:
    """Reset the Lockbox: delete the key, every document and every share link."""
    blob_paths: list[str] = []

    async def delete_rows(transaction: Transaction) -> None:
        blob_paths.extend(await keys.delete_key(transaction, key_id))

    response = await writer.run(delete_rows)
    await remove_blobs(context.settings, blob_paths)
    return response
