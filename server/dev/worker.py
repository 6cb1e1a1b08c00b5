"""Development worker and beat in one process: `python -m dev.worker`."""

from threading import Thread

import psycopg
from celery.beat import Scheduler, Service

from dev.integrations import build_dev_integrations
from dev.settings import DevSettings
from pjata.celery_app import TASK_DEFINITIONS, create_celery_app


def clear_broker_tables(database_url: str) -> None:
    """Drop the tables of Celery's PostgreSQL transport, which never deletes a consumed message."""
    with psycopg.connect(database_url) as connection:
        connection.execute("DROP TABLE IF EXISTS kombu_message, kombu_queue")


def main() -> None:
    settings = DevSettings()
    clear_broker_tables(settings.database_url)
    celery_app = create_celery_app(settings, build_dev_integrations(settings))
    queues = ",".join({definition.queue for definition in TASK_DEFINITIONS})
    # Beat and the worker would race to create the transport's tables.
    celery_app.control.purge()
    Thread(target=Service(celery_app, scheduler_cls=Scheduler).start, daemon=True).start()
    celery_app.worker_main(["--quiet", "worker", "--pool=threads", "--concurrency=4", f"--queues={queues}"])


if __name__ == "__main__":
    main()
