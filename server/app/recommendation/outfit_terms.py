"""Score terms that need the whole outfit."""

from collections.abc import Sequence

from app.catalog import Category, Occasion
from app.recommendation.day import DayConditions
from app.recommendation.harmony import get_main_color
from app.schemas.suggest import CandidateItem

WARMTH_WEIGHTS = {Category.TOP: 4, Category.BOTTOM: 3, Category.SHOES: 1, Category.OUTERWEAR: 3}
MAX_BLAZER_TEMP_C = 23
MAX_LIGHT_LAYER_FEELS_LIKE_C = 17
FORMAL_OCCASIONS = (Occasion.WORK, Occasion.DATE, Occasion.PARTY)


def score_total_warmth(garments: Sequence[CandidateItem], day: DayConditions) -> float:
    """Compare the warmth of all garments, weighted by how much each covers, with the target."""
    total_weight = sum(WARMTH_WEIGHTS[item.category] for item in garments)
    warmth = sum(WARMTH_WEIGHTS[item.category] * item.warmth for item in garments) / total_weight
    return -0.8 * abs(warmth - day.target_warmth)


def score_color_count(garments: Sequence[CandidateItem]) -> float:
    """Penalize each non-neutral color beyond the second."""
    colors = [get_main_color(item) for item in garments]
    accent_names = {color.name for color in colors if color and not color.is_neutral}
    return -1.0 * max(0, len(accent_names) - 2)


def score_optional_layer(garments: Sequence[CandidateItem], day: DayConditions) -> float:
    """Reward outerwear that the weather does not require only where it has a use."""
    layer = next((item for item in garments if item.category is Category.OUTERWEAR), None)
    if layer is None or day.is_outerwear_required:
        return 0
    if layer.type == "blazer":
        is_useful = day.occasion in FORMAL_OCCASIONS and day.temp_c < MAX_BLAZER_TEMP_C
    else:
        is_useful = day.min_feels_like_c < MAX_LIGHT_LAYER_FEELS_LIKE_C
    return 1.2 if is_useful else -3.0


def score_garments(garments: Sequence[CandidateItem], day: DayConditions) -> float:
    return (
        score_total_warmth(garments, day)
        + score_color_count(garments)
        + score_optional_layer(garments, day)
    )
