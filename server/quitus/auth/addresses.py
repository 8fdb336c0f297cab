GMAIL_DOMAINS = ("gmail.com", "googlemail.com")


def get_mailbox_key(email: str) -> str:
    """Return one value for every spelling of the normalized address `email`.

    Gmail ignores dots in the local part, and Google reports the spelling chosen at sign-up,
    which need not be the one that the landlord types.
    """
    local_part, _, domain = email.rpartition("@")
    return f"{local_part.replace('.', '')}@gmail.com" if domain in GMAIL_DOMAINS else email
