from quitus.documents.eligibility import find_profile_blocker
from quitus.documents.rent_documents import issue_rent_document
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.notifications.service import notify_once_about_period
from quitus.records import get_record
from quitus.rent_periods.models import RentPeriod
from quitus.sends.service import queue_automatic_send
from quitus.subscriptions.service import has_active_subscription


def send_automatic_receipt(landlord: Landlord, period: RentPeriod) -> None:
    """Issue and queue the receipt if `period` is paid and its lease asks for it.

    Call it only for a period that was unpaid, or whose receipt was replaced, in this transaction:
    that is what keeps a resubscription or a new toggle from sending a backlog.
    """
    if period.backfilled or not period.is_receiptable:
        return
    lease = get_record(landlord, Lease, period.lease_id)
    if not lease.auto_send_receipt or not has_active_subscription(landlord):
        return
    if blocker := find_profile_blocker(landlord):
        notify_once_about_period("sendBlocked", period, documentKind="receipt", reason=blocker.code)
        return
    queue_automatic_send(landlord, issue_rent_document(landlord, period.id, "receipt"))
