"""Re-encodes an upload, so that only its pixels are stored."""

from io import BytesIO
from typing import BinaryIO, NamedTuple

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from kitcall.core.errors import InvalidInputError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PHOTO_SIZE = (1600, 1600)
MAX_THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 82
# A small file can declare a huge image. These limits keep one upload under 50 MB of memory.
# The app sends at most 2048 pixels a side.
MAX_DECODED_PIXEL_COUNT = 2048 * 2048
# A baseline JPEG can be decoded at a reduced scale. A progressive one is buffered at full size.
MAX_BASELINE_JPEG_PIXEL_COUNT = 64_000_000
JPEG_SCALES = (1, 2, 4, 8)
# The WebP decoder holds four copies of the pixels.
MAX_WEBP_PIXEL_COUNT = 1600 * 1600


class EncodedPhoto(NamedTuple):
    full: bytes
    thumbnail: bytes


def encode_photo(upload: BinaryIO) -> EncodedPhoto:
    """Return `upload` as two upright JPEG files without metadata. This blocks: use a thread."""
    try:
        image = decode_image(upload)
        image.thumbnail(MAX_PHOTO_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise build_pixel_count_error(MAX_BASELINE_JPEG_PIXEL_COUNT) from error
    # Pillow reports a damaged file with any of these.
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise InvalidInputError("not_an_image", message, field="file") from error

    # EXIF, XMP and comments can hold a location.
    image.info.clear()
    full = encode_jpeg(image)
    image.thumbnail(MAX_THUMBNAIL_SIZE)
    return EncodedPhoto(full, encode_jpeg(image))


def decode_image(upload: BinaryIO) -> Image.Image:
    """Return an RGB image of at most MAX_DECODED_PIXEL_COUNT pixels, with the source's metadata."""
    image = Image.open(upload, formats=ACCEPTED_FORMATS)
    pixel_count, max_pixel_count = image.width * image.height, get_max_pixel_count(image)
    if pixel_count > max_pixel_count:
        raise build_pixel_count_error(max_pixel_count)
    scale = next(
        scale for scale in JPEG_SCALES if pixel_count <= MAX_DECODED_PIXEL_COUNT * scale**2
    )
    image.draft("RGB", (max(image.width // scale, 1), max(image.height // scale, 1)))
    return flatten_image(image)


def flatten_image(image: Image.Image) -> Image.Image:
    """Return a copy in RGB, in which what was transparent is white."""
    if not image.has_transparency_data:
        return image.convert("RGB")
    if image.mode != "RGBA":
        image = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    canvas.info = image.info
    return canvas


def get_max_pixel_count(image: Image.Image) -> int:
    if image.format == "WEBP":
        return MAX_WEBP_PIXEL_COUNT
    if isinstance(image, JpegImageFile) and not image.info.get("progressive"):
        return MAX_BASELINE_JPEG_PIXEL_COUNT
    return MAX_DECODED_PIXEL_COUNT


def build_pixel_count_error(max_pixel_count: int) -> TooLargeError:
    return TooLargeError("photo_too_large", f"file exceeds {max_pixel_count} pixels", field="file")


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
