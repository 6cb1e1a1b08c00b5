"""Decodes an untrusted image and re-encodes it as upright JPEGs without metadata."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps, UnidentifiedImageError

from pjata.core.errors import ErrorCode, InvalidInputError, PayloadTooLargeError
from pjata.media.schemas import MediaSize

MAX_PIXEL_COUNT = 25_000_000
# Pillow allocates a pointer per row, so the pixel count alone does not bound its memory.
MAX_SIDE_PIXELS = 30_000
DIMENSION_LIMIT_MESSAGE = f"The image exceeds {MAX_PIXEL_COUNT} pixels in total or {MAX_SIDE_PIXELS} on one side"


@dataclass(frozen=True)
class Rendition:
    size: MediaSize
    max_side_pixels: int
    jpeg_quality: int


# Largest first, because each rendition is downscaled from the previous one.
PUBLIC_RENDITIONS = (Rendition(MediaSize.FULL, 1600, 82), Rendition(MediaSize.THUMBNAIL, 480, 78))
# OCR must resolve the small print of a whole menu page.
PRIVATE_RENDITIONS = (Rendition(MediaSize.FULL, 4096, 92),)


def encode_renditions(file: BinaryIO, renditions: Sequence[Rendition]) -> dict[MediaSize, bytes]:
    image = decode_image(file, renditions[0].max_side_pixels)
    content_by_size = {}
    for rendition in renditions:
        downscale_image(image, rendition.max_side_pixels)
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=rendition.jpeg_quality, optimize=True)
        content_by_size[rendition.size] = buffer.getvalue()
    return content_by_size


def decode_image(file: BinaryIO, max_side_pixels: int) -> Image.Image:
    try:
        image = convert_to_rgb(open_image(file, max_side_pixels))
        downscale_image(image, max_side_pixels)
        ImageOps.exif_transpose(image, in_place=True)
    except UnidentifiedImageError as error:
        raise InvalidInputError("The file's content is not JPEG or PNG", ErrorCode.IMAGE_UNSUPPORTED) from error
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(DIMENSION_LIMIT_MESSAGE, ErrorCode.IMAGE_TOO_LARGE) from error
    except (OSError, SyntaxError, ValueError) as error:  # Pillow raises SyntaxError for a malformed PNG chunk.
        raise InvalidInputError(f"The image cannot be decoded: {error}", ErrorCode.IMAGE_CORRUPT) from error
    # The JPEG encoder would copy a comment from `info`.
    image.info.clear()
    return image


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
        return convert_mode(image, "RGB")
    foreground = convert_mode(image, "RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def convert_mode(image: Image.Image, mode: str) -> Image.Image:
    # `convert` copies every pixel even when the mode already matches.
    return image if image.mode == mode else image.convert(mode)


def downscale_image(image: Image.Image, max_side_pixels: int) -> None:
    image.thumbnail((max_side_pixels, max_side_pixels), Image.Resampling.LANCZOS)
