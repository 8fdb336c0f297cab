from typing import Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. Replies are read from model attributes."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class PatchSchema(Schema):
    """A PATCH body. Declare each field with `build_omittable_field()`."""

    def get_changes(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.model_fields_set}


def build_omittable_field() -> Any:
    """Allow a field to be absent. `null` is accepted only if its type includes None."""
    return Field(default_factory=lambda: None)


class ErrorReply(Schema):
    code: str
    message: str
    fields: dict[str, str]
