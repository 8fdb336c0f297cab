"""The production entry points, configured by environment variables."""

from apiflask import APIFlask
from socketio import RedisManager

from quitus.adapters import Adapters
from quitus.app import create_app
from quitus.clock import SystemClock
from quitus.files.storage import DirectoryFileStorage
from quitus.google_sign_in.client import GoogleClient
from quitus.live.publisher import SocketIoPublisher
from quitus.live.server import create_socketio, serve_live_updates
from quitus.mail.mailbox import ImapMailbox
from quitus.mail.mailer import SmtpMailer
from quitus.production.logs import configure_logging, log_requests
from quitus.production.settings import ProductionSettings, load_settings

# Flask-SocketIO's default, on which the live updates process listens.
SOCKETIO_CHANNEL = "flask-socketio"
# Publishing follows the commit within a request, so an unreachable Redis must fail quickly.
REDIS_PUBLISH_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}


def create_api_app() -> APIFlask:
    return create_production_app(load_settings())


def create_live_updates_app() -> APIFlask:
    settings = load_settings()
    app = create_production_app(settings)
    serve_live_updates(app, create_socketio(), message_queue=settings.redis_url)
    return app


def create_production_app(settings: ProductionSettings) -> APIFlask:
    configure_logging()
    app = create_app(settings, build_adapters(settings))
    log_requests(app)
    return app


def build_adapters(settings: ProductionSettings) -> Adapters:
    emitter = RedisManager(
        settings.redis_url, SOCKETIO_CHANNEL, write_only=True, redis_options=REDIS_PUBLISH_OPTIONS
    )
    return Adapters(
        clock=SystemClock(),
        file_storage=DirectoryFileStorage(settings.files_directory),
        mailer=SmtpMailer(
            settings.smtp_host,
            settings.smtp_port,
            settings.smtp_security,
            settings.smtp_username,
            settings.smtp_password.get_secret_value(),
        ),
        change_publisher=SocketIoPublisher(emitter),
        google_client=build_google_client(settings),
        bounce_mailbox=build_bounce_mailbox(settings),
    )


def build_google_client(settings: ProductionSettings) -> GoogleClient | None:
    if settings.google_client_id is None:
        return None
    return GoogleClient(
        settings.google_client_id,
        settings.google_client_secret.get_secret_value(),
        settings.google_redirect_uri,
    )


def build_bounce_mailbox(settings: ProductionSettings) -> ImapMailbox | None:
    if settings.imap_host is None:
        return None
    return ImapMailbox(
        settings.imap_host,
        settings.imap_port,
        settings.imap_username,
        settings.imap_password.get_secret_value(),
    )
