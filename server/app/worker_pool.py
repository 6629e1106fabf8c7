import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from app.errors import ApiError
from app.schemas.error import ErrorCode

_RETRY_AFTER_SECONDS = 2

Result = TypeVar("Result")


class WorkerPool:
    """Runs CPU-bound jobs off the event loop, and rejects a job when the queue is full."""

    def __init__(self, worker_count: int, queue_size: int) -> None:
        self._executor = ThreadPoolExecutor(worker_count)
        self._capacity = asyncio.Semaphore(worker_count + queue_size)

    async def run_job(self, job: Callable[[], Result]) -> Result:
        if self._capacity.locked():
            raise ApiError(ErrorCode.OVERLOADED, "The request queue is full.", _RETRY_AFTER_SECONDS)
        async with self._capacity:
            return await asyncio.wrap_future(self._executor.submit(job))

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)
