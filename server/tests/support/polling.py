import time
from collections.abc import Callable


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate is still false after {timeout_seconds} s")
        time.sleep(0.05)
