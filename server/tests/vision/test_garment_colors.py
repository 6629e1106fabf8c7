import numpy as np
import pytest
from PIL import ImageColor

from app.colors import find_named_color
from app.vision.color_clusters import find_color_clusters, sample_garment_pixels
from app.vision.garment_colors import choose_garment_colors
from app.vision.labels import COLOR_CLASS_COUNT, COLOR_FAMILIES


def draw_stripes(*hex_colors, stripe_width=4):
    palette = np.array([ImageColor.getcolor(color, "RGBA") for color in hex_colors], np.uint8)
    return palette[np.indices((360, 360))[0] // stripe_width % len(palette)]


def choose_colors(cutout, predicted_family):
    probabilities = np.full(COLOR_CLASS_COUNT, 0.01)
    probabilities[COLOR_FAMILIES.index(predicted_family)] = 0.87
    return choose_garment_colors(find_color_clusters(sample_garment_pixels(cutout)), probabilities)


def get_families(hex_colors):
    return [find_named_color(color).family for color in hex_colors]


def test_plain_garment_keeps_its_exact_color():
    assert choose_colors(draw_stripes("#B3262E"), "red") == ["#B3262E"]


@pytest.mark.parametrize(("hex_color", "family"), [("#F0F0F0", "white"), ("#3C78C8", "blue")])
def test_shadow_is_not_a_color(hex_color, family):
    cutout = draw_stripes(hex_color)
    cutout[..., :3] = cutout[..., :3] * np.linspace(0.6, 1, 360)[:, None]
    assert get_families(choose_colors(cutout, family)) == [family]


def test_deep_fold_is_not_a_color():
    assert len(choose_colors(draw_stripes("#C27858", "#C27858", "#6B3523"), "brown")) == 1


def test_pale_and_dark_stripes_of_one_hue_give_two_colors():
    colors = choose_colors(draw_stripes("#AAC6E4", "#1B2748"), "blue")
    assert get_families(colors) == ["blue", "navy"]


def test_transparent_background_is_not_a_color():
    assert choose_colors(draw_stripes("#B3262E", "#00FF0000"), "red") == ["#B3262E"]


def test_small_logo_is_not_a_color():
    cutout = draw_stripes("#B3262E")
    cutout[:80, :80] = 255
    assert choose_colors(cutout, "red") == ["#B3262E"]


def test_two_stripes_give_two_colors():
    colors = choose_colors(draw_stripes("#F4F4F4", "#1F2F55"), "navy")
    assert get_families(colors) == ["navy", "white"]


def test_four_stripes_give_three_colors():
    assert len(choose_colors(draw_stripes("#F4F4F4", "#1F2F55", "#C82828", "#EED23C"), "red")) == 3


def test_white_in_warm_dim_light_is_white():
    assert get_families(choose_colors(draw_stripes("#B9A588"), "white")) == ["white"]


def test_family_far_from_the_pixels_is_ignored():
    assert choose_colors(draw_stripes("#C82828"), "green") == ["#C82828"]


def test_single_pixel_has_a_color():
    assert choose_colors(draw_stripes("#B3262E")[:1, :1], "red") == ["#B3262E"]
