from pjata.core.tasks import TaskDefinition
from pjata.scans import jobs

TASKS = [
    TaskDefinition(
        jobs.SCAN_TASK_NAME, jobs.process_scan, queue=jobs.SCAN_QUEUE, time_limit_seconds=jobs.SCAN_TIME_LIMIT_SECONDS
    ),
    TaskDefinition("scans.requeue_dropped_scans", jobs.requeue_dropped_scans, interval_seconds=15),
    TaskDefinition("scans.purge_old_scans", jobs.purge_old_scans, interval_seconds=3600),
]
