import json
import math
from decimal import Decimal
from fractions import Fraction
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kitcall.quotes.schemas import MAX_LINE_COUNT, PricedLine
from kitcall.quotes.totals import compute_totals
from tests.support.office import build_line, create_quote, create_sale

VECTORS = json.loads((Path(__file__).parents[3] / "test/vectors/totals.json").read_text())

amounts = st.decimals("0", "999999999.99", places=2)
priced_lines = st.builds(
    PricedLine,
    label=st.just("Line"),
    qty=st.integers(1, 9999),
    unitPrice=amounts,
    days=st.integers(0, 3650),
)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
@pytest.mark.parametrize("create_record", [create_quote, create_sale])
async def test_api_total_matches_the_shared_vector(admin, create_record, vector):
    lines = [build_line(**line) for line in vector["lines"]] or [build_line(unitPrice="0")]

    record = await create_record(
        admin, lines=lines, discountPct=vector["discountPct"], shipping=vector["shipping"]
    )

    assert record["total"] == vector["expected"]["total"]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_totals_match_the_shared_vector(vector):
    lines = [PricedLine(**build_line(**line)) for line in vector["lines"]]

    totals = compute_totals(lines, Decimal(vector["discountPct"]), Decimal(vector["shipping"]))

    assert {name: str(value) for name, value in totals._asdict().items()} == vector["expected"]


@settings(derandomize=True, deadline=None, max_examples=100)
@given(st.lists(priced_lines, max_size=10), st.decimals("0", "100", places=2), amounts)
def test_total_equals_the_exact_formula_rounded_half_up(lines, discount_pct, shipping):
    subtotal = sum(line.qty * Fraction(line.unit_price) * max(line.days, 1) for line in lines)
    exact_total = subtotal * (1 - Fraction(discount_pct) / 100) + Fraction(shipping)

    total = compute_totals(lines, discount_pct, shipping).total

    assert total * 100 == math.floor(exact_total * 100 + Fraction(1, 2))


async def test_largest_quote_is_stored_exactly(admin):
    line = build_line(qty=9999, unitPrice="999999999.99", days=3650)
    quote = await create_quote(admin, lines=[line] * MAX_LINE_COUNT)

    stored = await admin.get_json(f"/quotes/{quote['id']}")

    assert stored["total"] == "18248174999817518250.00"
