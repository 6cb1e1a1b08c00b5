from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from pjata.core.body_limits import MAX_UPLOAD_FILE_BYTES
from pjata.core.rate_limits import WINDOW, RateLimitCounter
from pjata.integrations.ocr.preprocessing import WORKING_SIZE
from pjata.media.service import UPLOAD_RATE_LIMIT
from pjata.media.storage import get_image_path
from tests.support.images import build_image, build_png_with_declared_size, encode_image
from tests.support.validation import get_error

WHITE = (255, 255, 255)
REJECTED_FILES = {
    "empty": (b"", (422, "image_unsupported")),
    "text": (b"Pica Margarita 700 L", (422, "image_unsupported")),
    "HEIC": (b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", (422, "image_unsupported")),
    "GIF": (build_image(image_format="GIF"), (422, "image_unsupported")),
    "truncated JPEG": (build_image()[:1500], (422, "image_corrupt")),
    "truncated PNG": (build_image(image_format="PNG")[:200], (422, "image_corrupt")),
    "truncated EXIF": (build_image(image_format="PNG", exif=b"MM\x00*\x00"), (422, "image_corrupt")),
    "30000 x 30000": (build_png_with_declared_size(30_000, 30_000), (413, "image_too_large")),
    "5001 x 5000": (build_png_with_declared_size(5001, 5000), (413, "image_too_large")),
    "1 x 25000000": (build_png_with_declared_size(1, 25_000_000), (413, "image_too_large")),
}


@pytest.fixture
def post_file(owner_client):
    return lambda content: owner_client.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


@pytest.fixture
def round_trip_image(post_file, guest_client):
    """Upload `content` and open the image that is served for it."""

    async def round_trip(content, size="full"):
        key = (await post_file(content)).json()["key"]
        return Image.open(BytesIO((await guest_client.get(f"/media/{key}/{size}")).content))

    return round_trip


async def test_upload_returns_url_of_immutable_jpeg(post_file, guest_client):
    upload = (await post_file(build_image(image_format="PNG"))).json()

    response = await guest_client.get(upload["url"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("dimensions", "size", "expected"),
    [
        ((4000, 3000), "full", (1600, 1200)),
        ((3000, 4000), "thumbnail", (360, 480)),
        ((5000, 5000), "full", (1600, 1600)),
        ((400, 300), "full", (400, 300)),
        ((9000, 1), "thumbnail", (480, 1)),
    ],
)
async def test_upload_only_downscales(round_trip_image, dimensions, size, expected):
    image = await round_trip_image(build_image(dimensions), size)

    assert image.size == expected


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_upload_strips_metadata(round_trip_image, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (41, 19, 39)}

    image = await round_trip_image(build_image(exif=exif, comment="Home", xmp=b"<x:xmpmeta/>"), size)

    assert [marker for marker, _content in image.applist] == ["APP0"]


@pytest.mark.parametrize(("mode", "image_format"), [("RGB", "JPEG"), ("CMYK", "JPEG"), ("RGBA", "PNG")])
async def test_upload_applies_exif_orientation(round_trip_image, mode, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await round_trip_image(encode_image(Image.new(mode, (400, 300)), image_format, exif=exif))

    assert image.size == (300, 400)


@pytest.mark.parametrize("orientation", range(1, 9))
async def test_upload_transposes_pixels_for_each_orientation(round_trip_image, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(Image.frombytes("L", (2, 2), bytes([0, 80, 160, 240])), "PNG", exif=exif)

    image = await round_trip_image(content)

    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))
    assert list(image.convert("L").tobytes()) == pytest.approx(list(expected.tobytes()), abs=30)


async def test_upload_accepts_malformed_exif_tag(round_trip_image):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    make_as_text, resolution_as_text = b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02"
    prefix, suffix = exif.tobytes().split(make_as_text)

    image = await round_trip_image(build_image(exif=prefix + resolution_as_text + suffix))

    assert image.size == (300, 400)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "options", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", {}, WHITE),
        ("RGBA", (255, 0, 0, 128), "PNG", {}, (255, 127, 127)),
        ("LA", (0, 0), "PNG", {}, WHITE),
        ("P", 0, "PNG", {"transparency": 0}, WHITE),
        ("RGB", (0, 0, 0), "PNG", {"transparency": (0, 0, 0)}, WHITE),
        ("I;16", 32768, "PNG", {}, (128, 128, 128)),
        ("CMYK", (0, 0, 0, 0), "JPEG", {}, WHITE),
        ("CMYK", (0, 255, 255, 0), "JPEG", {}, (255, 0, 0)),
    ],
)
async def test_upload_converts_color_mode(round_trip_image, mode, color, image_format, options, expected):
    image = await round_trip_image(encode_image(Image.new(mode, (16, 16), color), image_format, **options))

    assert image.getpixel((8, 8)) == pytest.approx(expected, abs=3)


@pytest.mark.parametrize(("content", "expected"), REJECTED_FILES.values(), ids=REJECTED_FILES)
async def test_upload_rejects_file_with_its_cause(post_file, settings, content, expected):
    response = await post_file(content)

    assert get_error(response) == expected
    assert not settings.media_directory.exists()


@pytest.mark.parametrize(("excess_bytes", "expected"), [(0, 201), (1, 413)])
async def test_upload_enforces_byte_limit(post_file, excess_bytes, expected):
    response = await post_file(build_image().ljust(MAX_UPLOAD_FILE_BYTES + excess_bytes, b"\x00"))

    assert response.status_code == expected


@pytest.mark.parametrize(("request_count", "expected"), [(299, 201), (300, 429)])
async def test_upload_enforces_rate_limit(post_file, insert_row, owner, clock, request_count, expected):
    key = UPLOAD_RATE_LIMIT.build_key(owner.id)
    await insert_row(RateLimitCounter(key=key, request_count=request_count, expires_at=clock.get_time() + WINDOW))

    response = await post_file(build_image())

    assert response.status_code == expected


async def test_private_upload_keeps_scanner_resolution(create_upload, settings):
    key = await create_upload(size=(3024, 4032), is_private=True)

    with Image.open(get_image_path(settings, key, is_private=True)) as image:
        assert max(image.size) == max(WORKING_SIZE)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_private_upload_is_not_served(owner_client, create_upload, size):
    key = await create_upload(is_private=True)

    response = await owner_client.get(f"/media/{key}/{size}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("key", ["%2E%2E", "%00", "0" * 32 + "%0A"])
async def test_get_media_rejects_malformed_key(guest_client, key):
    response = await guest_client.get(f"/media/{key}/full")

    assert get_error(response) == (422, "validation_failed")
