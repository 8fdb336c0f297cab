import imaplib
import ssl
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any, Protocol

IMAP_TIMEOUT_SECONDS = 20
MAX_MESSAGES_PER_READ = 200
# A report's status part precedes the returned message, which can be several megabytes long.
MAX_MESSAGE_BYTES = 256 * 1024

# Receives a raw message and returns whether to delete it.
MessageHandler = Callable[[bytes], bool]


class Mailbox(Protocol):
    def read_new_messages(self, handle_message: MessageHandler) -> None:
        """Pass each unread message to `handle_message`. It stays unread if the handler raises."""


@dataclass(frozen=True)
class ImapMailbox:
    host: str
    port: int
    username: str
    password: str = field(repr=False)
    tls_context: ssl.SSLContext = field(default_factory=ssl.create_default_context)

    def read_new_messages(self, handle_message: MessageHandler) -> None:
        with imaplib.IMAP4_SSL(
            self.host, self.port, ssl_context=self.tls_context, timeout=IMAP_TIMEOUT_SECONDS
        ) as connection:
            connection.login(self.username, self.password)
            check_reply(connection.select("INBOX"))
            uids = check_reply(connection.uid("SEARCH", "UNSEEN"))[0].decode().split()
            for uid in uids[:MAX_MESSAGES_PER_READ]:
                process_message(connection, uid, handle_message)
            check_reply(connection.expunge())


def process_message(connection: imaplib.IMAP4, uid: str, handle_message: MessageHandler) -> None:
    items = check_reply(connection.uid("FETCH", uid, f"(BODY.PEEK[]<0.{MAX_MESSAGE_BYTES}>)"))
    # No item holds a body if another worker has deleted the message.
    for _, raw_message in (item for item in items if isinstance(item, tuple)):
        flags = r"(\Seen \Deleted)" if handle_message(raw_message) else r"(\Seen)"
        check_reply(connection.uid("STORE", uid, "+FLAGS.SILENT", flags))


def check_reply(reply: tuple[str, list[Any]]) -> list[Any]:
    status, items = reply
    if status != "OK":
        raise imaplib.IMAP4.error(f"IMAP command replied {status}: {items}")
    return items
