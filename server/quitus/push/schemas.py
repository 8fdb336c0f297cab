from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from quitus.api.schemas import Schema
from quitus.push.interface import Platform


class DeviceCreate(Schema):
    id: UUID
    push_token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1_000)]
    platform: Platform


class DeviceReply(Schema):
    id: UUID
    push_token: str
    platform: Platform
