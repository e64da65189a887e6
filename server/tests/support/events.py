import json
from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

RECEIVE_TIMEOUT_SECONDS = 15


def connect_websocket(client):
    return connect(str(client.base_url.copy_with(scheme="ws", path="/events")), proxy=None)


def send_token(websocket, token):
    websocket.send(json.dumps({"type": "authenticate", "token": token}))


def receive_event(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_event(websocket)
    return closure.value.rcvd.code


@contextmanager
def open_event_stream(user):
    """Yield an authenticated WebSocket whose first `ready` event has been read."""
    with connect_websocket(user.client) as websocket:
        send_token(websocket, user.token)
        assert receive_event(websocket) == {"type": "ready"}
        yield websocket
