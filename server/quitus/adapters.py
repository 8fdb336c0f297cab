from dataclasses import dataclass

from quitus.clock import Clock
from quitus.files.storage import FileStorage
from quitus.mail.mailer import Mailer


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """The external services that an entry point passes to `create_app`."""

    clock: Clock
    file_storage: FileStorage
    mailer: Mailer
