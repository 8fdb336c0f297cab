from contextlib import closing
from datetime import timedelta
from functools import partial

from quitus.context import get_adapters
from quitus.jobs.claims import process_next_due_row
from quitus.jobs.runner import Job
from quitus.sends.bounces import read_bounce_mailbox
from quitus.sends.delivery import deliver_send
from quitus.sends.models import SendLog

# Bounds one step, since the job runner checks its time limit only between steps.
MAX_SENDS_PER_CONNECTION = 10


def deliver_due_sends() -> bool:
    """Claim, deliver and commit sends one at a time, while their SMTP connection stays open."""
    send_count = 0
    with closing(get_adapters().mailer.create_session()) as mail_session:
        deliver = partial(deliver_send, mail_session)
        while process_next_due_row(SendLog.next_attempt_at, deliver, SendLog.attempts):
            send_count += 1
            if send_count == MAX_SENDS_PER_CONNECTION or not mail_session.is_connected:
                break
    return send_count > 0


JOBS = [
    Job("deliver_sends", timedelta(seconds=2), deliver_due_sends),
    Job("read_bounces", timedelta(minutes=1), read_bounce_mailbox),
]
