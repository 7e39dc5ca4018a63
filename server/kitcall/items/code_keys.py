"""Code normalization. The app implements the same rules; both are tested on shared vectors."""

import re
import unicodedata

ZERO_PADDED_UPC = re.compile(r"0[0-9]{12}")
URL_SCHEME = re.compile(r"^HTTPS?://")
# The characters that JavaScript's trim() removes, which differ from those of str.strip().
WHITESPACE = " \t\n\v\f\r\u00a0\u1680\u2028\u2029\u202f\u205f\u3000\ufeff" + "".join(
    map(chr, range(0x2000, 0x200B))
)
NFC_UID_SEPARATORS = re.compile(r"[\s:-]")
ISO_15693_BYTE_COUNT = 8
ISO_15693_PREFIX = "E0"


def normalize_code(code: str) -> str:
    """Return the key under which two spellings of one code compare equal."""
    key = unicodedata.normalize("NFC", code).strip(WHITESPACE).upper()
    if URL_SCHEME.match(key):
        # The leading slashes keep a URL's key apart from every ordinary tag.
        return URL_SCHEME.sub("//", key).rstrip("/")
    # iOS reports a UPC-A code as an EAN-13 code with a leading zero.
    if ZERO_PADDED_UPC.fullmatch(key) and has_valid_check_digit(key):
        return key[1:]
    return key


def has_valid_check_digit(ean13: str) -> bool:
    weighted_digits = (int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(ean13))
    return sum(weighted_digits) % 10 == 0


def normalize_nfc_uid(uid: str) -> str:
    """Return `uid` as upper-case hexadecimal, in the same byte order on every platform."""
    digits = NFC_UID_SEPARATORS.sub("", uid).upper()
    if len(digits) != ISO_15693_BYTE_COUNT * 2:
        return digits
    # Android reports an ISO 15693 UID least significant byte first, and iOS the reverse.
    reversed_digits = bytes.fromhex(digits)[::-1].hex().upper()
    candidates = [
        value for value in (digits, reversed_digits) if value.startswith(ISO_15693_PREFIX)
    ]
    return min(candidates, default=digits)
