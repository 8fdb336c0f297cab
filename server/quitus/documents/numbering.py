from datetime import date

from sqlalchemy import func, select

from quitus.database import db
from quitus.documents.models import Document, DocumentKind
from quitus.landlords.models import Landlord

NUMBER_PREFIXES: dict[DocumentKind, str] = {
    "receipt": "Q",
    "acknowledgment": "R",
    "notice": "A",
    "inspection": "E",
    "rentRevision": "RV",
    "depositStatement": "DG",
    "overdueReminder": "RL",
}


def allocate_document_number(landlord: Landlord, kind: DocumentKind, year: int) -> str:
    """Return the next number of `kind` in `year`. The caller holds the landlord's lock.

    Documents are never deleted, so their count is the last number. Unlike a database sequence,
    it leaves no gap after a rollback.
    """
    document_count = db.session.execute(
        select(func.count()).where(
            Document.landlord_id == landlord.id,
            Document.kind == kind,
            Document.issued_on.between(date(year, 1, 1), date(year, 12, 31)),
        )
    ).scalar_one()
    return format_document_number(kind, year, document_count + 1)


def format_document_number(kind: DocumentKind, year: int, sequence_number: int) -> str:
    return f"{NUMBER_PREFIXES[kind]}-{year}-{sequence_number:04d}"
