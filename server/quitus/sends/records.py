"""Loads a send with the records that decide its outcome."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from quitus.database import db
from quitus.documents.models import Document
from quitus.landlords.models import Landlord
from quitus.rent_periods.models import RentPeriod
from quitus.sends.models import SendLog
from quitus.subscriptions.models import Subscription
from quitus.sync.versions import lock_landlord_for_write

SELECT_SEND_AND_DOCUMENT = (
    select(SendLog, Document)
    .join(Document, Document.id == SendLog.document_id)
    .where(SendLog.id == bindparam("send_id"))
    .execution_options(populate_existing=True)
)
SELECT_SEND_RECORDS = (
    SELECT_SEND_AND_DOCUMENT.add_columns(Landlord, Subscription, RentPeriod)
    .join(Landlord, Landlord.id == SendLog.landlord_id)
    .join(Subscription, Subscription.id == SendLog.landlord_id)
    .outerjoin(RentPeriod, RentPeriod.id == Document.rent_period_id)
)


class SendRecords(NamedTuple):
    send: SendLog
    document: Document
    landlord: Landlord
    subscription: Subscription
    period: RentPeriod | None


def load_send_records(send_id: UUID) -> SendRecords:
    """Read the current rows in one statement, replacing any values that the session holds."""
    return SendRecords(*db.session.execute(SELECT_SEND_RECORDS, {"send_id": send_id}).one())


def lock_send(landlord_id: UUID, send_id: UUID) -> tuple[SendLog, Document]:
    """Lock the landlord, then read the current send and its document."""
    lock_landlord_for_write(landlord_id)
    send, document = db.session.execute(SELECT_SEND_AND_DOCUMENT, {"send_id": send_id}).one()
    return send, document
