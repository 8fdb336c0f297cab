from dataclasses import dataclass
from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from pydantic import SecretStr

from dev.clock import OffsetClock
from dev.control_routes import create_control_blueprint
from dev.demo.routes import create_demo_blueprint
from dev.email_routes import create_email_blueprint
from dev.fake_google import CLIENT_ID, FakeGoogle
from dev.fake_push import FakePush
from dev.fake_store import FakeStore
from dev.google_routes import create_google_blueprint
from dev.job_loop import JobLoop
from dev.sign_in_routes import blueprint as sign_in_blueprint
from dev.store_routes import create_store_blueprint
from quitus.adapters import Adapters
from quitus.app import create_app
from quitus.files.storage import DirectoryFileStorage
from quitus.live.publisher import SocketIoPublisher
from quitus.live.server import create_socketio, serve_live_updates
from quitus.settings import Settings
from tests.smtp_sink import SmtpSink


@dataclass(frozen=True)
class DevServer:
    app: APIFlask
    job_loop: JobLoop


def create_dev_server(database_url: str, files_directory: Path, sink: SmtpSink) -> DevServer:
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr("development-only-secret-key-0000"),
        google_client_id=CLIENT_ID,
        mail_from_address="documents@quitus.example",
        bounce_address="bounces@quitus.example",
    )
    clock = OffsetClock()
    google = FakeGoogle()
    push = FakePush()
    store = FakeStore(clock, files_directory / "fake-store.json")
    socketio = create_socketio()
    adapters = Adapters(
        clock=clock,
        file_storage=DirectoryFileStorage(files_directory),
        google_client=google.create_client(),
        mailer=sink.create_mailer(),
        change_publisher=SocketIoPublisher(socketio),
        bounce_mailbox=sink.bounce_mailbox,
        push=push,
        purchase_verifier=store,
    )
    app = create_app(settings, adapters)
    job_loop = JobLoop(app)
    serve_live_updates(app, socketio)
    CORS(app, expose_headers=["Sync-Version", "Content-Disposition"], max_age=600)
    app.register_blueprint(sign_in_blueprint)
    app.register_blueprint(create_google_blueprint(google))
    app.register_blueprint(create_demo_blueprint(clock))
    app.register_blueprint(create_email_blueprint(sink))
    app.register_blueprint(create_control_blueprint(clock, job_loop, push))
    app.register_blueprint(create_store_blueprint(store))
    return DevServer(app, job_loop)
