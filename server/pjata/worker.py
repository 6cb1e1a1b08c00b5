"""Production worker and beat entry point: `celery --app pjata.worker`."""

from pjata.celery_app import create_celery_app
from pjata.core.settings import load_settings
from pjata.integrations.registry import build_integrations

settings = load_settings()
app = create_celery_app(settings, build_integrations(settings))
