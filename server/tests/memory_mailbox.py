from collections import deque

from quitus.mail.mailbox import MessageHandler


class MemoryMailbox:
    def __init__(self) -> None:
        self.messages: deque[bytes] = deque()

    def read_new_messages(self, handle_message: MessageHandler) -> None:
        while self.messages:
            handle_message(self.messages[0])
            self.messages.popleft()


def build_delivery_report(envelope_sender: str, recipient: str, action: str = "failed") -> bytes:
    """Return the RFC 3464 report that a mail server sends back to `envelope_sender`."""
    status = "5.1.1" if action == "failed" else "4.4.1"
    lines = [
        "From: MAILER-DAEMON@mx.example.com",
        f"To: {envelope_sender}",
        "Subject: Delivery status notification",
        "MIME-Version: 1.0",
        'Content-Type: multipart/report; report-type=delivery-status; boundary="part"',
        "",
        "--part",
        "Content-Type: text/plain",
        "",
        "The message was not delivered.",
        "--part",
        "Content-Type: message/delivery-status",
        "",
        "Reporting-MTA: dns; mx.example.com",
        "",
        f"Final-Recipient: rfc822; {recipient}",
        f"Action: {action}",
        f"Status: {status}",
        "",
        "--part--",
        "",
    ]
    return "\r\n".join(lines).encode()
