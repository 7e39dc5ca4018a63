from collections.abc import Sequence
from typing import NamedTuple

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, Paragraph, Table, TableStyle

from kitcall.pdf import colors
from kitcall.pdf.text import BODY, CAPTION, align_right, build_paragraph, normalize_text

HORIZONTAL_PADDING = 8
VERTICAL_PADDING = 6

TABLE_STYLE = TableStyle(
    [
        ("FONT", (0, 0), (-1, 0), CAPTION.fontName, CAPTION.fontSize, CAPTION.leading),
        ("FONT", (0, 1), (-1, -1), BODY.fontName, BODY.fontSize, BODY.leading),
        ("TEXTCOLOR", (0, 0), (-1, 0), CAPTION.textColor),
        ("TEXTCOLOR", (0, 1), (-1, -1), BODY.textColor),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("BACKGROUND", (0, 0), (-1, 0), colors.ACCENT_TINT),
        ("LINEBELOW", (0, 1), (-1, -1), 0.6, colors.BORDER),
        ("LEFTPADDING", (0, 0), (-1, -1), HORIZONTAL_PADDING),
        ("RIGHTPADDING", (0, 0), (-1, -1), HORIZONTAL_PADDING),
        ("TOPPADDING", (0, 0), (-1, -1), VERTICAL_PADDING),
        ("BOTTOMPADDING", (0, 0), (-1, -1), VERTICAL_PADDING),
    ]
)
TOTALS_ROW_STYLE = TableStyle([("BACKGROUND", (0, -1), (-1, -1), colors.ACCENT_TINT)])


class Column(NamedTuple):
    heading: str
    width: float
    is_numeric: bool = False


class MeasuredRow(NamedTuple):
    cells: list[str | Paragraph]
    height: float


class DataTable(Flowable):
    """A table of plain text whose headings repeat on each page.

    It lays out one page at a time. One reportlab Table of every row would hold all their cells in
    memory, and copy the remaining ones for each page.
    """

    def __init__(
        self,
        columns: Sequence[Column],
        rows: Sequence[Sequence[str]],
        *,
        has_totals_row: bool = False,
    ) -> None:
        super().__init__()
        self._columns = columns
        self._rows = rows
        self._has_totals_row = has_totals_row

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        """Measure rows until one overflows, which makes the frame call `split`."""
        headings = [column.heading for column in self._columns]
        self._measured_rows = [measure_row(self._columns, headings, CAPTION)]
        self.width = sum(column.width for column in self._columns)
        self.height = self._measured_rows[0].height
        for texts in self._rows:
            self._measured_rows.append(measure_row(self._columns, texts, BODY))
            self.height += self._measured_rows[-1].height
            if self.height > available_height:
                break
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        # Neither the headings nor the row that overflows count.
        row_count = len(self._measured_rows) - 2
        if row_count <= 0:
            return []
        return [
            build_table(self._columns, self._measured_rows[:-1]),
            DataTable(self._columns, self._rows[row_count:], has_totals_row=self._has_totals_row),
        ]

    def draw(self) -> None:
        table = build_table(self._columns, self._measured_rows)
        if self._has_totals_row:
            table.setStyle(TOTALS_ROW_STYLE)
        table.wrapOn(self.canv, self.width, self.height)
        table.drawOn(self.canv, 0, 0)


def measure_row(
    columns: Sequence[Column], texts: Sequence[str], style: ParagraphStyle
) -> MeasuredRow:
    """Only a text that needs several lines becomes a Paragraph, which is many times slower."""
    cells: list[str | Paragraph] = []
    text_height = style.leading
    for column, text in zip(columns, map(normalize_text, texts), strict=True):
        width = column.width - 2 * HORIZONTAL_PADDING
        if "\n" not in text and stringWidth(text, style.fontName, style.fontSize) <= width:
            cells.append(text)
            continue
        paragraph = build_paragraph(text, align_right(style) if column.is_numeric else style)
        text_height = max(text_height, paragraph.wrap(width, 0)[1])
        cells.append(paragraph)
    return MeasuredRow(cells, text_height + 2 * VERTICAL_PADDING)


def build_table(columns: Sequence[Column], rows: Sequence[MeasuredRow]) -> Table:
    table = Table(
        [row.cells for row in rows],
        colWidths=[column.width for column in columns],
        rowHeights=[row.height for row in rows],
        style=TABLE_STYLE,
    )
    numeric_indexes = [index for index, column in enumerate(columns) if column.is_numeric]
    table.setStyle([("ALIGN", (index, 0), (index, -1), "RIGHT") for index in numeric_indexes])
    return table
