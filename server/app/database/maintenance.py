import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from app.database.connection import DatabaseUnavailableError
from app.database.rate_limiter import RateLimiter
from app.database.request_counter import RequestCounter

_INTERVAL_SECONDS = 1


@asynccontextmanager
async def maintain_database(
    rate_limiter: RateLimiter, request_counter: RequestCounter
) -> AsyncIterator[None]:
    """Delete expired windows and flush counts on entry, once per interval, and on exit.

    These queries also detect the end of an outage, so no request has to probe the database.
    """
    stop_event = asyncio.Event()

    async def run_maintenance() -> None:
        with suppress(DatabaseUnavailableError):
            await rate_limiter.delete_expired_windows()
            await request_counter.flush_counts()

    async def repeat_maintenance() -> None:
        while not stop_event.is_set():
            with suppress(TimeoutError):
                await asyncio.wait_for(stop_event.wait(), _INTERVAL_SECONDS)
            await run_maintenance()

    await run_maintenance()
    task = asyncio.create_task(repeat_maintenance())
    try:
        yield
    finally:
        stop_event.set()
        await task
