from pathlib import Path

from tests.support.gear import create_item
from tests.support.imports import (
    get_note_texts,
    import_file,
    import_items,
    list_problems,
    preview_file,
)
from tests.support.shoots import create_outside_crew

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
GEAR_LIST = (FIXTURE_DIRECTORY / "gear-list.csv").read_bytes()
SNIPE_IT_EXPORT = (FIXTURE_DIRECTORY / "snipe-it-export.csv").read_bytes()
SHELF_EXPORT = (FIXTURE_DIRECTORY / "shelf-export.csv").read_bytes()


async def test_gear_goes_to_member_with_email(admin, member):
    items = await import_items(admin, f"Name,Holder,Email\nTripod,J. K.,{member.email.upper()}\n")

    assert (items["Tripod"]["status"], items["Tripod"]["holderId"]) == ("checked_out", member.id)


async def test_email_of_another_workspace_makes_outside_crew(admin, outsider):
    items = await import_items(admin, f"Name,Holder,Email\nTripod,Olga,{outsider.email}\n")

    assert items["Tripod"]["holderType"] == "crew"


async def test_gear_goes_to_existing_outside_crew(admin):
    crew = await create_outside_crew(admin, name="Tomás Reyes")

    items = await import_items(admin, "Name,Holder\nTripod,tomas reyes\n")

    assert items["Tripod"]["holderId"] == crew["id"]


async def test_gear_of_one_person_shares_one_checkout(admin):
    await import_file(admin, "Name,First name,Last name\nTripod,Ada,Lane\nSlate,Ada,Lane\n")

    [checkout] = await admin.pull_collection("checkouts")
    assert len(checkout["itemIds"]) == 2


async def test_due_date_ends_with_its_day(admin):
    await import_file(admin, "Name,Holder,Due\nTripod,Ada,31/12/2027\n")

    [checkout] = await admin.pull_collection("checkouts")
    assert checkout["dueAt"] == "2027-12-31T23:59:00Z"


async def test_gear_checked_out_to_location_is_available_there(admin):
    content = "Name,Location,Checkout Type,Checkout Location\nTripod,Store,Location,Studio B\n"

    item = (await import_items(admin, content))["Tripod"]

    assert (item["status"], item["location"]) == ("available", "Studio B")


async def test_stored_item_keeps_its_status(admin):
    await create_item(admin, assetTag="A-1")

    items = await import_items(admin, "Name,Tag,Holder\nSony FX6,A-1,Ada\n")

    assert items["Sony FX6"]["status"] == "available"


async def test_checked_out_row_without_holder_is_named(admin):
    preview = await preview_file(admin, "Name,Status\nTripod,CHECKED_OUT\n")

    assert list_problems(preview) == [(2, "Status", "missing_holder")]


async def test_item_in_repair_gets_ticket(admin):
    items = await import_items(admin, "Name,Status\nTripod,Out for repair\n")

    [ticket] = (await admin.get_json("/tickets"))["results"]
    assert (items["Tripod"]["status"], ticket["itemId"]) == ("in_repair", items["Tripod"]["id"])


async def test_unknown_status_goes_into_note(admin):
    items = await import_items(admin, "Name,Status\nTripod,On order\n")

    assert await get_note_texts(admin, items["Tripod"]) == ["Status: On order"]


async def test_hand_made_list_imports_without_problems(admin):
    preview = await preview_file(admin, GEAR_LIST)

    assert (preview["counts"]["createdCount"], preview["problems"]) == (5, [])


async def test_snipe_it_export_keeps_statuses(admin):
    items = await import_items(admin, SNIPE_IT_EXPORT)

    assert {name: (item["status"], item["location"]) for name, item in items.items()} == {
        "ARRI SkyPanel S60-C": ("available", "Store"),
        "Boom mic": ("checked_out", "Store"),
        "Studio desk": ("available", "Studio B"),
        "Desk lamp": ("available", "Store"),
        "Old projector": ("retired", "Store"),
    }


async def test_snipe_it_label_url_becomes_code(admin):
    item = (await import_items(admin, SNIPE_IT_EXPORT))["Boom mic"]

    assert (item["assetTag"], item["codes"]) == (
        "SD-0007",
        ["https://assets.example.com/hardware/42"],
    )


async def test_snipe_it_asset_holder_becomes_case(admin):
    items = await import_items(admin, SNIPE_IT_EXPORT)

    assert items["Desk lamp"]["parentCaseId"] == items["Studio desk"]["id"]


async def test_shelf_export_keeps_identifiers(admin):
    item = (await import_items(admin, SHELF_EXPORT))["Sony FX3"]

    assert (item["assetTag"], item["serial"], item["codes"]) == (
        "SAM-0001",
        "2730838",
        ["k3x9q2m7ab", "https://shelf.example.com/qr/k3x9q2m7ab", "FX3001", "FX3002"],
    )


async def test_shelf_kit_becomes_kit(admin):
    await import_file(admin, SHELF_EXPORT)

    [kit] = await admin.pull_collection("kits")
    assert (kit["name"], len(kit["itemIds"])) == ("Doc kit", 2)


async def test_preview_names_columns_that_are_not_imported(admin):
    columns = (await preview_file(admin, SHELF_EXPORT))["columns"]

    assert [column["header"] for column in columns if not column["field"]] == ["Tags", "type"]
