from typing import Any, Generic
from uuid import UUID

from pydantic import Field, create_model

from kitcall.core.rows import SchemaT
from kitcall.core.schemas import ApiModel
from kitcall.sync.registry import SYNCED_TYPES


class CollectionChanges(ApiModel, Generic[SchemaT]):
    records: list[SchemaT]
    deleted_ids: list[UUID]


# One optional field for each synced type, so that the OpenAPI file types every collection.
CHANGE_FIELDS: dict[str, Any] = {
    synced_type.collection: (
        CollectionChanges[synced_type.schema],  # type: ignore[name-defined]
        Field(default=None, exclude_if=lambda changes: changes is None),
    )
    for synced_type in SYNCED_TYPES
}
SyncChanges = create_model("SyncChanges", __base__=ApiModel, **CHANGE_FIELDS)


class SyncPage(ApiModel):
    changes: SyncChanges  # type: ignore[valid-type]
    cursor: str
    has_more: bool
    version: int = Field(description="The workspace version that the last page reaches.")
    total_count: int | None = Field(description="The record count, on a full pull's first page.")
