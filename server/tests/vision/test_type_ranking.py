import numpy as np

from app.catalog import GARMENT_TYPES
from app.vision.labels import CATEGORY_BY_TYPE_NAME, TYPE_NAMES
from app.vision.type_ranking import rank_types


def build_probabilities(no_garment=0.0, **probability_by_name):
    return np.array([*(probability_by_name.get(name, 0) for name in TYPE_NAMES), no_garment])


def test_types_are_ranked_by_probability():
    probabilities = build_probabilities(polo=0.2, shirt=0.6, blouse=0.15, coat=0.05)
    assert rank_types(probabilities) == ["shirt", "polo", "blouse"]


def test_first_type_belongs_to_the_most_likely_category():
    probabilities = build_probabilities(jacket=0.4, cardigan=0.35, hoodie=0.25)
    assert rank_types(probabilities) == ["cardigan", "jacket", "hoodie"]


def test_likely_non_garment_has_no_types():
    assert rank_types(build_probabilities(no_garment=0.7, scarf=0.3)) == []


def test_object_of_no_clear_category_has_no_types():
    assert rank_types(build_probabilities(hat=0.35, skirt=0.35, sandals=0.3)) == []


def test_model_classes_match_the_catalog():
    expected = {name: GARMENT_TYPES[name].category for name in TYPE_NAMES}
    assert expected == CATEGORY_BY_TYPE_NAME
