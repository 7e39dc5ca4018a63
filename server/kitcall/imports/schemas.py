from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from kitcall.core.error_handlers import ErrorResponse
from kitcall.core.schemas import ApiModel
from kitcall.imports.fields import ImportField
from kitcall.imports.models import ImportState, PreviewState
from kitcall.imports.problems import ProblemCode
from kitcall.imports.table import MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER


class DecimalSeparator(StrEnum):
    POINT = auto()
    COMMA = auto()


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class WeightUnit(StrEnum):
    GRAM = auto()
    KILOGRAM = auto()
    POUND = auto()
    OUNCE = auto()


class ImportOptions(ApiModel):
    """The admin's corrections and answers. What is null is read from the file."""

    header_row_number: int | None = Field(
        default=None, ge=0, le=MAX_HEADER_ROW_NUMBER, description="0 if there is no header row."
    )
    column_fields: list[ImportField | None] | None = Field(
        default=None, max_length=MAX_COLUMN_COUNT, description="One entry for each column."
    )
    is_one_item_per_unit: bool = False
    decimal_separator: DecimalSeparator | None = None
    date_order: DateOrder | None = None
    weight_unit: WeightUnit | None = None


class QuestionKind(StrEnum):
    DECIMAL_SEPARATOR = auto()
    DATE_ORDER = auto()
    WEIGHT_UNIT = auto()


class ImportQuestion(ApiModel):
    """A cell that has several readings. The option named by `kind` answers it."""

    kind: QuestionKind
    row_number: int
    column_index: int
    value: str
    is_answered: bool


class ImportColumn(ApiModel):
    header: str
    field: ImportField | None = Field(description="Null if the column is not imported.")
    samples: list[str]


class ImportProblem(ApiModel):
    row_number: int
    column_index: int | None
    code: ProblemCode
    message: str
    is_row_skipped: bool


class ImportAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    UNCHANGED = auto()


class ImportChange(ApiModel):
    field: ImportField
    old_value: str
    new_value: str


class ImportedItem(ApiModel):
    row_number: int
    action: ImportAction
    name: str
    asset_tag: str
    is_tag_generated: bool
    serial: str | None
    location: str
    case_name: str | None
    holder_name: str | None
    replacement_value: str | None
    changes: list[ImportChange]


class ImportCounts(ApiModel):
    created_count: int
    updated_count: int
    unchanged_count: int
    skipped_count: int
    generated_tag_count: int
    checked_out_count: int


class ImportPreview(ApiModel):
    id: UUID
    file_name: str
    encoding: str | None
    sheet_name: str | None
    sheet_names: list[str]
    header_row_number: int
    row_count: int
    columns: list[ImportColumn]
    questions: list[ImportQuestion]
    quantity_row_count: int = Field(description="The rows whose quantity is above one.")
    counts: ImportCounts
    items: list[ImportedItem] = Field(description="The first items of each action.")
    problems: list[ImportProblem] = Field(description="Those that skip a row come first.")
    problem_count: int


class PreviewRequestPublic(ApiModel):
    id: UUID
    state: PreviewState
    preview: ImportPreview | None = Field(description="Null unless the request has succeeded.")
    error: ErrorResponse | None = Field(description="Null unless the request has failed.")


class ImportPublic(ApiModel):
    id: UUID
    file_name: str
    state: ImportState
    progress_percent: int
    counts: ImportCounts | None = Field(description="Null until the import has succeeded.")
    error_message: str | None
