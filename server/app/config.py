"""Settings, read from environment variables of the same name in upper case."""

import sys
from typing import Annotated, TypeVar

from pydantic import (
    BeforeValidator,
    Field,
    IPvAnyNetwork,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError


def _split_on_commas(value: object) -> object:
    if isinstance(value, str):
        return [entry.strip() for entry in value.split(",") if entry.strip()]
    return value


Entry = TypeVar("Entry")
CommaSeparated = Annotated[list[Entry], NoDecode, BeforeValidator(_split_on_commas)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[URL, NoDecode]

    @field_validator("database_url", mode="plain")
    @classmethod
    def parse_database_url(cls, value: str | URL) -> URL:
        try:
            url = make_url(value)
        except ArgumentError as error:
            raise ValueError("must have the form postgresql://user:password@host/name") from error
        if url.get_backend_name() not in ("postgresql", "postgres") or not url.database:
            raise ValueError("must start with postgresql:// and end with a database name")
        return url.set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    process_count: PositiveInt = 1

    rate_limit_secret: SecretStr = Field(min_length=32)
    rate_limit_per_minute: PositiveInt = 240
    database_timeout_seconds: PositiveFloat = 0.25
    trusted_proxies: CommaSeparated[IPvAnyNetwork] = []
    cors_origins: CommaSeparated[str] = []

    inference_worker_count: PositiveInt = 2
    inference_thread_count: PositiveInt = 1
    queue_size: NonNegativeInt = 32


SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read `settings_class` from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"{str(field_error['loc'][0]).upper()}: {field_error['msg']}"
                for field_error in error.errors()
            )
        )
