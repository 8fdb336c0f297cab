from typing import Annotated

from pydantic import BeforeValidator, Field, StringConstraints

from quitus.api.fields import Language
from quitus.api.schemas import Schema
from quitus.auth.schemas import replace_unknown_time_zone
from quitus.landlords.models import DEFAULT_TIME_ZONE

Base64UrlOf256Bits = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]
CodeVerifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class GoogleStartRequest(Schema):
    code_challenge: Base64UrlOf256Bits = Field(description="The S256 challenge of RFC 7636.")
    language: Language = "en"


class GoogleStartReply(Schema):
    authorization_url: str
    redirect_url: str = Field(description="The URL of the app at which the browser session ends.")


class GoogleCallbackQuery(Schema):
    state: str = ""
    code: str = ""
    error: str = ""


class GoogleSignInRequest(Schema):
    """`timeZone` and `language` apply only to a new account."""

    code: Base64UrlOf256Bits
    code_verifier: CodeVerifier
    language: Language = "en"
    time_zone: Annotated[str, BeforeValidator(replace_unknown_time_zone)] = DEFAULT_TIME_ZONE
