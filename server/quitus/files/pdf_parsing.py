"""Parses the structure of an untrusted PDF in bounded time and memory.

The structure is the cross-reference table and the page tree. Page contents, fonts and images,
which make up most of a file, are not read.
"""

import logging
import os
from typing import IO, cast

from pypdf import PdfReader, apply_configuration
from pypdf.errors import LimitReachedError, PdfReadError
from pypdf.generic import PdfObject, StreamObject

MAX_STRUCTURE_BYTES = 2 * 1024 * 1024
# WeasyPrint compresses the structure into two streams, and Chromium into none.
MAX_STRUCTURE_STREAM_COUNT = 4
MAX_DECODED_STREAM_BYTES = 512 * 1024
MAX_PAGE_TREE_ENTRY_COUNT = 2_000

PYPDF_LIMITS = {
    "page_tree_maximum_entries": MAX_PAGE_TREE_ENTRY_COUNT,
    "brotli_maximum_output_length": MAX_DECODED_STREAM_BYTES,
    "jbig2_maximum_output_length": MAX_DECODED_STREAM_BYTES,
    "lzw_maximum_output_length": MAX_DECODED_STREAM_BYTES,
    "run_length_maximum_output_length": MAX_DECODED_STREAM_BYTES,
    "zlib_maximum_output_length": MAX_DECODED_STREAM_BYTES,
}

# pypdf logs a warning for each malformed entry of a file.
logging.getLogger("pypdf").setLevel(logging.ERROR)


class BoundedSource:
    """A seekable file that raises once MAX_STRUCTURE_BYTES have been read from it in total."""

    def __init__(self, source: IO[bytes]) -> None:
        self.source = source
        self.remaining_bytes = MAX_STRUCTURE_BYTES

    def read(self, size: int = -1) -> bytes:
        max_size = self.remaining_bytes + 1
        data = self.source.read(size if 0 <= size < max_size else max_size)
        self.remaining_bytes -= len(data)
        if self.remaining_bytes < 0:
            raise LimitReachedError(f"structure exceeds {MAX_STRUCTURE_BYTES} bytes")
        return data

    def seek(self, offset: int, whence: int = os.SEEK_SET) -> int:
        return self.source.seek(offset, whence)

    def tell(self) -> int:
        return self.source.tell()


class BoundedPdfReader(PdfReader):
    """pypdf limits the decoded size of each stream that it caches, but not their number."""

    stream_count = 0

    def cache_indirect_object(
        self, generation: int, idnum: int, obj: PdfObject | None
    ) -> PdfObject | None:
        if isinstance(obj, StreamObject):
            self.stream_count += 1
        if self.stream_count > MAX_STRUCTURE_STREAM_COUNT:
            raise LimitReachedError(f"more than {MAX_STRUCTURE_STREAM_COUNT} structure streams")
        return super().cache_indirect_object(generation, idnum, obj)


def count_pdf_pages(source: IO[bytes]) -> int:
    """Raise if `source` is malformed, encrypted or over a limit. The exception has any type."""
    with apply_configuration(None, **PYPDF_LIMITS):
        reader = BoundedPdfReader(cast(IO[bytes], BoundedSource(source)), strict=True)
        if reader.is_encrypted:
            raise PdfReadError("content is encrypted")
        return len(reader.pages)
