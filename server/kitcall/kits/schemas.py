from typing import Annotated
from uuid import UUID

from pydantic import Field

from kitcall.core.fields import Name
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.kits.models import KitState

MAX_KIT_ITEM_COUNT = 2000

KitItemIds = Annotated[list[UUID], Field(max_length=MAX_KIT_ITEM_COUNT)]


class KitCreate(CreateModel):
    name: Name
    item_ids: KitItemIds = Field(default=[])


class KitUpdate(UpdateModel):
    name: Name = OMITTED
    item_ids: KitItemIds = Field(
        default=OMITTED, description="Replaces the list. POST /kits/{id}/items merges instead."
    )


class KitPublic(ApiModel):
    id: UUID
    name: str
    item_ids: list[UUID]
    state: KitState
