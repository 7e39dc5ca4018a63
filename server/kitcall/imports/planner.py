"""Works out what a sheet changes. The preview and the commit share this code."""

from collections import Counter
from uuid import UUID, uuid4

from pydantic import TypeAdapter, ValidationError

from kitcall.core.text import fold_text
from kitcall.crew.models import PersonType
from kitcall.imports.cases import CasePlanner
from kitcall.imports.custody import Holder
from kitcall.imports.fields import ImportField
from kitcall.imports.inventory import GENERATED_TAG_PREFIX, Inventory
from kitcall.imports.matching import GENERATED_TAG, RowMatcher
from kitcall.imports.planned import Assignee, Plan, PlannedItem, build_planned_item
from kitcall.imports.problems import Problem, ProblemCode
from kitcall.imports.rows import ImportRow, ParsedSheet
from kitcall.items.code_keys import normalize_code
from kitcall.items.models import ItemStatus
from kitcall.items.schemas import MAX_CODE_COUNT, NfcUid

NFC_UID_ADAPTER: TypeAdapter[str] = TypeAdapter(NfcUid)


class Planner:
    def __init__(self, parsed: ParsedSheet, inventory: Inventory) -> None:
        self.rows = parsed.rows
        self.inventory = inventory
        self.plan = Plan(list(parsed.problems))
        self.item_ids_by_key = dict(inventory.item_ids_by_key)
        self.nfc_uids = {item.nfc_uid for item in inventory.items.values()}
        self.crew_by_name = {
            fold_text(name): Assignee(crew_id, PersonType.CREW, name)
            for crew_id, name in inventory.names_by_crew_id.items()
        }

    def build_plan(self) -> Plan:
        matcher = RowMatcher(self.rows, self.inventory)
        matches = matcher.match_rows(self.plan.problems)
        for row, item_id in matches:
            item = build_planned_item(item_id, row.number, self.inventory.items.get(item_id))
            self.plan.items[item_id] = item
            for name, value in row.values.items():
                setattr(item.values, name, value)
            if row.kit_name:
                membership = (str(item_id), fold_text(row.kit_name))
                item.new_kit_name = (
                    "" if membership in self.inventory.kit_memberships else row.kit_name
                )
            item.new_note = "" if (item_id, row.note) in self.inventory.notes else row.note
            self.plan_tag(item, row.asset_tag)
            self.plan_codes(item, row.codes, matcher.code_key_counts)
            self.plan_nfc_uid(item, row.nfc_uid)
            self.plan_status(item, row)

        references = {item_id: row.custody.case_reference for row, item_id in matches}
        CasePlanner(self.plan, self.inventory, self.item_ids_by_key).plan_cases(references)
        self.generate_tags()
        return self.plan

    def report_problem(
        self, item: PlannedItem, field: ImportField, code: ProblemCode, value: str = ""
    ) -> None:
        self.plan.problems.append(Problem(item.row_number, field, code, value))

    def claim_code(self, item: PlannedItem, key: str) -> None:
        self.item_ids_by_key[key] = item.id
        item.new_code_keys.append(key)

    def plan_tag(self, item: PlannedItem, tag: str) -> None:
        key = normalize_code(tag)
        if not key or key in self.item_ids_by_key:
            return
        if old_tag := item.values.asset_tag:
            if len(item.values.codes) >= MAX_CODE_COUNT:
                self.report_problem(item, ImportField.ASSET_TAG, ProblemCode.TOO_MANY_CODES, tag)
                return
            item.values.codes = list(dict.fromkeys([*item.values.codes, old_tag]))
            self.report_problem(item, ImportField.ASSET_TAG, ProblemCode.TAG_CHANGED, old_tag)
        item.values.asset_tag = tag
        self.claim_code(item, key)

    def plan_codes(self, item: PlannedItem, codes: list[str], key_counts: Counter[str]) -> None:
        for code in codes:
            key = normalize_code(code)
            owner_id = self.item_ids_by_key.get(key)
            if not key or owner_id == item.id:
                continue
            if owner_id is not None:
                self.report_problem(item, ImportField.CODES, ProblemCode.CODE_USED, code)
            elif key_counts[key] > 1:
                self.report_problem(item, ImportField.CODES, ProblemCode.SHARED_CODE, code)
            elif len(item.values.codes) >= MAX_CODE_COUNT:
                self.report_problem(item, ImportField.CODES, ProblemCode.TOO_MANY_CODES, code)
            else:
                item.values.codes = [*item.values.codes, code]
                self.claim_code(item, key)

    def plan_nfc_uid(self, item: PlannedItem, text: str) -> None:
        if not text:
            return
        try:
            uid = NFC_UID_ADAPTER.validate_python(text)
        except ValidationError:
            self.report_problem(item, ImportField.NFC_UID, ProblemCode.INVALID_NFC_UID, text)
            return
        if uid not in self.nfc_uids:
            item.values.nfc_uid = uid
            self.nfc_uids.add(uid)
        elif uid != item.values.nfc_uid:
            self.report_problem(item, ImportField.NFC_UID, ProblemCode.CODE_USED, text)

    def plan_status(self, item: PlannedItem, row: ImportRow) -> None:
        """Only a new item takes the row's status: a file is older than the checkouts since."""
        custody = row.custody
        assignee = self.find_assignee(custody.holder) if custody.holder else None
        if item.stored is None:
            item.status = custody.status or ItemStatus.AVAILABLE
            item.due_at = custody.due_at
            if custody.holder:
                item.assignee = assignee or self.add_crew(custody.holder)
        elif custody.holder:
            if assignee is None or assignee.id != item.stored.holder_id:
                self.report_problem(item, ImportField.HOLDER_NAME, ProblemCode.STATUS_KEPT)
        elif custody.status not in (None, item.stored.status):
            self.report_problem(item, ImportField.STATUS, ProblemCode.STATUS_KEPT)

    def find_assignee(self, holder: Holder) -> Assignee | None:
        member_id = self.inventory.member_ids_by_email.get(holder.email or "")
        if member_id is None:
            return self.crew_by_name.get(fold_text(holder.name))
        return Assignee(member_id, PersonType.MEMBER, self.inventory.names_by_member_id[member_id])

    def add_crew(self, holder: Holder) -> Assignee:
        assignee = Assignee(uuid4(), PersonType.CREW, holder.name)
        self.crew_by_name[fold_text(holder.name)] = assignee
        self.plan.new_crew[assignee] = holder.email
        return assignee

    def generate_tags(self) -> None:
        used_keys = {*self.inventory.generated_tag_keys, *self.item_ids_by_key}
        tag_matches = filter(None, map(GENERATED_TAG.fullmatch, used_keys))
        tag_number = max((int(match[1]) for match in tag_matches), default=0)
        for item in self.plan.items.values():
            while not item.values.asset_tag:
                tag_number += 1
                if (tag := f"{GENERATED_TAG_PREFIX}{tag_number:05}") not in used_keys:
                    item.values.asset_tag = tag
                    item.is_tag_generated = True
                    self.claim_code(item, tag)


def get_case_name(plan: Plan, inventory: Inventory, case_id: UUID | None) -> str | None:
    if case_id is None:
        return None
    if case_id in plan.items:
        return plan.items[case_id].values.name
    return str(inventory.items[case_id].name)
