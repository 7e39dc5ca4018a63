"""Photo files. The id derives from the content, so a repeated upload stores nothing new."""

import hashlib
import os
from enum import StrEnum, auto
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
import anyio
from fastapi import UploadFile

from kitcall.core.body_limit import MEBIBYTE
from kitcall.core.errors import TooLargeError
from kitcall.core.settings import Settings
from kitcall.photos.images import encode_photo

MAX_PHOTO_BYTES = 20 * MEBIBYTE
# Each image in progress can hold 50 MB.
ENCODING_THREAD_LIMITER = anyio.CapacityLimiter(1)


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


def get_photo_directory(settings: Settings, workspace_id: UUID) -> Path:
    return settings.storage_directory / str(workspace_id) / "photos"


def get_photo_path(settings: Settings, workspace_id: UUID, photo_id: UUID, size: PhotoSize) -> Path:
    return get_photo_directory(settings, workspace_id) / f"{photo_id}.{size}.jpg"


def build_photo_url(photo_id: UUID | str) -> str:
    """Return the value of `photoUrl`, which is relative to the API's address."""
    return f"/photos/{photo_id}"


async def store_photo(settings: Settings, workspace_id: UUID, upload: UploadFile) -> str:
    """Check, re-encode and store `upload`, and return its URL."""
    if (upload.size or 0) > MAX_PHOTO_BYTES:
        message = f"file exceeds {MAX_PHOTO_BYTES} bytes"
        raise TooLargeError("photo_too_large", message, field="file")
    photo = await anyio.to_thread.run_sync(
        encode_photo, upload.file, limiter=ENCODING_THREAD_LIMITER
    )
    photo_id = UUID(bytes=hashlib.sha256(photo.full).digest()[:16], version=4)
    for size, content in ((PhotoSize.FULL, photo.full), (PhotoSize.THUMBNAIL, photo.thumbnail)):
        await write_file_atomically(get_photo_path(settings, workspace_id, photo_id, size), content)
    return build_photo_url(photo_id)


async def write_file_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
        # The phone deletes its copy once the upload is acknowledged.
        await file.flush()
        await anyio.to_thread.run_sync(os.fsync, file.fileno())
    await aiofiles.os.replace(temporary_path, path)
