from typing import Protocol


class Translator(Protocol): ...  # SCAFFOLD


def build_translator(settings): ...
