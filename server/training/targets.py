"""The probability distributions over types and colors that the networks learn to predict."""

from collections.abc import Mapping, Sequence
from functools import cache

import numpy as np
from pydantic import Field

from app.vision.arrays import FloatArray
from app.vision.labels import (
    COLOR_CLASS_COUNT,
    COLOR_FAMILIES,
    NO_GARMENT_INDEX,
    TYPE_CLASS_COUNT,
    TYPE_NAMES,
)
from training.corrections import Annotation, read_annotations
from training.dataset import LabeledPhoto

COLOR_NAMES = (*COLOR_FAMILIES, "multi")
# A photo's own label counts as much as all of its votes.
LABEL_VOTE_COUNT = 10

MISSING_TYPE_TARGET = np.zeros(TYPE_CLASS_COUNT, np.float32)
MISSING_COLOR_TARGET = np.zeros(COLOR_CLASS_COUNT, np.float32)
NO_GARMENT_TARGET = np.eye(TYPE_CLASS_COUNT, dtype=np.float32)[NO_GARMENT_INDEX]


class Votes(Annotation):
    """One line of `votes.jsonl`: ten votes for the type, and ten for the main color."""

    types: dict[str, int] = Field(default_factory=dict)
    colors: dict[str, int] = Field(default_factory=dict)


@cache
def read_votes() -> dict[str, Votes]:
    return read_annotations("votes.jsonl", Votes)


def get_votes(photo: LabeledPhoto) -> Votes:
    return read_votes().get(photo.image_id) or Votes(image=photo.image_id)


def build_target(names: Sequence[str], label: str, vote_counts: Mapping[str, int]) -> FloatArray:
    """Return a distribution over `names`. Votes for any other name are ignored."""
    counts = np.array(
        [vote_counts.get(name, 0) + LABEL_VOTE_COUNT * (name == label) for name in names],
        np.float32,
    )
    target: FloatArray = counts / counts.sum()
    return target


def build_type_target(photo: LabeledPhoto) -> FloatArray:
    if not photo.type_name:
        return MISSING_TYPE_TARGET
    garment_target = build_target(TYPE_NAMES, photo.type_name, get_votes(photo).types)
    return np.insert(garment_target, NO_GARMENT_INDEX, 0)


def build_color_target(photo: LabeledPhoto) -> FloatArray:
    if not photo.color_name:
        return MISSING_COLOR_TARGET
    return build_target(COLOR_NAMES, photo.color_name, get_votes(photo).colors)


def compute_type_logit_offsets(photos: Sequence[LabeledPhoto]) -> FloatArray:
    """Return offsets that restore the labels' type frequencies in a trained network's output.

    The votes favor general types, such as jacket for a blazer.
    """
    labeled_photos = [photo for photo in photos if photo.type_name]
    label_counts = [sum(photo.type_name == name for photo in labeled_photos) for name in TYPE_NAMES]
    target_totals = np.sum([build_type_target(photo) for photo in labeled_photos], axis=0)
    # Adding one keeps the ratio finite for a type without photos.
    ratios = (np.insert(label_counts, NO_GARMENT_INDEX, 0) + 1) / (target_totals + 1)
    offsets: FloatArray = np.log(ratios, dtype=np.float32)
    return offsets
