from typing import Protocol


class Geocoder(Protocol): ...  # SCAFFOLD


def build_geocoder(settings): ...
