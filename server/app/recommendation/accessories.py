"""Adds the accessories that help an outfit."""

import heapq
from collections.abc import Sequence

from app.catalog import Occasion
from app.recommendation.day import DayConditions
from app.recommendation.item_terms import score_favorite, score_recency
from app.recommendation.pair_terms import is_forbidden_pairing, score_pair
from app.schemas.suggest import CandidateItem

MAX_SUGGESTION_SIZE = 5
MAX_ACCESSORY_COUNT = 2
SHORTLIST_SIZE = 16
MAX_KNITWEAR_FEELS_LIKE_C = 8
FREEZING_C = 0
MIN_SUN_HAT_TEMP_C = 18
HEADWEAR_TYPES = frozenset({"cap", "hat", "beanie"})


def score_usefulness(accessory: CandidateItem, day: DayConditions) -> float:
    """Return 0 for an accessory that has no use on `day`."""
    match accessory.type:
        case "scarf" | "beanie":
            if day.min_feels_like_c < FREEZING_C:
                return 3.0
            return 1.5 if day.min_feels_like_c < MAX_KNITWEAR_FEELS_LIKE_C else 0
        case "sunglasses":
            return 1.5 if day.is_sunny else 0
        case "cap" | "hat":
            return 1.2 if day.is_sunny and day.temp_c >= MIN_SUN_HAT_TEMP_C else 0
        case "bag" | "belt":
            return 0 if day.occasion is Occasion.SPORTS else 0.7
        case _:
            return 0.5


def _score_accessory(accessory: CandidateItem, day: DayConditions) -> float:
    return score_usefulness(accessory, day) + score_recency(accessory) + score_favorite(accessory)


def _can_wear(accessory: CandidateItem, outfit: Sequence[CandidateItem]) -> bool:
    worn_types = {item.type for item in outfit}
    if accessory.type in HEADWEAR_TYPES and worn_types & HEADWEAR_TYPES:
        return False
    return accessory.type not in worn_types and not any(
        is_forbidden_pairing(accessory, item) for item in outfit
    )


def add_accessories(
    garments: Sequence[CandidateItem],
    locked_accessories: Sequence[CandidateItem],
    accessories: Sequence[CandidateItem],
    day: DayConditions,
) -> list[CandidateItem]:
    """Return `garments`, `locked_accessories` and the accessories that raise the score."""
    outfit = [*garments, *locked_accessories]
    max_size = min(MAX_SUGGESTION_SIZE, len(garments) + MAX_ACCESSORY_COUNT)
    shortlist = heapq.nlargest(
        SHORTLIST_SIZE,
        (item for item in accessories if score_usefulness(item, day) > 0),
        key=lambda item: _score_accessory(item, day),
    )

    def score_gain(accessory: CandidateItem) -> float:
        # Half weight, because an accessory is small next to the garments.
        pair_score = 0.5 * sum(score_pair(accessory, item) for item in outfit)
        return _score_accessory(accessory, day) + pair_score

    while len(outfit) < max_size:
        options = (item for item in shortlist if _can_wear(item, outfit))
        best = max(options, key=score_gain, default=None)
        if best is None or score_gain(best) <= 0:
            break
        outfit.append(best)
    return outfit
