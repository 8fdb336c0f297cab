from dataclasses import asdict
from typing import Any

from apiflask import APIBlueprint
from flask import request
from sqlalchemy import update

from dev.clock import OffsetClock
from dev.fake_push import FakePush
from dev.job_loop import JobLoop
from quitus.api.fields import Instant
from quitus.api.request_cycle import public
from quitus.api.schemas import Schema
from quitus.database import db
from quitus.schedules.models import Schedule
from quitus.subscriptions.models import StorePurchase


class ClockSetting(Schema):
    now: Instant | None


def create_control_blueprint(clock: OffsetClock, job_loop: JobLoop, push: FakePush) -> APIBlueprint:
    blueprint = APIBlueprint("dev_control", __name__, url_prefix="/dev")

    @blueprint.get("/clock")
    @public
    @blueprint.output(ClockSetting)
    def get_clock() -> ClockSetting:
        return ClockSetting(now=clock.get_now())

    @blueprint.put("/clock")
    @public
    @blueprint.input(ClockSetting)
    @blueprint.output(ClockSetting)
    def set_clock(json_data: ClockSetting) -> ClockSetting:
        with job_loop.lock:
            clock.set_now(json_data.now)
            # After a move backwards, runs would otherwise wait for their former time.
            db.session.execute(update(Schedule).values(next_run_at=clock.get_now()))
            # Likewise, every store response would count as stale.
            db.session.execute(update(StorePurchase).values(verified_at=clock.get_now()))
            db.session.commit()
        return ClockSetting(now=clock.get_now())

    @blueprint.post("/jobs/run")
    @public
    def run_jobs() -> dict[str, str]:
        job_loop.run_once()
        return {"status": "done"}

    @blueprint.get("/pushes")
    @public
    def list_pushes() -> dict[str, Any]:
        push_token = request.args.get("pushToken")
        return {
            "items": [
                {"pushToken": captured.push_token, **asdict(captured.message)}
                for captured in push.pushes
                if push_token in (None, captured.push_token)
            ]
        }

    return blueprint
