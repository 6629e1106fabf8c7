"""`python -m app.database.prepare` creates the database if it is missing, and migrates it."""

import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, text
from sqlalchemy.exc import DBAPIError, OperationalError

from app.config import DatabaseSettings, load_settings
from app.database.connection import create_autocommit_engine

_PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"


def create_alembic_config(url: URL) -> Config:
    return Config(toml_file=_PYPROJECT_PATH, attributes={"database_url": url})


def prepare_database(url: URL) -> None:
    config = create_alembic_config(url)
    try:
        command.upgrade(config, "head")
    except OperationalError:
        # libpq has no error code for a missing database, so query `pg_database` and retry.
        _create_database_if_missing(url)
        command.upgrade(config, "head")


def _create_database_if_missing(url: URL) -> None:
    engine = create_autocommit_engine(url.set(database="postgres"))
    with engine.connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
    engine.dispose()


def main() -> None:
    url = load_settings(DatabaseSettings).database_url
    try:
        prepare_database(url)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        state = "is not reachable" if error.statement is None else "rejected a statement"
        sys.exit(f"PostgreSQL {state}; check that it is running, and DATABASE_URL ({cause}).")


if __name__ == "__main__":
    main()
