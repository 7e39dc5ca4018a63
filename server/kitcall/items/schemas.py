from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kitcall.core.fields import Line, Money, Name, limit_line
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from kitcall.crew.models import PersonType
from kitcall.items.code_keys import normalize_code, normalize_nfc_uid
from kitcall.items.models import ItemEventKind, ItemStatus

MAX_CODE_COUNT = 50
MAX_COPY_COUNT = 200
MAX_PACKED_ITEM_COUNT = 5000
# Normalization can expand a character, and a B-tree index entry is limited to about 2,700 bytes.
MAX_CODE_KEY_BYTES = 2000


def check_code_key(code: str) -> str:
    byte_count = len(normalize_code(code).encode())
    if not 0 < byte_count <= MAX_CODE_KEY_BYTES:
        raise ValueError(
            f"the normalized code has {byte_count} bytes, not 1 to {MAX_CODE_KEY_BYTES}"
        )
    return code


AssetTag = Annotated[str, limit_line(100, min_length=1), AfterValidator(check_code_key)]
Code = Annotated[str, limit_line(500, min_length=1), AfterValidator(check_code_key)]
NfcUid = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9A-Fa-f]{2}([ :-]?[0-9A-Fa-f]{2}){3,9}$", max_length=29),
    AfterValidator(normalize_nfc_uid),
]
WeightGrams = Annotated[int, Field(ge=0, le=100_000_000)]


class ItemDetails(ApiModel):
    serial: Line | None = None
    category: Line = ""
    location: Line = ""
    is_case: bool = False
    parent_case_id: UUID | None = None
    day_rate: Money | None = None
    replacement_value: Money | None = None
    weight_grams: WeightGrams | None = None
    origin_country: Line | None = None


class ItemCreate(CreateModel, ItemDetails):
    name: Name
    asset_tag: AssetTag
    codes: list[Code] = Field(default=[], max_length=MAX_CODE_COUNT)


class ItemUpdate(UpdateModel, ItemDetails):
    name: Name = OMITTED
    asset_tag: AssetTag = OMITTED


class ItemCodeChange(ApiModel):
    code: Code


class NfcLink(ApiModel):
    uid: NfcUid


class CaseContentsChange(ApiModel):
    add_item_ids: list[UUID] = Field(default=[], max_length=MAX_PACKED_ITEM_COUNT)
    remove_item_ids: list[UUID] = Field(default=[], max_length=MAX_PACKED_ITEM_COUNT)


class ItemCopy(CreateModel):
    asset_tag: AssetTag


class ItemCopiesCreate(ApiModel):
    copies: list[ItemCopy] = Field(min_length=1, max_length=MAX_COPY_COUNT)


class ItemPublic(ApiModel):
    id: UUID
    name: str
    asset_tag: str
    serial: str | None
    category: str
    location: str
    codes: list[str]
    nfc_uid: str | None
    photo_url: str | None
    is_case: bool
    parent_case_id: UUID | None
    day_rate: Decimal | None
    replacement_value: Decimal | None
    weight_grams: int | None
    origin_country: str | None
    status: ItemStatus
    holder_id: UUID | None
    holder_type: PersonType | None
    checkout_id: UUID | None
    updated_at: datetime


class ItemCopiesPublic(ApiModel):
    items: list[ItemPublic]


class ItemEventPublic(ApiModel):
    version: int
    position: int
    kind: ItemEventKind
    occurred_at: datetime
    actor_id: UUID | None
    person_id: UUID | None
    person_name: str | None
    checkout_id: UUID | None
    detail: str | None
