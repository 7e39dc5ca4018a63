"""The app computes the same totals. Both sides are tested against test/vectors/totals.json."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from kitcall.core.fields import CENT
from kitcall.quotes.schemas import ZERO, PricedLine


class Totals(NamedTuple):
    subtotal: Decimal
    discount: Decimal
    total: Decimal


def get_billed_days(line: PricedLine) -> int:
    return max(line.days, 1)


def compute_line_amount(line: PricedLine) -> Decimal:
    return line.qty * line.unit_price * get_billed_days(line)


def compute_totals(lines: Iterable[PricedLine], discount_pct: Decimal, shipping: Decimal) -> Totals:
    """Round only the total. The discount is the remainder, so the printed amounts add up."""
    subtotal = sum(map(compute_line_amount, lines), ZERO)
    total = (subtotal * (1 - discount_pct / 100) + shipping).quantize(CENT, ROUND_HALF_UP)
    return Totals(subtotal=subtotal, discount=subtotal + shipping - total, total=total)
