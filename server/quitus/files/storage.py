import os
import shutil
from pathlib import Path
from typing import IO, Protocol
from uuid import UUID, uuid4


class FileStorage(Protocol):
    """Stores each landlord's files under server-generated names."""

    def write_file(self, landlord_id: UUID, name: str, source: IO[bytes]) -> None: ...

    def open_file(self, landlord_id: UUID, name: str) -> IO[bytes]: ...

    def delete_file(self, landlord_id: UUID, name: str) -> None: ...

    def delete_all_files(self, landlord_id: UUID) -> None: ...


class DirectoryFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def write_file(self, landlord_id: UUID, name: str, source: IO[bytes]) -> None:
        directory = self._get_directory(landlord_id)
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        # Rename after fsync so that a crash never leaves a partial file under `name`.
        temporary_path = directory / f"{uuid4()}.tmp"
        try:
            with temporary_path.open("wb") as temporary_file:
                shutil.copyfileobj(source, temporary_file)
                temporary_file.flush()
                os.fsync(temporary_file.fileno())
            temporary_path.replace(directory / name)
        finally:
            temporary_path.unlink(missing_ok=True)
        # The row that names the file commits next, so both directory entries must be durable.
        sync_directory(directory)
        sync_directory(self.root_directory)

    def open_file(self, landlord_id: UUID, name: str) -> IO[bytes]:
        return (self._get_directory(landlord_id) / name).open("rb")

    def delete_file(self, landlord_id: UUID, name: str) -> None:
        (self._get_directory(landlord_id) / name).unlink(missing_ok=True)

    def delete_all_files(self, landlord_id: UUID) -> None:
        directory = self._get_directory(landlord_id)
        if directory.exists():
            shutil.rmtree(directory)

    def _get_directory(self, landlord_id: UUID) -> Path:
        return self.root_directory / str(landlord_id)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
