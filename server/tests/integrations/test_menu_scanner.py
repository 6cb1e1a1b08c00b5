from base64 import b64decode
from io import BytesIO

import pytest
from PIL import Image

from pjata.integrations.menu_scanner import TesseractMenuScanner, build_menu_scanner
from pjata.integrations.scan_results import RecognizedItem, ScanError
from tests.support.model_endpoint import (
    COMPLETIONS_PATH,
    build_completion,
    build_model_settings,
    get_request_body,
    serve_output,
)


@pytest.fixture
def vision_scanner(settings, httpserver):
    return build_menu_scanner(build_model_settings(settings, httpserver, llm_vision_model="vision"))


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "menu.jpg"
    Image.new("RGB", (1500, 3000), "white").save(path)
    return path


async def test_vision_scanner_returns_model_items(vision_scanner, httpserver, image_path):
    item = {"section": "Supa", "name": "Paçe", "description": "", "price_lek": None}
    serve_output(httpserver, {"items": [item]})

    assert await vision_scanner.scan_menu(image_path) == [RecognizedItem(**item)]


async def test_vision_model_receives_downscaled_jpeg(vision_scanner, httpserver, image_path):
    serve_output(httpserver, {"items": []})

    await vision_scanner.scan_menu(image_path)

    body = get_request_body(httpserver)
    data_uri = body["messages"][-1]["content"][0]["image_url"]["url"]
    image = Image.open(BytesIO(b64decode(data_uri.removeprefix("data:image/jpeg;base64,"))))
    assert (body["model"], image.format, image.size) == ("vision", "JPEG", (1024, 2048))


@pytest.mark.parametrize(
    ("status", "body", "expected_code"),
    [
        (429, {}, "scanner_busy"),
        (400, {}, "scanner_failed"),
        (200, build_completion('{"items": [', finish_reason="length"), "scanner_failed"),
        (200, build_completion('{"items": [{"name": 5}]}'), "scanner_failed"),
    ],
)
async def test_model_failure_raises_scan_error(vision_scanner, httpserver, image_path, status, body, expected_code):
    httpserver.expect_request(COMPLETIONS_PATH).respond_with_json(body, status)

    with pytest.raises(ScanError) as error:
        await vision_scanner.scan_menu(image_path)

    assert error.value.code == expected_code


def test_tesseract_is_used_without_vision_model(settings):
    assert isinstance(build_menu_scanner(settings), TesseractMenuScanner)
