from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kitcall.core.schemas import ApiModel
from kitcall.labels.layouts import LABEL_GRIDS, LabelLayout

MAX_LABEL_COUNT = 1000


class LabelsRequest(ApiModel):
    item_ids: list[UUID] = Field(
        min_length=1, max_length=MAX_LABEL_COUNT, description="One label each, in this order."
    )
    layout: LabelLayout
    skip_count: int = Field(default=0, ge=0, description="The used labels of the first sheet.")

    @model_validator(mode="after")
    def check_skip_count(self) -> Self:
        labels_per_page = LABEL_GRIDS[self.layout].labels_per_page
        if self.skip_count >= labels_per_page:
            raise ValueError(f"skipCount must be below {labels_per_page} for {self.layout}")
        return self
