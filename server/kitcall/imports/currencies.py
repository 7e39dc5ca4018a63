import re
from functools import lru_cache

from babel import numbers

CURRENCY_SYMBOL = re.compile(r"[A-Z]{0,3}[$¢-¥\u20a0-\u20c0]")
CURRENCY_WORDS = {"EURO": "EUR", "EUROS": "EUR", "FR": "CHF", "SFR": "CHF", "KR": "KR", "ZŁ": "PLN"}
PER_DAY_SUFFIX = re.compile(r"(/|PER|PRO|POR)\s*(DAY|D|TAG|DÍA)$")
HEADER_UNIT = re.compile(r"[(\[]([^()\[\]]{1,8})[)\]]$")


def find_header_currency(header: str) -> str:
    """Return the currency of a header such as `Value (EUR)`, or an empty string."""
    match = HEADER_UNIT.search(header)
    return match[1] if match and is_currency(match[1]) else ""


def normalize_currency(unit: str) -> str:
    text = PER_DAY_SUFFIX.sub("", unit.upper()).strip(" .")
    return CURRENCY_WORDS.get(text, text)


@lru_cache(maxsize=256)
def is_currency(unit: str) -> bool:
    """Tell the text beside an amount from a multiplier, such as the k of 12k."""
    text = normalize_currency(unit)
    return text in ("", "KR") or bool(CURRENCY_SYMBOL.fullmatch(text)) or numbers.is_currency(text)


@lru_cache(maxsize=256)
def is_workspace_currency(unit: str, currency: str) -> bool:
    # The symbol of CAD is CA$, which Canadians write as $.
    symbol = numbers.get_currency_symbol(currency, "en_001")
    text = normalize_currency(unit)
    return text == currency or symbol.endswith(text) or (text == "KR" and currency.endswith("K"))
