from datetime import datetime

import pytest

from tests.support.imports import (
    build_workbook,
    get_note_texts,
    import_items,
    list_problems,
    preview_file,
    run_preview,
    upload_file,
)

CLEAN_FILE = "Name,Tag,Location\nStativ groß,007,Bühne\nÉtagère,0012,Almacén\n"


def list_items(preview):
    return [(item["name"], item["assetTag"], item["location"]) for item in preview["items"]]


async def test_file_with_bom_and_semicolons_keeps_leading_zeros(admin):
    items = await import_items(admin, "\ufeffName;Tag\r\nStativ groß;007\r\n")

    assert {name: item["assetTag"] for name, item in items.items()} == {"Stativ groß": "007"}


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_FILE.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_FILE.replace(",", "|"), id="pipes"),
        pytest.param(CLEAN_FILE.replace(",", " , "), id="padding"),
        pytest.param(CLEAN_FILE.replace("\n", "\r"), id="carriage returns"),
        pytest.param(CLEAN_FILE.encode("cp1252"), id="windows-1252"),
        pytest.param(CLEAN_FILE.encode("utf-16"), id="utf-16"),
        pytest.param(f"Gear list, January\n\n{CLEAN_FILE}", id="title"),
        pytest.param(f"sep=;\n{CLEAN_FILE.replace(',', ';')}", id="separator hint"),
        pytest.param(CLEAN_FILE.replace("\n", "\n,,\n\n"), id="blank rows"),
        pytest.param(CLEAN_FILE.replace("\n", ",,\n"), id="blank headers"),
        pytest.param(CLEAN_FILE.replace("Name,Tag", "NAME,asset_tag"), id="header case"),
        pytest.param(
            CLEAN_FILE.replace("Bühne\n", "Bühne\nName,Tag,Location\n"), id="header again"
        ),
        pytest.param(CLEAN_FILE.replace(" ", "\u00a0"), id="no-break space"),
        pytest.param(CLEAN_FILE.replace("Stativ", "Sta\x00tiv"), id="nul"),
        pytest.param(CLEAN_FILE.replace("007", '="007"'), id="text formula"),
    ],
)
async def test_variant_reads_like_clean_file(admin, content):
    preview = await preview_file(admin, content)

    assert list_items(preview) == [("Stativ groß", "007", "Bühne"), ("Étagère", "0012", "Almacén")]


async def test_chosen_encoding_decodes_file(admin):
    content = "Name\nSvětlo\n".encode("cp1250")

    preview = await preview_file(admin, content, form={"encoding": "cp1250"})

    assert preview["items"][0]["name"] == "Světlo"


async def test_repeated_header_uses_column_with_values(admin):
    preview = await preview_file(admin, "Name,Location,Location\nTripod,,Bay 1\n")

    assert [column["field"] for column in preview["columns"]] == ["name", None, "location"]


async def test_file_without_header_imports_with_chosen_fields(admin):
    items = await import_items(
        admin, "Stativ groß;007\n", headerRowNumber=0, columnFields=["name", "asset_tag"]
    )

    assert items["Stativ groß"]["assetTag"] == "007"


async def test_unquoted_separator_skips_row(admin):
    preview = await preview_file(admin, "Name,Tag\nSlate,A-1\nCable, red,A-2\nLamp,A-3\n")

    assert list_problems(preview) == [(3, None, "extra_cells")]


async def test_workbook_number_keeps_zeros_of_its_format(admin):
    content = build_workbook({"Gear": [["Name", "Tag"], ["Tripod", 7]]}, {"B2": "000"})

    assert (await import_items(admin, content))["Tripod"]["assetTag"] == "007"


async def test_workbook_fraction_is_not_ambiguous(admin):
    content = build_workbook({"Gear": [["Name", "Weight (kg)"], ["Tripod", 1.234]]})

    assert (await import_items(admin, content))["Tripod"]["weightGrams"] == 1234


async def test_workbook_date_cell_is_read(admin):
    rows = [["Name", "Purchased"], ["Tripod", datetime.fromisoformat("2024-02-01")]]

    items = await import_items(admin, build_workbook({"Gear": rows}))

    assert await get_note_texts(admin, items["Tripod"]) == ["Purchased: 2024-02-01"]


async def test_workbook_opens_sheet_with_gear(admin):
    content = build_workbook({"Cover": [["Inventory 2027"]], "Gear": [["Name"], ["Tripod"]]})

    preview = await preview_file(admin, content)

    assert (preview["sheetName"], preview["sheetNames"]) == ("Gear", ["Cover", "Gear"])


async def test_workbook_opens_chosen_sheet(admin):
    content = build_workbook({"Grip": [["Name"], ["Tripod"]], "Sound": [["Name"], ["Boom"]]})

    preview = await preview_file(admin, content, form={"sheetName": "Sound"})

    assert preview["items"][0]["name"] == "Boom"


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(b" \n,,\n", "empty_file", id="blank"),
        pytest.param(b"%PDF-1.7", "unsupported_file", id="pdf"),
        pytest.param(b"PK\x03\x04broken", "unsupported_file", id="damaged workbook"),
        pytest.param(b"\x81\x8d\x8f", "unknown_encoding", id="binary"),
        pytest.param(b'Name\n"Tripod\nSlate\n', "malformed_csv", id="open quote"),
        pytest.param(b"Name" + b",x" * 200, "too_many_columns", id="columns"),
        pytest.param(b"Name\n" + b"Tripod\n" * 50_001, "too_many_rows", id="rows"),
    ],
)
async def test_unusable_file_is_refused(admin, content, code):
    request = await run_preview(admin, content)

    assert (request["state"], request["error"]["code"]) == ("failed", code)


async def test_file_over_20_megabytes_is_refused(admin):
    response = await upload_file(admin, b"x" * (20 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
