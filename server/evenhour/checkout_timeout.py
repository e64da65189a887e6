"""Disconnects a pooled connection that is held for too long.

A suspended PostgreSQL still acknowledges TCP packets and enforces no `statement_timeout`, and
psycopg answers a cancelled task by waiting for the server. Only the client can end that wait.
"""

import asyncio
import os
import socket
from contextlib import suppress
from typing import cast

import psycopg
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry


def shut_down_socket(connection: psycopg.AsyncConnection) -> None:
    """Make the pending query fail as a lost connection, which also invalidates the pool."""
    with (
        suppress(OSError, psycopg.OperationalError),
        socket.socket(fileno=os.dup(connection.fileno())) as duplicate_socket,
    ):
        duplicate_socket.shutdown(socket.SHUT_RDWR)


def enforce_checkout_timeout(engine: AsyncEngine, timeout_seconds: float) -> None:
    timers: dict[ConnectionPoolEntry, asyncio.TimerHandle] = {}

    @event.listens_for(engine.sync_engine, "checkout")
    def start_timer(_connection: object, entry: ConnectionPoolEntry, _proxy: object) -> None:
        connection = cast(psycopg.AsyncConnection, entry.driver_connection)
        timers[entry] = asyncio.get_running_loop().call_later(
            timeout_seconds, shut_down_socket, connection
        )

    @event.listens_for(engine.sync_engine, "checkin")
    def cancel_timer(_connection: object, entry: ConnectionPoolEntry) -> None:
        if timer := timers.pop(entry, None):
            timer.cancel()
