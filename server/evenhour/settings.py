"""Configuration, read from environment variables named after the fields."""

from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    HttpUrl,
    PositiveInt,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    secret_key: Annotated[SecretStr, Field(min_length=32)]

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    transcription_base_url: HttpUrl | None = None
    transcription_model: str | None = None
    transcription_api_key: SecretStr | None = None

    hourly_code_requests_per_email: PositiveInt = 5
    hourly_code_requests_per_ip: PositiveInt = 30
    hourly_verifications_per_email: PositiveInt = 25
    hourly_verifications_per_ip: PositiveInt = 100
    hourly_code_lookups_per_user: PositiveInt = 20
    hourly_code_lookups_per_ip: PositiveInt = 200
    hourly_voice_requests_per_ip: PositiveInt = 30
    daily_voice_requests: PositiveInt = 1000

    @model_validator(mode="after")
    def check_transcription_settings(self) -> Self:
        if (self.transcription_base_url is None) != (self.transcription_model is None):
            raise ValueError("TRANSCRIPTION_BASE_URL and TRANSCRIPTION_MODEL must be set together")
        return self
