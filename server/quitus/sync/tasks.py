from datetime import timedelta

from sqlalchemy import delete

from quitus.context import get_now
from quitus.database import db
from quitus.jobs.runner import Job
from quitus.sync.models import IdempotentReply

# A phone that lost a reply may stay offline for months before it repeats the request.
REPLY_RETENTION = timedelta(days=90)


def prune_idempotent_replies() -> bool:
    is_expired = IdempotentReply.created_at < get_now() - REPLY_RETENTION
    db.session.execute(delete(IdempotentReply).where(is_expired))
    db.session.commit()
    return False


JOBS = [Job("prune_idempotent_replies", timedelta(hours=1), prune_idempotent_replies)]
