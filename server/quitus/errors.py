class ApiError(Exception):
    """A refusal that the app translates by `code`. `fields` maps JSON field names to codes."""

    def __init__(
        self, status_code: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.fields = fields or {}


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(409, code, message)


class InvalidFieldError(ApiError):
    """Raised by a service for a rule that the request schema cannot check alone."""

    def __init__(self, field: str, field_code: str, message: str) -> None:
        super().__init__(422, "validation_failed", message, {field: field_code})


class FieldValueError(ValueError):
    """Raised by a Pydantic field validator to report `code` for its field."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
