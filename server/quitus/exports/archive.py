"""Writes an account's ZIP archive. Only one file's content is in memory at a time."""

import csv
import io
import shutil
import tempfile
from collections import Counter
from collections.abc import Callable
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from sqlalchemy import select

from quitus.database import db
from quitus.exports.entries import Entry, iterate_entries, iterate_records
from quitus.exports.labels import LABELS
from quitus.files.service import find_file, read_file
from quitus.inspections.models import Inspection
from quitus.landlords.models import Landlord
from quitus.sync.collections import COLLECTIONS, Collection

INDEX_PATH = "index.csv"
RECORD_BATCH_SIZE = 20
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


class ArchiveWriter:
    def __init__(self, landlord: Landlord, archive: ZipFile) -> None:
        self.landlord = landlord
        self.archive = archive
        self.labels = LABELS[landlord.app_language]
        self.date_time = landlord.get_local_now().timetuple()[:6]

    def write_entries(self, report_entry: Callable[[], None]) -> Counter[str]:
        """Write the PDFs, the photos and their index. Return the count of each entry kind."""
        counts: Counter[str] = Counter()
        # The byte order mark makes Excel read the index as UTF-8.
        with tempfile.TemporaryFile("w+", encoding="utf-8-sig", newline="") as index_file:
            index = csv.writer(index_file, delimiter=self.labels.delimiter)
            index.writerow(self.labels.columns)
            for entry in iterate_entries(self.landlord):
                if entry.read_content is not None:
                    self.write_file(entry.path, entry.read_content())
                counts[entry.kind if entry.read_content else "missing"] += 1
                index.writerow(build_index_row(entry))
                report_entry()
            index_file.seek(0)
            with self.open_text_member(INDEX_PATH, "utf-8-sig") as member:
                shutil.copyfileobj(index_file, member)
        return counts

    def write_records(self) -> None:
        directory = self.labels.records_directory
        for name, collection in COLLECTIONS.items():
            with self.open_text_member(f"{directory}/{name}.json", "utf-8") as member:
                self.write_collection(collection, member)
        # The fingerprint printed on a signed report is the SHA-256 of this text.
        for inspection in iterate_records(self.landlord, Inspection, Inspection.status == "signed"):
            content = (inspection.signed_content or "").encode()
            self.write_file(f"{directory}/signed-inspections/{inspection.id}.json", content)
        signature_url = self.landlord.signature_url
        if signature_url and (signature := find_file(self.landlord, signature_url)):
            self.write_file(f"{directory}/signature.{signature.extension}", read_file(signature))

    def write_collection(self, collection: Collection, output: IO[str]) -> None:
        model = collection.model
        statement = select(model).where(model.landlord_id == self.landlord.id)
        records = db.session.scalars(
            statement.order_by(model.created_at, model.id),
            execution_options={"yield_per": RECORD_BATCH_SIZE},
        )
        output.write("[")
        for index, record in enumerate(records):
            output.write(",\n" if index else "\n")
            output.write(collection.reply_schema.model_validate(record).model_dump_json(indent=2))
        output.write("\n]\n")

    def write_file(self, path: str, content: bytes) -> None:
        # PDFs and images are compressed already.
        self.archive.writestr(self.build_member(path, ZIP_STORED), content)

    def open_text_member(self, path: str, encoding: str) -> IO[str]:
        member = self.archive.open(self.build_member(path, ZIP_DEFLATED), "w")
        return io.TextIOWrapper(member, encoding, newline="")

    def build_member(self, path: str, compression: int) -> ZipInfo:
        member = ZipInfo(path, self.date_time)
        member.compress_type = compression
        return member


def build_index_row(entry: Entry) -> list[str]:
    cells = [
        entry.property_label,
        entry.day.isoformat(),
        entry.title,
        entry.number,
        entry.details,
        entry.status,
        entry.path if entry.read_content else "",
    ]
    # The apostrophe keeps a spreadsheet from evaluating a name as a formula.
    return [f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell for cell in cells]
