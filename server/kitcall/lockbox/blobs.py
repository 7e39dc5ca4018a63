"""Ciphertext files, under the storage directory."""

import hashlib
import os
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
import anyio
from fastapi import UploadFile
from fastapi.responses import FileResponse

from kitcall.core.body_limit import MEBIBYTE
from kitcall.core.errors import InvalidInputError, NotFoundError, TooLargeError
from kitcall.core.settings import Settings
from kitcall.lockbox.models import LockboxDoc

MAX_DOCUMENT_BYTES = 25 * MEBIBYTE
TAG_BYTES = 16

BLOB_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"application/octet-stream": {}}}
}
BLOB_HEADERS = {
    "Cache-Control": "no-store",
    # Ciphertext does not compress; this makes the gzip middleware skip it.
    "Content-Encoding": "identity",
    "X-Content-Type-Options": "nosniff",
}


@dataclass(frozen=True)
class Blob:
    path: str
    plaintext_byte_count: int
    digest: bytes


def check_ciphertext_size(byte_count: int) -> None:
    if byte_count < TAG_BYTES:
        message = f"ciphertext is shorter than its {TAG_BYTES}-byte tag"
        raise InvalidInputError("invalid_input", message, field="ciphertext")
    if byte_count - TAG_BYTES > MAX_DOCUMENT_BYTES:
        message = f"the document exceeds {MAX_DOCUMENT_BYTES} bytes"
        raise TooLargeError("document_too_large", message, field="ciphertext")


async def store_blob(settings: Settings, workspace_id: UUID, upload: UploadFile) -> Blob:
    byte_count = upload.size or 0
    check_ciphertext_size(byte_count)

    path = f"{workspace_id}/lockbox/{uuid4()}.bin"
    absolute_path = settings.storage_directory / path
    content_hash = hashlib.sha256()
    await aiofiles.os.makedirs(absolute_path.parent, exist_ok=True)
    async with aiofiles.open(absolute_path, "wb") as file:
        while chunk := await upload.read(MEBIBYTE):
            content_hash.update(chunk)
            await file.write(chunk)
        await file.flush()
        await anyio.to_thread.run_sync(os.fsync, file.fileno())
    return Blob(path, byte_count - TAG_BYTES, content_hash.digest())


async def remove_blobs(settings: Settings, paths: Iterable[str]) -> None:
    for path in paths:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(settings.storage_directory / path)


async def build_blob_response(settings: Settings, doc: LockboxDoc) -> FileResponse:
    path = settings.storage_directory / doc.encrypted_blob_path
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError("The file of LockboxDoc", doc.id)
    return FileResponse(path, media_type="application/octet-stream", headers=BLOB_HEADERS)
