from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from PIL import ExifTags, Image

from kitcall.core.clock import get_now
from kitcall.photos.jobs import delete_unused_photos
from tests.support.gear import create_item
from tests.support.items import build_image, get_error, open_ticket, upload_photo


@pytest.fixture
async def item_path(admin):
    return f"/items/{(await create_item(admin))['id']}"


async def store_photo(client, record_path, content):
    return (await upload_photo(client, record_path, content)).json()["photoUrl"]


async def download_image(client, photo_url, **params):
    return Image.open(BytesIO((await client.get(photo_url, params=params)).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_teammate_receives_the_photo_as_jpeg(admin, member, item_path, image_format):
    photo_url = await store_photo(admin, item_path, build_image(image_format))

    image = await download_image(member, photo_url)

    assert (image.format, image.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize(("size", "expected"), [("full", (1600, 1200)), ("thumbnail", (480, 360))])
async def test_photo_is_scaled_down(admin, item_path, size, expected):
    photo_url = await store_photo(admin, item_path, build_image(size=(4000, 3000)))

    assert (await download_image(admin, photo_url, size=size)).size == expected


async def test_location_and_other_metadata_are_removed(admin, item_path):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53.0, 32.0, 0.0)}
    content = build_image(exif=exif, comment=b"Pier 9", xmp=b"<gps>Pier 9</gps>")

    image = await download_image(admin, await store_photo(admin, item_path, content))

    assert not {"exif", "comment", "xmp"} & set(image.info)


async def test_rotated_photo_is_stored_upright(admin, item_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo_url = await store_photo(admin, item_path, build_image(exif=exif))

    assert (await download_image(admin, photo_url)).size == (48, 64)


async def test_transparent_background_becomes_white(admin, item_path):
    content = build_image("PNG", mode="RGBA", color=(0, 0, 0, 0))

    image = await download_image(admin, await store_photo(admin, item_path, content))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg onload='alert(1)'/>", build_image(size=(900, 900))[:2000], build_image("TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
async def test_file_that_is_not_a_supported_image_is_refused(admin, item_path, content):
    assert get_error(await upload_photo(admin, item_path, content)) == (422, "not_an_image")


async def test_file_over_20_megabytes_is_refused(admin, item_path):
    content = build_image().ljust(20 * 1024 * 1024 + 1, b"\0")

    assert get_error(await upload_photo(admin, item_path, content)) == (413, "photo_too_large")


@pytest.mark.parametrize("side_length", [5000, 14000])
async def test_small_file_with_too_many_pixels_is_refused(admin, item_path, side_length):
    content = build_image("PNG", size=(side_length, side_length), mode="1", color=0)

    assert get_error(await upload_photo(admin, item_path, content)) == (413, "photo_too_large")


@pytest.mark.parametrize(
    "content",
    [build_image(size=(2100, 2100), progressive=True), build_image("WEBP", size=(1700, 1700))],
    ids=["progressive JPEG", "WebP"],
)
async def test_image_whose_decoder_needs_too_much_memory_is_refused(admin, item_path, content):
    assert get_error(await upload_photo(admin, item_path, content)) == (413, "photo_too_large")


async def test_photo_of_another_workspace_is_not_found(admin, outsider, item_path):
    photo_url = await store_photo(admin, item_path, build_image())

    assert get_error(await outsider.get(photo_url)) == (404, "not_found")


async def test_photo_needs_a_token(admin, anonymous, item_path):
    photo_url = await store_photo(admin, item_path, build_image())

    assert (await anonymous.get(photo_url)).status_code == 401


async def test_replayed_upload_does_not_replace_a_later_photo(admin, item_path):
    headers = {"Idempotency-Key": "upload-1"}
    await upload_photo(admin, item_path, build_image(), headers=headers)
    later_url = await store_photo(admin, item_path, build_image(color="red"))

    response = await upload_photo(admin, item_path, build_image(), headers=headers)

    assert (response.status_code, (await admin.get_json(item_path))["photoUrl"]) == (200, later_url)


async def test_removing_the_photo_clears_its_url(admin, item_path):
    await store_photo(admin, item_path, build_image())

    assert (await admin.delete(f"{item_path}/photo")).json()["photoUrl"] is None


async def test_ticket_photo_is_synced(admin):
    ticket = await open_ticket(admin, await create_item(admin))

    photo_url = await store_photo(admin, f"/tickets/{ticket['id']}", build_image())

    assert (await admin.pull_collection("tickets"))[0]["photoUrl"] == photo_url


@pytest.mark.parametrize(("day_count", "expected_status_code"), [(0, 200), (2, 404)])
async def test_unused_photo_is_deleted_after_a_day(
    admin, context, item_path, day_count, expected_status_code
):
    photo_url = await store_photo(admin, item_path, build_image())
    await admin.delete(f"{item_path}/photo")

    with time_machine.travel(get_now() + timedelta(days=day_count)):
        await delete_unused_photos(context)

    assert (await admin.get(photo_url)).status_code == expected_status_code


async def test_photo_that_a_copy_uses_outlives_its_source(admin, context, item_path):
    photo_url = await store_photo(admin, item_path, build_image())
    await admin.post_json(f"{item_path}/copies", {"copies": [{"assetTag": "P-002"}]})
    await admin.delete(item_path)

    with time_machine.travel(get_now() + timedelta(days=2)):
        await delete_unused_photos(context)

    assert (await admin.get(photo_url)).status_code == 200
