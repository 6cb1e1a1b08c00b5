"""A Celery worker that receives SIGKILL during its first scan. Arguments: database URL, broker URL."""

import signal
import sys
from dataclasses import replace

from dev.integrations import build_dev_integrations
from pjata.celery_app import create_celery_app
from tests.support.application import WEDNESDAY_NOON, ManualClock, build_settings


class CrashingMenuScanner:
    async def scan_menu(self, image_path):
        signal.raise_signal(signal.SIGKILL)


if __name__ == "__main__":
    settings = build_settings(sys.argv[1], broker_url=sys.argv[2])
    integrations = replace(
        build_dev_integrations(settings), clock=ManualClock(WEDNESDAY_NOON), menu_scanner=CrashingMenuScanner()
    )
    create_celery_app(settings, integrations).worker_main(["worker", "--pool=solo", "--queues=scans"])
