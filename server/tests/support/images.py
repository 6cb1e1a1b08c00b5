"""Builds image files for upload tests."""

import struct
import zlib
from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_image(size=(400, 300), image_format="JPEG", **options):
    return encode_image(Image.linear_gradient("L").resize(size).convert("RGB"), image_format, **options)


def build_png_with_declared_size(width, height):
    """Rewrite the IHDR chunk of a small PNG, so that the test allocates no pixels."""
    content = build_image((1, 1), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]
