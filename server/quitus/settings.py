from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """What every entry point needs. Each field reads the environment variable of its name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    mail_from_address: str
    bounce_address: str | None = None
    live_updates_url: str | None = None
    google_client_id: str | None = None
