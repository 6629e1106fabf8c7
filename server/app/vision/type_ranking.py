"""Turns type probabilities into a ranked list."""

from collections import defaultdict

from app.vision.arrays import FloatArray
from app.vision.labels import CATEGORY_BY_TYPE_NAME, NO_GARMENT_INDEX, TYPE_NAMES

RANKED_TYPE_COUNT = 3
MAX_NO_GARMENT_PROBABILITY = 0.4
# An unfamiliar object, such as a pet, spreads its probability over the categories.
MIN_CATEGORY_PROBABILITY = 0.4


def rank_types(probabilities: FloatArray) -> list[str]:
    """Return the best type of the most likely category, then the two most likely other types.

    The list is empty when the photo probably shows no garment.
    """
    if probabilities[NO_GARMENT_INDEX] > MAX_NO_GARMENT_PROBABILITY:
        return []
    probability_by_name = dict(zip(TYPE_NAMES, probabilities[:NO_GARMENT_INDEX], strict=True))
    probability_by_category: defaultdict[str, float] = defaultdict(float)
    for name, probability in probability_by_name.items():
        probability_by_category[CATEGORY_BY_TYPE_NAME[name]] += probability
    category = max(probability_by_category, key=probability_by_category.__getitem__)
    if probability_by_category[category] < MIN_CATEGORY_PROBABILITY:
        return []

    names = sorted(TYPE_NAMES, key=probability_by_name.__getitem__, reverse=True)
    best_name = next(name for name in names if CATEGORY_BY_TYPE_NAME[name] == category)
    names.remove(best_name)
    return [best_name, *names][:RANKED_TYPE_COUNT]
