"""Draws labels in pure black, which thermal printers need."""

from collections.abc import Sequence
from io import BytesIO
from itertools import groupby
from typing import NamedTuple

import segno
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from kitcall.labels.layouts import LabelGrid
from kitcall.pdf.fonts import BOLD_FONT, REGULAR_FONT
from kitcall.pdf.text import normalize_text, truncate_text

# Both leave the four modules of blank space that a QR code needs around it.
PADDING_RATIO = 0.11
MAX_CODE_WIDTH_RATIO = 0.42
# The preferred size of the tag, as a part of the code's size.
TAG_SIZE_RATIO = 0.16
NAME_SIZE_RATIO = 0.125
MIN_FONT_SIZE = 4.5
LEADING_RATIO = 1.2
MAX_NAME_LINE_COUNT = 3
# Any mask scans. Trying all eight for the best one takes several times as long.
QR_MASK = 2


class Label(NamedTuple):
    url: str
    name: str
    asset_tag: str


def render_labels(
    labels: Sequence[Label], grid: LabelGrid, *, skip_count: int, owner: str
) -> bytes:
    """Leave the first `skip_count` labels of the first page blank."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=grid.page_size, initialFontName=REGULAR_FONT)
    canvas.setTitle("Labels")
    canvas.setCreator("Kitcall")
    canvas.setViewerPreference("PrintScaling", "None")
    for position, label in enumerate(labels, skip_count):
        index = position % grid.labels_per_page
        if index == 0 and position > 0:
            canvas.showPage()
        canvas.saveState()
        canvas.translate(*grid.get_label_origin(index))
        draw_label(canvas, label, grid, owner)
        canvas.restoreState()
    canvas.save()
    return output.getvalue()


def draw_label(canvas: Canvas, label: Label, grid: LabelGrid, owner: str) -> None:
    code_size = min(
        grid.label_height * (1 - 2 * PADDING_RATIO), grid.label_width * MAX_CODE_WIDTH_RATIO
    )
    padding = code_size * PADDING_RATIO
    bottom = (grid.label_height - code_size) / 2
    draw_qr_code(canvas, label.url, padding, bottom, code_size)

    left = code_size + 2 * padding
    width = grid.label_width - left - padding

    def draw_line(text: str, font_name: str, font_size: float, baseline: float) -> None:
        canvas.setFont(font_name, font_size)
        canvas.drawString(left, baseline, truncate_text(text, font_name, font_size, width))

    # The tag is what people type when a code is damaged, so it shrinks before it is cut.
    fitting_size = 0.99 * width / max(stringWidth(label.asset_tag, BOLD_FONT, 1), 1)
    tag_size = max(min(code_size * TAG_SIZE_RATIO, fitting_size), MIN_FONT_SIZE)
    baseline = bottom + code_size - 0.75 * tag_size
    draw_line(label.asset_tag, BOLD_FONT, tag_size, baseline)

    name_size = code_size * NAME_SIZE_RATIO
    baseline -= 0.3 * name_size
    for line in wrap_name(label.name, name_size, width):
        baseline -= name_size * LEADING_RATIO
        draw_line(line, REGULAR_FONT, name_size, baseline)
    draw_line(owner, REGULAR_FONT, max(0.72 * name_size, MIN_FONT_SIZE), bottom)


def wrap_name(name: str, font_size: float, width: float) -> list[str]:
    """Return the name's lines. The last one holds all that remains."""
    lines: list[str] = simpleSplit(normalize_text(name), REGULAR_FONT, font_size, width)
    last_index = MAX_NAME_LINE_COUNT - 1
    return [*lines[:last_index], " ".join(lines[last_index:])]


def draw_qr_code(canvas: Canvas, content: str, left: float, bottom: float, size: float) -> None:
    matrix = segno.make_qr(content, error="M", mask=QR_MASK).matrix
    canvas.saveState()
    canvas.translate(left, bottom + size)
    canvas.scale(size / len(matrix), -size / len(matrix))
    # One path, so that no seam shows between modules.
    path = canvas.beginPath()
    for row_index, row in enumerate(matrix):
        column_index = 0
        for is_dark, modules in groupby(row):
            run_length = len(list(modules))
            if is_dark:
                path.rect(column_index, row_index, run_length, 1)
            column_index += run_length
    canvas.drawPath(path, stroke=0, fill=1)
    canvas.restoreState()
