"""Runs the API, the worker and the scheduler for development: `python -m dev [--reset]`."""

import argparse
import signal
import sys
from tempfile import TemporaryDirectory

import uvicorn
from redis import Redis, RedisError
from sqlalchemy.exc import ArgumentError, OperationalError

from dev import sample_data
from dev.app import create_dev_app
from dev.databases import prepare_database
from dev.environment import (
    LOOPBACK_HOST,
    Addresses,
    build_local_variables,
    build_raised_rate_limits,
    build_settings,
)
from dev.mail_sink import Mail, MailSink, run_smtp_server
from dev.processes import WORKER_ARGUMENTS, find_free_port, run_module

OVERRIDE_HINT = "in dev/overrides.local.env"


def prepare_services(addresses: Addresses, *, reset: bool) -> None:
    try:
        prepare_database(addresses.database_url, reset=reset)
    except (OperationalError, ArgumentError):
        sys.exit(f"Cannot connect to PostgreSQL: start it, or set DATABASE_URL {OVERRIDE_HINT}.")
    try:
        with Redis.from_url(addresses.redis_url, socket_connect_timeout=3) as redis:
            redis.ping()
            if reset:
                redis.flushdb()
    except (RedisError, ValueError):
        sys.exit(f"Cannot connect to Redis: start it, or set REDIS_URL {OVERRIDE_HINT}.")
    sample_data.seed_sample_data(addresses.database_url)


def run_services(addresses: Addresses) -> None:
    latest_mail_by_address: dict[str, Mail] = {}

    def record_mail(mail: Mail) -> None:
        latest_mail_by_address[mail.to] = mail
        print(f"Mail to {mail.to}: {mail.subject}", flush=True)

    smtp_port = find_free_port()
    variables = build_local_variables(addresses.database_url, addresses.redis_url, smtp_port)
    settings = build_settings(variables | build_raised_rate_limits())
    app = create_dev_app(settings, latest_mail_by_address)
    # Celery warns when it runs as root, which is usual in a container.
    variables["PYTHONWARNINGS"] = "ignore:You're running the worker with superuser"
    with (
        run_smtp_server(MailSink(record_mail), smtp_port),
        TemporaryDirectory() as directory,
        run_module(
            *WORKER_ARGUMENTS, "--beat", f"--schedule={directory}/beat", variables=variables
        ),
    ):
        print(
            f"API: http://{LOOPBACK_HOST}:{addresses.api_port}\n"
            "Sign in with any email address; its code is printed here. "
            f"Join the sample group with {sample_data.JOIN_CODE}.",
            flush=True,
        )
        uvicorn.run(app, host=LOOPBACK_HOST, port=addresses.api_port, log_level="warning")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="empty PostgreSQL and Redis first")
    arguments = parser.parse_args()
    # SystemExit unwinds the context managers, which stop the worker and the SMTP server.
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    addresses = Addresses()
    prepare_services(addresses, reset=arguments.reset)
    run_services(addresses)


if __name__ == "__main__":
    main()
