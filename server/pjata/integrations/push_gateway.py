from typing import Protocol


class PushGateway(Protocol): ...  # SCAFFOLD


def build_push_gateway(settings): ...
