"""Shared id lists (a kit's items, a shoot's crew and kits), and the command that merges them."""

from collections.abc import Collection, Iterable
from typing import Any, Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement, String, cast

from kitcall.core.errors import InvalidInputError
from kitcall.core.schemas import ApiModel

MAX_CHANGE_COUNT = 2000


class IdListChange(ApiModel):
    """Ids to add and to remove. Changes from several clients merge in any order."""

    add: list[UUID] = Field(
        default=[], max_length=MAX_CHANGE_COUNT, description="An unknown id is skipped."
    )
    remove: list[UUID] = Field(default=[], max_length=MAX_CHANGE_COUNT)

    @model_validator(mode="after")
    def check_disjoint(self) -> Self:
        if set(self.add).intersection(self.remove):
            raise ValueError("an id is in both add and remove")
        return self


def parse_ids(stored_ids: Iterable[str]) -> list[UUID]:
    return [UUID(stored_id) for stored_id in stored_ids]


def build_replacement(current_ids: Collection[UUID], new_ids: list[UUID]) -> IdListChange:
    """Return the change that turns `current_ids` into `new_ids`."""
    return IdListChange(add=new_ids, remove=list(set(current_ids).difference(new_ids)))


def merge_ids(
    current_ids: Iterable[UUID],
    change: IdListChange,
    existing_ids: Collection[UUID],
    *,
    max_count: int,
    field: str,
) -> list[UUID]:
    """Apply `change` in order, without duplicates. Only ids of `existing_ids` are added."""
    removed_ids = set(change.remove)
    kept_ids = [id_ for id_ in current_ids if id_ not in removed_ids]
    added_ids = [id_ for id_ in change.add if id_ in existing_ids]
    merged_ids = list(dict.fromkeys([*kept_ids, *added_ids]))
    if len(merged_ids) > max_count:
        message = f"{field} would have {len(merged_ids)} ids; the limit is {max_count}"
        raise InvalidInputError("list_too_long", message, field=field)
    return merged_ids


def match_stored_id(json_column: Any, record_id: UUID) -> ColumnElement[bool]:
    """Match the rows whose JSON list `json_column` contains `record_id`."""
    return cast(json_column, String).contains(str(record_id))
