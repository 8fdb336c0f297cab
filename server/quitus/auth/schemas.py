from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator

from quitus.api.fields import Email, Language, Name, get_time_zone_names
from quitus.api.schemas import Schema
from quitus.landlords.models import DEFAULT_TIME_ZONE


def remove_whitespace(value: str) -> str:
    return "".join(value.split())


def replace_unknown_time_zone(value: Any) -> str:
    """A phone that reports a zone unknown to the server must still be able to sign in."""
    return value if isinstance(value, str) and value in get_time_zone_names() else DEFAULT_TIME_ZONE


class CodeRequest(Schema):
    email: Email
    language: Language = "en"


class SignInRequest(CodeRequest):
    """`timeZone` and `language` apply only to a new account."""

    time_zone: Annotated[str, BeforeValidator(replace_unknown_time_zone)] = DEFAULT_TIME_ZONE


class CodeVerification(SignInRequest):
    code: Annotated[Name, AfterValidator(remove_whitespace)]


class TokenReply(Schema):
    token: str


class SignInReply(TokenReply):
    landlord_id: UUID
    is_new_account: bool
