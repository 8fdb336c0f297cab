from datetime import UTC, datetime, timedelta


class OffsetClock:
    """Runs at normal speed from the instant last passed to `set_now`."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_now(self, now: datetime | None) -> None:
        """Pass None to return to real time."""
        self.offset = timedelta() if now is None else now - datetime.now(UTC)
