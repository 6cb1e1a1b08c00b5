"""Translates restaurant content between Albanian and English."""

from collections.abc import Sequence
from typing import Protocol

from pydantic import BaseModel

from pjata.core.settings import Settings
from pjata.core.text import Language
from pjata.integrations.language_model import (
    LanguageModel,
    ModelResponseError,
    build_messages,
    build_text_model,
    load_prompt,
)


class SourceText(BaseModel):
    text: str
    target_language: Language


class Translator(Protocol):
    async def translate_texts(self, sources: Sequence[SourceText]) -> list[str]:
        """Return one translation for each of `sources`, in the same order, or raise `ModelError`."""


class IndexedSourceText(SourceText):
    index: int


class TranslatorInput(BaseModel):
    texts: list[IndexedSourceText]


class IndexedTranslation(BaseModel):
    index: int
    text: str


class TranslatorOutput(BaseModel):
    translations: list[IndexedTranslation]


class LanguageModelTranslator:
    def __init__(self, model: LanguageModel) -> None:
        self.model = model

    async def translate_texts(self, sources: Sequence[SourceText]) -> list[str]:
        texts = [IndexedSourceText(index=index, **source.model_dump()) for index, source in enumerate(sources)]
        messages = build_messages(load_prompt("translator"), TranslatorInput(texts=texts))
        output = await self.model.complete_json(messages, TranslatorOutput)

        # A skipped or repeated entry must not shift a translation onto another dish.
        translations = sorted(output.translations, key=lambda translation: translation.index)
        indexes = [translation.index for translation in translations]
        if indexes != list(range(len(sources))):
            raise ModelResponseError(f"The response has indexes={indexes}; expected 0 to {len(sources) - 1}")
        return [translation.text for translation in translations]


def build_translator(settings: Settings) -> Translator | None:
    model = build_text_model(settings)
    return LanguageModelTranslator(model) if model else None
