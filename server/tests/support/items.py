from io import BytesIO

from PIL import Image

from tests.support.gear import create_item, get_item


def get_error(response):
    return response.status_code, response.json()["code"]


async def create_case(client, **fields):
    return await create_item(client, name="A-cam case", isCase=True, **fields)


async def get_item_status(client, item):
    return (await get_item(client, item))["status"]


async def get_event_kinds(client, item):
    """Return the kinds of the item's history entries, newest first."""
    page = await client.get_json(f"/items/{item['id']}/history")
    return [event["kind"] for event in page["results"]]


async def open_ticket(client, item, issue="Loose SDI port"):
    return await client.post_json("/tickets", {"itemId": item["id"], "issue": issue})


async def set_ticket_status(client, ticket, status):
    return await client.put(f"/tickets/{ticket['id']}", json={"status": status})


async def report_missing(client, checkout, item):
    body = {"missingItemIds": [item["id"]]}
    return await client.post_json(f"/checkouts/{checkout['id']}/return", body)


def build_image(image_format="JPEG", *, size=(64, 48), mode="RGB", color="navy", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


async def upload_photo(client, record_path, content, **options):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await client.put(f"{record_path}/photo", files=files, **options)
