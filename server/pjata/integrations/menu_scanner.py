from typing import Protocol


class MenuScanner(Protocol): ...  # SCAFFOLD


def build_menu_scanner(settings): ...
