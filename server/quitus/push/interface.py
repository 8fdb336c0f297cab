from dataclasses import dataclass
from typing import Literal, Protocol

Platform = Literal["ios", "android"]


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    # `kind` and the ids that tell the app which screen a tap opens.
    data: dict[str, str]


class UnregisteredTokenError(Exception):
    """The push service no longer knows the token, so its device record is deleted."""


class Push(Protocol):
    def send_push(self, push_token: str, platform: Platform, message: PushMessage) -> None: ...
