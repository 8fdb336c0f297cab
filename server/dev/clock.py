from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from datetime import UTC, datetime, timedelta


class OffsetClock:
    """Runs at normal speed from the instant last passed to `set_now`."""

    def __init__(self) -> None:
        self.offset = timedelta()
        self._frozen_now: ContextVar[datetime | None] = ContextVar("frozen_now", default=None)

    def get_now(self) -> datetime:
        return self._frozen_now.get() or datetime.now(UTC) + self.offset

    def set_now(self, now: datetime | None) -> None:
        """Pass None to return to real time."""
        self.offset = timedelta() if now is None else now - datetime.now(UTC)

    @contextmanager
    def freeze(self, now: datetime) -> Iterator[None]:
        """Stop the clock at `now` for this thread only; other requests and jobs are unaffected."""
        token = self._frozen_now.set(now.astimezone(UTC))
        try:
            yield
        finally:
            self._frozen_now.reset(token)
