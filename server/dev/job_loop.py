import logging
import threading
from typing import Self

from flask import Flask

from quitus.jobs.runner import run_due_jobs

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5


class JobLoop:
    """Runs the jobs on a thread, in place of Celery."""

    def __init__(self, app: Flask) -> None:
        self.app = app
        # Hold it to keep jobs from running.
        self.lock = threading.Lock()
        self._stop_event = threading.Event()
        self._thread = threading.Thread(target=self._run_until_stopped, daemon=True)

    def __enter__(self) -> Self:
        self._thread.start()
        return self

    def __exit__(self, *_: object) -> None:
        self._stop_event.set()
        self._thread.join(timeout=5)

    def run_once(self) -> None:
        with self.lock, self.app.app_context():
            run_due_jobs()

    def _run_until_stopped(self) -> None:
        while not self._stop_event.wait(POLL_INTERVAL_SECONDS):
            try:
                self.run_once()
            except Exception:
                logger.exception("Job run failed")
