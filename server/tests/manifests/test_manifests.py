import pytest

from tests.support.gear import check_out, create_item, return_items
from tests.support.pdf import extract_page_texts
from tests.support.shoots import create_kit, create_shoot

CAMERA = {"serial": "402", "weightGrams": 900, "replacementValue": "6500.00", "originCountry": "JP"}
CABLE = {"name": "Cable", "weightGrams": 250, "replacementValue": "14.90", "originCountry": "CN"}


async def create_manifest_path(admin, *item_fields):
    checkout = await check_out(
        admin, [await create_item(admin, **fields) for fields in item_fields]
    )
    return f"/checkouts/{checkout['id']}/manifest"


async def test_shoot_lists_kits_with_contents_and_extra_gear(admin, member):
    case = await create_item(admin, name="Case", isCase=True)
    pouch = await create_item(admin, name="Pouch", isCase=True, parentCaseId=case["id"])
    await create_item(admin, name="Card", parentCaseId=pouch["id"])
    await create_item(admin, name="Unrelated")
    shoot = await create_shoot(admin, [await create_kit(admin, [case])])
    await check_out(admin, [case, await create_item(admin, name="Extra")], shootId=shoot["id"])

    manifest = await member.get_json(f"/shoots/{shoot['id']}/manifest")

    assert [line["description"] for line in manifest["lines"]] == ["Card", "Case", "Extra", "Pouch"]


async def test_identical_items_without_serial_share_line(admin):
    [line] = (await admin.get_json(await create_manifest_path(admin, CABLE, CABLE)))["lines"]

    assert (line["pieceCount"], line["weightGrams"], line["value"]) == (2, 500, "29.80")


async def test_missing_values_are_pointed_out(admin):
    path = await create_manifest_path(admin, CAMERA, {"name": "Slate", "replacementValue": "0"})

    manifest = await admin.get_json(path)

    assert [line["missingFields"] for line in manifest["lines"]] == [["weight", "origin"], []]


async def test_deleted_item_stays_on_checkout_manifest(admin):
    item = await create_item(admin, name="Slate")
    checkout = await check_out(admin, [item])
    await return_items(admin, checkout, [item])
    await admin.delete(f"/items/{item['id']}")

    manifest = await admin.get_json(f"/checkouts/{checkout['id']}/manifest")

    assert [line["description"] for line in manifest["lines"]] == ["Slate"]


async def test_csv_lists_lines_and_totals(admin):
    path = await create_manifest_path(admin, {**CAMERA, "name": "=FX6"}, CABLE, CABLE)

    response = await admin.get(f"{path}/csv")

    assert response.content.decode("utf-8-sig").splitlines()[1:] == [
        "1,'=FX6,402,1,0.900,6500.00,JP",
        "2,Cable,,2,0.500,29.80,CN",
        ",Total,,3,1.400,6529.80,",
    ]


async def test_pdf_lists_lines_and_totals(admin):
    path = await create_manifest_path(admin, CAMERA, {"name": "<b>Slate"})

    [text] = extract_page_texts((await admin.get(f"{path}/pdf")).content)

    assert (
        "1 <b>Slate 1 missing missing missing 2 Sony FX6 402 1 0.900 6,500.00 JP "
        "Total 2 0.900 6,500.00"
    ) in text


@pytest.mark.parametrize(
    ("suffix", "media_type"), [("pdf", "application/pdf"), ("csv", "text/csv")]
)
async def test_shoot_without_gear_has_documents(admin, suffix, media_type):
    shoot = await create_shoot(admin)

    response = await admin.get(f"/shoots/{shoot['id']}/manifest/{suffix}")

    assert response.headers["content-type"].startswith(media_type)


async def test_manifest_of_another_workspace_is_not_found(admin, outsider):
    assert (await outsider.get(await create_manifest_path(admin, CAMERA))).status_code == 404
