"""The state changes of a send. Every caller holds the landlord's lock."""

from dataclasses import dataclass, field
from datetime import timedelta

from quitus.context import get_now
from quitus.documents.models import Document
from quitus.mail.mailer import Refusal
from quitus.mail.messages import build_message_id
from quitus.notifications.service import notify_about_document
from quitus.sends.models import SendLog, SendState
from quitus.tenants.loading import load_tenants
from quitus.tenants.models import Tenant

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=10), timedelta(hours=1))
MAX_ATTEMPTS = len(RETRY_DELAYS) + 1
MAX_ERROR_LENGTH = 300


@dataclass(frozen=True)
class Attempt:
    # The tenants' addresses in the To header.
    to_emails: list[str]
    # The envelope: the tenants and the landlord, less those that an earlier attempt reached.
    recipients: list[str]
    refusals: dict[str, Refusal] = field(default_factory=dict)
    transport_error: str | None = None

    @property
    def accepted_emails(self) -> list[str]:
        if self.transport_error is not None:
            return []
        return [email for email in self.recipients if email not in self.refusals]

    @property
    def deferred_emails(self) -> list[str]:
        if self.transport_error is not None:
            return self.recipients
        return [email for email, refusal in self.refusals.items() if not refusal.is_permanent]

    @property
    def error(self) -> str | None:
        replies = (f"{refusal.status_code} {refusal.reason}" for refusal in self.refusals.values())
        return self.transport_error or "; ".join(dict.fromkeys(replies)) or None


def record_attempt(send: SendLog, document: Document, attempt: Attempt) -> None:
    was_cancelled = send.next_attempt_at is None
    send.to_emails = list(dict.fromkeys([*attempt.to_emails, *send.bounced_emails]))
    send.accepted_emails = [*send.accepted_emails, *attempt.accepted_emails]
    if attempt.error or not send.bounced_emails:
        send.last_error = attempt.error and clean_error(attempt.error)
    if set(attempt.accepted_emails) & set(attempt.to_emails):
        send.sent_at = get_now()
        send.provider_message_id = build_message_id(send.id)
    for email, refusal in attempt.refusals.items():
        if refusal.is_permanent:
            record_bounce(send, document, email)

    can_retry = send.attempts < MAX_ATTEMPTS and not was_cancelled
    send.next_attempt_at = None
    if attempt.deferred_emails and can_retry:
        send.next_attempt_at = get_now() + RETRY_DELAYS[send.attempts - 1]
    # The state describes the tenants: the landlord's copy is retried without affecting it.
    if not set(attempt.deferred_emails) & set(attempt.to_emails):
        change_state(send, document, "bounced" if send.bounced_emails else "sent")
    elif not can_retry and not was_cancelled:
        change_state(send, document, "failed")


def record_late_bounce(send: SendLog, document: Document, email: str, status: str) -> None:
    if record_bounce(send, document, email):
        send.last_error = clean_error(status)
        if send.state == "sent":
            send.state = "bounced"


def record_skipped_tenants(send: SendLog, document: Document, tenants: list[Tenant]) -> None:
    """Count an address that another send flagged as a bounce, unless `send` already reached it."""
    for tenant in tenants:
        if tenant.email and tenant.email_suspect and tenant.email not in send.accepted_emails:
            record_bounce(send, document, tenant.email)


def fail_send(send: SendLog, document: Document, error: str) -> None:
    send.next_attempt_at = None
    send.attempts = min(send.attempts, MAX_ATTEMPTS)
    if send.state == "queued":
        send.last_error = error
        change_state(send, document, "failed")


def record_bounce(send: SendLog, document: Document, email: str) -> bool:
    """Flag the tenants who still have `email`. Return False if it is known or not a tenant's."""
    if email not in send.to_emails or email in send.bounced_emails:
        return False
    send.bounced_emails = [*send.bounced_emails, email]
    recipients = load_tenants(document.landlord_id, document.tenant_ids)
    tenants = [tenant for tenant in recipients if tenant.email == email]
    for tenant in tenants:
        tenant.email_suspect = True
    notify_about_document("emailBounced", document, tenants[0].id if tenants else None, email=email)
    return True


def change_state(send: SendLog, document: Document, state: SendState) -> None:
    if send.state == state:
        return
    send.state = state
    if state == "failed":
        notify_about_document("sendFailed", document)
    elif state == "sent" and send.automatic:
        notify_about_document("documentSent", document)


def clean_error(text: str) -> str:
    """Make a remote server's text storable: it may hold NUL or be arbitrarily long."""
    return "".join(char if char.isprintable() else " " for char in text[:MAX_ERROR_LENGTH])
