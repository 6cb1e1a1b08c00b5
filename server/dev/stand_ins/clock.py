from datetime import UTC, datetime, timedelta


class OffsetClock:
    """System time plus a fixed offset, with which browser tests always run at noon in Tirane."""

    def __init__(self, offset_seconds: float) -> None:
        self.offset = timedelta(seconds=offset_seconds)

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset
