from apiflask import APIFlask
from pydantic_core import from_json

from quitus.adapters import Adapters
from quitus.api.error_handlers import register_error_handlers
from quitus.api.openapi import configure_openapi
from quitus.api.request import ApiRequest
from quitus.api.request_cycle import register_request_cycle
from quitus.database import db
from quitus.discovery import import_package_modules
from quitus.settings import Settings

MAX_JSON_BODY_BYTES = 2 * 1024 * 1024


def create_api() -> APIFlask:
    """Build the routes alone, which is enough to export the OpenAPI file."""
    app = APIFlask(
        "quitus",
        title="Quitus",
        version="1.1.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]  # Flask accepts None.
    )
    app.request_class = ApiRequest
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    configure_openapi(app)
    register_error_handlers(app)
    register_request_cycle(app)
    import_package_modules("models")
    import_package_modules("schemas")
    for module in import_package_modules("routes"):
        app.register_blueprint(module.blueprint)
    return app


def create_app(settings: Settings, adapters: Adapters) -> APIFlask:
    app = create_api()
    app.extensions.update(settings=settings, adapters=adapters)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            # Keeps users' data out of logged SQL errors.
            "hide_parameters": True,
            # Faster than json.loads, which is a fifth of the cost of a page of documents.
            "json_deserializer": from_json,
        },
    )
    db.init_app(app)
    return app
