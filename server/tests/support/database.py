import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

from sqlalchemy import URL, Row

from app.config import DatabaseSettings
from app.database.connection import create_autocommit_engine


@contextmanager
def reserve_database_url() -> Iterator[URL]:
    """Yield the URL of an unused database name, and drop that database on exit.

    `DATABASE_URL` selects the PostgreSQL server; the database that it names is not touched.
    """
    settings = DatabaseSettings(database_url=os.environ.get("DATABASE_URL") or "postgresql:///togs")
    url = settings.database_url.set(database=f"togs_test_{uuid4().hex}")
    try:
        yield url
    finally:
        execute_sql(
            url.set(database="postgres"), f"DROP DATABASE IF EXISTS {url.database} WITH (FORCE)"
        )


def execute_sql(url: URL, statement: str) -> list[Row[Any]]:
    engine = create_autocommit_engine(url)
    with engine.connect() as connection:
        result = connection.exec_driver_sql(statement)
        rows = list(result) if result.returns_rows else []
    engine.dispose()
    return rows
