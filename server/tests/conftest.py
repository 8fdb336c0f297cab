import shutil
from collections.abc import Iterator
from pathlib import Path

import pytest
from apiflask import APIFlask
from flask_socketio import SocketIO
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from pydantic import SecretStr

from dev.database import create_temporary_database
from dev.fake_google import FakeGoogle
from dev.fake_push import FakePush
from quitus.adapters import Adapters
from quitus.app import create_app
from quitus.database import Base, db
from quitus.files.storage import DirectoryFileStorage
from quitus.landlords.models import Landlord
from quitus.live.publisher import SocketIoPublisher
from quitus.live.server import create_socketio, serve_live_updates
from quitus.migrations import migrate_database
from quitus.settings import Settings
from tests.factories import create_landlord
from tests.rent_api import RentApi
from tests.smtp_sink import SmtpSink
from tests.support import ApiClient, FrozenClock, create_client

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("test-secret-key-of-32-characters"),
        mail_from_address="documents@quitus.example",
        bounce_address="bounces@quitus.example",
    )


@pytest.fixture(scope="session")
def running_smtp_sink() -> Iterator[SmtpSink]:
    with SmtpSink() as sink:
        yield sink


@pytest.fixture
def smtp_sink(running_smtp_sink: SmtpSink) -> SmtpSink:
    running_smtp_sink.clear()
    return running_smtp_sink


@pytest.fixture
def clock() -> FrozenClock:
    return FrozenClock()


@pytest.fixture
def files_directory(tmp_path: Path) -> Iterator[Path]:
    directory = tmp_path / "files"
    directory.mkdir()
    yield directory
    shutil.rmtree(directory)


@pytest.fixture(scope="session")
def google() -> FakeGoogle:
    return FakeGoogle()


@pytest.fixture
def push() -> FakePush:
    return FakePush()


@pytest.fixture
def socketio() -> SocketIO:
    return create_socketio()


@pytest.fixture
def adapters(
    clock: FrozenClock,
    smtp_sink: SmtpSink,
    files_directory: Path,
    google: FakeGoogle,
    push: FakePush,
    socketio: SocketIO,
) -> Adapters:
    return Adapters(
        clock=clock,
        file_storage=DirectoryFileStorage(files_directory),
        google_client=google.create_client(),
        mailer=smtp_sink.create_mailer(),
        change_publisher=SocketIoPublisher(socketio),
        bounce_mailbox=smtp_sink.bounce_mailbox,
        push=push,
    )


@pytest.fixture
def app(settings: Settings, adapters: Adapters, socketio: SocketIO) -> Iterator[APIFlask]:
    """The application, with a context pushed so that tests can call services and factories."""
    app = create_app(settings, adapters)
    app.testing = True
    serve_live_updates(app, socketio)
    with app.app_context():
        yield app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def landlord(app: APIFlask) -> Landlord:
    return create_landlord()


@pytest.fixture
def client(app: APIFlask, landlord: Landlord) -> ApiClient:
    return create_client(app, landlord)


@pytest.fixture
def api(client: ApiClient) -> RentApi:
    return RentApi(client)


@pytest.fixture
def other_client(app: APIFlask) -> ApiClient:
    return create_client(app, create_landlord(sign_in_email="other@example.com"))


@pytest.fixture
def anonymous_client(app: APIFlask) -> ApiClient:
    return ApiClient(app)
