from collections import Counter
from typing import Any

from kitcall.imports.fields import ImportField
from kitcall.imports.inventory import Inventory
from kitcall.imports.models import InventoryImport
from kitcall.imports.planned import Plan, PlannedItem
from kitcall.imports.planner import Planner, get_case_name
from kitcall.imports.problems import Problem
from kitcall.imports.rows import ParsedSheet
from kitcall.imports.schemas import (
    ImportAction,
    ImportChange,
    ImportColumn,
    ImportedItem,
    ImportPreview,
    ImportProblem,
)
from kitcall.imports.table import Sheet, Table

MAX_ITEM_COUNT_PER_ACTION = 200
MAX_PROBLEM_COUNT = 5000
SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 200
FIELDS_BY_RENAMED_COLUMN = {"parent_case_id": ImportField.CASE, "weight_grams": ImportField.WEIGHT}


def build_preview(
    record: InventoryImport, table: Table, sheet: Sheet, parsed: ParsedSheet, inventory: Inventory
) -> ImportPreview:
    plan = Planner(parsed, inventory).build_plan()
    # The units of one row repeat its problems.
    problems = sorted(
        dict.fromkeys(plan.problems),
        key=lambda problem: (not problem.is_row_skipped, problem.row_number),
    )
    return ImportPreview(
        id=record.id,
        file_name=record.file_name,
        encoding=table.encoding,
        sheet_name=table.sheet_name,
        sheet_names=table.sheet_names,
        header_row_number=sheet.header_row_number,
        row_count=len(sheet.rows_by_number),
        columns=[
            ImportColumn(
                header=header[:MAX_SAMPLE_LENGTH],
                field=parsed.column_fields[index],
                samples=[
                    text[:MAX_SAMPLE_LENGTH] for text in sheet.get_samples(index, SAMPLE_COUNT)
                ],
            )
            for index, header in enumerate(sheet.headers)
        ],
        questions=parsed.questions,
        quantity_row_count=parsed.quantity_row_count,
        counts=plan.count_actions(),
        items=build_items(plan, inventory),
        problems=[
            build_problem(problem, sheet, parsed) for problem in problems[:MAX_PROBLEM_COUNT]
        ],
        problem_count=len(problems),
    )


def build_problem(problem: Problem, sheet: Sheet, parsed: ParsedSheet) -> ImportProblem:
    indexes = parsed.columns.get(problem.field, []) if problem.field else []
    cells = dict(enumerate(sheet.rows_by_number[problem.row_number]))
    # A field with several columns has its problem in the one that holds the value.
    indexes = [index for index in indexes if problem.value in str(cells.get(index, ""))] or indexes
    return ImportProblem(
        row_number=problem.row_number,
        column_index=indexes[0] if indexes else None,
        code=problem.code,
        message=problem.format_message(),
        is_row_skipped=problem.is_row_skipped,
    )


def build_items(plan: Plan, inventory: Inventory) -> list[ImportedItem]:
    action_counts: Counter[ImportAction] = Counter()
    items: list[ImportedItem] = []
    for item in sorted(plan.items.values(), key=lambda item: item.row_number):
        action = item.get_action()
        action_counts[action] += 1
        if action_counts[action] > MAX_ITEM_COUNT_PER_ACTION:
            continue
        value = item.values.replacement_value
        items.append(
            ImportedItem(
                row_number=item.row_number,
                action=action,
                name=item.values.name,
                asset_tag=item.values.asset_tag,
                is_tag_generated=item.is_tag_generated,
                serial=item.values.serial,
                location=item.values.location,
                case_name=get_case_name(plan, inventory, item.values.parent_case_id),
                holder_name=item.assignee.name if item.assignee else None,
                replacement_value=None if value is None else str(value),
                changes=build_changes(plan, inventory, item),
            )
        )
    return items


def build_changes(plan: Plan, inventory: Inventory, item: PlannedItem) -> list[ImportChange]:
    def format_value(column_name: str, value: Any) -> str:
        if value is None:
            return ""
        match column_name:
            case "parent_case_id":
                return get_case_name(plan, inventory, value) or ""
            case "codes":
                return ", ".join(value)
            case "weight_grams":
                return f"{value} g"
            case "is_case":
                return "yes" if value else "no"
        return str(value)

    changes = [
        ImportChange(
            field=FIELDS_BY_RENAMED_COLUMN.get(name) or ImportField(name),
            old_value=format_value(name, getattr(item.stored, name)),
            new_value=format_value(name, getattr(item.values, name)),
        )
        for name in item.get_changed_columns()
    ]
    if item.stored is not None and item.new_note:
        note = item.new_note[:MAX_SAMPLE_LENGTH]
        changes.append(ImportChange(field=ImportField.NOTES, old_value="", new_value=note))
    if item.stored is not None and item.new_kit_name:
        changes.append(
            ImportChange(field=ImportField.KIT, old_value="", new_value=item.new_kit_name)
        )
    return changes
