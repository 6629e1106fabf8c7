"""Score terms of one item. 0 is ideal, and -1 is about one step of warmth off the target."""

from app.catalog import Category, Occasion
from app.recommendation.day import DayConditions
from app.schemas.suggest import CandidateItem

RECENT_DAY_COUNT = 21
OPEN_SHOE_TYPES = frozenset({"sandals", "slippers"})
PRECIPITATION_SCORES = {
    "boots": 0.6,
    "heels": -1.5,
    "flats": -0.8,
    "shorts": -0.3,
    "blazer": -1.5,
    "vest": -2.0,
}
PREFERRED_FORMALITY = {
    Occasion.EVERYDAY: (1, 4),
    Occasion.WORK: (3, 5),
    Occasion.SPORTS: (1, 2),
    Occasion.DATE: (3, 4),
    Occasion.PARTY: (4, 5),
}


def score_warmth(item: CandidateItem, day: DayConditions) -> float:
    if item.category is not Category.OUTERWEAR:
        return -0.4 * abs(item.warmth - day.target_warmth)
    if day.is_cold:
        return -0.8 * abs(item.warmth - day.outerwear_target_warmth)
    # When `is_cold` is false, outerwear with a lower `warmth` scores higher.
    return -2.0 * max(0, item.warmth - 3) - 0.2 * (item.warmth - 1)


def score_precipitation(item: CandidateItem, day: DayConditions) -> float:
    return PRECIPITATION_SCORES.get(item.type, 0) if day.is_wet else 0


def score_bare_legs(item: CandidateItem, day: DayConditions) -> float:
    return -1.5 if item.type == "shorts" and day.is_cold else 0


def score_practicality(item: CandidateItem, day: DayConditions) -> float:
    """Penalize a type that fills its slot poorly, whatever its warmth and formality."""
    match item.type:
        case "heels" if day.occasion is Occasion.EVERYDAY:
            return -1.0
        case "blazer" if day.outerwear_target_warmth >= 4:
            return -1.5
        case "cardigan":
            # An outfit has one top, and many cardigans need another underneath.
            return -0.7
        case _:
            return 0


def score_occasion(item: CandidateItem, day: DayConditions) -> float:
    minimum, maximum = PREFERRED_FORMALITY[day.occasion]
    return -1.0 * max(0, minimum - item.formality, item.formality - maximum)


def score_recency(item: CandidateItem) -> float:
    """Penalize recent use: sharply in the first days, then fading over `RECENT_DAY_COUNT`."""
    day_count = item.days_since_last_use
    if day_count is None or day_count >= RECENT_DAY_COUNT:
        return 0
    # Repeating shoes or outerwear is penalized less than repeating a top or a bottom.
    weight = 1.0 if item.category in (Category.TOP, Category.BOTTOM) else 0.35
    return -weight * (1.5 / (1 + day_count) + 1.5 * (1 - day_count / RECENT_DAY_COUNT))


def score_favorite(item: CandidateItem) -> float:
    return 0.4 if item.favorite else 0


def is_unwearable(item: CandidateItem, day: DayConditions) -> bool:
    """Return True for slippers outdoors, and for open shoes in rain or cold."""
    return item.type == "slippers" or (item.type in OPEN_SHOE_TYPES and (day.is_wet or day.is_cold))


def is_previous_top(item: CandidateItem) -> bool:
    return item.category is Category.TOP and item.days_since_last_use == 1


def score_item(item: CandidateItem, day: DayConditions) -> float:
    return (
        score_warmth(item, day)
        + score_precipitation(item, day)
        + score_bare_legs(item, day)
        + score_practicality(item, day)
        + score_occasion(item, day)
        + score_recency(item)
        + score_favorite(item)
    )
