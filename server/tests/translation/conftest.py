from unittest.mock import AsyncMock

import pytest


@pytest.fixture
def translator_mock(integrations):
    """The translator's `translate_texts`. It uses the glossary until a test sets `return_value` or `side_effect`."""
    integrations.translator.translate_texts = AsyncMock(wraps=integrations.translator.translate_texts)
    return integrations.translator.translate_texts
