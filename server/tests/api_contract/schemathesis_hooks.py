"""Points most generated ids at stored records, so that requests get past the look-up."""

import json
import os
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import schemathesis

from tests.api_contract.references import get_table_name

IDS_BY_TABLE = json.loads(Path("ids.json").read_text())
UNKNOWN_ID_PERIOD = 8
# Schemathesis also reuses ids from responses, and removing the caller would end the run.
CALLER_ID = os.environ["FUZZ_CALLER_ID"]


def replace_ids(name, value):
    if isinstance(value, dict):
        return {key: replace_ids(key, field_value) for key, field_value in value.items()}
    if isinstance(value, list):
        return [replace_ids(name, element) for element in value]
    if isinstance(value, str) and (stored_ids := IDS_BY_TABLE.get(get_table_name(name))):
        with suppress(ValueError):
            index, remainder = divmod(UUID(value).int, UNKNOWN_ID_PERIOD)
            is_kept = remainder == 0 and value != CALLER_ID
            return value if is_kept else stored_ids[index % len(stored_ids)]
    return value


@schemathesis.hook
def before_call(context, case, kwargs):
    case.path_parameters = replace_ids("", case.path_parameters)
    case.query = replace_ids("", case.query)
    if case.media_type == "application/json":
        case.body = replace_ids("", case.body)
