import base64
from typing import TypeVar

from pydantic import TypeAdapter

from kitcall.core.errors import InvalidInputError

ValueT = TypeVar("ValueT")

MAX_CURSOR_LENGTH = 4000


def encode_cursor(adapter: TypeAdapter[ValueT], value: ValueT) -> str:
    return base64.urlsafe_b64encode(adapter.dump_json(value)).decode()


def decode_cursor(adapter: TypeAdapter[ValueT], cursor: str) -> ValueT:
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor is malformed", field="cursor") from error
