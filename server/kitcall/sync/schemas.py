"""A page of changes. Its records travel as columns, which halves the JSON and compresses better."""

from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, create_model

from kitcall.core.schemas import ApiModel
from kitcall.sync.registry import SYNCED_TYPES

ColumnsT = TypeVar("ColumnsT", bound=ApiModel)


class CollectionChanges(ApiModel, Generic[ColumnsT]):
    columns: ColumnsT = Field(description="One list for each field. An index is one record.")
    deleted_ids: list[UUID]


def create_columns_model(schema: type[ApiModel]) -> type[ApiModel]:
    """Return a model that has a list for each field of `schema`."""
    fields: dict[str, Any] = {
        name: list[field.annotation]  # type: ignore[name-defined]
        for name, field in schema.model_fields.items()
    }
    name = schema.__name__.removesuffix("Public") + "Columns"
    return create_model(name, __base__=ApiModel, **fields)


# One optional field for each synced type, so that the OpenAPI file types every collection.
CHANGE_FIELDS: dict[str, Any] = {
    synced_type.collection: (
        CollectionChanges[create_columns_model(synced_type.schema)],  # type: ignore[misc]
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
