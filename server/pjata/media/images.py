"""Decodes an untrusted image and re-encodes it as upright JPEGs without metadata."""

import struct
from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, UnidentifiedImageError

from pjata.core.errors import ErrorCode, InvalidInputError, PayloadTooLargeError
from pjata.media.schemas import MediaSize

MAX_PIXEL_COUNT = 25_000_000
# Pillow allocates a pointer per row, so the pixel count alone does not bound its memory.
MAX_SIDE_PIXELS = 30_000
STRIP_HEIGHT_PIXELS = 64
DIMENSION_LIMIT_MESSAGE = f"The image exceeds {MAX_PIXEL_COUNT} pixels in total or {MAX_SIDE_PIXELS} on one side"
# Pillow raises SyntaxError for a malformed PNG chunk, and IndexError or struct.error for truncated EXIF data.
DECODE_ERRORS = (OSError, ValueError, SyntaxError, IndexError, struct.error)
# Not `ImageOps.exif_transpose`, which also rewrites the other EXIF tags and fails on any malformed one.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class Rendition:
    size: MediaSize
    max_side_pixels: int
    jpeg_quality: int


# Largest first, because each rendition is downscaled from the previous one.
PUBLIC_RENDITIONS = (Rendition(MediaSize.FULL, 1600, 82), Rendition(MediaSize.THUMBNAIL, 480, 78))
# The largest size at which a menu scanner reads a page.
PRIVATE_RENDITIONS = (Rendition(MediaSize.FULL, 2400, 92),)


def encode_renditions(file: BinaryIO, renditions: Sequence[Rendition]) -> dict[MediaSize, bytes]:
    image = decode_image(file, renditions[0].max_side_pixels)
    content_by_size = {}
    for rendition in renditions:
        image = downscale_image(image, rendition.max_side_pixels)
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=rendition.jpeg_quality, optimize=True)
        content_by_size[rendition.size] = buffer.getvalue()
    return content_by_size


def decode_image(file: BinaryIO, max_side_pixels: int) -> Image.Image:
    try:
        image = open_image(file, max_side_pixels)
        transpose = TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
        image = downscale_image(image, max_side_pixels)
    except UnidentifiedImageError as error:
        raise InvalidInputError("The file's content is not JPEG or PNG", ErrorCode.IMAGE_UNSUPPORTED) from error
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(DIMENSION_LIMIT_MESSAGE, ErrorCode.IMAGE_TOO_LARGE) from error
    except DECODE_ERRORS as error:
        raise InvalidInputError(f"The image cannot be decoded: {error}", ErrorCode.IMAGE_CORRUPT) from error
    return image if transpose is None else image.transpose(transpose)


def open_image(file: BinaryIO, max_side_pixels: int) -> Image.Image:
    """Check the dimensions in the header, before any pixel is decoded."""
    image = Image.open(file, formats=["JPEG", "PNG"])
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SIDE_PIXELS:
        raise PayloadTooLargeError(DIMENSION_LIMIT_MESSAGE, ErrorCode.IMAGE_TOO_LARGE)
    # Lets the JPEG decoder downscale while it reads, in a fraction of the memory.
    image.draft(None, (max_side_pixels, max_side_pixels))
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def downscale_image(image: Image.Image, max_side_pixels: int) -> Image.Image:
    """Return an RGB image. It is converted and narrowed in strips, because a full-size copy can take 100 MB."""
    scale = min(1, max_side_pixels / max(image.size))
    # Not `thumbnail`, which rounds the short side of a very narrow image down to 0.
    width, height = (max(1, round(side * scale)) for side in image.size)
    narrowed = Image.new("RGB", (width, image.height))
    for top in range(0, image.height, STRIP_HEIGHT_PIXELS):
        strip = convert_to_rgb(image.crop((0, top, image.width, top + STRIP_HEIGHT_PIXELS)))
        narrowed.paste(strip.resize((width, strip.height), Image.Resampling.LANCZOS), (0, top))
    return narrowed.resize((width, height), Image.Resampling.LANCZOS)
