import re
import unicodedata
from xml.sax.saxutils import escape

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Paragraph

from kitcall.pdf import colors
from kitcall.pdf.fonts import BOLD_FONT, REGULAR_FONT

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=9.5, leading=13.5, textColor=colors.TEXT
)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8, leading=12, textColor=colors.MUTED_TEXT)
HEADING = ParagraphStyle("heading", STRONG, fontSize=12.5, leading=17)
TITLE = ParagraphStyle("title", STRONG, fontSize=24, leading=30)

CONTROL_CHARACTERS = re.compile("[\x00-\x09\x0b-\x1f\x7f-\x9f]")


def align_right(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name}-right", style, alignment=TA_RIGHT)


def normalize_text(text: str) -> str:
    """Compose accents, which reportlab cannot position, and blank out control characters."""
    return CONTROL_CHARACTERS.sub(" ", unicodedata.normalize("NFC", text))


def build_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Return `text` as wrapped plain text. Paragraph itself would parse it as markup."""
    return Paragraph(escape(normalize_text(text)).replace("\n", "<br/>"), style)


def truncate_text(text: str, font_name: str, font_size: float, max_width: float) -> str:
    """Return `text` as one line of at most `max_width` points, for Canvas.drawString."""
    line = normalize_text(text).replace("\n", " ")
    if stringWidth(line, font_name, font_size) <= max_width:
        return line

    width = stringWidth("…", font_name, font_size)
    character_count = 0
    while (width := width + stringWidth(line[character_count], font_name, font_size)) <= max_width:
        character_count += 1
    return f"{line[:character_count].rstrip()}…"
