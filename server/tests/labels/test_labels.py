import pypdfium2
import pytest
import zxingcpp

from kitcall.labels.layouts import LabelLayout
from tests.support.gear import create_item
from tests.support.pdf import extract_page_texts

# The resolution of a cheap thermal printer.
PRINTER_DPI = 203


async def print_labels(client, items, layout="a4_21", **fields):
    body = {"itemIds": [item["id"] for item in items], "layout": layout, **fields}
    return await client.post("/labels", json=body)


def decode_codes(content):
    pages = pypdfium2.PdfDocument(content)
    images = [page.render(scale=PRINTER_DPI / 72).to_pil() for page in pages]
    return [code.text for image in images for code in zxingcpp.read_barcodes(image)]


@pytest.mark.parametrize("layout", LabelLayout)
async def test_rendered_codes_resolve_to_items(admin, member, layout):
    items = [await create_item(admin, name=f"Lamp {number} " * 20) for number in range(4)]

    response = await print_labels(member, items, layout)

    paths = [
        url.replace("https://kitcall.example/i/", "/items/")
        for url in decode_codes(response.content)
    ]
    resolved_ids = [(await member.get_json(path))["id"] for path in paths]
    assert sorted(resolved_ids) == sorted(item["id"] for item in items)


async def test_label_shows_tag_and_name(admin):
    item = await create_item(admin, name="Штатив <b>", assetTag="007")

    response = await print_labels(admin, [item])

    assert extract_page_texts(response.content) == ["007 Штатив <b> Films"]


async def test_skipped_labels_push_rest_to_next_sheet(admin):
    items = [await create_item(admin, assetTag=tag) for tag in ("A-1", "A-2")]

    response = await print_labels(admin, items, skipCount=20)

    assert [text.split()[0] for text in extract_page_texts(response.content)] == ["A-1", "A-2"]


async def test_skipping_whole_sheet_is_refused(admin):
    response = await print_labels(admin, [await create_item(admin)], skipCount=21)

    assert response.status_code == 422


async def test_item_of_another_workspace_is_not_found(admin, outsider):
    response = await print_labels(outsider, [await create_item(admin)])

    assert response.status_code == 404
