from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from kitcall.core.fields import Name
from kitcall.core.schemas import ApiModel, CreateModel

# As many ids as fit in one request body.
MAX_ITEM_COUNT = 25_000

ItemIds = Annotated[list[UUID], Field(max_length=MAX_ITEM_COUNT)]


class StocktakeCreate(CreateModel):
    name: Name = Field(description="The location, or the name of the case.")
    case_id: UUID | None = None
    found_item_ids: ItemIds = Field(default=[])
    missing_item_ids: ItemIds = Field(default=[])
    checked_out_item_ids: ItemIds = Field(default=[])
    unexpected_item_ids: ItemIds = Field(default=[])

    def get_item_ids(self) -> list[UUID]:
        return [
            *self.found_item_ids,
            *self.missing_item_ids,
            *self.checked_out_item_ids,
            *self.unexpected_item_ids,
        ]

    @model_validator(mode="after")
    def check_item_ids(self) -> Self:
        item_ids = self.get_item_ids()
        if len(set(item_ids)) < len(item_ids):
            raise ValueError("an item id appears more than once")
        return self


class StocktakeMove(ApiModel):
    item_ids: ItemIds = Field(min_length=1, description="Other than unexpected items are skipped.")


class StocktakePublic(ApiModel):
    id: UUID
    name: str
    case_id: UUID | None
    found_item_ids: list[UUID]
    missing_item_ids: list[UUID]
    checked_out_item_ids: list[UUID]
    unexpected_item_ids: list[UUID]
    moved_item_ids: list[UUID]
    created_by: UUID
    finished_at: datetime
