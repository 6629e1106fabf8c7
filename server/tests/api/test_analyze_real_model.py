from base64 import b64decode
from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from app.vision.onnx_analyzer import OnnxGarmentAnalyzer
from tests.support.api_client import post_photo
from tests.support.payloads import draw_t_shirt_photo, encode_image
from tests.support.photo_variants import PHOTO_VARIANTS


@pytest.fixture(scope="module")
def analyzer():
    return OnnxGarmentAnalyzer(thread_count=1)


def open_cutout(body):
    return Image.open(BytesIO(b64decode(body["cutoutPng"])))


def get_mask(cutout):
    return np.asarray(cutout.getchannel("A").resize((64, 64))) > 127


@pytest.mark.parametrize("variant", PHOTO_VARIANTS)
def test_variant_gives_the_result_of_the_clean_photo(client, variant):
    photo = draw_t_shirt_photo()
    expected = post_photo(client, encode_image(photo, quality=90)).json()

    actual = post_photo(client, PHOTO_VARIANTS[variant](photo)).json()

    cutout = open_cutout(actual)
    assert actual["category"] == expected["category"] == "top"
    assert np.mean(get_mask(cutout) == get_mask(open_cutout(expected))) > 0.95
    assert (cutout.info, dict(cutout.getexif())) == ({}, {})


@pytest.mark.parametrize("size", [(1, 1), (1, 5000), (5000, 1)])
def test_degenerate_size_gives_no_category(client, size):
    response = post_photo(client, encode_image(Image.new("RGB", size, "white")))
    assert (response.status_code, response.json()["category"]) == (200, None)
