"""The steps of an export: missing PDFs in batches, then the archive, then its removal."""

import logging
import tempfile
import time
from datetime import timedelta
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy import func, select

from quitus.context import get_adapters, get_now
from quitus.database import db
from quitus.documents.models import Document
from quitus.documents.pdf import load_document_pdf
from quitus.exports.archive import ArchiveWriter
from quitus.exports.entries import iterate_entries
from quitus.exports.models import ARCHIVE_STORAGE_NAME, Export, ExportStatus
from quitus.landlords.models import Landlord
from quitus.records import delete_record, select_records

logger = logging.getLogger(__name__)

RETENTION = timedelta(days=7)
MAX_ATTEMPTS = 3
# A step renders this many PDFs, so that a large account does not delay other jobs.
RENDER_BATCH_SIZE = 20
# A step ends early after this long: a batch of reports with photos could exceed the worker's limit.
RENDER_STEP_SECONDS = 10
PROGRESS_COMMIT_INTERVAL = 20

NEEDS_RENDERING = Document.pdf_url.is_(None) & Document.voided_at.is_(None)


def advance_export(export_id: UUID) -> None:
    export = lock_export(export_id)
    if export is None:
        return
    if export.status != "building":
        get_adapters().file_storage.delete_file(export.landlord_id, ARCHIVE_STORAGE_NAME)
        delete_record(export)
    elif export.attempts > MAX_ATTEMPTS:
        finish_export(export, "failed")
    else:
        # Release the row: rendering locks the landlord, whose deletion locks in the other order.
        db.session.commit()
        try_build_step(export_id)


def try_build_step(export_id: UUID) -> None:
    try:
        run_build_step(db.session.get_one(Export, export_id))
    except Exception:
        db.session.rollback()
        # The row does not exist if the account was deleted during the step.
        if export := lock_export(export_id):
            logger.exception("Failed to build an export", extra={"landlord_id": export_id})
            finish_export(export, "failed")


def run_build_step(export: Export) -> None:
    landlord = db.session.get_one(Landlord, export.landlord_id)
    if export.total_work_count == 0:
        export.total_work_count = count_work(landlord)
        db.session.commit()
    statement = select_records(landlord, Document).where(NEEDS_RENDERING)
    documents = db.session.scalars(statement.limit(RENDER_BATCH_SIZE)).all()
    if not documents:
        build_archive(landlord, export)
        return
    deadline = time.monotonic() + RENDER_STEP_SECONDS
    for document in documents:
        load_document_pdf(landlord, document)
        export.completed_work_count += 1
        db.session.commit()
        if time.monotonic() >= deadline:
            break
    export.due_at = get_now()
    export.attempts = 0


def count_work(landlord: Landlord) -> int:
    statement = select(func.count()).where(Document.landlord_id == landlord.id, NEEDS_RENDERING)
    return db.session.execute(statement).scalar_one() + sum(1 for _ in iterate_entries(landlord))


def build_archive(landlord: Landlord, export: Export) -> None:
    export_id = export.id
    completed_work_count = export.completed_work_count

    def report_entry() -> None:
        nonlocal completed_work_count
        completed_work_count += 1
        if completed_work_count % PROGRESS_COMMIT_INTERVAL == 0:
            export.completed_work_count = completed_work_count
            db.session.commit()

    with tempfile.TemporaryFile() as archive_file:
        with ZipFile(archive_file, "w") as archive:
            writer = ArchiveWriter(landlord, archive)
            counts = writer.write_entries(report_entry)
            writer.write_records()
        # A deletion of the account waits for this lock, so no archive is stored after its erasure.
        if lock_export(export_id) is None:
            return
        export.byte_count = archive_file.tell()
        archive_file.seek(0)
        get_adapters().file_storage.write_file(landlord.id, ARCHIVE_STORAGE_NAME, archive_file)
    export.document_count = counts["document"]
    export.photo_count = counts["photo"]
    export.missing_photo_count = counts["missing"]
    finish_export(export, "ready")


def lock_export(export_id: UUID) -> Export | None:
    return db.session.get(Export, export_id, with_for_update=True, populate_existing=True)


def finish_export(export: Export, status: ExportStatus) -> None:
    export.status = status
    export.due_at = get_now() + RETENTION
