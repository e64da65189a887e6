"""Starts and stops the server's processes on the local machine."""

import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager

from dev.environment import LOOPBACK_HOST, SERVER_DIRECTORY, build_process_environment

STOP_TIMEOUT_SECONDS = 5
WORKER_ARGUMENTS = (
    *("celery", "--app=evenhour.worker", "--quiet", "worker", "--pool=solo"),
    *("--without-gossip", "--without-mingle", "--without-heartbeat"),
)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_module(*arguments: str, variables: dict[str, str]) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `arguments` until the context exits."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_process_environment(variables),
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_api_process(application: str, variables: dict[str, str]) -> Iterator[str]:
    """Serve `application` with one Uvicorn worker and yield its base URL."""
    port = find_free_port()
    arguments = (application, f"--host={LOOPBACK_HOST}", f"--port={port}", "--log-level=warning")
    with run_module("uvicorn", *arguments, variables=variables) as process:
        wait_for_port(port, process)
        yield f"http://{LOOPBACK_HOST}:{port}"


def wait_for_port(port: int, process: subprocess.Popen[bytes]) -> None:
    while process.poll() is None:
        try:
            socket.create_connection((LOOPBACK_HOST, port)).close()
        except ConnectionRefusedError:
            time.sleep(0.05)
        else:
            return
    raise RuntimeError(f"The process for port {port} exited with status {process.returncode}")
