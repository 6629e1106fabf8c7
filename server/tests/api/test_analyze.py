from base64 import b64encode

import pytest
from PIL import Image, ImageFile

from app.vision.analyzer import GarmentAnalysis
from app.vision.decoding import MAX_PHOTO_BYTES
from tests.support.api_client import SMALL_JPEG, get_error, post_photo
from tests.support.payloads import draw_t_shirt_photo, encode_image


def test_response_has_the_catalog_defaults_of_the_top_ranked_type(client):
    assert post_photo(client).json() == {
        "cutoutPng": b64encode(b"png bytes").decode(),
        "category": "top",
        "type": "shirt",
        "alternativeTypes": ["blouse", "polo"],
        "colors": ["#1F3A5F"],
        "seasons": ["spring", "summer", "autumn", "winter"],
        "warmth": 2,
        "formality": 4,
    }


def test_failed_cutout_keeps_the_tags(client, analyzer):
    analyzer.analysis = GarmentAnalysis(None, ["jeans"], ["#1F3A5F"])
    body = post_photo(client).json()
    assert (body["cutoutPng"], body["category"]) == (None, "bottom")


def test_failed_detection_keeps_the_cutout(client, analyzer):
    analyzer.analysis = GarmentAnalysis(b"png bytes", [], [])
    body = post_photo(client).json()
    assert [field for field, value in body.items() if value] == ["cutoutPng"]


def test_empty_file_is_rejected(client):
    assert get_error(post_photo(client, b"")) == (422, "empty_image")


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"\0\0\0\x18ftypheic\0\0\0\0", encode_image(Image.new("L", (8, 8)), "GIF")],
    ids=["text", "heic", "gif"],
)
def test_unsupported_format_is_rejected(client, content):
    assert get_error(post_photo(client, content)) == (415, "unsupported_image_format")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("end_index", [16, -100], ids=["in header", "in pixel data"])
def test_truncated_image_is_rejected(client, image_format, end_index):
    content = encode_image(draw_t_shirt_photo().reduce(4), image_format)
    assert get_error(post_photo(client, content[:end_index])) == (422, "corrupt_image")


def test_missing_photo_field_is_named(client):
    response = client.post("/v1/analyze", files={"image": ("photo.jpg", SMALL_JPEG)})
    assert get_error(response) == (422, "invalid_request")
    assert "photo" in response.json()["message"]


def test_malformed_multipart_body_is_rejected(client):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = client.post("/v1/analyze", content=b"not multipart", headers=headers)
    assert get_error(response) == (400, "malformed_request")


def test_photo_at_the_byte_limit_is_accepted(client):
    assert post_photo(client, SMALL_JPEG.ljust(MAX_PHOTO_BYTES, b"\0")).status_code == 200


@pytest.mark.parametrize("byte_count", [MAX_PHOTO_BYTES + 1, 2 * MAX_PHOTO_BYTES])
def test_photo_over_the_byte_limit_is_rejected(client, byte_count):
    response = post_photo(client, SMALL_JPEG.ljust(byte_count, b"\0"))
    assert get_error(response) == (413, "request_too_large")


def test_oversized_content_length_is_rejected_before_the_body_is_read(client):
    response = post_photo(client, headers={"Content-Length": str(2 * MAX_PHOTO_BYTES)})
    assert get_error(response) == (413, "request_too_large")


def test_photo_at_the_pixel_limit_is_accepted(client):
    assert post_photo(client, encode_image(Image.new("L", (5000, 5000)))).status_code == 200


@pytest.mark.parametrize(
    ("image_format", "size"),
    [("JPEG", (5001, 5000)), ("PNG", (5001, 5000)), ("PNG", (14000, 14000))],
)
def test_photo_over_the_pixel_limit_is_rejected_before_decoding(
    client, monkeypatch, image_format, size
):
    content = encode_image(Image.new("1", size), image_format)
    decoded_images = []
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda image: decoded_images.append(image))
    assert get_error(post_photo(client, content)) == (413, "too_many_pixels")
    assert decoded_images == []
