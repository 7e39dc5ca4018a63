from uuid import uuid4

import pytest

from tests.support.gear import create_item


async def test_label_page_links_to_the_app(anonymous):
    item_id = uuid4()

    response = await anonymous.get(f"/i/{item_id}")

    assert f'href="kitcall://items/{item_id}"' in response.text


async def test_label_page_is_the_same_for_known_and_unknown_items(admin, anonymous):
    item_id, unknown_id = (await create_item(admin))["id"], str(uuid4())

    known_page = await anonymous.get(f"/i/{item_id}")
    unknown_page = await anonymous.get(f"/i/{unknown_id}")

    assert known_page.text == unknown_page.text.replace(unknown_id, item_id)


@pytest.mark.parametrize(
    ("header", "expected_text"),
    [("de-DE,de;q=0.9", "In der App öffnen"), ("ja", "Open in the app")],
)
async def test_label_page_follows_the_browser_language(anonymous, header, expected_text):
    response = await anonymous.get(f"/i/{uuid4()}", headers={"Accept-Language": header})

    assert expected_text in response.text


async def test_label_page_explains_an_incomplete_link(anonymous):
    response = await anonymous.get("/i/1b4e28ba")

    assert (response.status_code, "This link is incomplete" in response.text) == (404, True)
