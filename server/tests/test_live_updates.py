import contextvars
from typing import Any

from apiflask import APIFlask
from flask_socketio import SocketIO

from quitus.landlords.models import Landlord
from tests.factories import create_tenant
from tests.support import ApiClient


def connect_socket(app: APIFlask, socketio: SocketIO, token: str | None) -> Any:
    return contextvars.Context().run(socketio.test_client, app, auth={"token": token})


def list_events(socket: Any) -> list[tuple[str, Any]]:
    return [(event["name"], event["args"][0]) for event in socket.get_received()]


def test_request_publishes_its_version(
    app: APIFlask, socketio: SocketIO, client: ApiClient
) -> None:
    socket = connect_socket(app, socketio, client.token)

    client.patch("/landlord", json={"fullName": "SCI Dupont"})

    assert list_events(socket) == [("changed", {"version": 2})]


def test_commit_outside_a_request_is_published(
    app: APIFlask, socketio: SocketIO, client: ApiClient, landlord: Landlord
) -> None:
    socket = connect_socket(app, socketio, client.token)

    create_tenant(landlord)

    assert list_events(socket) == [("changed", {"version": 2})]


def test_other_landlord_receives_nothing(
    app: APIFlask, socketio: SocketIO, client: ApiClient, other_client: ApiClient
) -> None:
    socket = connect_socket(app, socketio, other_client.token)

    client.patch("/landlord", json={"fullName": "SCI Dupont"})

    assert list_events(socket) == []


def test_socket_without_a_valid_token_is_refused(app: APIFlask, socketio: SocketIO) -> None:
    assert not connect_socket(app, socketio, "invalid").is_connected()
