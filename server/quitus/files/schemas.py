from uuid import UUID

from apiflask.fields import UploadFile

from quitus.api.schemas import Schema


class FileUpload(Schema):
    id: UUID
    file: UploadFile
    document_id: UUID | None = None


class FileReply(Schema):
    id: UUID
    url: str
    sha256: str
