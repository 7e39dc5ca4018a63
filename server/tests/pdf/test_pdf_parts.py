import re

import pytest
from reportlab.pdfbase.pdfmetrics import stringWidth

from kitcall.pdf.document import build_document
from kitcall.pdf.fonts import REGULAR_FONT
from kitcall.pdf.tables import Column, DataTable
from kitcall.pdf.text import build_paragraph, truncate_text
from tests.support.pdf import extract_page_texts


def render_story(*story):
    return extract_page_texts(build_document(story, title="Report", author="Films"))


@pytest.mark.parametrize(
    "text",
    ["Łukasz Wójcik Ștefan Nguyễn Groß", "Αθήνα Київ", "<b>Tom</b> & <img src='a'/> &amp; <para"],
)
def test_paragraph_prints_text_verbatim(text):
    assert text in render_story(build_paragraph(text))[0]


def test_paragraph_composes_combining_accents():
    assert "Zo\u00eb" in render_story(build_paragraph("Zoe\u0308"))[0]


def test_table_repeats_its_headings_on_each_page():
    table = DataTable([Column("Description", 200)], [["Sony FX6"]] * 60)

    assert ["Description" in text for text in render_story(table)] == [True, True, True]


def test_table_prints_each_row_once_across_pages():
    rows = [[f"TAG{index}", "long name " * (index % 9)] for index in range(200)]

    page_texts = render_story(DataTable([Column("Tag", 80), Column("Name", 120)], rows))

    assert re.findall(r"TAG\d+", " ".join(page_texts)) == [row[0] for row in rows]


def test_truncate_text_keeps_text_that_fits():
    assert truncate_text("Sony FX6", REGULAR_FONT, 10, 100) == "Sony FX6"


def test_truncate_text_ends_long_text_with_an_ellipsis_inside_the_width():
    line = truncate_text("Sony FX6 " * 20, REGULAR_FONT, 10, 100)

    assert line.endswith("…")
    assert 85 < stringWidth(line, REGULAR_FONT, 10) <= 100
