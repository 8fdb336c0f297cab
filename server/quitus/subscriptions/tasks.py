from datetime import timedelta

from quitus.jobs.claims import process_next_due_row
from quitus.jobs.runner import Job
from quitus.subscriptions.models import StorePurchase
from quitus.subscriptions.purchases import check_purchase


def check_next_purchase() -> bool:
    return process_next_due_row(StorePurchase.next_check_at, check_purchase)


JOBS = [Job("check_purchases", timedelta(seconds=10), check_next_purchase)]
