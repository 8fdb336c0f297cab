from datetime import timedelta

from quitus.erasure.models import PendingErasure
from quitus.erasure.service import erase_files
from quitus.jobs.claims import process_next_due_row
from quitus.jobs.runner import Job


def erase_next_account() -> bool:
    return process_next_due_row(PendingErasure.due_at, erase_files)


JOBS = [Job("erase_accounts", timedelta(minutes=1), erase_next_account)]
