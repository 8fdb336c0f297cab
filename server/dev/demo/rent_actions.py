"""The demo landlord's actions on one rent period, at the clock's current time."""

from uuid import uuid4

from quitus.documents.models import Document
from quitus.documents.rent_documents import issue_rent_document
from quitus.landlords.models import Landlord
from quitus.payments.models import Payment
from quitus.payments.schemas import PaymentCreate, PaymentPatch
from quitus.payments.service import create_payment, update_payment
from quitus.records import add_record, get_record
from quitus.rent_periods.models import RentPeriod
from quitus.sends.models import SendLog
from quitus.sends.outcomes import record_late_bounce
from quitus.sends.recipients import list_usable_emails
from quitus.tenants.loading import load_tenants


def pay_in_full(landlord: Landlord, period: RentPeriod) -> None:
    record_transfer(landlord, period, period.total_cents)
    record_delivery(issue_rent_document(landlord, period.id, "receipt"))


def pay_in_part(landlord: Landlord, period: RentPeriod) -> None:
    record_transfer(landlord, period, 40_000)
    issue_rent_document(landlord, period.id, "acknowledgment")


def pay_and_correct_method(landlord: Landlord, period: RentPeriod) -> None:
    """Create a void receipt and its replacement."""
    payment = record_transfer(landlord, period, period.total_cents)
    issue_rent_document(landlord, period.id, "receipt")
    update_payment(landlord, payment, PaymentPatch(method="cheque"))
    record_delivery(issue_rent_document(landlord, period.id, "receipt"))


def send_notice(landlord: Landlord, period: RentPeriod) -> SendLog:
    return record_delivery(issue_rent_document(landlord, period.id, "notice"), automatic=True)


def send_bouncing_notice(landlord: Landlord, period: RentPeriod) -> None:
    send = send_notice(landlord, period)
    notice = get_record(landlord, Document, send.document_id)
    record_late_bounce(send, notice, send.to_emails[0], "5.1.1 Mailbox unavailable")


def record_transfer(landlord: Landlord, period: RentPeriod, amount_cents: int) -> Payment:
    fields = PaymentCreate(
        id=uuid4(),
        rent_period_id=period.id,
        amount_cents=amount_cents,
        paid_on=landlord.get_today(),
        method="transfer",
    )
    create_payment(landlord, fields)
    return get_record(landlord, Payment, fields.id)


def record_delivery(document: Document, *, automatic: bool = False) -> SendLog:
    """Log a completed send without emailing anyone."""
    to_emails = list_usable_emails(load_tenants(document.landlord_id, document.tenant_ids))
    send = build_completed_send(document, to_emails)
    send.automatic = automatic
    return add_record(send)


def build_completed_send(document: Document, to_emails: list[str]) -> SendLog:
    return SendLog(
        landlord_id=document.landlord_id,
        document_id=document.id,
        state="sent",
        automatic=False,
        to_emails=to_emails,
        accepted_emails=to_emails,
        attempts=1,
        created_at=document.created_at,
        sent_at=document.created_at,
    )
