"""Reads where a row's item is: its status, and the person, case or location that has it."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, time
from typing import NamedTuple
from zoneinfo import ZoneInfo

from kitcall.core.text import fold_text
from kitcall.imports.cells import CellReader
from kitcall.imports.fields import ImportField
from kitcall.imports.problems import ProblemCode
from kitcall.items.models import ItemStatus

STATUS_WORD_LISTS = {
    ItemStatus.AVAILABLE: """available, in, in stock, ready, ready to deploy, deployable, active,
        ok, checked in, verfugbar, auf lager, im lager, disponible""",
    ItemStatus.CHECKED_OUT: """checked out, out, deployed, in custody, in use, on loan, loaned,
        ausgeliehen, verliehen, unterwegs, prestado, en uso""",
    ItemStatus.IN_REPAIR: """in repair, repair, out for repair, out for diagnostics, broken,
        damaged, maintenance, in maintenance, defekt, reparatur, in reparatur, en reparacion,
        averiado""",
    ItemStatus.RETIRED: """retired, archived, sold, disposed, scrapped, lost, stolen, lost stolen,
        broken not fixable, ausgemustert, verkauft, verloren, retirado, vendido, perdido""",
}
STATUSES_BY_WORD = {
    word.strip(): status for status, words in STATUS_WORD_LISTS.items() for word in words.split(",")
}
YES_WORDS = {"yes", "y", "true", "1", "x", "ja", "wahr", "si", "verdadero"}
NO_WORDS = {"no", "n", "false", "0", "nein", "falsch", "falso"}
EMAIL_ADDRESS = re.compile(r"[^\s<>(),;@]+@[^\s<>(),;@]+\.[^\s<>(),;@]+")
# Snipe-IT names an asset as `Name (TAG) - Model`.
TAG_IN_PARENTHESES = re.compile(r"\(([^()]+)\)(?: [-\u2013] .*)?$")
NAME_FIELDS = (ImportField.HOLDER_FIRST_NAME, ImportField.HOLDER_LAST_NAME)
PERSON_FIELDS = (*NAME_FIELDS, ImportField.HOLDER_EMAIL)
END_OF_DAY = time(23, 59)


class Holder(NamedTuple):
    name: str
    email: str | None


@dataclass(slots=True)
class Custody:
    location: str
    case_reference: str
    # None if the row states no status.
    status: ItemStatus | None = None
    unknown_status: str = ""
    holder: Holder | None = None
    due_at: datetime | None = None


def read_custody(reader: CellReader, time_zone: ZoneInfo) -> Custody:
    custody = Custody(reader.read_line(ImportField.LOCATION), reader.read_line(ImportField.CASE))
    if status_text := reader.read_line(ImportField.STATUS):
        custody.status = parse_status(status_text)
        if custody.status is None:
            custody.unknown_status = status_text
            reader.report_problem(ImportField.STATUS, ProblemCode.UNKNOWN_STATUS, status_text)

    holder_text = reader.read_line(ImportField.HOLDER_NAME)
    # A column headed "Checked out" can hold yes or no instead of a name.
    if holder_text and fold_text(holder_text) in YES_WORDS | NO_WORDS:
        if fold_text(holder_text) in YES_WORDS:
            custody.status = custody.status or ItemStatus.CHECKED_OUT
        holder_text = ""

    holder_type = reader.get_text(ImportField.HOLDER_TYPE).lower()
    checkout_location = reader.read_line(ImportField.CHECKOUT_LOCATION)
    is_holder_location = bool(holder_text) and holder_text == custody.location
    if holder_type == "location" or (not holder_type and (checkout_location or is_holder_location)):
        custody.location = checkout_location or holder_text or custody.location
    elif holder_type == "asset":
        tag_match = TAG_IN_PARENTHESES.search(holder_text)
        custody.case_reference = tag_match[1] if tag_match else holder_text
    elif custody.status is not ItemStatus.RETIRED:
        if holder_text or any(map(reader.get_value, PERSON_FIELDS)):
            custody.holder = read_holder(reader, holder_text)
        if custody.holder is None and custody.status is ItemStatus.CHECKED_OUT:
            reader.report_problem(ImportField.STATUS, ProblemCode.MISSING_HOLDER)

    if custody.holder:
        custody.due_at = read_due_at(reader, time_zone)
        if custody.status is not ItemStatus.IN_REPAIR:
            custody.status = ItemStatus.CHECKED_OUT
    elif custody.status is ItemStatus.CHECKED_OUT:
        custody.status = ItemStatus.AVAILABLE
    return custody


def parse_status(text: str) -> ItemStatus | None:
    """Snipe-IT appends the kind of a status, as in `Ready to Deploy (deployed)`."""
    label, _, kind = fold_text(text).partition("(")
    label_status, kind_status = (
        STATUSES_BY_WORD.get(" ".join(re.findall(r"[a-z]+", part))) for part in (label, kind)
    )
    return kind_status or label_status


def read_holder(reader: CellReader, holder_text: str) -> Holder | None:
    email_match = EMAIL_ADDRESS.search(
        f"{reader.read_line(ImportField.HOLDER_EMAIL)} {holder_text}"
    )
    email = email_match[0].lower() if email_match else None
    full_name = " ".join(filter(None, map(reader.read_line, NAME_FIELDS)))
    name = re.sub(rf"[<(]?{EMAIL_ADDRESS.pattern}[>)]?", "", holder_text).strip()
    name = name or full_name[:200] or email or ""
    return Holder(name, email) if name else None


def read_due_at(reader: CellReader, time_zone: ZoneInfo) -> datetime | None:
    due_at = reader.read_date(ImportField.DUE_DATE)
    if due_at is None:
        return None
    if due_at.tzinfo is None:
        due_time = END_OF_DAY if due_at.time() == time.min else due_at.time()
        due_at = datetime.combine(due_at.date(), due_time, time_zone)
    return due_at.astimezone(UTC)
