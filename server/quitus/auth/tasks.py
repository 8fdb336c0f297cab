from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from quitus.auth.codes import RATE_LIMIT_WINDOW
from quitus.auth.models import AuthSession, SignInCode
from quitus.context import get_now
from quitus.database import db
from quitus.jobs.runner import Job


def prune_credentials() -> bool:
    is_past_rate_limit = SignInCode.created_at < get_now() - RATE_LIMIT_WINDOW
    db.session.execute(delete(SignInCode).where(is_past_rate_limit))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < datetime.now(UTC)))
    db.session.commit()
    return False


JOBS = [Job("prune_credentials", timedelta(hours=1), prune_credentials)]
