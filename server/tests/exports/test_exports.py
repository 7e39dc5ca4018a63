import csv
import io

import openpyxl
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kitcall.exports.formulas import escape_formula, unescape_formula
from tests.support.gear import check_out, create_item, return_items
from tests.support.imports import import_file, preview_file
from tests.support.shoots import create_outside_crew, create_shoot

FORMATS = ["csv", "xlsx"]
AWKWARD_NAMES = ["=1+1", "'=quoted", "-6 dB pad", "@home", "<r>x</r>", "_x0041_", "n/a", "Total"]


async def create_varied_inventory(admin):
    case = await create_item(admin, name='Case, "big"', assetTag="007", isCase=True)
    lens = await create_item(
        admin,
        name="Objektiv groß",
        serial="00123",
        category="Lenses",
        location="Bay; 2",
        parentCaseId=case["id"],
        codes=["https://old.example/a,b", "0012345678905", "x;y"],
        dayRate="0.00",
        replacementValue="1234.50",
        weightGrams=1234,
        originCountry="JP",
    )
    await admin.put_json(f"/items/{lens['id']}/nfc-tag", {"uid": "04A1B2C3D4E5F6"})
    for name in AWKWARD_NAMES:
        await create_item(admin, name=name, assetTag=name)
    crew = await create_outside_crew(admin)
    due_at = "2027-03-01T17:00:00Z"
    await check_out(admin, [lens], assigneeId=crew["id"], assigneeType="crew", dueAt=due_at)
    await admin.post_json("/tickets", {"itemId": case["id"], "issue": "Latch"})


async def export_file(client, subject, file_format):
    response = await client.get(f"/exports/{subject}", params={"format": file_format})
    return response.raise_for_status().content


async def export_csv_rows(client, subject):
    text = (await export_file(client, subject, "csv")).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


@pytest.mark.parametrize("file_format", FORMATS)
async def test_inventory_imports_back_unchanged(admin, file_format):
    await create_varied_inventory(admin)

    preview = await preview_file(admin, await export_file(admin, "inventory", file_format))

    assert ([item["action"] for item in preview["items"]], preview["problems"]) == (
        ["unchanged"] * 10,
        [],
    )


@pytest.mark.parametrize("file_format", FORMATS)
async def test_inventory_moves_to_another_workspace(admin, outsider, file_format):
    await create_varied_inventory(admin)

    await import_file(outsider, await export_file(admin, "inventory", file_format))

    assert await export_csv_rows(outsider, "inventory") == await export_csv_rows(admin, "inventory")


async def test_csv_cell_is_no_formula(admin):
    await create_item(admin, name="=1+1")

    [row] = await export_csv_rows(admin, "inventory")

    assert row["Name"] == "'=1+1"


async def test_xlsx_cell_is_no_formula(admin):
    await create_item(admin, name="=1+1")

    workbook = openpyxl.load_workbook(io.BytesIO(await export_file(admin, "inventory", "xlsx")))

    assert (workbook.active["A2"].value, workbook.active["A2"].data_type) == ("=1+1", "s")


@settings(derandomize=True)
@given(st.text("'=+-@a\t "))
def test_escaping_is_reversible(text):
    assert unescape_formula(escape_formula(text)) == text


async def test_history_has_row_for_each_line(admin, member):
    camera, lens = await create_item(admin, name="Camera"), await create_item(admin, name="Lens")
    shoot = await create_shoot(admin, name="Promo")
    checkout = await check_out(member, [camera, lens], shootId=shoot["id"])
    await return_items(member, checkout, [lens])

    rows = await export_csv_rows(admin, "checkouts")

    assert [(row["Item"], row["Holder"], row["Shoot"], row["Outcome"]) for row in rows] == [
        ("Camera", "Jon Keller", "Promo", "out"),
        ("Lens", "Jon Keller", "Promo", "returned"),
    ]


@pytest.mark.parametrize("subject", ["inventory", "checkouts"])
async def test_export_holds_no_other_workspace(admin, outsider, subject):
    await check_out(admin, [await create_item(admin)])

    assert await export_csv_rows(outsider, subject) == []


async def test_member_cannot_export(member):
    assert (await member.get("/exports/inventory")).status_code == 403
