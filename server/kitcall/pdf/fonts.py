"""Registers Inter, which covers Latin, Greek and Cyrillic. The standard PDF fonts do not."""

from pathlib import Path

from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

TYPEFACE_DIRECTORY = Path(__file__).parent / "typefaces"
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"

for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, TYPEFACE_DIRECTORY / f"{font_name}.ttf"))
