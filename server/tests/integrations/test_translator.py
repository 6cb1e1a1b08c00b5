import pytest

from pjata.integrations.language_model import ModelResponseError
from pjata.integrations.translator import SourceText, build_translator
from tests.support.model_endpoint import build_model_settings, get_request_data, serve_output

SOURCES = [SourceText(text="Supë", target_language="en"), SourceText(text="Bread", target_language="sq")]


@pytest.fixture
def translator(settings, httpserver):
    return build_translator(build_model_settings(settings, httpserver))


async def test_sends_each_text_with_index_and_target_language(translator, httpserver):
    serve_output(httpserver, {"translations": [{"index": 0, "text": "Soup"}, {"index": 1, "text": "Bukë"}]})

    await translator.translate_texts(SOURCES)

    assert get_request_data(httpserver)["texts"] == [
        {"index": 0, "text": "Supë", "target_language": "en"},
        {"index": 1, "text": "Bread", "target_language": "sq"},
    ]


async def test_orders_translations_by_index(translator, httpserver):
    serve_output(httpserver, {"translations": [{"index": 1, "text": "Bukë"}, {"index": 0, "text": "Soup"}]})

    assert await translator.translate_texts(SOURCES) == ["Soup", "Bukë"]


@pytest.mark.parametrize("indexes", [[], [1], [0, 0], [1, 2], [0, 1, 2]])
async def test_mismatched_indexes_raise_response_error(translator, httpserver, indexes):
    serve_output(httpserver, {"translations": [{"index": index, "text": "Soup"} for index in indexes]})

    with pytest.raises(ModelResponseError):
        await translator.translate_texts(SOURCES)
