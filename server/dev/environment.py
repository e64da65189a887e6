"""Addresses for development, tests and benchmarks, and the settings built from them."""

import os
from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from evenhour.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
ENV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"
LOOPBACK_HOST = "127.0.0.1"


class Addresses(BaseSettings):
    """The process environment overrides the files."""

    model_config = SettingsConfigDict(
        env_file=(ENV_DIRECTORY / "defaults.env", ENV_DIRECTORY / "overrides.local.env"),
        extra="ignore",
    )

    database_url: str
    redis_url: str
    test_database_url: str
    test_redis_url: str
    api_port: int


def build_local_variables(database_url: str, redis_url: str, smtp_port: int) -> dict[str, str]:
    """Return the server's required environment variables for a loopback-only instance."""
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": "a public secret for loopback servers only",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
        "MAIL_FROM": "Evenhour <sign-in@example.com>",
    }


def build_raised_rate_limits() -> dict[str, str]:
    """Every local client has the same IP address, so the production limits would be too low."""
    names = (name for name in Settings.model_fields if name.startswith(("hourly_", "daily_")))
    return {name.upper(): "1000000" for name in names}


def build_settings(variables: dict[str, str]) -> Settings:
    return Settings.model_validate(
        {name.lower(): value or None for name, value in variables.items()}
    )


def build_process_environment(variables: dict[str, str]) -> dict[str, str]:
    return {**os.environ, **variables}
