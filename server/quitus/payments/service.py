from uuid import UUID

from quitus.documents.automatic_receipts import send_automatic_receipt
from quitus.documents.eligibility import can_issue_documents
from quitus.documents.models import RentDocumentKind
from quitus.documents.rent_documents import issue_rent_document
from quitus.documents.voiding import void_payment_documents
from quitus.landlords.models import Landlord
from quitus.payments.models import Payment
from quitus.payments.schemas import PaymentCreate, PaymentPatch
from quitus.records import add_record, delete_record, find_record, get_record, update_record
from quitus.rent_periods.models import RentPeriod


def create_payment(landlord: Landlord, fields: PaymentCreate) -> Payment | None:
    """Return None when `settles_balance` finds the period already paid."""
    existing_payment = find_record(landlord, Payment, fields.id)
    if existing_payment is not None:
        return existing_payment

    period = get_record(landlord, RentPeriod, fields.rent_period_id)
    was_paid = period.is_paid
    if fields.settles_balance and was_paid:
        return None
    payment = Payment(
        landlord_id=landlord.id, **fields.model_dump(by_alias=False, exclude={"settles_balance"})
    )
    if fields.settles_balance:
        # Another phone may have recorded a part of the balance that this one displayed.
        payment.amount_cents = min(payment.amount_cents, period.total_cents - period.paid_cents)
    period.paid_cents += payment.amount_cents
    add_record(payment)
    if not was_paid:
        send_automatic_receipt(landlord, period)
    return payment


def update_payment(landlord: Landlord, payment: Payment, patch: PaymentPatch) -> Payment:
    """Correct `payment`, then void the documents that counted it and issue their replacement."""
    changes = {
        name: value
        for name, value in patch.get_changes().items()
        if name != "reissued_document_id" and value != getattr(payment, name)
    }
    if not changes:
        return payment

    period = get_record(landlord, RentPeriod, payment.rent_period_id)
    was_paid = period.is_paid
    period.paid_cents += changes.get("amount_cents", payment.amount_cents) - payment.amount_cents
    update_record(payment, changes)

    voided_kinds = {document.kind for document in void_payment_documents(landlord, payment)}
    if voided_kinds or patch.reissued_document_id:
        reissue_document(landlord, period, patch.reissued_document_id)
    if not was_paid or "receipt" in voided_kinds:
        send_automatic_receipt(landlord, period)
    return payment


def reissue_document(landlord: Landlord, period: RentPeriod, document_id: UUID | None) -> None:
    """Issue nothing, instead of refusing, without a plan: payments stay editable."""
    kind: RentDocumentKind = "receipt" if period.is_paid else "acknowledgment"
    if period.total_cents > 0 and can_issue_documents(landlord):
        issue_rent_document(landlord, period.id, kind, document_id)


def delete_payment(landlord: Landlord, payment: Payment) -> None:
    period = get_record(landlord, RentPeriod, payment.rent_period_id)
    void_payment_documents(landlord, payment)
    period.paid_cents -= payment.amount_cents
    delete_record(payment)
