from typing import Any

from flask import Request


class ApiRequest(Request):
    def get_json(self, *args: Any, **kwargs: Any) -> Any:
        """Read an absent body as `{}`, which is valid where every field is optional."""
        return super().get_json(*args, **kwargs) if self.get_data() else {}
