"""Production worker and beat entry point: `celery --app pjata.worker`."""

from celery import signals

from pjata.celery_app import create_celery_app
from pjata.core.logs import configure_logging
from pjata.core.settings import load_settings
from pjata.integrations.registry import build_integrations


@signals.setup_logging.connect
def replace_celery_logging(**_arguments: object) -> None:
    configure_logging()


settings = load_settings()
app = create_celery_app(settings, build_integrations(settings))
