from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from kitcall.core.fields import Name, limit_line
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.lockbox.models import LockboxDocKind

# Base64 of a 12-byte IV, a 32-byte encrypted key and a 16-byte tag. A bare key does not match.
WrappedKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{80}$", max_length=80)]
# Base64 of 12 bytes.
InitializationVector = Annotated[
    str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{16}$", max_length=16)
]


class LockboxKeyCreate(CreateModel):
    wrapped_key: WrappedKey


class LockboxKeyUpdate(ApiModel):
    wrapped_key: WrappedKey
    previous_wrapped_key: WrappedKey = Field(description="The value that this request replaces.")


class LockboxKeyPublic(ApiModel):
    id: UUID
    wrapped_key: str
    updated_at: datetime


class LockboxDocCreate(CreateModel):
    title: Name
    kind: LockboxDocKind = LockboxDocKind.DOCUMENT
    file_name: Annotated[str, limit_line(255, min_length=1)]
    mime_type: Annotated[str, limit_line(255, min_length=1)] = "application/octet-stream"
    iv: InitializationVector
    key_id: UUID = Field(description="The workspace key that wraps `wrappedKey`.")
    wrapped_key: WrappedKey
    ciphertext: UploadFile = Field(description="AES-256-GCM output with its tag; at most 25 MB.")


class LockboxDocUpdate(UpdateModel):
    title: Name = OMITTED
    kind: LockboxDocKind = OMITTED


class LockboxDocPublic(ApiModel):
    id: UUID
    title: str
    kind: LockboxDocKind
    file_name: str
    mime_type: str
    byte_count: int
    iv: str
    wrapped_key: str
    uploaded_by: UUID
    created_at: datetime


class ShareLinkPublic(ApiModel):
    id: UUID
    doc_id: UUID
    expires_at: datetime
    revoked: bool
    created_by: UUID
    created_at: datetime


class ShareLinkCreated(ShareLinkPublic):
    token: str = Field(description="Returned only once.")
    url: str = Field(description="The client appends `&key=` and the document key in base64url.")


class ShareRequest(ApiModel):
    token: Annotated[str, limit_line(100)]


class SharedDocument(ApiModel):
    """What the holder of a share link may know."""

    workspace_name: str
    title: str
    file_name: str
    byte_count: int
    iv: str
    expires_at: datetime
