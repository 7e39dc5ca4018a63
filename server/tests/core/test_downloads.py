import pytest

from kitcall.core.downloads import build_content_disposition


@pytest.mark.parametrize(
    ("file_stem", "ascii_name", "encoded_name"),
    [
        ("Q-0042 Bright Studio", "Q-0042-Bright-Studio", "Q-0042-Bright-Studio"),
        ("Müller", "muller", "M%C3%BCller"),
        ('../a"\r\nb', "a-b", "a-b"),
        ("???", "kitcall", "kitcall"),
    ],
)
def test_content_disposition_holds_only_safe_characters(file_stem, ascii_name, encoded_name):
    assert build_content_disposition(file_stem, "pdf") == (
        f"attachment; filename=\"{ascii_name}.pdf\"; filename*=UTF-8''{encoded_name}.pdf"
    )
