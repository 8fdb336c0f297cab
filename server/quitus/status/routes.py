from datetime import timedelta
from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import exists, select

from quitus.api.request_cycle import public
from quitus.api.schemas import Schema
from quitus.context import get_adapters, get_now, get_settings
from quitus.database import db
from quitus.errors import ApiError
from quitus.schedules.models import Schedule
from quitus.sends.models import SendLog

MAX_JOB_DELAY = timedelta(minutes=15)
# The count includes a run in progress, so the third attempt implies two failures.
FAILING_SCHEDULE_ATTEMPTS = 3

blueprint = APIBlueprint("status", __name__)


class HealthReply(Schema):
    status: Literal["ok"]


class ConfigReply(Schema):
    live_updates_url: str | None
    google_sign_in_enabled: bool
    push_enabled: bool


@blueprint.get("/config")
@public
@blueprint.output(ConfigReply)
def get_config() -> ConfigReply:
    return ConfigReply(
        live_updates_url=get_settings().live_updates_url,
        google_sign_in_enabled=get_settings().google_client_id is not None,
        push_enabled=get_adapters().push is not None,
    )


@blueprint.get("/health")
@public
@blueprint.output(HealthReply)
def check_health() -> HealthReply:
    """Reply 503 if the database is unreachable."""
    db.session.execute(select(1))
    return HealthReply(status="ok")


@blueprint.get("/health/jobs")
@public
@blueprint.output(HealthReply)
def check_job_health() -> HealthReply:
    """Reply 503 if due work is delayed by over 15 minutes, or a schedule fails repeatedly."""
    threshold = get_now() - MAX_JOB_DELAY
    has_overdue_send = exists().where(SendLog.next_attempt_at < threshold)
    has_overdue_schedule = exists().where(Schedule.next_run_at < threshold)
    if db.session.scalar(select(has_overdue_send | has_overdue_schedule)):
        raise ApiError(503, "jobs_delayed", f"Due work has waited for over {MAX_JOB_DELAY}")
    # Each claim postpones next_run_at, so a failing schedule is never overdue.
    if db.session.scalar(select(exists().where(Schedule.attempts >= FAILING_SCHEDULE_ATTEMPTS))):
        raise ApiError(503, "jobs_delayed", "A schedule has failed repeatedly: see the worker logs")
    return HealthReply(status="ok")
