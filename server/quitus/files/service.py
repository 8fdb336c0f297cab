import hashlib
import os
from io import BufferedIOBase
from typing import IO, cast
from uuid import UUID, uuid4

from quitus.context import get_adapters
from quitus.documents.models import Document
from quitus.errors import ConflictError, NotFoundError
from quitus.files.models import StoredFile
from quitus.files.types import FileExtension
from quitus.landlords.models import Landlord
from quitus.records import add_record, find_record


def store_file(
    landlord: Landlord, file_id: UUID | None, extension: FileExtension, source: IO[bytes]
) -> StoredFile:
    """Store `source` unchanged. Storing the same content again under `file_id` is harmless."""
    source.seek(0)
    # `IO` does not declare `readinto`, which every binary file has.
    sha256 = hashlib.file_digest(cast(BufferedIOBase, source), "sha256").hexdigest()
    existing_file = find_record(landlord, StoredFile, file_id) if file_id else None
    if existing_file is not None:
        if existing_file.sha256 != sha256:
            raise ConflictError("file_id_in_use", f"File {file_id} has different content")
        return existing_file
    stored_file = StoredFile(
        id=file_id or uuid4(),
        landlord_id=landlord.id,
        extension=extension,
        sha256=sha256,
        byte_count=source.seek(0, os.SEEK_END),
    )
    source.seek(0)
    get_adapters().file_storage.write_file(landlord.id, stored_file.name, source)
    return add_record(stored_file)


def store_document_pdf(
    landlord: Landlord, document: Document, source: IO[bytes], file_id: UUID | None = None
) -> StoredFile:
    """Return the document's final PDF: the first one stored. The caller holds the lock."""
    if document.pdf_url is not None:
        return get_file(landlord, document.pdf_url)
    stored_file = store_file(landlord, file_id, "pdf", source)
    document.pdf_url = stored_file.url
    return stored_file


def find_file(landlord: Landlord, url: str) -> StoredFile | None:
    file_id = UUID(url.removeprefix("/files/").partition(".")[0])
    stored_file = find_record(landlord, StoredFile, file_id)
    return stored_file if stored_file and stored_file.url == url else None


def get_file(landlord: Landlord, url: str) -> StoredFile:
    stored_file = find_file(landlord, url)
    if stored_file is None:
        raise NotFoundError(f"File {url} does not exist")
    return stored_file


def open_file(stored_file: StoredFile) -> IO[bytes]:
    return get_adapters().file_storage.open_file(stored_file.landlord_id, stored_file.name)


def read_file(stored_file: StoredFile) -> bytes:
    with open_file(stored_file) as source:
        return source.read()
