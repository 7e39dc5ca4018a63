from decimal import Decimal

import pytest
from babel.numbers import format_currency
from hypothesis import given, settings
from hypothesis import strategies as st

from kitcall.imports.dates import parse_date
from kitcall.imports.numbers import parse_number
from tests.support.imports import (
    commit_import,
    get_note_texts,
    import_items,
    list_problems,
    preview_file,
)


@pytest.mark.parametrize(
    "text", ["1234,56", "1.234,56 €", "€1,234.56", "EUR 1 234,56", "1'234.56", "1234.555 euros"]
)
async def test_amount_is_read_in_any_notation(admin, text):
    preview = await preview_file(admin, f"Name;Value\nTripod;{text}\n")

    assert preview["items"][0]["replacementValue"] == "1234.56"


@pytest.mark.parametrize("text", ["-5", "(5)", "12k", "2 x 50", "1.2.3", "soon", "1000000000"])
async def test_unreadable_amount_is_named(admin, text):
    preview = await preview_file(admin, f"Name;Value\nTripod;{text}\n")

    assert list_problems(preview) == [(2, "Value", "invalid_number")]


async def test_workspace_currency_is_no_problem(admin):
    preview = await preview_file(admin, "Name,Value\nTripod,$500\nSlate,30 USD\n")

    assert preview["problems"] == []


async def test_foreign_currency_is_named_once(admin):
    preview = await preview_file(admin, "Name,Value\nTripod,¥500\nSlate,¥300\n")

    assert list_problems(preview) == [(2, "Value", "foreign_currency")]


async def test_foreign_currency_in_header_is_named(admin):
    preview = await preview_file(admin, "Name,Value (GBP)\nTripod,500\n")

    assert list_problems(preview) == [(2, "Value (GBP)", "foreign_currency")]


async def test_other_cells_settle_ambiguous_amount(admin):
    items = await import_items(admin, "Name;Value\nTripod;1.234\nSlate;12,50\n")

    assert items["Tripod"]["replacementValue"] == "1234.00"


@pytest.mark.parametrize(
    ("content", "kind"),
    [
        ("Name;Value\nTripod;1.234\n", "decimal_separator"),
        ("Name;Purchased\nTripod;01/02/2024\n", "date_order"),
        ("Name;Weight\nTripod;12\n", "weight_unit"),
    ],
)
async def test_ambiguous_cell_is_asked(admin, content, kind):
    [question] = (await preview_file(admin, content))["questions"]

    assert (question["kind"], question["rowNumber"], question["columnIndex"]) == (kind, 2, 1)


async def test_open_question_fails_import(admin):
    result = await commit_import(admin, await preview_file(admin, "Name;Value\nTripod;1.234\n"))

    assert (result["state"], await admin.pull_collection("items")) == ("failed", [])


@pytest.mark.parametrize(("separator", "expected"), [("comma", "1234.00"), ("point", "1.23")])
async def test_answer_settles_amount(admin, separator, expected):
    items = await import_items(admin, "Name;Value\nTripod;1.234\n", decimalSeparator=separator)

    assert items["Tripod"]["replacementValue"] == expected


@pytest.mark.parametrize("text", ["31/12/2023", "12/31/23", "31.12.2023", "Dec 31, 2023"])
async def test_date_is_read_in_any_notation(admin, text):
    items = await import_items(admin, f"Name;Purchase date\nTripod;{text}\n")

    assert await get_note_texts(admin, items["Tripod"]) == ["Purchased: 2023-12-31"]


async def test_answer_settles_date(admin):
    items = await import_items(admin, "Name;Purchased\nTripod;01/02/2024\n", dateOrder="day_first")

    assert await get_note_texts(admin, items["Tripod"]) == ["Purchased: 2024-02-01"]


@pytest.mark.parametrize("text", ["31/02/2023", "March 2023", "0", "45291", "0000-00-00"])
async def test_incomplete_date_is_named(admin, text):
    preview = await preview_file(admin, f"Name;Purchased\nTripod;{text}\n")

    assert list_problems(preview) == [(2, "Purchased", "invalid_date")]


@pytest.mark.parametrize(
    ("header", "text", "expected_grams"),
    [("Weight (kg)", "2,5", 2500), ("weight_lbs", "2", 907), ("Weight (kg)", "300 g", 300)],
)
async def test_weight_unit_comes_from_cell_or_header(admin, header, text, expected_grams):
    items = await import_items(admin, f"Name;{header}\nTripod;{text}\n")

    assert items["Tripod"]["weightGrams"] == expected_grams


async def test_rounded_barcode_is_named(admin):
    preview = await preview_file(admin, "Name;EAN\nTripod;4,00638E+12\n")

    assert list_problems(preview) == [(2, "EAN", "rounded_code")]


async def test_row_without_name_is_skipped(admin):
    preview = await preview_file(admin, "Name,Tag\n,A-1\nSlate,A-2\n")

    assert (list_problems(preview), preview["counts"]["skippedCount"]) == (
        [(2, "Name", "missing_name")],
        1,
    )


async def test_totals_row_is_skipped(admin):
    preview = await preview_file(admin, "Name,Value\nSlate,20\nTotal,20\n")

    assert list_problems(preview) == [(3, None, "totals_row")]


@settings(derandomize=True)
@given(
    cents=st.integers(0, 10**11 - 1),
    locale=st.sampled_from(["en_US", "en_IN", "de_DE", "de_CH", "es_ES", "fr_FR"]),
)
def test_formatted_amount_has_one_reading(cents, locale):
    amount = Decimal(cents) / 100

    readings = parse_number(format_currency(amount, "EUR", locale=locale)).readings

    assert set(readings.values()) == {amount}


@pytest.mark.filterwarnings("ignore::dateutil.parser.UnknownTimezoneWarning")
@settings(derandomize=True, max_examples=300)
@given(st.text("0123456789./-:+ TZMayDec", max_size=30))
def test_no_text_reads_as_epoch(text):
    assert all(value.year > 1970 for value in parse_date(text).values())
