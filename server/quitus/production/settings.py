import re
from pathlib import Path
from typing import Self

from pydantic import SecretStr, ValidationError, field_validator, model_validator

from quitus.api.fields import Email
from quitus.mail.mailer import SmtpSecurity
from quitus.settings import Settings

GOOGLE_REDIRECT_URI_PATTERN = re.compile(r"https://.+/auth/google/callback")


class ProductionSettings(Settings):
    mail_from_address: Email
    bounce_address: Email | None = None
    redis_url: str
    files_directory: Path
    google_client_secret: SecretStr = SecretStr("")
    google_redirect_uri: str = ""
    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    imap_host: str | None = None
    imap_port: int = 993
    imap_username: str = ""
    imap_password: SecretStr = SecretStr("")

    @field_validator("smtp_username", "smtp_password", "imap_username", "imap_password")
    @classmethod
    def check_credential_is_ascii(cls, value: str | SecretStr | None) -> str | SecretStr | None:
        text = value.get_secret_value() if isinstance(value, SecretStr) else value or ""
        if not text.isascii():
            raise ValueError("smtplib and imaplib accept only ASCII credentials")
        return value

    @model_validator(mode="after")
    def check_google_client(self) -> Self:
        values = [self.google_client_id, self.google_client_secret, self.google_redirect_uri]
        if any(values) and not all(values):
            raise ValueError(
                "GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET and GOOGLE_REDIRECT_URI"
                " must be set together"
            )
        if any(values) and not GOOGLE_REDIRECT_URI_PATTERN.fullmatch(self.google_redirect_uri):
            raise ValueError("GOOGLE_REDIRECT_URI must be https://<API host>/auth/google/callback")
        return self

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_username and self.smtp_security == "none":
            raise ValueError("SMTP_SECURITY=none would send SMTP_PASSWORD unencrypted")
        return self

    @model_validator(mode="after")
    def check_bounce_mailbox(self) -> Self:
        values = [self.bounce_address, self.imap_host, self.imap_username, self.imap_password]
        if any(values) and not all(values):
            raise ValueError(
                "BOUNCE_ADDRESS, IMAP_HOST, IMAP_USERNAME and IMAP_PASSWORD must be set together"
            )
        return self


def load_settings() -> ProductionSettings:
    """Exit with one line for each missing or invalid environment variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = (
            f"{'_'.join(map(str, detail['loc'])).upper() or 'Environment'}: {detail['msg']}"
            for detail in error.errors()
        )
        raise SystemExit("\n".join(["Invalid configuration", *problems])) from None
