"""The IMAP adapter against a local stand-in that implements only the commands that it uses."""

import imaplib
import ssl
import threading
from collections.abc import Iterator
from dataclasses import replace
from socketserver import StreamRequestHandler, TCPServer

import pytest

from quitus.mail.mailbox import ImapMailbox
from tests.tls import create_client_context, create_server_context


class ImapServer(TCPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), ImapHandler)
        self.socket = create_server_context().wrap_socket(self.socket, server_side=True)
        self.messages = {"7": "report", "9": "newsletter"}
        self.flags = dict.fromkeys(self.messages, "")

    def run_command(self, words: list[str]) -> str:
        """Return the untagged replies."""
        match words:
            case ["CAPABILITY"]:
                return "* CAPABILITY IMAP4rev1\r\n"
            case ["UID", "SEARCH", "UNSEEN"]:
                uids = [uid for uid in self.messages if r"\Seen" not in self.flags[uid]]
                return " ".join(["* SEARCH", *uids]) + "\r\n"
            case ["UID", "FETCH", uid, _]:
                body = self.messages[uid]
                return f"* 1 FETCH (UID {uid} BODY[]<0> {{{len(body)}}}\r\n{body})\r\n"
            case ["UID", "STORE", uid, _, *flags]:
                self.flags[uid] = " ".join(flags)
            case ["EXPUNGE"]:
                for uid in [uid for uid in self.messages if r"\Deleted" in self.flags[uid]]:
                    del self.messages[uid]
        return ""


class ImapHandler(StreamRequestHandler):
    server: ImapServer

    def handle(self) -> None:
        self.wfile.write(b"* OK ready\r\n")
        for line in self.rfile:
            tag, *words = line.decode().split()
            status = "NO" if words[0] == "LOGIN" and words[2] != '"password"' else "OK"
            self.wfile.write(f"{self.server.run_command(words)}{tag} {status} done\r\n".encode())


@pytest.fixture
def imap_server() -> Iterator[ImapServer]:
    with ImapServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def mailbox(imap_server: ImapServer) -> ImapMailbox:
    port = imap_server.server_address[1]
    return ImapMailbox("127.0.0.1", port, "bounces", "password", create_client_context())


def read_messages(mailbox: ImapMailbox) -> list[bytes]:
    messages = []

    def handle_message(raw_message: bytes) -> bool:
        messages.append(raw_message)
        return raw_message == b"report"

    mailbox.read_new_messages(handle_message)
    return messages


def test_each_message_is_read_once(mailbox: ImapMailbox) -> None:
    assert [read_messages(mailbox), read_messages(mailbox)] == [[b"report", b"newsletter"], []]


def test_unrelated_message_is_kept(mailbox: ImapMailbox, imap_server: ImapServer) -> None:
    read_messages(mailbox)

    assert list(imap_server.messages.values()) == ["newsletter"]


def test_message_stays_unread_if_its_handler_fails(mailbox: ImapMailbox) -> None:
    def fail_to_handle(_: bytes) -> bool:
        raise RuntimeError("database is down")

    with pytest.raises(RuntimeError):
        mailbox.read_new_messages(fail_to_handle)

    assert read_messages(mailbox) == [b"report", b"newsletter"]


def test_wrong_password_raises(mailbox: ImapMailbox) -> None:
    with pytest.raises(imaplib.IMAP4.error):
        read_messages(replace(mailbox, password="wrong"))


def test_untrusted_certificate_is_refused_by_default(mailbox: ImapMailbox) -> None:
    with pytest.raises(ssl.SSLCertVerificationError):
        read_messages(ImapMailbox(mailbox.host, mailbox.port, "bounces", "password"))
