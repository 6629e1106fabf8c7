"""Requests generated from the OpenAPI document get a declared response, and never a 5xx."""

import jsonschema
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from app.catalog import GARMENT_TYPES
from app.routes.api import create_api
from tests.support.api_client import post_photo
from tests.support.payloads import build_suggest_body, draw_t_shirt_photo
from tests.support.photo_variants import PHOTO_VARIANTS

OPENAPI = create_api().openapi()
PHOTOS = [encode(draw_t_shirt_photo().reduce(32)) for encode in PHOTO_VARIANTS.values()]

fuzz_settings = settings(
    deadline=None, derandomize=True, database=None, suppress_health_check=list(HealthCheck)
)


def from_component(name):
    return from_schema(
        {"$ref": f"#/components/schemas/{name}", "components": OPENAPI["components"]}
    )


SUGGEST_BODIES = from_component("SuggestRequest")
CANDIDATE_ITEMS = from_component("CandidateItem")
JSON_VALUES = from_schema({})


@st.composite
def generate_complete_closets(draw):
    """Generate bodies that reach the recommender: unique ids, and every required category."""
    items = [
        draw(CANDIDATE_ITEMS) | {"id": item["id"], "category": item["category"]}
        for item in build_suggest_body(draw(st.integers(3, 8)))["items"]
    ]
    for item in items:
        item["type"] = draw(st.sampled_from([item["type"], *GARMENT_TYPES]))
    item_id_lists = st.lists(st.sampled_from([item["id"] for item in items]), max_size=3)
    return draw(SUGGEST_BODIES) | {
        "items": items,
        "lockedItemIds": draw(item_id_lists),
        "excludedItemIdSets": draw(st.lists(item_id_lists, max_size=3)),
    }


@st.composite
def generate_mutated_bodies(draw):
    body = build_suggest_body()
    target = draw(st.sampled_from([body, body["weather"], body["items"][0]]))
    target[draw(st.sampled_from(list(target)))] = draw(JSON_VALUES)
    return body


@st.composite
def generate_mutated_photos(draw):
    content = bytearray(draw(st.sampled_from(PHOTOS)))
    for _ in range(draw(st.integers(1, 6))):
        content[draw(st.integers(0, len(content) - 1))] = draw(st.integers(0, 255))
    return bytes(content)


@pytest.fixture
def client(create_client):
    return create_client(rate_limit_per_minute=1_000_000)


def assert_declared_response(response):
    assert response.status_code < 500
    declared_responses = OPENAPI["paths"][response.url.path]["post"]["responses"]
    schema = declared_responses[str(response.status_code)]["content"]["application/json"]["schema"]
    validator = jsonschema.Draft202012Validator(schema | {"components": OPENAPI["components"]})
    validator.validate(response.json())


@settings(fuzz_settings, max_examples=150)
@given(body=SUGGEST_BODIES | generate_complete_closets() | generate_mutated_bodies() | JSON_VALUES)
def test_suggest_response_is_declared(client, body):
    assert_declared_response(client.post("/v1/suggest", json=body))


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(fuzz_settings, max_examples=400)
@given(content=generate_mutated_photos())
def test_analyze_response_is_declared(client, content):
    assert_declared_response(post_photo(client, content))
