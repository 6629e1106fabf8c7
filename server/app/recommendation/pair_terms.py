"""Score terms of two items worn together."""

from itertools import product

from app.catalog import GARMENT_TYPES, Category
from app.recommendation.harmony import ColorRelation, get_color_relation, get_main_color
from app.schemas.suggest import CandidateItem

VIVID_CHROMA = 0.12
MIN_LIGHTNESS_CONTRAST = 0.15
DARK_LIGHTNESS = 0.35
BELTED_TYPES = ("jeans", "trousers")
COLOR_RELATION_SCORES = {
    ColorRelation.BOTH_NEUTRAL: 0.0,
    ColorRelation.ONE_NEUTRAL: 0.1,
    ColorRelation.SIMILAR: -0.2,
    ColorRelation.OPPOSITE: -0.4,
    ColorRelation.CLASHING: -2.0,
}


def _pair_types(first_types: list[str], second_types: list[str]) -> set[frozenset[str]]:
    return {frozenset(pair) for pair in product(first_types, second_types)}


FORBIDDEN_PAIRINGS = (
    _pair_types(["sweatpants"], ["blazer", "shirt", "blouse", "dress shoes", "heels"])
    | _pair_types(["dress shoes"], ["shorts", "leggings", "hoodie", "tank top"])
    | _pair_types(["shorts"], ["coat", "puffer jacket", "scarf", "beanie"])
    | _pair_types(["sandals"], ["coat", "puffer jacket", "scarf", "beanie"])
    | _pair_types(["hoodie"], ["blazer", "heels"])
)
AWKWARD_PAIRINGS = (
    _pair_types(["shorts"], ["boots", "heels", "blazer", "sweater", "cardigan"])
    | _pair_types(["sweatpants"], ["boots", "flats", "coat", "cardigan", "polo"])
    | _pair_types(["leggings"], ["blazer", "heels", "polo", "shirt", "blouse"])
    | _pair_types(["sandals"], ["sweater", "hoodie", "sweatshirt", "blazer"])
    | _pair_types(["sweatshirt"], ["blazer", "dress shoes", "heels"])
    | _pair_types(["dress shoes"], ["dress", "skirt"])
)


def is_one_piece(item: CandidateItem) -> bool:
    garment_type = GARMENT_TYPES.get(item.type)
    return item.category is Category.TOP and garment_type is not None and garment_type.is_one_piece


def _lacks_belt_loops(item: CandidateItem) -> bool:
    """Return True when `item` covers the waist but cannot hold a belt."""
    covers_waist = item.category is Category.BOTTOM or is_one_piece(item)
    return covers_waist and item.type not in BELTED_TYPES


def is_forbidden_pairing(first: CandidateItem, second: CandidateItem) -> bool:
    if "belt" in (first.type, second.type):
        return _lacks_belt_loops(first) or _lacks_belt_loops(second)
    return frozenset((first.type, second.type)) in FORBIDDEN_PAIRINGS


def score_type_pairing(first: CandidateItem, second: CandidateItem) -> float:
    return -1.5 if frozenset((first.type, second.type)) in AWKWARD_PAIRINGS else 0


def score_formality_consistency(first: CandidateItem, second: CandidateItem) -> float:
    """Allow one step of difference, and penalize more with its square."""
    return -0.35 * max(0, abs(first.formality - second.formality) - 1) ** 2


def score_color_harmony(first: CandidateItem, second: CandidateItem) -> float:
    first_color, second_color = get_main_color(first), get_main_color(second)
    if first_color is None or second_color is None:
        return 0
    score = COLOR_RELATION_SCORES[get_color_relation(first_color, second_color)]
    are_both_vivid = min(first_color.chroma, second_color.chroma) >= VIVID_CHROMA
    return score - 1.0 if are_both_vivid else score


def score_lightness_contrast(first: CandidateItem, second: CandidateItem) -> float:
    """Penalize a top and bottom of nearly the same lightness, unless both are dark."""
    if {first.category, second.category} != {Category.TOP, Category.BOTTOM}:
        return 0
    first_color, second_color = get_main_color(first), get_main_color(second)
    if first_color is None or second_color is None:
        return 0
    if abs(first_color.lightness - second_color.lightness) >= MIN_LIGHTNESS_CONTRAST:
        return 0
    return -0.2 if max(first_color.lightness, second_color.lightness) < DARK_LIGHTNESS else -0.6


def score_pattern_mix(first: CandidateItem, second: CandidateItem) -> float:
    """Penalize two multicolored garments, which are usually two prints."""
    if Category.SHOES in (first.category, second.category):
        return 0
    return -0.5 * max(0, min(len(first.colors), len(second.colors)) - 1)


def score_pair(first: CandidateItem, second: CandidateItem) -> float:
    return (
        score_type_pairing(first, second)
        + score_formality_consistency(first, second)
        + score_color_harmony(first, second)
        + score_lightness_contrast(first, second)
        + score_pattern_mix(first, second)
    )
