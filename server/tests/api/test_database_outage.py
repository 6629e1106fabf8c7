from unittest.mock import Mock

import pytest

from app.database import rate_limiter
from tests.support.api_client import post_photo, post_suggest
from tests.support.database import execute_sql
from tests.support.polling import wait_until


@pytest.fixture
def client(create_client, database_proxy):
    yield create_client(
        database_url=database_proxy.url, database_timeout_seconds=1, rate_limit_per_minute=1
    )
    database_proxy.restore_connections()


@pytest.fixture(params=["drop_connections", "stall_connections"])
def start_outage(request, database_proxy):
    return getattr(database_proxy, request.param)


def get_database_state(client):
    return client.get("/health").json()["database"]


def test_both_endpoints_serve_during_an_outage(client, start_outage):
    start_outage()
    assert [post_photo(client).status_code, post_suggest(client).status_code] == [200, 200]


def test_health_is_degraded_during_an_outage(client, start_outage):
    start_outage()
    post_suggest(client)
    response = client.get("/health")
    assert response.status_code == 200
    assert response.json() == {"status": "degraded", "model": "ready", "database": "down"}


def test_requests_run_no_query_once_an_outage_is_detected(client, start_outage, monkeypatch):
    start_outage()
    post_suggest(client)
    increment_window = Mock()
    monkeypatch.setattr(rate_limiter, "_increment_window", increment_window)
    post_suggest(client)
    increment_window.assert_not_called()


def test_rate_limit_resumes_after_an_outage(client, start_outage, database_proxy):
    post_suggest(client)
    start_outage()
    assert post_suggest(client).status_code == 200
    database_proxy.restore_connections()
    wait_until(lambda: get_database_state(client) == "up")
    assert post_suggest(client).status_code == 429


def test_requests_during_an_outage_are_counted_afterwards(
    client, start_outage, database_proxy, database_url
):
    start_outage()
    post_suggest(client)
    database_proxy.restore_connections()
    query = "SELECT endpoint, request_count FROM daily_request_count"
    wait_until(lambda: execute_sql(database_url, query))
    assert execute_sql(database_url, query) == [("/v1/suggest", 1)]


def test_server_starts_while_the_database_is_down(create_client, database_proxy):
    database_proxy.drop_connections()
    client = create_client(database_url=database_proxy.url)
    assert (get_database_state(client), post_photo(client).status_code) == ("down", 200)
