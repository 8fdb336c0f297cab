from datetime import timedelta

from sqlalchemy import delete

from quitus.context import get_now
from quitus.database import db
from quitus.google_sign_in.models import GoogleSignInCode
from quitus.google_sign_in.service import CODE_LIFETIME
from quitus.jobs.runner import Job


def prune_google_codes() -> bool:
    is_expired = GoogleSignInCode.created_at < get_now() - CODE_LIFETIME
    db.session.execute(delete(GoogleSignInCode).where(is_expired))
    db.session.commit()
    return False


JOBS = [Job("prune_google_codes", timedelta(hours=1), prune_google_codes)]
