"""The envelope sender carries a send's token, which a delivery report brings back."""

import re

from quitus.context import get_settings

TOKEN_PATTERN = re.compile(r"\+([0-9a-f]{32})@")


def build_envelope_sender(bounce_token: str) -> str:
    settings = get_settings()
    if settings.bounce_address is None:
        return settings.mail_from_address
    return settings.bounce_address.replace("@", f"+{bounce_token}@")


def find_bounce_token(header_text: str) -> str | None:
    match = TOKEN_PATTERN.search(header_text.lower())
    return match[1] if match else None
