from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Response, UploadFile
from fastapi.responses import FileResponse

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import ContextDep
from kitcall.core.errors import NotFoundError
from kitcall.items.schemas import ItemPublic
from kitcall.photos import service
from kitcall.photos.storage import PhotoSize, get_photo_path, store_photo
from kitcall.repairs.schemas import TicketPublic
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["photos"])

PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.put("/items/{item_id}/photo", response_model=ItemPublic)
async def upload_item_photo(
    item_id: UUID, file: UploadFile, context: ContextDep, writer: WriterDep
) -> Response:
    """`file` is a JPEG, PNG or WebP image of at most 20 MB."""
    photo_url = await store_photo(context.settings, writer.caller.workspace.id, file)
    return await writer.run(
        lambda transaction: service.set_item_photo(transaction, item_id, photo_url),
        upload_fingerprint=photo_url.encode(),
    )


@router.delete("/items/{item_id}/photo", response_model=ItemPublic)
async def remove_item_photo(item_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.set_item_photo(transaction, item_id, None))


@router.put("/tickets/{ticket_id}/photo", response_model=TicketPublic)
async def upload_ticket_photo(
    ticket_id: UUID, file: UploadFile, context: ContextDep, writer: WriterDep
) -> Response:
    """`file` is a JPEG, PNG or WebP image of at most 20 MB."""
    photo_url = await store_photo(context.settings, writer.caller.workspace.id, file)
    return await writer.run(
        lambda transaction: service.set_ticket_photo(transaction, ticket_id, photo_url),
        upload_fingerprint=photo_url.encode(),
    )


@router.delete("/tickets/{ticket_id}/photo", response_model=TicketPublic)
async def remove_ticket_photo(ticket_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(
        lambda transaction: service.set_ticket_photo(transaction, ticket_id, None)
    )


@router.get(
    "/photos/{photo_id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_photo(
    photo_id: UUID, caller: CallerDep, context: ContextDep, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    path = get_photo_path(context.settings, caller.workspace.id, photo_id, size)
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError("Photo", photo_id)
    return FileResponse(path, media_type="image/jpeg", headers=PHOTO_HEADERS)
