from typing import Literal

FileExtension = Literal["jpg", "png", "pdf"]

MIME_TYPES = {"jpg": "image/jpeg", "png": "image/png", "pdf": "application/pdf"}
