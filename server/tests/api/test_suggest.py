import json

import pytest

from app.middleware.body_limit import MAX_BODY_BYTES
from app.schemas.suggest import MAX_CANDIDATE_COUNT
from tests.support.api_client import get_error, post_suggest
from tests.support.payloads import build_suggest_body

JSON_HEADERS = {"Content-Type": "application/json"}


def test_top_bottom_and_shoes_become_an_outfit_with_a_reason(client):
    body = post_suggest(client).json()
    assert sorted(body["itemIds"]) == ["item-0", "item-1", "item-2"]
    assert body["reason"]


def test_closet_without_shoes_has_no_valid_outfit(client):
    response = post_suggest(client, build_suggest_body(item_count=2))
    assert get_error(response) == (422, "no_valid_outfit")
    assert response.json()["message"]


def test_maximum_item_count_is_accepted(client):
    assert post_suggest(client, build_suggest_body(MAX_CANDIDATE_COUNT)).status_code == 200


def test_item_count_over_the_limit_is_rejected_with_the_limit(client):
    response = post_suggest(client, build_suggest_body(MAX_CANDIDATE_COUNT + 1))
    assert get_error(response) == (422, "invalid_request")
    assert str(MAX_CANDIDATE_COUNT) in response.json()["message"]


def test_validation_error_names_the_field_without_echoing_its_value(client):
    body = build_suggest_body()
    body["items"][1]["colors"] = ["private value"]
    message = post_suggest(client, body).json()["message"]
    assert "items.1.colors.0" in message
    assert "private value" not in message


def test_duplicate_item_ids_are_rejected(client):
    body = build_suggest_body()
    body["items"][1]["id"] = body["items"][0]["id"]
    assert get_error(post_suggest(client, body)) == (422, "invalid_request")


def test_unknown_locked_item_id_is_rejected(client):
    body = build_suggest_body() | {"lockedItemIds": ["unknown"]}
    assert get_error(post_suggest(client, body)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "content",
    [
        "",
        '{"items": [',
        json.dumps(build_suggest_body()).replace('"tempC": 19', '"tempC": NaN'),
        json.dumps(build_suggest_body()).replace("item-0", "\\ud800"),
    ],
    ids=["empty", "truncated", "nan", "lone surrogate"],
)
def test_invalid_json_is_rejected(client, content):
    response = client.post("/v1/suggest", content=content, headers=JSON_HEADERS)
    assert get_error(response) == (422, "invalid_request")


def test_oversized_body_without_content_length_is_rejected(client):
    chunks = iter([b" " * MAX_BODY_BYTES, b"{}"])
    response = client.post("/v1/suggest", content=chunks, headers=JSON_HEADERS)
    assert get_error(response) == (413, "request_too_large")


def test_wind_speed_from_a_released_app_is_ignored(client):
    body = build_suggest_body()
    body["weather"]["windKph"] = 14
    assert post_suggest(client, body).status_code == 200
