"""How two garments' main colors relate, measured in OKLCh."""

import math
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache

from app.colors import convert_hex_to_oklab, find_named_color
from app.schemas.suggest import CandidateItem

MAX_SIMILAR_HUE_DISTANCE = 30
MIN_OPPOSITE_HUE_DISTANCE = 150


@dataclass(frozen=True)
class Color:
    name: str
    is_neutral: bool
    lightness: float
    chroma: float
    hue_degrees: float


class ColorRelation(Enum):
    BOTH_NEUTRAL = auto()
    ONE_NEUTRAL = auto()
    SIMILAR = auto()
    OPPOSITE = auto()
    CLASHING = auto()


@lru_cache(maxsize=1024)
def _parse_color(hex_color: str) -> Color:
    lightness, green_red, blue_yellow = convert_hex_to_oklab(hex_color)
    named_color = find_named_color(hex_color)
    return Color(
        name=named_color.name,
        is_neutral=named_color.is_neutral,
        lightness=lightness,
        chroma=math.hypot(green_red, blue_yellow),
        hue_degrees=math.degrees(math.atan2(blue_yellow, green_red)),
    )


def get_main_color(item: CandidateItem) -> Color | None:
    return _parse_color(item.colors[0]) if item.colors else None


def get_color_relation(first: Color, second: Color) -> ColorRelation:
    if first.is_neutral and second.is_neutral:
        return ColorRelation.BOTH_NEUTRAL
    if first.is_neutral or second.is_neutral:
        return ColorRelation.ONE_NEUTRAL
    hue_difference = abs(first.hue_degrees - second.hue_degrees)
    hue_distance = min(hue_difference, 360 - hue_difference)
    if hue_distance <= MAX_SIMILAR_HUE_DISTANCE:
        return ColorRelation.SIMILAR
    if hue_distance >= MIN_OPPOSITE_HUE_DISTANCE:
        return ColorRelation.OPPOSITE
    return ColorRelation.CLASHING
