from collections.abc import Collection, Sequence

from reportlab.platypus import Flowable, LongTable, Table, TableStyle

from kitcall.pdf import colors
from kitcall.pdf.fonts import REGULAR_FONT
from kitcall.pdf.text import BODY, CAPTION, align_right, build_paragraph

CELL_PADDING = 8

DATA_TABLE_STYLE = TableStyle(
    [
        ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("BACKGROUND", (0, 0), (-1, 0), colors.ACCENT_TINT),
        ("LINEBELOW", (0, 1), (-1, -1), 0.6, colors.BORDER),
        ("LEFTPADDING", (0, 0), (-1, -1), CELL_PADDING),
        ("RIGHTPADDING", (0, 0), (-1, -1), CELL_PADDING),
        ("TOPPADDING", (0, 0), (-1, -1), 6),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
    ]
)

LAYOUT_TABLE_STYLE = TableStyle(
    [
        ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
    ]
)


def build_data_table(
    headings: Sequence[str],
    rows: Sequence[Sequence[str]],
    column_widths: Sequence[float],
    *,
    numeric_column_indexes: Collection[int] = (),
) -> Table:
    """Return a table of plain text whose headings repeat on each page."""
    is_numeric = [index in numeric_column_indexes for index in range(len(headings))]
    heading_styles = [align_right(CAPTION) if flag else CAPTION for flag in is_numeric]
    cell_styles = [align_right(BODY) if flag else BODY for flag in is_numeric]
    cells = [
        list(map(build_paragraph, headings, heading_styles)),
        *(list(map(build_paragraph, row, cell_styles)) for row in rows),
    ]
    return LongTable(cells, column_widths, style=DATA_TABLE_STYLE, repeatRows=1)


def build_columns(columns: Sequence[Sequence[Flowable]], column_widths: Sequence[float]) -> Table:
    """Place each list of flowables beside the previous one."""
    cells = [[list(column) for column in columns]]
    # Without splitInRow, a column that is taller than a page raises LayoutError.
    return Table(cells, column_widths, style=LAYOUT_TABLE_STYLE, splitInRow=1)
