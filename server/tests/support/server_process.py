import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import URL

from tests.support.polling import wait_until

RATE_LIMIT_SECRET = "test-secret-" * 3

_SERVER_DIRECTORY = Path(__file__).parents[2]


@dataclass(frozen=True)
class ServerProcess:
    pid: int
    base_url: str
    log_path: Path


@contextmanager
def run_server_process(
    database_url: URL, log_directory: Path, **environment: str
) -> Iterator[ServerProcess]:
    """Run `python -m app`, with the real model, on a free loopback port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    log_path = log_directory / f"server-{port}.log"
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "app"],
            cwd=_SERVER_DIRECTORY,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            env={
                **os.environ,
                "DATABASE_URL": database_url.render_as_string(hide_password=False),
                "RATE_LIMIT_SECRET": RATE_LIMIT_SECRET,
                "HOST": "127.0.0.1",
                "PORT": str(port),
                **environment,
            },
        )

    def is_listening() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"server exited with {process.returncode}:\n{log_path.read_text()}")
        return "Uvicorn running on" in log_path.read_text()

    try:
        wait_until(is_listening)
        yield ServerProcess(process.pid, f"http://127.0.0.1:{port}", log_path)
    finally:
        process.terminate()
        process.wait()
