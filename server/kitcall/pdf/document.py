from collections.abc import Sequence
from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from kitcall.pdf import colors
from kitcall.pdf.fonts import REGULAR_FONT
from kitcall.pdf.text import CAPTION, truncate_text

PAGE_MARGIN = 18 * mm
FOOTER_BASELINE = 11 * mm
TOP_BAND_HEIGHT = 4 * mm
PAGE_NUMBER_WIDTH = 15 * mm


def get_content_width(page_size: tuple[float, float] = A4) -> float:
    return page_size[0] - 2 * PAGE_MARGIN


def build_document(
    story: Sequence[Flowable], *, title: str, author: str, page_size: tuple[float, float] = A4
) -> bytes:
    """Lay `story` out on numbered pages, each with `author` and `title` in its footer."""
    page_width, page_height = page_size
    content_width = get_content_width(page_size)
    footer = truncate_text(
        f"{author} · {title}", REGULAR_FONT, CAPTION.fontSize, content_width - PAGE_NUMBER_WIDTH
    )

    def draw_page_frame(canvas: Canvas, _document: BaseDocTemplate) -> None:
        canvas.saveState()
        canvas.setFillColor(colors.ACCENT)
        canvas.rect(0, page_height - TOP_BAND_HEIGHT, page_width, TOP_BAND_HEIGHT, stroke=0, fill=1)
        canvas.setFillColor(colors.MUTED_TEXT)
        canvas.setFont(REGULAR_FONT, CAPTION.fontSize)
        canvas.drawString(PAGE_MARGIN, FOOTER_BASELINE, footer)
        page_number = str(canvas.getPageNumber())
        canvas.drawRightString(page_width - PAGE_MARGIN, FOOTER_BASELINE, page_number)
        canvas.restoreState()

    frame = Frame(
        PAGE_MARGIN,
        PAGE_MARGIN,
        content_width,
        page_height - 2 * PAGE_MARGIN,
        leftPadding=0,
        rightPadding=0,
    )
    output = BytesIO()
    BaseDocTemplate(
        output,
        pagesize=page_size,
        pageTemplates=[PageTemplate(frames=[frame], onPage=draw_page_frame)],
        title=title,
        author=author,
        creator="Kitcall",
        initialFontName=REGULAR_FONT,
    ).build(list(story))
    return output.getvalue()
