from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait

import pytest
from PIL import Image

from tests.support.api_client import get_error, post_photo, post_suggest
from tests.support.payloads import encode_image
from tests.support.polling import wait_until

WORKER_COUNT = 1
QUEUE_SIZE = 2


@pytest.fixture
def client(create_client):
    return create_client(inference_worker_count=WORKER_COUNT, queue_size=QUEUE_SIZE)


@pytest.fixture(autouse=True)
def uploads(client, analyzer):
    """Block the analyzer and upload one photo more than the pool and its queue hold."""
    analyzer.release_event.clear()
    upload_count = WORKER_COUNT + QUEUE_SIZE + 1
    with ThreadPoolExecutor(upload_count) as executor:
        futures = [executor.submit(post_photo, client) for _ in range(upload_count)]
        wait(futures, timeout=60, return_when=FIRST_COMPLETED)
        yield futures
        analyzer.release_event.set()


def test_upload_is_rejected_with_retry_after_when_the_queue_is_full(client):
    response = post_photo(client)
    assert get_error(response) == (503, "overloaded")
    assert int(response.headers["Retry-After"]) > 0


def test_concurrent_analyses_are_limited_to_the_worker_count(analyzer):
    wait_until(lambda: analyzer.photos)
    assert len(analyzer.photos) == WORKER_COUNT


def test_health_and_suggest_respond_while_the_queue_is_full(client):
    assert [client.get("/health").status_code, post_suggest(client).status_code] == [200, 200]


def test_oversized_photo_is_rejected_without_entering_the_queue(client):
    content = encode_image(Image.new("1", (5001, 5000)), "PNG")
    assert get_error(post_photo(client, content)) == (413, "too_many_pixels")


def test_queued_uploads_complete_and_release_their_capacity(client, analyzer, uploads):
    analyzer.release_event.set()
    assert sorted(upload.result().status_code for upload in uploads) == [200, 200, 200, 503]
    assert post_photo(client).status_code == 200
