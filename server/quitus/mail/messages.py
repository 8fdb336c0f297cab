from email.header import Header
from email.headerregistry import Address, BaseHeader, HeaderRegistry
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime
from functools import cache
from uuid import UUID

from quitus.context import get_now, get_settings


class CachingHeaderRegistry(HeaderRegistry):
    """The base class creates a new class for each header, a third of the cost of a message."""

    @cache  # noqa: B019  # The only instance lives as long as the process.
    def __getitem__(self, name: str) -> type[BaseHeader]:
        return super().__getitem__(name)


# 7-bit bodies pass through relays that lack the 8BITMIME extension.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit", header_factory=CachingHeaderRegistry())
# "=_" cannot occur in quoted-printable or base64 (RFC 2045, 6.7), so no body needs searching.
ALTERNATIVE_BOUNDARY = "=_alternative"
MIXED_BOUNDARY = "=_mixed"
ADDRESS_DELIMITERS = set('"(),:;<>@[\\]')


def build_message_id(unique_id: UUID) -> str:
    return f"<{unique_id}@{get_settings().mail_from_address.partition('@')[2]}>"


def build_message(
    *, unique_id: UUID, sender_name: str, to: list[str], subject: str, text: str, html: str
) -> EmailMessage:
    message = EmailMessage(MESSAGE_POLICY)
    set_sender(message, escape_encoded_words(sender_name), get_settings().mail_from_address)
    message["To"] = [Address(addr_spec=address) for address in to]
    message["Subject"] = escape_encoded_words(subject)
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = build_message_id(unique_id)
    message.set_content(text, cte="quoted-printable")
    message.make_alternative(ALTERNATIVE_BOUNDARY)
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message


def set_sender(message: EmailMessage, name: str, address: str) -> None:
    if ADDRESS_DELIMITERS.isdisjoint(name):
        message["From"] = Address(name, addr_spec=address)
    else:
        # The email package drops the quotes of a name that it folds, which would add addresses.
        encoded_name = Header(name, "utf-8", header_name="From").encode()
        message.set_raw("From", f"{encoded_name}\n <{address}>")


def escape_encoded_words(text: str) -> str:
    """Split "=?", which the email package would decode as RFC 2047, line breaks included."""
    return text.replace("=?", "= ?")
