"""Identifies an upload by its content. Its name and declared type are ignored."""

import os
import warnings
from typing import IO

from PIL import Image

from quitus.errors import ApiError
from quitus.files.pdf_parsing import count_pdf_pages
from quitus.files.types import FileExtension

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 40_000_000
MAX_PDF_BYTES = 60 * 1024 * 1024

# The upload pixel limit is lower than the one that this warning reports.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


class UnsupportedFileError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "unsupported_file", message, {"file": "invalid"})


class FileTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(413, "file_too_large", message, {"file": "too_large"})


def identify_file(source: IO[bytes]) -> FileExtension:
    byte_count = source.seek(0, os.SEEK_END)
    source.seek(0)
    is_pdf = source.read(5) == b"%PDF-"
    max_byte_count = MAX_PDF_BYTES if is_pdf else MAX_IMAGE_BYTES
    if byte_count > max_byte_count:
        raise FileTooLargeError(f"file has {byte_count} bytes; the limit is {max_byte_count}")
    return identify_pdf(source) if is_pdf else identify_image(source)


def identify_pdf(source: IO[bytes]) -> FileExtension:
    try:
        page_count = count_pdf_pages(source)
    # On malformed input, pypdf raises built-in exceptions such as KeyError as well as its own.
    except Exception as error:
        raise UnsupportedFileError(f"file is not a readable PDF: {error!s:.200}") from error
    if page_count == 0:
        raise UnsupportedFileError("file is a PDF without a page")
    return "pdf"


def identify_image(source: IO[bytes]) -> FileExtension:
    too_large_error = FileTooLargeError(f"image has more than {MAX_IMAGE_PIXELS} pixels")
    try:
        with Image.open(source, formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise too_large_error
            # Decoding detects truncation. `draft` decodes a JPEG at an eighth of its size.
            image.draft(None, (1, 1))
            image.load()
            return "png" if image.format == "PNG" else "jpg"
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileError("file is not a complete JPEG, PNG or PDF") from error
