"""Draws augmented training samples."""

from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import PADDING_COLOR, halve_image
from app.vision.labels import COLOR_FAMILIES, NO_GARMENT_INDEX, TYPE_NAMES
from training.augmentation import (
    composite_garment,
    feather_mask,
    flatten_shading,
    recolor_panel,
    sample_view_matrix,
    shift_hue,
    vary_lighting,
)
from training.backgrounds import BackgroundGenerator
from training.corrections import read_corrected_mask, read_training_photos
from training.dataset import LabeledPhoto, list_texture_paths, read_rgb
from training.distractors import DistractorGenerator

MISSING_LABEL = -100
EMPTY_SCENE_PROBABILITY = 0.04
CLOSE_UP_PROBABILITY = 0.62
# Where two segmentation models disagreed, the real background is hard and worth showing often.
DISPUTED_PHOTO_WEIGHT = 2
COLOR_NAMES = (*COLOR_FAMILIES, "multi")


class Sample(NamedTuple):
    image: ByteArray
    mask: ByteArray
    type_index: int
    color_index: int


def compute_sampling_weights(photos: Sequence[LabeledPhoto], type_exponent: float) -> FloatArray:
    """Favor rare types and small contributors, since users' rooms resemble no single one."""
    type_counts = Counter(photo.type_name for photo in photos)
    contributor_counts = Counter(photo.contributor for photo in photos)
    return np.array(
        [
            type_counts[photo.type_name] ** -type_exponent
            * contributor_counts[photo.contributor] ** -0.3
            for photo in photos
        ]
    )


def choose_photo(
    photos: Sequence[LabeledPhoto], weights: FloatArray, rng: Generator
) -> LabeledPhoto:
    return photos[int(rng.choice(len(photos), p=weights / weights.sum()))]


def get_composite_probability(photo: LabeledPhoto) -> float:
    if photo.collection == "accessories":
        return 0.92
    return 0.55 if photo.is_mask_agreed else 0.2


def frame_garment(photo: LabeledPhoto, size: int, is_close_up: bool, rng: Generator) -> Sample:
    """Return a random `size` px view of `photo`, on its own background."""
    image, mask = read_rgb(photo.photo_path), read_corrected_mask(photo)
    color_index = COLOR_NAMES.index(photo.color_name) if photo.color_name else MISSING_LABEL
    if rng.random() < (0.12 if photo.color_name else 0.7):
        image, color_index = shift_hue(image, rng), MISSING_LABEL
    if rng.random() < 0.04:
        image = flatten_shading(image)
    matrix = sample_view_matrix(mask, size, is_close_up, photo.category == "shoes", rng)
    return Sample(
        image=cv2.warpAffine(image, matrix, (size, size), borderValue=PADDING_COLOR),
        mask=cv2.warpAffine(mask, matrix, (size, size)),
        type_index=TYPE_NAMES.index(photo.type_name) if photo.type_name else MISSING_LABEL,
        color_index=color_index,
    )


def halve_sample(sample: Sample) -> Sample:
    """Samples are rendered at twice their final size to avoid aliasing."""
    return sample._replace(image=halve_image(sample.image), mask=halve_image(sample.mask))


class SampleGenerator:
    def __init__(self, data_directory: Path) -> None:
        self.photos = read_training_photos(data_directory)
        self.weights = compute_sampling_weights(self.photos, type_exponent=0.3) * [
            1 if photo.is_mask_agreed else DISPUTED_PHOTO_WEIGHT for photo in self.photos
        ]
        self.backgrounds = BackgroundGenerator(
            [photo for photo in self.photos if photo.collection == "garments"],
            list_texture_paths(data_directory, "train"),
        )
        self.distractors = DistractorGenerator(self.photos)

    def draw_sample(self, size: int, rng: Generator) -> Sample:
        """Return a `size` px whole scene or close-up."""
        if rng.random() < EMPTY_SCENE_PROBABILITY:
            scene = self.backgrounds.draw_empty_scene(2 * size, rng)
            sample = Sample(scene, np.zeros_like(scene[..., 0]), NO_GARMENT_INDEX, MISSING_LABEL)
        else:
            photo = choose_photo(self.photos, self.weights, rng)
            sample = self.render_garment(photo, 2 * size, rng.random() < CLOSE_UP_PROBABILITY, rng)
        sample = halve_sample(sample)
        return sample._replace(image=vary_lighting(sample.image, rng))

    def render_garment(
        self, photo: LabeledPhoto, size: int, is_close_up: bool, rng: Generator
    ) -> Sample:
        image, mask, type_index, color_index = frame_garment(photo, size, is_close_up, rng)
        if photo.is_clothing and rng.random() < 0.08:
            image, color_index = recolor_panel(image, mask, rng), MISSING_LABEL
        if rng.random() < get_composite_probability(photo):
            mask = feather_mask(mask)
            background = self.backgrounds.draw_background(size, rng)
            image = composite_garment(image, mask, background, rng)
        if rng.random() < (0.07 if photo.is_clothing else 0.2):
            image = self.distractors.add_neighbor(image, mask, rng)
        if rng.random() < (0.03 if photo.is_clothing else 0.25):
            image, mask = self.distractors.add_hand(image, mask, rng)
        return Sample(image, mask, type_index, color_index)
