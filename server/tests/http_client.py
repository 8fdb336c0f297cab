from typing import Any

import requests
from flask import Response

from tests.support import ApiClient

REQUEST_TIMEOUT_SECONDS = 180


class HttpClient(ApiClient):
    """Calls a server in another process. It takes the options of `requests`."""

    def __init__(self, base_url: str, token: str | None = None) -> None:
        self.base_url = base_url
        self.token = token

    def open(self, path: str, *, method: str, **options: Any) -> Any:
        response = requests.request(
            method,
            f"{self.base_url}{path}",
            params=options.pop("query_string", None),
            headers={"Authorization": f"Bearer {self.token}"} if self.token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
            **options,
        )
        return Response(response.content, response.status_code, dict(response.headers))
