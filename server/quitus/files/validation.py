"""Identifies an upload by its content. Its name and declared type are ignored."""

import os
import warnings
from typing import IO

from PIL import Image

from quitus.errors import ApiError
from quitus.files.types import FileExtension

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 40_000_000
MAX_PDF_BYTES = 60 * 1024 * 1024
PDF_TRAILER_BYTES = 1024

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
    if not is_pdf:
        return identify_image(source)
    source.seek(max(byte_count - PDF_TRAILER_BYTES, 0))
    if b"%%EOF" not in source.read():
        raise UnsupportedFileError("file is a truncated PDF")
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
