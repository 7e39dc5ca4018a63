"""Re-encodes an upload, so that only its pixels are stored."""

from io import BytesIO
from typing import BinaryIO, NamedTuple

from PIL import Image, ImageOps

from kitcall.core.errors import InvalidInputError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PHOTO_SIZE = (1600, 1600)
MAX_THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 82
# A small file can declare a huge image. A JPEG is decoded at reduced scale, and others are not.
MAX_SOURCE_PIXEL_COUNT = 64_000_000
MAX_DECODED_PIXEL_COUNT = 16_000_000


class EncodedPhoto(NamedTuple):
    full: bytes
    thumbnail: bytes


def encode_photo(upload: BinaryIO) -> EncodedPhoto:
    """Return `upload` as two upright JPEG files without metadata. This blocks: use a thread."""
    try:
        image = decode_image(upload)
    except Image.DecompressionBombError as error:
        raise build_pixel_count_error(MAX_SOURCE_PIXEL_COUNT) from error
    # Pillow reports a damaged file with any of these.
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise InvalidInputError("not_an_image", message, field="file") from error

    # A new image has none of the source's EXIF, XMP or comments, which can hold a location.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    full = encode_jpeg(canvas)
    canvas.thumbnail(MAX_THUMBNAIL_SIZE)
    return EncodedPhoto(full, encode_jpeg(canvas))


def decode_image(upload: BinaryIO) -> Image.Image:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        check_pixel_count(image, MAX_SOURCE_PIXEL_COUNT)
        image.draft("RGB", MAX_PHOTO_SIZE)
        check_pixel_count(image, MAX_DECODED_PIXEL_COUNT)
        image.thumbnail(MAX_PHOTO_SIZE)
        return ImageOps.exif_transpose(image).convert("RGBA")


def check_pixel_count(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise build_pixel_count_error(max_pixel_count)


def build_pixel_count_error(max_pixel_count: int) -> TooLargeError:
    return TooLargeError("photo_too_large", f"file exceeds {max_pixel_count} pixels", field="file")


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
