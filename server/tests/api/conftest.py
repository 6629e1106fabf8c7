from contextlib import ExitStack

import httpx2
import pytest
from fastapi.testclient import TestClient

from app.config import Settings
from app.database.prepare import prepare_database
from app.main import create_app
from tests.support.database import execute_sql, reserve_database_url
from tests.support.database_proxy import DatabaseProxy
from tests.support.fake_analyzer import FakeAnalyzer
from tests.support.server_process import RATE_LIMIT_SECRET, run_server_process

# Long enough that a slow CI machine does not look like a database outage.
DATABASE_TIMEOUT_SECONDS = 30


@pytest.fixture(scope="session")
def migrated_database_url():
    with reserve_database_url() as url:
        prepare_database(url)
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    execute_sql(
        migrated_database_url, "DELETE FROM rate_limit_window; DELETE FROM daily_request_count"
    )
    return migrated_database_url


@pytest.fixture
def database_proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        yield proxy
        proxy.shutdown()


@pytest.fixture
def analyzer():
    return FakeAnalyzer()


@pytest.fixture
def create_client(database_url, analyzer):
    """Start the application in this process, with the fake analyzer unless another is given."""

    def create(*, analyzer=analyzer, client_address="192.0.2.1", **overrides):
        defaults = {
            "database_url": database_url,
            "rate_limit_secret": RATE_LIMIT_SECRET,
            "database_timeout_seconds": DATABASE_TIMEOUT_SECONDS,
        }
        app = create_app(Settings(**defaults | overrides), lambda: analyzer)
        return stack.enter_context(TestClient(app, client=(client_address, 50000)))

    with ExitStack() as stack:
        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def start_server(database_url, tmp_path):
    """Start the production entry point as a subprocess; return an HTTP client and the process."""

    def start(**environment):
        environment["DATABASE_TIMEOUT_SECONDS"] = str(DATABASE_TIMEOUT_SECONDS)
        server = stack.enter_context(run_server_process(database_url, tmp_path, **environment))
        http_client = httpx2.Client(base_url=server.base_url, timeout=60, trust_env=False)
        return stack.enter_context(http_client), server

    with ExitStack() as stack:
        yield start
