from dataclasses import dataclass

from quitus.clock import Clock
from quitus.files.storage import FileStorage
from quitus.google_sign_in.client import GoogleClient
from quitus.live.publisher import ChangePublisher
from quitus.mail.mailbox import Mailbox
from quitus.mail.mailer import Mailer
from quitus.push.interface import Push
from quitus.subscriptions.verifier import PurchaseVerifier


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """The external services that an entry point passes to `create_app`."""

    clock: Clock
    file_storage: FileStorage
    mailer: Mailer
    change_publisher: ChangePublisher
    google_client: GoogleClient | None = None
    bounce_mailbox: Mailbox | None = None
    push: Push | None = None
    purchase_verifier: PurchaseVerifier | None = None
