"""Builds PDFs for upload tests."""

import zlib
from io import BytesIO

from pypdf import PdfWriter

HEADER = b"%PDF-1.7\n"


def build_pdf(page_count: int = 1, padding_bytes: int = 0, password: str | None = None) -> bytes:
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    if padding_bytes:
        writer.add_attachment("padding", bytes(padding_bytes))
    if password is not None:
        writer.encrypt(password)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def add_header_and_footer(body: bytes, xref_offset: int = len(HEADER)) -> bytes:
    return HEADER + body + b"\nstartxref\n%d\n%%%%EOF\n" % xref_offset


def build_xref_table_pdf(entry_count: int) -> bytes:
    entries = b"0000000009 00000 n \n" * entry_count
    return add_header_and_footer(b"xref\n0 %d\n%btrailer\n<<>>" % (entry_count, entries))


def build_xref_streams_pdf(stream_count: int, decoded_bytes: int) -> bytes:
    """Return a chain of compressed cross-reference streams, each `decoded_bytes` long."""
    data = zlib.compress(bytes(decoded_bytes))
    body, previous_entry, offset = b"", b"", 0
    for number in range(1, stream_count + 1):
        offset = len(HEADER) + len(body)
        entries = b"/Type/XRef/W[1 1 1]/Size 1/Filter/FlateDecode/Length %d" % len(data)
        body += b"%d 0 obj<<%b%b>>stream\n" % (number, entries, previous_entry)
        body += data + b"\nendstream endobj\n"
        previous_entry = b"/Prev %d" % offset
    return add_header_and_footer(body, offset)
