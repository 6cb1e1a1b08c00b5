"""Production API entry point: `uvicorn pjata.main:app`."""

import sys

from uvicorn.config import STARTUP_FAILURE

from pjata.app import create_app
from pjata.core.logs import configure_logging
from pjata.core.settings import load_settings
from pjata.integrations.registry import build_integrations

configure_logging()
try:
    settings = load_settings()
except SystemExit as error:
    print(error, file=sys.stderr)
    # With `--workers`, uvicorn keeps restarting a process that exits with any other status.
    sys.exit(STARTUP_FAILURE)
app = create_app(settings, build_integrations(settings))
