"""The named color palette, and conversions between sRGB and OKLab."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache

import numpy as np
from numpy.typing import NDArray


class ColorFamily(StrEnum):
    BLACK = "black"
    GRAY = "gray"
    WHITE = "white"
    BEIGE = "beige"
    BROWN = "brown"
    RED = "red"
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    NAVY = "navy"
    PURPLE = "purple"
    PINK = "pink"


@dataclass(frozen=True)
class NamedColor:
    """An anchor of the palette. Several anchors may share a name."""

    name: str
    family: ColorFamily
    hex: str
    is_neutral: bool


NAMED_COLORS: tuple[NamedColor, ...] = (
    NamedColor("black", ColorFamily.BLACK, "#0E0E10", True),
    NamedColor("black", ColorFamily.BLACK, "#242426", True),
    NamedColor("charcoal", ColorFamily.GRAY, "#38393B", True),
    NamedColor("charcoal", ColorFamily.GRAY, "#47484B", True),
    NamedColor("grey", ColorFamily.GRAY, "#595A5C", True),
    NamedColor("grey", ColorFamily.GRAY, "#6B6C6F", True),
    NamedColor("grey", ColorFamily.GRAY, "#7F8082", True),
    NamedColor("grey", ColorFamily.GRAY, "#939496", True),
    NamedColor("grey", ColorFamily.GRAY, "#A8A9AB", True),
    NamedColor("light grey", ColorFamily.GRAY, "#BDBEC0", True),
    NamedColor("light grey", ColorFamily.GRAY, "#D0D1D2", True),
    NamedColor("white", ColorFamily.WHITE, "#E6E6E6", True),
    NamedColor("white", ColorFamily.WHITE, "#F1F1F1", True),
    NamedColor("cream", ColorFamily.BEIGE, "#EFE4C8", True),
    NamedColor("beige", ColorFamily.BEIGE, "#D0BC9E", True),
    NamedColor("taupe", ColorFamily.BEIGE, "#A3937C", True),
    NamedColor("camel", ColorFamily.BROWN, "#B08550", True),
    NamedColor("brown", ColorFamily.BROWN, "#7A5236", True),
    NamedColor("dark brown", ColorFamily.BROWN, "#46302A", True),
    NamedColor("burgundy", ColorFamily.RED, "#68202F", False),
    NamedColor("red", ColorFamily.RED, "#A31F2B", False),
    NamedColor("red", ColorFamily.RED, "#D62F33", False),
    NamedColor("rust", ColorFamily.ORANGE, "#B5562B", False),
    NamedColor("orange", ColorFamily.ORANGE, "#EE7D30", False),
    NamedColor("mustard", ColorFamily.YELLOW, "#CDA02E", False),
    NamedColor("yellow", ColorFamily.YELLOW, "#F0D752", False),
    NamedColor("olive", ColorFamily.GREEN, "#62653F", True),
    NamedColor("dark green", ColorFamily.GREEN, "#24463A", False),
    NamedColor("green", ColorFamily.GREEN, "#2F8752", False),
    NamedColor("lime", ColorFamily.GREEN, "#96C24E", False),
    NamedColor("sage", ColorFamily.GREEN, "#8FA386", False),
    NamedColor("mint", ColorFamily.GREEN, "#A3D9C0", False),
    NamedColor("teal", ColorFamily.GREEN, "#1F7475", False),
    NamedColor("turquoise", ColorFamily.BLUE, "#35AEC6", False),
    NamedColor("light blue", ColorFamily.BLUE, "#AAC6E4", False),
    NamedColor("denim blue", ColorFamily.BLUE, "#7592B3", True),
    NamedColor("denim blue", ColorFamily.BLUE, "#47638A", True),
    NamedColor("blue", ColorFamily.BLUE, "#2F7BCF", False),
    NamedColor("royal blue", ColorFamily.BLUE, "#2347A8", False),
    NamedColor("navy", ColorFamily.NAVY, "#263659", True),
    NamedColor("navy", ColorFamily.NAVY, "#171E36", True),
    NamedColor("plum", ColorFamily.PURPLE, "#512C55", False),
    NamedColor("purple", ColorFamily.PURPLE, "#7849A0", False),
    NamedColor("lilac", ColorFamily.PURPLE, "#B39FD0", False),
    NamedColor("light pink", ColorFamily.PINK, "#EBC0C8", False),
    NamedColor("dusty pink", ColorFamily.PINK, "#BF8A92", False),
    NamedColor("pink", ColorFamily.PINK, "#E980A3", False),
    NamedColor("hot pink", ColorFamily.PINK, "#CE3579", False),
    NamedColor("coral", ColorFamily.PINK, "#EE7A70", False),
)

# Matrices from the OKLab definition: https://bottosson.github.io/posts/oklab/
_LINEAR_RGB_TO_LMS = np.array(
    [
        [0.4122214708, 0.5363325363, 0.0514459929],
        [0.2119034982, 0.6806995451, 0.1073969566],
        [0.0883024619, 0.2817188376, 0.6299787005],
    ]
)
_LMS_TO_OKLAB = np.array(
    [
        [0.2104542553, 0.7936177850, -0.0040720468],
        [1.9779984951, -2.4285922050, 0.4505937099],
        [0.0259040371, 0.7827717662, -0.8086757660],
    ]
)


def convert_srgb_to_oklab(srgb: NDArray[np.float64]) -> NDArray[np.float64]:
    """Convert an array of shape (..., 3) with sRGB channels in [0, 1] to OKLab."""
    linear_rgb = np.where(srgb <= 0.04045, srgb / 12.92, ((srgb + 0.055) / 1.055) ** 2.4)
    oklab: NDArray[np.float64] = np.cbrt(linear_rgb @ _LINEAR_RGB_TO_LMS.T) @ _LMS_TO_OKLAB.T
    return oklab


def convert_hex_to_oklab(hex_color: str) -> tuple[float, float, float]:
    """Return (L, a, b) for a `#RRGGBB` color."""
    srgb = np.array(list(bytes.fromhex(hex_color.removeprefix("#")))) / 255
    lightness, green_red, blue_yellow = convert_srgb_to_oklab(srgb).tolist()
    return lightness, green_red, blue_yellow


def convert_oklab_to_hex(oklab: NDArray[np.float64]) -> str:
    """Return `#RRGGBB` for an (L, a, b) color, clipped to the sRGB gamut."""
    lms = np.linalg.solve(_LMS_TO_OKLAB, oklab) ** 3
    linear_rgb = np.linalg.solve(_LINEAR_RGB_TO_LMS, lms).clip(0, 1)
    srgb = np.where(
        linear_rgb <= 0.0031308, linear_rgb * 12.92, 1.055 * linear_rgb ** (1 / 2.4) - 0.055
    )
    return "#" + bytes(np.round(srgb * 255).astype(np.uint8)).hex().upper()


@cache
def get_anchor_coordinates() -> NDArray[np.float64]:
    """Return the OKLab coordinates of `NAMED_COLORS`, one row per anchor."""
    return np.array([convert_hex_to_oklab(color.hex) for color in NAMED_COLORS])


def find_named_color(hex_color: str) -> NamedColor:
    """Return the anchor nearest to `hex_color` by Euclidean distance in OKLab."""
    distances = np.linalg.norm(get_anchor_coordinates() - convert_hex_to_oklab(hex_color), axis=1)
    return NAMED_COLORS[int(distances.argmin())]
