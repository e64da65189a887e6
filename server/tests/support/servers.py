import socket
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import uvicorn
from sqlalchemy import make_url

from dev.environment import LOOPBACK_HOST
from dev.processes import find_free_port


def wait_until(get_value, timeout_seconds=60):
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition did not hold within {timeout_seconds} s")
        time.sleep(0.02)
    return value


def run_concurrently(*functions):
    barrier = threading.Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


@contextmanager
def run_app(app):
    """Serve `app` in a thread and yield its base URL."""
    port = find_free_port()
    config = uvicorn.Config(app, LOOPBACK_HOST, port, log_config=None, timeout_keep_alive=600)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    try:
        yield f"http://{LOOPBACK_HOST}:{port}"
    finally:
        server.should_exit = True
        thread.join()


class TcpProxy:
    """Forwards to the test's own PostgreSQL or Redis. Stopping it simulates their outage."""

    def __init__(self, target_url, default_port):
        target = make_url(target_url)
        self._target_address = (target.host, target.port or default_port)
        self._port = find_free_port()
        self._sockets = []
        self.url = target.set(host=LOOPBACK_HOST, port=self._port).render_as_string(False)

    def start(self):
        listener = socket.create_server((LOOPBACK_HOST, self._port))
        self._sockets.append(listener)
        threading.Thread(target=self._accept_connections, args=[listener], daemon=True).start()

    def stop(self):
        while self._sockets:
            with self._sockets.pop(0) as open_socket, suppress(OSError):
                open_socket.shutdown(socket.SHUT_RDWR)

    def _accept_connections(self, listener):
        with suppress(OSError):
            while True:
                pair = [listener.accept()[0], socket.create_connection(self._target_address)]
                self._sockets += pair
                for sockets in (pair, pair[::-1]):
                    threading.Thread(target=self._copy_bytes, args=sockets, daemon=True).start()

    def _copy_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                destination.sendall(data)
            destination.shutdown(socket.SHUT_WR)
