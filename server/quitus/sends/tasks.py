from datetime import timedelta

from quitus.jobs.claims import process_next_due_row
from quitus.jobs.runner import Job
from quitus.sends.bounces import read_bounce_mailbox
from quitus.sends.delivery import deliver_send
from quitus.sends.models import SendLog


def deliver_next_send() -> bool:
    return process_next_due_row(SendLog.next_attempt_at, deliver_send, SendLog.attempts)


JOBS = [
    Job("deliver_sends", timedelta(seconds=2), deliver_next_send),
    Job("read_bounces", timedelta(minutes=1), read_bounce_mailbox),
]
