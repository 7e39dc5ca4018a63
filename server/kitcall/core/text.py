import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` without case or diacritics, for search and sorting."""
    if text.isascii():
        return text.lower()
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).lower().replace("ß", "ss")


def split_search_terms(query: str) -> list[str]:
    return fold_text(query).split()
