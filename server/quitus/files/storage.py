import os
import shutil
import tempfile
from pathlib import Path
from typing import IO, Protocol
from uuid import UUID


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
        directory.mkdir(parents=True, exist_ok=True)
        # Rename after fsync so that a crash never leaves a partial file under `name`.
        with tempfile.NamedTemporaryFile(dir=directory, delete=False) as temporary_file:
            shutil.copyfileobj(source, temporary_file)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        Path(temporary_file.name).replace(directory / name)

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
