import logging
from dataclasses import dataclass

from quitus.push.interface import Platform, PushMessage, UnregisteredTokenError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CapturedPush:
    push_token: str
    message: PushMessage


class FakePush:
    """Records pushes. It refuses a token that starts with "unregistered"."""

    def __init__(self) -> None:
        self.pushes: list[CapturedPush] = []

    def send_push(self, push_token: str, platform: Platform, message: PushMessage) -> None:
        if push_token.startswith("unregistered"):
            raise UnregisteredTokenError
        logger.info("Push to %s device %s: %s", platform, push_token, message)
        self.pushes.append(CapturedPush(push_token, message))
