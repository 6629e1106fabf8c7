import pytest

from app.config import Settings, load_settings
from tests.support.api_client import get_error, post_photo, post_suggest
from tests.support.database import execute_sql
from tests.support.polling import wait_until
from tests.support.server_process import RATE_LIMIT_SECRET

PREVIEW_ORIGIN = "http://localhost:8081"


def test_health_reports_the_model_and_the_database(client):
    assert client.get("/health").json() == {"status": "ok", "model": "ready", "database": "up"}


def test_unknown_path_has_the_common_error_body(client):
    assert get_error(client.get("/v1/unknown")) == (404, "not_found")


def test_wrong_method_has_the_common_error_body(client):
    response = client.get("/v1/analyze")
    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


def test_unhandled_exception_has_the_common_error_body(client, analyzer):
    analyzer.error = RuntimeError()
    assert get_error(post_photo(client)) == (500, "internal_error")


def test_no_origin_is_allowed_by_default(client):
    response = post_suggest(client, headers={"Origin": PREVIEW_ORIGIN})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_can_read_a_rate_limit_response(create_client):
    client = create_client(cors_origins=PREVIEW_ORIGIN, rate_limit_per_minute=1)
    post_suggest(client)
    response = post_suggest(client, headers={"Origin": PREVIEW_ORIGIN})
    assert response.status_code == 429
    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_instances_add_to_the_same_daily_counts(create_client, database_url):
    first_client, second_client = create_client(), create_client()
    first_client.get("/health")
    post_photo(first_client)
    post_photo(second_client)
    post_photo(second_client, b"")
    post_suggest(second_client)

    def get_counts():
        return execute_sql(
            database_url,
            "SELECT endpoint, status_code, sum(request_count) FROM daily_request_count"
            " GROUP BY 1, 2 ORDER BY 1, 2",
        )

    wait_until(lambda: sum(row[2] for row in get_counts()) >= 4)
    assert get_counts() == [
        ("/v1/analyze", 200, 2),
        ("/v1/analyze", 422, 1),
        ("/v1/suggest", 200, 1),
    ]


@pytest.mark.parametrize("value", ["", "not a url", "mysql://host/togs", "postgresql://host"])
def test_missing_or_invalid_database_url_exits_with_its_name(monkeypatch, value):
    monkeypatch.setenv("RATE_LIMIT_SECRET", RATE_LIMIT_SECRET)
    monkeypatch.setenv("DATABASE_URL", value)
    with pytest.raises(SystemExit, match=r"^DATABASE_URL: [^\n]+$"):
        load_settings(Settings)
