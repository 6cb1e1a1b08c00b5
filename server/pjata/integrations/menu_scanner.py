"""Reads menu items from an image: with the vision model if one is configured, and with Tesseract otherwise."""

import asyncio
from base64 import b64encode
from io import BytesIO
from pathlib import Path
from typing import Protocol

from PIL import Image
from pydantic import BaseModel

from pjata.core.settings import Settings
from pjata.integrations.language_model import LanguageModel, ModelBusyError, ModelError, load_prompt
from pjata.integrations.scan_results import RecognizedItem, ScanError, ScanErrorCode

VISION_TIMEOUT_SECONDS = 100
MAX_VISION_IMAGE_SIZE = (2048, 2048)


class MenuScanner(Protocol):
    async def scan_menu(self, image_path: Path) -> list[RecognizedItem]:
        """Return the items of an upright image in reading order, or raise `ScanError`."""


class RecognizedMenu(BaseModel):
    items: list[RecognizedItem]


class VisionMenuScanner:
    def __init__(self, model: LanguageModel) -> None:
        self.model = model

    async def scan_menu(self, image_path: Path) -> list[RecognizedItem]:
        data_uri = await asyncio.to_thread(encode_data_uri, image_path)
        try:
            menu = await self.model.complete_json(
                [
                    {"role": "system", "content": load_prompt("menu_scanner")},
                    {"role": "user", "content": [{"type": "image_url", "image_url": {"url": data_uri}}]},
                ],
                RecognizedMenu,
            )
        except ModelBusyError as error:
            raise ScanError(str(error), ScanErrorCode.SCANNER_BUSY) from error
        except ModelError as error:
            raise ScanError(str(error), ScanErrorCode.SCANNER_FAILED) from error
        return menu.items


def encode_data_uri(image_path: Path) -> str:
    buffer = BytesIO()
    with Image.open(image_path) as image:
        image.thumbnail(MAX_VISION_IMAGE_SIZE)
        image.convert("RGB").save(buffer, "JPEG", quality=90)
    return f"data:image/jpeg;base64,{b64encode(buffer.getvalue()).decode()}"


class TesseractMenuScanner:
    async def scan_menu(self, image_path: Path) -> list[RecognizedItem]:
        # Imported on first use, so that API processes, which never scan, do not load NumPy.
        from pjata.integrations.ocr.tesseract import recognize_menu

        with Image.open(image_path) as image:
            return await asyncio.to_thread(recognize_menu, image)


def build_menu_scanner(settings: Settings) -> MenuScanner:
    if settings.llm_vision_model:
        return VisionMenuScanner(LanguageModel(settings, settings.llm_vision_model, VISION_TIMEOUT_SECONDS))
    return TesseractMenuScanner()
