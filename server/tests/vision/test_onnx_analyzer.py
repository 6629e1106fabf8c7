from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import numpy as np
import pytest
from PIL import Image, ImageFilter

from app.colors import find_named_color
from app.vision.analyzer import GarmentAnalysis
from app.vision.labels import CATEGORY_BY_TYPE_NAME
from app.vision.onnx_analyzer import OnnxGarmentAnalyzer
from tests.support.payloads import load_demo_garment

PHOTO_SIZE = (768, 1024)


@pytest.fixture(scope="module")
def analyzer():
    return OnnxGarmentAnalyzer()


def draw_floor():
    rng = np.random.default_rng(0)
    plank_shades = rng.uniform(0.8, 1.1, 8).repeat(PHOTO_SIZE[0] // 8)[:, None]
    grain = rng.normal(0, 10, (PHOTO_SIZE[1], PHOTO_SIZE[0], 1))
    pixels = (plank_shades * (150, 105, 65) + grain).clip(0, 255).astype(np.uint8)
    return Image.fromarray(pixels).filter(ImageFilter.GaussianBlur(0.8))


def compose_photo(garment, background):
    background.paste(garment, (70, 100), garment)
    return background


def get_category(analysis):
    return CATEGORY_BY_TYPE_NAME[analysis.ranked_types[0]]


def get_cropped_alpha(image):
    return image.crop(image.getbbox()).getchannel("A")


def compute_iou(analysis, garment):
    expected = get_cropped_alpha(garment)
    actual = get_cropped_alpha(Image.open(BytesIO(analysis.cutout_png))).resize(expected.size)
    expected, actual = np.asarray(expected) > 127, np.asarray(actual) > 127
    return np.sum(expected & actual) / np.sum(expected | actual)


@pytest.mark.parametrize(
    ("name", "expected_category", "expected_family"),
    [
        ("black-t-shirt", "top", "black"),
        ("navy-skirt", "bottom", "navy"),
    ],
)
def test_garment_on_a_floor_is_cut_out_and_tagged(
    analyzer, name, expected_category, expected_family
):
    garment = load_demo_garment(name)

    analysis = analyzer.analyze(compose_photo(garment, draw_floor()))

    assert get_category(analysis) == expected_category
    assert find_named_color(analysis.colors[0]).family == expected_family
    assert compute_iou(analysis, garment) > 0.95


def test_both_shoes_of_a_pair_are_cut_out(analyzer):
    shoes = load_demo_garment("black-dress-shoes")

    analysis = analyzer.analyze(compose_photo(shoes, Image.new("RGB", PHOTO_SIZE, "#C9CCCE")))

    assert get_category(analysis) == "shoes"
    assert compute_iou(analysis, shoes) > 0.95


@pytest.mark.parametrize("background_color", ["white", "black"])
def test_shop_picture_is_cut_out(analyzer, background_color):
    garment = load_demo_garment("beige-trousers")
    photo = compose_photo(garment, Image.new("RGB", PHOTO_SIZE, background_color))
    assert compute_iou(analyzer.analyze(photo), garment) > 0.95


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_rotated_photo_keeps_its_category(analyzer, degrees):
    photo = compose_photo(load_demo_garment("black-t-shirt"), draw_floor())
    assert get_category(analyzer.analyze(photo.rotate(degrees, expand=True))) == "top"


@pytest.mark.parametrize(
    ("name", "expected"), [("beige-trousers", "beige"), ("grey-hoodie", "gray")]
)
def test_pale_garment_in_a_shop_picture_is_not_white(analyzer, name, expected):
    photo = compose_photo(load_demo_garment(name), Image.new("RGB", PHOTO_SIZE, "white"))
    assert find_named_color(analyzer.analyze(photo).colors[0]).family == expected


def test_transparent_png_keeps_its_own_alpha(analyzer):
    garment = load_demo_garment("black-t-shirt")
    cutout = Image.open(BytesIO(analyzer.analyze(garment).cutout_png))
    assert np.array_equal(get_cropped_alpha(cutout), get_cropped_alpha(garment))


def test_photo_with_transparent_padding_is_cut_out(analyzer):
    garment = load_demo_garment("black-t-shirt")
    padded_photo = Image.new("RGBA", (900, 1024))
    padded_photo.paste(compose_photo(garment, draw_floor()), (66, 0))
    assert compute_iou(analyzer.analyze(padded_photo), garment) > 0.95


@pytest.mark.parametrize(
    "photo",
    [
        draw_floor(),
        Image.new("RGB", PHOTO_SIZE, "white"),
        Image.new("RGB", PHOTO_SIZE, "black"),
        Image.new("RGBA", PHOTO_SIZE),
        Image.new("RGB", (1, 1024), "red"),
    ],
    ids=["floor", "white", "black", "transparent", "one pixel wide"],
)
def test_photo_without_a_garment_has_no_result(analyzer, photo):
    assert analyzer.analyze(photo) == GarmentAnalysis(cutout_png=None, ranked_types=[], colors=[])


def test_concurrent_calls_match_sequential_calls(analyzer):
    names = ["black-t-shirt", "beige-trousers", "black-dress-shoes"]
    photos = [compose_photo(load_demo_garment(name), draw_floor()) for name in names]
    expected = [analyzer.analyze(photo) for photo in photos]
    with ThreadPoolExecutor(len(photos)) as executor:
        assert list(executor.map(analyzer.analyze, photos)) == expected
