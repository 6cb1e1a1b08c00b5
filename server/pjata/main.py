"""Production API entry point: `uvicorn pjata.main:app`."""

from pjata.app import create_app
from pjata.core.logs import configure_logging
from pjata.core.settings import load_settings
from pjata.integrations.registry import build_integrations

configure_logging()
settings = load_settings()
app = create_app(settings, build_integrations(settings))
