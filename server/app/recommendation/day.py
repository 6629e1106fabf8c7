"""The weather and occasion of a request, in the form that the score terms read."""

from dataclasses import dataclass

from app.catalog import Occasion
from app.schemas.suggest import SuggestRequest

# The app receives these three constants through `generate:api`.
WARMTH_THRESHOLDS_C = (25, 18, 12, 5)
COLD_FEELS_LIKE_C = 15
WET_PRECIP_PROB = 60

DRY_PRECIP_PROB = 30


def get_target_warmth(temp_c: float, offset: int = 0) -> int:
    warmth = 1 + sum(temp_c < threshold for threshold in WARMTH_THRESHOLDS_C)
    return min(5, max(1, warmth + offset))


@dataclass(frozen=True)
class DayConditions:
    occasion: Occasion
    temp_c: float
    min_feels_like_c: float
    target_warmth: int
    # Outerwear covers the coldest hour, and the other garments the mean temperature.
    outerwear_target_warmth: int
    is_cold: bool
    is_wet: bool
    is_snowy: bool
    is_sunny: bool
    is_outerwear_required: bool


def build_day_conditions(request: SuggestRequest) -> DayConditions:
    weather = request.weather
    min_feels_like_c = weather.feels_like_c
    if weather.min_feels_like_c is not None:
        min_feels_like_c = min(min_feels_like_c, weather.min_feels_like_c)
    is_cold = min_feels_like_c < COLD_FEELS_LIKE_C
    is_wet = weather.precip_prob >= WET_PRECIP_PROB
    # `SPORTS` lowers `outerwear_target_warmth` by 1.
    activity_offset = -1 if request.occasion is Occasion.SPORTS else 0
    conditions = weather.conditions.lower()
    return DayConditions(
        occasion=request.occasion,
        temp_c=weather.temp_c,
        min_feels_like_c=min_feels_like_c,
        target_warmth=get_target_warmth(weather.temp_c, request.warmth_offset),
        outerwear_target_warmth=get_target_warmth(
            min_feels_like_c, request.warmth_offset + activity_offset
        ),
        is_cold=is_cold,
        is_wet=is_wet,
        is_snowy=is_wet and "snow" in conditions,
        is_sunny="sun" in conditions and weather.precip_prob < DRY_PRECIP_PROB,
        is_outerwear_required=request.is_outerwear_required or is_cold or is_wet,
    )
