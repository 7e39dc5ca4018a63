import re
from urllib.parse import quote

from kitcall.core.text import fold_text

MAX_FILE_STEM_LENGTH = 100


def build_download_headers(file_stem: str, extension: str) -> dict[str, str]:
    return {
        "Content-Disposition": build_content_disposition(file_stem, extension),
        "Cache-Control": "no-store",
    }


def build_content_disposition(file_stem: str, extension: str) -> str:
    """Return an RFC 6266 header value. `file_stem` may be any text that a user entered."""
    stem = re.sub(r"[\W_]+", "-", file_stem)[:MAX_FILE_STEM_LENGTH].strip("-") or "kitcall"
    ascii_stem = stem if stem.isascii() else re.sub(r"[^a-z0-9-]", "_", fold_text(stem))
    return (
        f'attachment; filename="{ascii_stem}.{extension}"; '
        f"filename*=UTF-8''{quote(stem)}.{extension}"
    )
