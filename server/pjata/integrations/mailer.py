from typing import Protocol


class Mailer(Protocol): ...  # SCAFFOLD


def build_mailer(settings): ...
