from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from kitcall.checkouts.models import CheckoutState, LineStatus
from kitcall.core.fields import Timestamp
from kitcall.core.schemas import ApiModel, CreateModel, UpdateModel
from kitcall.crew.models import PersonType
from kitcall.repairs.schemas import TicketCreate

MAX_LINE_COUNT = 5000


def remove_duplicates(item_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(item_ids))


ItemIds = Annotated[list[UUID], Field(max_length=MAX_LINE_COUNT), AfterValidator(remove_duplicates)]


class CheckoutCreate(CreateModel):
    item_ids: ItemIds = Field(min_length=1)
    assignee_id: UUID
    assignee_type: PersonType
    shoot_id: UUID | None = None
    kit_id: UUID | None = None
    due_at: Timestamp | None = None


class HandoverCreate(CheckoutCreate):
    expected_holder_id: UUID


class CheckoutUpdate(UpdateModel):
    due_at: Timestamp | None = None


class ReturnRequest(ApiModel):
    item_ids: ItemIds = Field(default=[], description="The items that came back, damaged or not.")
    damage_tickets: list[TicketCreate] = Field(default=[], max_length=200)
    missing_item_ids: ItemIds = Field(default=[], description="These stay open, flagged.")

    @model_validator(mode="after")
    def check_item_lists(self) -> Self:
        returned_ids = set(self.item_ids)
        if not returned_ids and not self.missing_item_ids:
            raise ValueError("itemIds and missingItemIds are both empty")
        if returned_ids.intersection(self.missing_item_ids):
            raise ValueError("an item is in both itemIds and missingItemIds")
        if any(ticket.item_id not in returned_ids for ticket in self.damage_tickets):
            raise ValueError("damageTickets names an item that is not in itemIds")
        return self


class CheckoutPublic(ApiModel):
    id: UUID
    item_ids: list[UUID]
    returned_item_ids: list[UUID]
    missing_item_ids: list[UUID]
    assignee_id: UUID
    assignee_type: PersonType
    shoot_id: UUID | None
    kit_id: UUID | None
    due_at: datetime | None
    state: CheckoutState
    created_by: UUID
    created_at: datetime
    closed_at: datetime | None
    client_op_id: str | None


class CheckoutLinePublic(ApiModel):
    item_id: UUID
    item_name: str
    asset_tag: str
    status: LineStatus
    closed_at: datetime | None


class CheckoutWithLines(CheckoutPublic):
    lines: list[CheckoutLinePublic]


class RejectionReason(StrEnum):
    HELD = auto()
    IN_REPAIR = auto()
    RETIRED = auto()
    NOT_FOUND = auto()
    NOT_ON_CHECKOUT = auto()


class RejectedLine(ApiModel):
    item_id: UUID
    reason: RejectionReason
    message: str
    holder_id: UUID | None
    holder_name: str | None


class CheckoutResult(ApiModel):
    checkout: CheckoutPublic | None = Field(description="Null if every line was rejected.")
    rejected_lines: list[RejectedLine]
