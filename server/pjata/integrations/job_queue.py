from typing import Protocol


class JobQueue(Protocol): ...  # SCAFFOLD


def build_job_queue(settings): ...
