"""Code normalization. The app implements the same rules; both are tested on shared vectors."""

import re
import unicodedata

ZERO_PADDED_UPC = re.compile(r"0[0-9]{12}")
URL_SCHEME = re.compile(r"^HTTPS?://")


def normalize_code(code: str) -> str:
    """Return the key under which two spellings of one code compare equal."""
    key = unicodedata.normalize("NFC", code).strip().upper()
    if URL_SCHEME.match(key):
        return URL_SCHEME.sub("", key).rstrip("/")
    # iOS reports a UPC-A code as an EAN-13 code with a leading zero.
    if ZERO_PADDED_UPC.fullmatch(key) and has_valid_check_digit(key):
        return key[1:]
    return key


def has_valid_check_digit(ean13: str) -> bool:
    weighted_digits = (int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(ean13))
    return sum(weighted_digits) % 10 == 0
