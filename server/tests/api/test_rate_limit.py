from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api_client import get_error, post_photo, post_suggest
from tests.support.database import execute_sql
from tests.support.polling import wait_until

EXPIRE_WINDOWS_SQL = "UPDATE rate_limit_window SET expires_at = now()"


def get_statuses(client, forwarded_addresses):
    return [
        post_suggest(client, headers={"X-Forwarded-For": address}).status_code
        for address in forwarded_addresses
    ]


def test_default_limit_allows_100_consecutive_photos(client):
    assert {post_photo(client).status_code for _ in range(100)} == {200}


def test_request_over_the_limit_is_rejected_with_retry_after(create_client):
    client = create_client(rate_limit_per_minute=1)
    post_photo(client)
    response = post_suggest(client)
    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_health_is_not_limited(create_client):
    client = create_client(rate_limit_per_minute=1)
    assert [client.get("/health").status_code for _ in range(2)] == [200, 200]


def test_count_restarts_when_the_window_expires(create_client, database_url):
    client = create_client(rate_limit_per_minute=1)
    post_suggest(client)
    execute_sql(database_url, EXPIRE_WINDOWS_SQL)
    assert [post_suggest(client).status_code for _ in range(2)] == [200, 429]


def test_only_expired_windows_are_deleted(create_client, database_url):
    post_suggest(create_client(client_address="192.0.2.1"))
    execute_sql(database_url, EXPIRE_WINDOWS_SQL)
    post_suggest(create_client(client_address="192.0.2.2"))

    def get_expiry_flags():
        return execute_sql(database_url, "SELECT expires_at <= now() FROM rate_limit_window")

    wait_until(lambda: (True,) not in get_expiry_flags())
    assert get_expiry_flags() == [(False,)]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
    ],
)
def test_limit_applies_per_ipv4_address_and_per_ipv6_prefix(
    create_client, first_address, second_address, expected_status
):
    post_suggest(create_client(client_address=first_address, rate_limit_per_minute=1))
    response = post_suggest(create_client(client_address=second_address, rate_limit_per_minute=1))
    assert response.status_code == expected_status


def test_limit_is_exact_across_two_processes_under_concurrency(start_server):
    clients = [start_server(RATE_LIMIT_PER_MINUTE="10")[0] for _ in range(2)]
    with ThreadPoolExecutor(8) as executor:
        statuses = [response.status_code for response in executor.map(post_suggest, clients * 10)]
    assert sorted(statuses) == [200] * 10 + [429] * 10


def test_forwarded_address_is_ignored_by_default(start_server):
    client, _ = start_server(RATE_LIMIT_PER_MINUTE="1")
    assert get_statuses(client, ["192.0.2.1", "192.0.2.2"]) == [200, 429]


def test_trusted_proxy_identifies_the_client_by_the_last_forwarded_address(start_server):
    client, _ = start_server(RATE_LIMIT_PER_MINUTE="1", TRUSTED_PROXIES="127.0.0.1")
    forwarded_addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]
    assert get_statuses(client, forwarded_addresses) == [200, 200, 429]
