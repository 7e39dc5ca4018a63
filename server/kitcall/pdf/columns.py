from collections.abc import Sequence

from reportlab.platypus import Flowable, Table, TableStyle

from kitcall.pdf.fonts import REGULAR_FONT

LAYOUT_TABLE_STYLE = TableStyle(
    [
        ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
    ]
)


def build_columns(columns: Sequence[Sequence[Flowable]], column_widths: Sequence[float]) -> Table:
    """Place each list of flowables beside the previous one."""
    cells = [[list(column) for column in columns]]
    # Without splitInRow, a column that is taller than a page raises LayoutError.
    return Table(cells, column_widths, style=LAYOUT_TABLE_STYLE, splitInRow=1)
