import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

from quitus.database import db
from quitus.discovery import import_package_modules


@dataclass(frozen=True)
class Job:
    """Periodic work, listed in the `JOBS` of a package's `tasks` module.

    `run_step` does one unit of work, commits it, and returns whether more may be due.
    It must tolerate running twice, and on several workers at once.
    """

    name: str
    interval: timedelta
    run_step: Callable[[], bool]


@cache
def get_jobs() -> dict[str, Job]:
    return {job.name: job for module in import_package_modules("tasks") for job in module.JOBS}


def run_job(job: Job, time_limit_seconds: float = float("inf")) -> bool:
    """Run steps until none is due or the time limit passes. Return whether any found work."""
    deadline = time.monotonic() + time_limit_seconds
    has_found_work = False
    try:
        while time.monotonic() < deadline and job.run_step():
            has_found_work = True
    finally:
        db.session.rollback()
    return has_found_work


def run_due_jobs() -> None:
    """Run every job in this process until no work is due, since one job creates another's."""
    has_found_work = True
    while has_found_work:
        results = [run_job(job) for job in get_jobs().values()]
        has_found_work = any(results)
