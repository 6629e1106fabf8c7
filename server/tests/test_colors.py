import numpy as np
import pytest

from app.colors import (
    NAMED_COLORS,
    ColorFamily,
    convert_hex_to_oklab,
    convert_oklab_to_hex,
    find_named_color,
)


@pytest.mark.parametrize(
    ("hex_color", "expected"),
    [("#000000", (0, 0, 0)), ("#ffffff", (1, 0, 0)), ("#FF0000", (0.62796, 0.22486, 0.12585))],
)
def test_oklab_matches_reference_values(hex_color, expected):
    assert convert_hex_to_oklab(hex_color) == pytest.approx(expected, abs=1e-4)


def test_hex_round_trips_through_oklab():
    for color in NAMED_COLORS:
        assert convert_oklab_to_hex(np.array(convert_hex_to_oklab(color.hex))) == color.hex


def test_color_outside_the_gamut_is_clipped():
    assert convert_oklab_to_hex(np.array([1.3, 0, 0])) == "#FFFFFF"


def test_each_anchor_is_its_own_nearest_color():
    assert [find_named_color(color.hex) for color in NAMED_COLORS] == list(NAMED_COLORS)


def test_no_neutral_gray_is_named_after_a_hue():
    families = {find_named_color("#" + f"{level:02X}" * 3).family for level in range(256)}
    assert families == {ColorFamily.BLACK, ColorFamily.GRAY, ColorFamily.WHITE}


def test_each_family_has_an_anchor():
    assert {color.family for color in NAMED_COLORS} == set(ColorFamily)


def test_anchors_with_one_name_share_family_and_neutrality():
    descriptions = {(color.name, color.family, color.is_neutral) for color in NAMED_COLORS}
    assert len(descriptions) == len({color.name for color in NAMED_COLORS})


@pytest.mark.parametrize(
    ("hex_color", "expected_name"),
    [
        ("#000000", "black"),
        ("#FFFFFF", "white"),
        ("#808080", "grey"),
        ("#1F3A5F", "navy"),
        ("#800020", "burgundy"),
        ("#FF0000", "red"),
        ("#556B2F", "olive"),
    ],
)
def test_common_color_has_its_everyday_name(hex_color, expected_name):
    assert find_named_color(hex_color).name == expected_name
