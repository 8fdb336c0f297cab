"""Celery only triggers workers. PostgreSQL holds the due jobs, so a lost message loses no work."""

from celery import Celery
from flask import Flask

from quitus.jobs.claims import CLAIM_TIMEOUT
from quitus.jobs.runner import Job, get_jobs, run_job

TASK_NAME = "run_job"
# A worker yields after this long, so that a backlog of one job does not starve the others.
TIME_SLICE_SECONDS = 10
# A task message expires after this many intervals, which bounds the length of the queue.
TASK_EXPIRY_INTERVALS = 6


def create_celery(app: Flask, broker_url: str) -> Celery:
    celery = Celery("quitus", broker=broker_url)
    celery.conf.update(
        beat_schedule={name: build_beat_entry(job) for name, job in get_jobs().items()},
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        # A hung worker is killed before another one can take over its claim.
        task_time_limit=CLAIM_TIMEOUT.total_seconds() - 60,
        worker_prefetch_multiplier=1,
    )

    def run_named_job(name: str) -> None:
        with app.app_context():
            run_job(get_jobs()[name], TIME_SLICE_SECONDS)

    celery.task(run_named_job, name=TASK_NAME, shared=False)
    return celery


def build_beat_entry(job: Job) -> dict[str, object]:
    return {
        "task": TASK_NAME,
        "args": [job.name],
        "schedule": job.interval,
        "options": {"expires": job.interval.total_seconds() * TASK_EXPIRY_INTERVALS},
    }
