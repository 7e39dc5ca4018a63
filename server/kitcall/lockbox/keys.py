from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.errors import ConflictError
from kitcall.lockbox.documents import delete_documents
from kitcall.lockbox.models import LockboxKey
from kitcall.lockbox.schemas import LockboxKeyCreate, LockboxKeyPublic, LockboxKeyUpdate
from kitcall.writes.transaction import Transaction


async def get_key(session: AsyncSession, workspace_id: UUID) -> LockboxKey | None:
    statement = select(LockboxKey).where(LockboxKey.workspace_id == workspace_id)
    return (await session.exec(statement)).first()


async def create_key(transaction: Transaction, request: LockboxKeyCreate) -> LockboxKeyPublic:
    """Store the first key. Sending the same key again succeeds, so a retry is safe."""
    key = await get_key(transaction.session, transaction.workspace.id)
    if key is None:
        key = LockboxKey(
            workspace_id=transaction.workspace.id,
            updated_at=transaction.occurred_at,
            **request.get_values(),
        )
        transaction.save_record(key)
    elif (key.id, key.wrapped_key) != (request.id, request.wrapped_key):
        raise ConflictError("lockbox_already_set_up", "the workspace already has a Lockbox key")
    return LockboxKeyPublic.model_validate(key)


async def rewrap_key(
    transaction: Transaction, key_id: UUID, request: LockboxKeyUpdate
) -> LockboxKeyPublic:
    """Replace the recovery code. Of two concurrent replacements, the second is refused."""
    key = await transaction.get_record_or_raise(LockboxKey, key_id)
    if key.wrapped_key not in (request.previous_wrapped_key, request.wrapped_key):
        message = "previousWrappedKey is not the stored value"
        raise ConflictError("recovery_code_changed", message, field="previousWrappedKey")
    key.wrapped_key = request.wrapped_key
    key.updated_at = transaction.occurred_at
    transaction.save_record(key)
    return LockboxKeyPublic.model_validate(key)


async def delete_key(transaction: Transaction, key_id: UUID) -> list[str]:
    """Delete the key and every document. Return the blob paths to remove after the commit."""
    key = await transaction.get_record_or_raise(LockboxKey, key_id)
    await transaction.delete_record(key)
    return await delete_documents(transaction)
