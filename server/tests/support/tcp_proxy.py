import socket
import threading
from contextlib import suppress

from sqlalchemy import make_url

from dev.environment import LOOPBACK_HOST
from dev.processes import find_free_port


class TcpProxy:
    """Forwards to the test's own PostgreSQL or Redis, to simulate their outages."""

    def __init__(self, target_url, default_port):
        target = make_url(target_url)
        self._target_address = (target.host, target.port or default_port)
        self._port = find_free_port()
        self._sockets = []
        self._is_forwarding = threading.Event()
        self._is_forwarding.set()
        self.url = target.set(host=LOOPBACK_HOST, port=self._port).render_as_string(False)

    def start(self):
        listener = socket.create_server((LOOPBACK_HOST, self._port))
        self._sockets.append(listener)
        threading.Thread(target=self._accept_connections, args=[listener], daemon=True).start()

    def pause(self):
        """Keep every connection open and forward nothing, like a suspended server process."""
        self._is_forwarding.clear()

    def resume(self):
        self._is_forwarding.set()

    def stop(self):
        self.resume()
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
                self._is_forwarding.wait()
                destination.sendall(data)
            destination.shutdown(socket.SHUT_WR)
