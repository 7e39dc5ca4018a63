"""What an import is going to write."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from kitcall.crew.models import PersonType
from kitcall.imports.inventory import StoredItem
from kitcall.imports.problems import Problem
from kitcall.imports.schemas import ImportAction, ImportCounts
from kitcall.imports.values import COLUMN_NAMES, ItemValues
from kitcall.items.models import ItemStatus


class Assignee(NamedTuple):
    id: UUID
    type: PersonType
    name: str


@dataclass(slots=True)
class PlannedItem:
    id: UUID
    row_number: int
    # None if the item is new.
    stored: StoredItem | None
    # As they will be after the import.
    values: ItemValues
    new_code_keys: list[str] = field(default_factory=list)
    is_tag_generated: bool = False
    new_note: str = ""
    new_kit_name: str = ""
    # These three apply to a new item only.
    status: ItemStatus = ItemStatus.AVAILABLE
    assignee: Assignee | None = None
    due_at: datetime | None = None

    def get_changed_columns(self) -> list[str]:
        if self.stored is None:
            return []
        return [
            name
            for name in COLUMN_NAMES
            if getattr(self.stored, name) != getattr(self.values, name)
        ]

    def get_action(self) -> ImportAction:
        if self.stored is None:
            return ImportAction.CREATE
        is_changed = self.new_note or self.new_kit_name or self.get_changed_columns()
        return ImportAction.UPDATE if is_changed else ImportAction.UNCHANGED


def build_planned_item(item_id: UUID, row_number: int, stored: StoredItem | None) -> PlannedItem:
    if stored is None:
        return PlannedItem(item_id, row_number, None, ItemValues())
    values = ItemValues(*(getattr(stored, name) for name in COLUMN_NAMES))
    return PlannedItem(item_id, row_number, stored, values)


@dataclass
class Plan:
    problems: list[Problem]
    items: dict[UUID, PlannedItem] = field(default_factory=dict)
    # The outside crew to create, with their e-mail addresses.
    new_crew: dict[Assignee, str | None] = field(default_factory=dict)

    def count_actions(self) -> ImportCounts:
        items = self.items.values()
        actions = [item.get_action() for item in items]
        skipped_numbers = {
            problem.row_number for problem in self.problems if problem.is_row_skipped
        }
        return ImportCounts(
            created_count=actions.count(ImportAction.CREATE),
            updated_count=actions.count(ImportAction.UPDATE),
            unchanged_count=actions.count(ImportAction.UNCHANGED),
            skipped_count=len(skipped_numbers),
            generated_tag_count=sum(item.is_tag_generated for item in items),
            checked_out_count=sum(item.assignee is not None for item in items),
        )
