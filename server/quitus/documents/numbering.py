from datetime import date

from sqlalchemy import bindparam, func, select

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
COUNT_DOCUMENTS = select(func.count()).where(
    Document.landlord_id == bindparam("landlord_id"),
    Document.kind == bindparam("kind"),
    Document.issued_on.between(bindparam("first_day"), bindparam("last_day")),
)


def count_documents(landlord: Landlord, kind: DocumentKind, year: int) -> int:
    """Return the last sequence number of `kind` in `year`. The caller holds the landlord's lock.

    Documents are never deleted, so their count is the last number. Unlike a database sequence,
    it leaves no gap after a rollback.
    """
    parameters = {
        "landlord_id": landlord.id,
        "kind": kind,
        "first_day": date(year, 1, 1),
        "last_day": date(year, 12, 31),
    }
    return db.session.connection().execute(COUNT_DOCUMENTS, parameters).scalar_one()


def format_document_number(kind: DocumentKind, year: int, sequence_number: int) -> str:
    return f"{NUMBER_PREFIXES[kind]}-{year}-{sequence_number:04d}"
