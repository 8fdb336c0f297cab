import json
from typing import Any

from apiflask import APIFlask

from quitus.api.request_cycle import PUBLIC_VIEWS, WRITE_METHODS
from quitus.api.schemas import ErrorReply
from quitus.sync.idempotency import MAX_KEY_LENGTH

NO_CONTENT: dict[int | str, Any] = {204: "No content"}

ERROR_RESPONSE = {
    "description": "Refusal or failure",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorReply"}}},
}
IDEMPOTENCY_KEY_PARAMETER = {
    "name": "Idempotency-Key",
    "in": "header",
    "description": "A repeat with the same key receives the first 2xx reply.",
    "schema": {"type": "string", "maxLength": MAX_KEY_LENGTH},
}
SYNC_VERSION_HEADER = {
    "description": "A pull that reaches this version includes the write.",
    "schema": {"type": "integer"},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.security_schemes = {"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}}


def export_openapi(app: APIFlask) -> str:
    """Return the OpenAPI file, with what the request cycle adds to every route."""
    spec = json.loads(json.dumps(app.spec))
    spec["components"]["schemas"]["ErrorReply"] = ErrorReply.model_json_schema()
    public_endpoints = {
        endpoint.replace(".", "_")
        for endpoint, view in app.view_functions.items()
        if view in PUBLIC_VIEWS
    }
    for operations in spec["paths"].values():
        for method, operation in operations.items():
            is_public = operation["operationId"].removeprefix(f"{method}_") in public_endpoints
            describe_path_ids(operation)
            operation["security"] = [] if is_public else [{"bearer": []}]
            if method.upper() in WRITE_METHODS and not is_public:
                describe_write(operation)
            operation["responses"]["default"] = ERROR_RESPONSE
    return json.dumps(spec, indent=2, sort_keys=True, ensure_ascii=False) + "\n"


def describe_path_ids(operation: dict[str, Any]) -> None:
    """APIFlask describes a `<uuid:...>` parameter as any string."""
    for parameter in operation["parameters"]:
        if parameter["in"] == "path" and parameter["name"].endswith("_id"):
            parameter["schema"]["format"] = "uuid"


def describe_write(operation: dict[str, Any]) -> None:
    operation["parameters"].append(IDEMPOTENCY_KEY_PARAMETER)
    for response in operation["responses"].values():
        response["headers"] = {"Sync-Version": SYNC_VERSION_HEADER}
