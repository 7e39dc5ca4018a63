"""Puts planned items into the cases that their rows name."""

from collections import defaultdict
from uuid import UUID, uuid4

from kitcall.core.text import fold_text
from kitcall.imports.fields import ImportField
from kitcall.imports.inventory import Inventory
from kitcall.imports.planned import Plan, PlannedItem, build_planned_item
from kitcall.imports.problems import Problem, ProblemCode
from kitcall.imports.values import ItemValues
from kitcall.items.code_keys import normalize_code

# A chain of cases that is deeper than this counts as a cycle, which bounds the work for a row.
MAX_CASE_DEPTH = 100


class CasePlanner:
    def __init__(self, plan: Plan, inventory: Inventory, item_ids_by_key: dict[str, UUID]) -> None:
        self.plan = plan
        self.inventory = inventory
        self.item_ids_by_key = item_ids_by_key
        self.case_ids_by_name: dict[str, set[UUID]] = defaultdict(set)
        self.item_ids_by_name: dict[str, set[UUID]] = defaultdict(set)
        for stored in inventory.items.values():
            if stored.is_case and stored.id not in plan.items:
                self.case_ids_by_name[fold_text(stored.name)].add(stored.id)
        for item in plan.items.values():
            ids_by_name = self.case_ids_by_name if item.values.is_case else self.item_ids_by_name
            ids_by_name[fold_text(item.values.name)].add(item.id)

    def plan_cases(self, references: dict[UUID, str]) -> None:
        """`references` holds the tag, code or name of each item's case, or an empty string."""
        moves: list[tuple[PlannedItem, UUID, str]] = []
        for item_id, reference in references.items():
            item = self.plan.items[item_id]
            if reference and (case_id := self.find_case_id(item, reference)):
                # Unpacking everything first lets two cases swap places.
                item.values.parent_case_id = None
                moves.append((item, case_id, reference))

        for item, case_id, reference in moves:
            if self.is_inside(case_id, item.id):
                self.report_problem(item, ProblemCode.CASE_CYCLE, reference)
                continue
            item.values.parent_case_id = case_id
            if case_id not in self.plan.items and not self.inventory.items[case_id].is_case:
                stored = self.inventory.items[case_id]
                self.plan.items[case_id] = build_planned_item(case_id, item.row_number, stored)
            if case_id in self.plan.items:
                self.plan.items[case_id].values.is_case = True

    def find_case_id(self, item: PlannedItem, reference: str) -> UUID | None:
        """Return the case, which is created if no item fits. None if there is none to use."""
        name = fold_text(reference)
        if tagged_id := self.item_ids_by_key.get(normalize_code(reference)):
            candidate_ids = {tagged_id}
        else:
            candidate_ids = self.case_ids_by_name[name] or self.item_ids_by_name[name]
        if len(candidate_ids) > 1:
            self.report_problem(item, ProblemCode.AMBIGUOUS_CASE, reference)
            return None
        if item.id in candidate_ids:
            # Sheets that group their rows by case name the case on its own row too.
            return None
        return next(iter(candidate_ids), None) or self.add_case(item, reference)

    def add_case(self, first_item: PlannedItem, name: str) -> UUID:
        case = build_planned_item(uuid4(), first_item.row_number, None)
        case.values = ItemValues(name=name, is_case=True, location=first_item.values.location)
        self.plan.items[case.id] = case
        self.case_ids_by_name[fold_text(name)].add(case.id)
        return case.id

    def is_inside(self, case_id: UUID, item_id: UUID) -> bool:
        ancestor_id: UUID | None = case_id
        for _ in range(MAX_CASE_DEPTH):
            if ancestor_id is None or ancestor_id == item_id:
                return ancestor_id is not None
            if ancestor_id in self.plan.items:
                ancestor_id = self.plan.items[ancestor_id].values.parent_case_id
            else:
                ancestor_id = self.inventory.items[ancestor_id].parent_case_id
        return True

    def report_problem(self, item: PlannedItem, code: ProblemCode, reference: str) -> None:
        self.plan.problems.append(Problem(item.row_number, ImportField.CASE, code, reference))
