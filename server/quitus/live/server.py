from flask import Flask
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import SocketIO, join_room

from quitus.auth.sessions import UnauthorizedError, authenticate_token


def create_socketio() -> SocketIO:
    socketio = SocketIO()
    socketio.on_event("connect", join_landlord_room)
    return socketio


def serve_live_updates(app: Flask, socketio: SocketIO, message_queue: str | None = None) -> None:
    socketio.init_app(
        app,
        async_mode="threading",
        message_queue=message_queue,
        # Long polling would need sticky sessions behind a load balancer.
        transports=["websocket"],
        # A token authenticates the socket, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=4096,
    )


def join_landlord_room(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        landlord = authenticate_token(str(token))
    except UnauthorizedError as error:
        raise SocketRefusedError(error.code) from error
    join_room(str(landlord.id))
