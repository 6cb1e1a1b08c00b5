from typing import Protocol


class AssistantModel(Protocol): ...  # SCAFFOLD


def build_assistant_model(settings): ...
