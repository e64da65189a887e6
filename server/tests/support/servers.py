import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import uvicorn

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
