import logging
from typing import Protocol
from uuid import UUID

logger = logging.getLogger(__name__)


class ChangePublisher(Protocol):
    def publish_change(self, landlord_id: UUID, version: int) -> None:
        """Tell the landlord's connected phones to pull. Called after commit; must not raise."""


class SocketIoEmitter(Protocol):
    def emit(self, event: str, data: object, /, *, namespace: str, to: str) -> None: ...


class SocketIoPublisher:
    def __init__(self, emitter: SocketIoEmitter) -> None:
        self.emitter = emitter

    def publish_change(self, landlord_id: UUID, version: int) -> None:
        try:
            self.emitter.emit("changed", {"version": version}, namespace="/", to=str(landlord_id))
        except Exception:
            # The write is committed, and phones also pull without being prompted.
            logger.exception("Failed to publish a change", extra={"landlord_id": landlord_id})
