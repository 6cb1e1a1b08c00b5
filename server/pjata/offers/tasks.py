from pjata.core.tasks import TaskDefinition

TASKS: list[TaskDefinition] = []
