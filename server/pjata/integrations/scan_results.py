"""What every menu scanner returns or raises."""

from enum import StrEnum, auto

from pydantic import BaseModel


class RecognizedItem(BaseModel):
    """A menu row. `section` and `description` are empty when absent, and `price_lek` is null when doubtful."""

    section: str
    name: str
    description: str
    price_lek: int | None


class ScanErrorCode(StrEnum):
    NO_MENU_FOUND = auto()
    SCANNER_NOT_CONFIGURED = auto()
    SCANNER_BUSY = auto()
    SCANNER_FAILED = auto()


class ScanError(Exception):
    def __init__(self, message: str, code: ScanErrorCode) -> None:
        super().__init__(message)
        self.code = code
