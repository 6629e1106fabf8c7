import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from sqlalchemy import URL, Engine
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session, create_engine

_CONNECTION_COUNT = 4

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


class DatabaseUnavailableError(Exception):
    pass


def create_autocommit_engine(url: URL) -> Engine:
    return create_engine(
        url,
        isolation_level="AUTOCOMMIT",
        pool_size=_CONNECTION_COUNT,
        hide_parameters=True,
        connect_args={"connect_timeout": 2, "tcp_user_timeout": 5000, "keepalives_idle": 5},
    )


class Database:
    """Runs queries off the event loop. `is_available` is the outcome of the latest query."""

    def __init__(self, url: URL) -> None:
        self._engine = create_autocommit_engine(url)
        self._executor = ThreadPoolExecutor(_CONNECTION_COUNT)
        self.is_available = True

    async def run_query(
        self, query: Callable[[Session], Result], timeout_seconds: float | None = None
    ) -> Result:
        future = asyncio.wrap_future(self._executor.submit(self._run_in_session, query))
        try:
            result = await asyncio.wait_for(future, timeout_seconds)
        except (SQLAlchemyError, TimeoutError) as error:
            if self.is_available:
                logger.warning("Database is unavailable (%s)", type(error).__name__)
            self.is_available = False
            raise DatabaseUnavailableError from error
        if not self.is_available:
            logger.info("Database is available again")
        self.is_available = True
        return result

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)
        self._engine.dispose()

    def _run_in_session(self, query: Callable[[Session], Result]) -> Result:
        with Session(self._engine) as session:
            return query(session)
